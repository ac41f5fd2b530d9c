import type { Gateway, GatewayListener, Stop } from '../lib/ports';
import type { GatewayAddress } from '../lib/settings';

type Bytes = { toString(encoding: 'latin1'): string };

/** What Node's `net` and react-native-tcp-socket have in common. */
type Tcp = {
  createConnection(options: { host: string; port: number }): {
    on(event: 'data', listener: (bytes: Bytes) => void): unknown;
    on(event: 'error' | 'close', listener: () => void): unknown;
    destroy(): unknown;
  };
};

/** What Node's `dgram` and react-native-udp have in common. */
type Udp = {
  createSocket(options: { type: 'udp4'; reuseAddr: boolean }): {
    on(event: 'message', listener: (bytes: Bytes) => void): unknown;
    on(event: 'error', listener: () => void): unknown;
    bind(port: number): unknown;
    close(): unknown;
  };
};

const ENDS_IN_CHECKSUM = /\*[\da-f]{2}$/i;

function connectTcp(tcp: Tcp, { host, port }: GatewayAddress, listener: GatewayListener): Stop {
  const socket = tcp.createConnection({ host, port });
  socket.on('data', (bytes) => listener.onData(bytes.toString('latin1')));
  // The phones' library does not follow every error with a close.
  socket.on('error', listener.onClose);
  socket.on('close', listener.onClose);
  return () => socket.destroy();
}

function listenUdp(udp: Udp, { port }: GatewayAddress, listener: GatewayListener): Stop {
  // Another navigation app may be listening to the same broadcast.
  const socket = udp.createSocket({ type: 'udp4', reuseAddr: true });
  socket.on('message', (bytes) => {
    const text = bytes.toString('latin1');
    // Some gateways let the end of the datagram stand for the end of the line.
    listener.onData(ENDS_IN_CHECKSUM.test(text) ? `${text}\r\n` : text);
  });
  socket.on('error', listener.onClose);
  socket.bind(port);
  return () => socket.close();
}

/** The boat's gateway over real sockets: Node's, or the phones' libraries that imitate them. */
export function createSocketGateway({ tcp, udp }: { tcp: Tcp; udp: Udp }): Gateway {
  return {
    open(address, listener) {
      let open = true;
      // The handlers stay on a closed socket, since an error that nothing listens to is thrown.
      const whileOpen: GatewayListener = {
        onData(chunk) {
          if (open) listener.onData(chunk);
        },
        onClose() {
          if (!open) return;
          stop();
          listener.onClose();
        },
      };
      const close =
        address.protocol === 'tcp'
          ? connectTcp(tcp, address, whileOpen)
          : listenUdp(udp, address, whileOpen);

      function stop(): void {
        if (!open) return;
        open = false;
        close();
      }
      return stop;
    },
  };
}
