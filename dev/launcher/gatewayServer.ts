import { once } from 'node:events';
import net, { type AddressInfo } from 'node:net';

import { LOOPBACK } from '../addresses';

export type GatewayServer = {
  port: number;
  /** Writes to every client, one byte for each character. */
  send(text: string): void;
  clientCount(): number;
  /** Hangs up on every client and stops listening. */
  close(): Promise<void>;
};

/** The TCP side of a WiFi gateway. Port 0 takes any free one. */
export async function startGatewayServer(port: number): Promise<GatewayServer> {
  const clients = new Set<net.Socket>();
  const server = net.createServer((client) => {
    clients.add(client);
    client.on('close', () => clients.delete(client));
    client.on('error', () => client.destroy());
    client.setNoDelay().resume();
  });
  await once(server.listen(port, LOOPBACK), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    send: (text) => clients.forEach((client) => client.write(text, 'latin1')),
    clientCount: () => clients.size,
    async close() {
      clients.forEach((client) => client.destroy());
      await once(server.close(), 'close');
    },
  };
}
