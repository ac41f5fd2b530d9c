import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { errorBodySchema } from '../../contract/errors';
import { startServer } from '../startServer';

const BUNDLE = `index-${'0a'.repeat(16)}.js`;

const webRoot = mkdtempSync(path.join(tmpdir(), 'alidade-web-'));
for (const name of ['index.html', 'worker.js', BUNDLE])
  writeFileSync(path.join(webRoot, name), name);
afterAll(() => rmSync(webRoot, { recursive: true }));

let server;
afterEach(() => {
  server.stop();
  jest.restoreAllMocks();
});

async function start(parts = {}) {
  server = await startServer({ webRoot, ...parts });
}
const ask = (address, options?) => fetch(server.origin + address, options);
const from = (address) => ({ headers: { 'X-Forwarded-For': address } });

async function refusal(address, options?) {
  const response = await ask(address, options);
  expect(response.headers.get('Content-Type')).toContain('application/json');
  return [response.status, errorBodySchema.parse(await response.json()).error.code];
}

test('health fails with the database', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  await start();
  expect((await ask('/health')).status).toBe(200);
  server.db.close();
  expect(await refusal('/health')).toEqual([500, 'serverError']);
});

test('a fault’s message reaches neither the log nor the client', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation();
  const now = () => {
    throw new RangeError('No tide\n    at 48.383');
  };
  await start({ clock: { now } });
  const response = await ask('/tides?lat=48.383&lon=-4.495');
  expect(response.status).toBe(500);
  expect(log.mock.calls).toEqual([[expect.stringMatching(/RangeError\n +at .*app\.test/)]]);
  expect(log.mock.calls.join() + (await response.text())).not.toContain('48.383');
});

test.each([
  ['/', 'index.html', 'no-cache'],
  ['/voyage/routes/abc?from=a.link', 'index.html', 'no-cache'],
  ['/windward', 'index.html', 'no-cache'],
  ['/worker.js', 'worker.js', 'no-cache'],
  [`/${BUNDLE}`, BUNDLE, 'public, max-age=31536000, immutable'],
])('%s is served from %s with %s', async (address, file, caching) => {
  await start();
  const response = await ask(address);
  expect([await response.text(), response.headers.get('Cache-Control')]).toEqual([file, caching]);
  expect(response.headers.get('X-Content-Type-Options')).toBe('nosniff');
  expect(response.headers.get('Content-Security-Policy')).not.toContain('upgrade-insecure');
});

test.each([
  ['GET', '/index-gone.js', 404, 'notFound'],
  ['GET', '/tides/more', 404, 'notFound'],
  ['POST', '/tides', 404, 'notFound'],
  ['POST', '/voyage', 404, 'notFound'],
  ['GET', '/%E0%A4%A', 400, 'badRequest'],
])('%s %s is refused in JSON', async (method, address, status, code) => {
  await start();
  expect(await refusal(address, { method })).toEqual([status, code]);
});

test('without a build there are no pages', async () => {
  await start({ webRoot: undefined });
  expect(await refusal('/')).toEqual([404, 'notFound']);
});

test('a page on another origin may call the API and read its refusals', async () => {
  await start();
  const headers = {
    Origin: 'http://localhost:8081',
    'Access-Control-Request-Headers': 'content-type',
  };
  const preflight = await ask('/grib', { method: 'OPTIONS', headers });
  expect(preflight.status).toBe(204);
  expect(preflight.headers.get('Access-Control-Allow-Headers')).toBe('content-type');
  const refused = await ask('/tides', { headers });
  expect(refused.headers.get('Access-Control-Allow-Origin')).toBe('*');
});

test('past the rate limit the API refuses, while health and the pages go on', async () => {
  await start({ requestsPerMinute: 1 });
  await ask('/tides');
  // With no trusted proxy, a forwarded address counts for nothing.
  expect(await refusal('/tides', from('192.0.2.1'))).toEqual([429, 'rateLimited']);
  expect(Number((await ask('/wind')).headers.get('Retry-After'))).toBeGreaterThan(0);
  expect([(await ask('/health')).status, (await ask('/')).status]).toEqual([200, 200]);
});

test('behind a trusted proxy each client has a limit of its own', async () => {
  await start({ requestsPerMinute: 1, trustedProxies: 1 });
  await ask('/tides', from('192.0.2.1'));
  expect(await refusal('/tides', from('192.0.2.2'))).toEqual([400, 'badRequest']);
  expect(await refusal('/tides', from('192.0.2.1'))).toEqual([429, 'rateLimited']);
});
