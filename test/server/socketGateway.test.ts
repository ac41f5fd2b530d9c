import dgram from 'node:dgram';
import { EventEmitter, once } from 'node:events';
import net from 'node:net';

import { createSocketGateway } from '../../src/device/socketGateway';

const host = '127.0.0.1';
const cleanUps = [];
afterEach(() => cleanUps.splice(0).forEach((cleanUp) => cleanUp()));

function open(protocol, port) {
  const link = Object.assign(new EventEmitter(), { received: '', closes: 0 });
  const gateway = createSocketGateway({
    tcp: { createConnection: (options) => (link.socket = net.createConnection(options)) },
    udp: { createSocket: (options) => (link.socket = dgram.createSocket(options)) },
  });
  link.stop = gateway.open(
    { protocol, host, port },
    {
      onData: (chunk) => link.emit('data', (link.received += chunk)),
      onClose: () => link.emit('close', ++link.closes),
    },
  );
  link.socketClosed = new Promise((resolve) => link.socket.on('close', resolve));
  cleanUps.push(link.stop);
  return link;
}

async function tcpServer() {
  const server = net.createServer().listen(0, host);
  cleanUps.push(() => server.close());
  await once(server, 'listening');
  return server;
}

async function connected() {
  const server = await tcpServer();
  const link = open('tcp', server.address().port);
  const [peer] = await once(server, 'connection');
  cleanUps.push(() => peer.destroy());
  return { link, peer: peer.on('error', () => {}).resume() };
}

async function udpSocket() {
  const socket = dgram.createSocket('udp4').bind(0, host);
  cleanUps.push(() => socket.close());
  await once(socket, 'listening');
  return socket;
}

test('TCP hands over one character for each byte', async () => {
  const { link, peer } = await connected();
  peer.write(Buffer.from([0x24, 0x00, 0xc3, 0xa9, 0xff]));
  await once(link, 'data');
  expect(link.received).toBe('$\x00\xc3\xa9\xff');
});

test.each(['end', 'resetAndDestroy'])("TCP reports the other side's %s once", async (ending) => {
  const { link, peer } = await connected();
  peer[ending]();
  await link.socketClosed;
  expect(link.closes).toBe(1);
});

test('TCP reports a refused connection once', async () => {
  const server = await tcpServer();
  const { port } = server.address();
  await once(server.close(), 'close');
  const link = open('tcp', port);
  await link.socketClosed;
  expect(link.closes).toBe(1);
});

test('stopping closes the connection, and nothing is reported after it', async () => {
  const { link, peer } = await connected();
  peer.write('late');
  link.stop();
  await Promise.all([link.socketClosed, new Promise((resolve) => peer.on('close', resolve))]);
  expect(link).toMatchObject({ received: '', closes: 0 });
});

test.each([
  ['a whole line', '$IIHDT,90,T*05\r\n', '$IIHDT,90,T*05\r\n'],
  ['a sentence with no line ending', '$IIHDT,90,T*05', '$IIHDT,90,T*05\r\n'],
  ['half a sentence', '$IIHDT,9', '$IIHDT,9'],
])('UDP passes on %s', async (_, datagram, chunk) => {
  const sender = await udpSocket();
  const link = open('udp', 0);
  await once(link.socket, 'listening');
  sender.send(datagram, link.socket.address().port, host);
  await once(link, 'data');
  expect(link.received).toBe(chunk);
});

test('UDP reports a port that is taken, and closes its socket', async () => {
  const owner = await udpSocket();
  const link = open('udp', owner.address().port);
  await link.socketClosed;
  expect(link.closes).toBe(1);
});

test('UDP can be stopped before it is bound', async () => {
  const link = open('udp', 0);
  link.stop();
  await link.socketClosed;
  expect(link.closes).toBe(0);
});
