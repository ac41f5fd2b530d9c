import express from 'express';
import { once } from 'node:events';

import { LOOPBACK } from '../../dev/addresses';
import { createBackend } from '../../src/device/backend';
import { launch } from '../fakes/app';
import { fakeDevice } from '../fakes/device';
import { randomKey } from '../fakes/syncRecords';
import { startServer } from '../startServer';

const QUERY = { lat: 50.8, lon: -1.3, from: '2027-06-01T00:00:00Z', days: 3 };

async function answerFrom(handler, call) {
  const server = express().use(handler).listen(0, LOOPBACK);
  await once(server, 'listening');
  const answer = await call(createBackend(`http://${LOOPBACK}:${server.address().port}`));
  server.close().closeAllConnections();
  return answer;
}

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
  const answer = await answerFrom(handler, (backend) => backend.tides(QUERY));
  expect(answer).toEqual({ ok: false, problem });
  expect(handler).toHaveBeenCalledTimes(1);
});

test.each([
  [401, 'unknownKey', 'forbidden'],
  [403, 'forbidden', 'forbidden'],
  [409, 'unknownCursor', 'badAnswer'],
  [413, 'pushTooLarge', 'tooLargeForProxy'],
  [502, 'down', 'down'],
  [503, 'down', 'down'],
  [511, 'badAnswer', 'badAnswer'],
])('a bare %d reads as %s for sync, and as %s for GRIB', async (status, forSync, forGrib) => {
  const answers = await answerFrom(
    (_, reply) => reply.sendStatus(status),
    (backend) =>
      Promise.all([backend.push(randomKey(), [], '0'), backend.grib(new ArrayBuffer(8))]),
  );
  expect(answers.map((answer) => answer.problem)).toEqual([forSync, forGrib]);
});

test('a build without an address says so', async () => {
  expect(await createBackend('').tides(QUERY)).toEqual({ ok: false, problem: 'noServer' });
});

test.each([
  [404, 'application/json', { ok: true, value: { version: '', charts: [] } }],
  [200, 'text/html', { ok: true, value: { version: '', charts: [] } }],
  [502, 'text/html', { ok: false, problem: 'down' }],
])('only an older server has no charts: %i with %s', async (status, type, expected) => {
  const handler = (_, response) => response.writeHead(status, { 'Content-Type': type }).end('{}');
  expect(await answerFrom(handler, (backend) => backend.charts())).toEqual(expected);
});

test('a redirect takes neither the key nor the check anywhere', async () => {
  const handler = jest.fn((_, reply) => reply.redirect(307, '/elsewhere'));
  const answers = await answerFrom(handler, (backend) =>
    Promise.all([backend.push(randomKey(), [], '0'), backend.check()]),
  );
  expect(answers).toEqual([{ ok: false, problem: 'redirected' }, 'redirected']);
  expect(handler).toHaveBeenCalledTimes(2);
});

test.each([
  ['another service', 'badAnswer', (_, reply) => reply.json({ status: 'ok' })],
  ['a login', 'forbidden', (_, reply) => reply.sendStatus(401)],
])('%s does not pass for our server', async (_, problem, respond) => {
  expect(await answerFrom(respond, (backend) => backend.check())).toBe(problem);
});

test('our server is found from a page of its web app, and under a proxy’s path', async () => {
  const { origin, stop } = await startServer();
  const behindProxy = (address) => createBackend(address.replace(/\/boat$/, ''));
  const { server } = await launch({ ...fakeDevice(), servers: { at: behindProxy } });
  const found = [await server.find(`${origin}/settings/sync`), await server.find(`${origin}/boat`)];
  stop();
  expect(found.map(({ value }) => value)).toEqual([origin, `${origin}/boat`]);
});
