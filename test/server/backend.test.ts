import express from 'express';
import { once } from 'node:events';

import { LOOPBACK } from '../../dev/addresses';
import { createBackend } from '../../src/device/backend';

const QUERY = { lat: 50.8, lon: -1.3, from: '2027-06-01T00:00:00Z', days: 3 };

test.each([
  [
    'a refusal',
    'noStation',
    (_, reply) => reply.status(404).json({ error: { code: 'noStation', message: '' } }),
  ],
  ['a harbour’s sign-in page', 'badAnswer', (_, reply) => reply.send('<h1>Welcome</h1>')],
  ['an answer off the contract', 'badAnswer', (_, reply) => reply.json({ events: [] })],
  ['a dropped connection', 'unreachable', (request) => request.socket.destroy()],
])('%s reads as %s, and is not asked for again', async (_, problem, respond) => {
  const handler = jest.fn(respond);
  const server = express().get('/tides', handler).listen(0, LOOPBACK);
  await once(server, 'listening');
  const answer = await createBackend(`http://${LOOPBACK}:${server.address().port}`).tides(QUERY);
  server.close().closeAllConnections();
  expect(answer).toEqual({ ok: false, problem });
  expect(handler).toHaveBeenCalledTimes(1);
});

test('a build without an address says so', async () => {
  expect(await createBackend('').tides(QUERY)).toEqual({ ok: false, problem: 'noServer' });
});
