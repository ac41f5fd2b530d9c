import { once } from 'node:events';
import { request } from 'node:http';

import { createBackend } from '../../src/device/backend';
import {
  pagesOf,
  problemOf,
  randomKey,
  registeredKey,
  valueOf,
  version,
} from '../fakes/syncRecords';
import { startServer } from '../startServer';

let server, backend;
afterEach(() => server.stop());

async function start(newKeysPerHour?) {
  server = await startServer({ newKeysPerHour });
  backend = createBackend(server.origin);
}

test('past the limit on new keys, known ones go on', async () => {
  await start(1);
  const [known, extra] = [await registeredKey(backend), randomKey()];
  expect(await problemOf(backend.register(extra))).toBe('rateLimited');
  expect(await problemOf(backend.pull(extra, '0', '0'))).toBe('unknownKey');
  expect(await valueOf(backend.register(known))).toEqual({ cursor: '0' });
});

test('a limit of 0 admits no new key', async () => {
  await start(0);
  expect(await problemOf(backend.register(randomKey()))).toBe('rateLimited');
});

test.each([1000, 1_000_000])('%d faulty records get a short refusal', async (count) => {
  await start();
  const response = await fetch(`${server.origin}/sync/records`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${await registeredKey(backend)}` },
    body: JSON.stringify({ records: Array(count).fill({}) }),
  });
  expect(response.status).toBe(400);
  expect((await response.text()).length).toBeLessThan(2000);
});

test('a push whose key is erased on the way reaches no other key', async () => {
  await start();
  const key = await registeredKey(backend);
  const slow = request(`${server.origin}/sync/records`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${key}`, Expect: '100-continue' },
  });
  await once(slow, 'continue');
  await valueOf(backend.erase(key));
  const next = await registeredKey(backend);
  const [response] = await once(slow.end(JSON.stringify({ records: [version('a')] })), 'response');
  expect(response.resume().statusCode).toBe(401);
  expect(await pagesOf(backend, next)).toEqual([[]]);
});
