import dgram from 'node:dgram';
import { on, once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { WebSocket } from 'ws';

import { attachRelay } from '../../dev/launcher/relay';
import { startSimulator } from '../../dev/simulator/simulator';
import { createWorld } from '../../dev/simulator/world';
import { createSocketGateway } from '../../src/device/socketGateway';

const APP_ORIGIN = 'http://localhost:8081';

const cleanUps = [];
afterEach(() => cleanUps.splice(0).forEach((cleanUp) => cleanUp()));

async function listen(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  cleanUps.push(() => server.close());
  return server.address().port;
}

async function openPage({
  origin = APP_ORIGIN,
  gateway = createSocketGateway({ tcp: net, udp: dgram }),
} = {}) {
  const server = http.createServer();
  const simulator = startSimulator(createWorld);
  attachRelay(server, 8081, { gateway, simulator });
  const socket = new WebSocket(`ws://127.0.0.1:${await listen(server)}`, { origin });
  cleanUps.push(simulator.stop, () => socket.close());
  const messages = on(socket, 'message');
  await once(socket, 'open');

  async function next(type) {
    const message = JSON.parse((await messages.next()).value[0]);
    return message.type === type ? message : next(type);
  }
  return { socket, next, send: (message) => socket.send(JSON.stringify(message)) };
}

const openTcp = (host, port) => ({ type: 'open', id: 1, address: { protocol: 'tcp', host, port } });

test('relays every byte, and hangs up when the page goes', async () => {
  const gateway = net.createServer();
  const page = await openPage();
  page.send(openTcp('127.0.0.1', await listen(gateway)));
  const [client] = await once(gateway, 'connection');
  client.write(Buffer.from([0x24, 0x00, 0xff]));
  expect(await page.next('data')).toEqual({ type: 'data', id: 1, chunk: '$\x00\xff' });

  page.socket.close();
  await once(client.resume(), 'close');
});

test('refuses pages of another origin', async () => {
  await expect(openPage({ origin: 'http://localhost:3000' })).rejects.toThrow('401');
});

test('opens nothing beyond this machine', async () => {
  const gateway = { open: jest.fn() };
  const page = await openPage({ gateway });
  page.send(openTcp('gateway.invalid', 10110));
  expect(await page.next('closed')).toEqual({ type: 'closed', id: 1 });
  expect(gateway.open).not.toHaveBeenCalled();
});

test('drops a page that sends nonsense', async () => {
  const page = await openPage();
  page.socket.send('{');
  expect((await once(page.socket, 'close'))[0]).toBe(1007);
});

test('a faster rate skips time, but only while the page keeps up', async () => {
  const page = await openPage();
  let received = 0;
  async function statusWhere(wanted) {
    received++;
    const message = await page.next('status');
    return wanted(message.skippedMs) ? message : statusWhere(wanted);
  }
  page.send({ type: 'command', command: { type: 'rate', rate: 30 } });
  await statusWhere((skippedMs) => skippedMs > 0);
  expect((await statusWhere((skippedMs) => skippedMs === 0)).status.rate).toBe(30);
  expect(received).toBeLessThan(10);

  for (let i = 0; i < received; i++) page.send({ type: 'shown' });
  await statusWhere((skippedMs) => skippedMs > 0);
});
