import Sqlite from 'better-sqlite3';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { LOOPBACK } from '../../dev/addresses';
import { createMemorySyncBackend } from '../../dev/headless/syncBackend';
import { createBackend } from '../../src/device/backend';
import { pagesOf, problemOf, registeredKey, valueOf, version } from '../fakes/syncRecords';

let folder, backend, origin, log, kill;
beforeEach(() => (folder = mkdtempSync(path.join(tmpdir(), 'alidade-sync-'))));
afterEach(async () => {
  await kill?.();
  rmSync(folder, { recursive: true });
});

async function serve(name = 'live.db') {
  const child = spawn(process.execPath, ['--require', 'tsx/cjs', 'server/main.ts'], {
    env: { ...process.env, HOST: LOOPBACK, PORT: '0', DATABASE_FILE: path.join(folder, name) },
  });
  const closed = once(child, 'close');
  kill = () => child.kill('SIGKILL') && closed;
  log = '';
  child.stdout.on('data', (chunk) => (log += chunk));
  child.stderr.on('data', (chunk) => (log += chunk));
  await Promise.race([once(child.stdout, 'data'), closed]);
  origin = `http://${LOOPBACK}:${log.match(/port (\d+)/)[1]}`;
  backend = createBackend(origin);
}

function runSql(sql, ...values) {
  const db = new Sqlite(path.join(folder, 'live.db'));
  db.prepare(sql).run(...values);
  db.close();
}

const onDisk = () =>
  readdirSync(folder)
    .map((name) => readFileSync(path.join(folder, name), 'latin1'))
    .join();

test('an acknowledged push survives SIGKILL, and one under way is whole or absent', async () => {
  await serve();
  const key = await registeredKey(backend);
  const batches = Array.from({ length: 20 }, (_, batch) =>
    Array.from({ length: 200 }, (_, i) => version(`${batch}-${i}`, 0, batch)),
  );
  const pushes = batches.map((records) => backend.push(key, records, '0'));
  await valueOf(Promise.race(pushes));
  await kill();
  const answers = await Promise.all(pushes);

  await serve();
  const held = (await pagesOf(backend, key)).flat();
  for (const [batch, answer] of answers.entries()) {
    const count = held.filter(({ data }) => data === batch).length;
    expect(answer.ok ? [200] : [0, 200]).toContain(count);
    if (answer.ok) await valueOf(backend.push(key, [], answer.value.cursor));
  }
});

async function realServer() {
  await serve();
  return () => {
    runSql('VACUUM INTO ?', path.join(folder, 'backup.db'));
    return () => kill().then(() => serve('backup.db'));
  };
}

async function standIn() {
  backend = createMemorySyncBackend();
  return backend.backUp;
}

test.each([
  ['the server', realServer],
  ['the stand-in', standIn],
])('after a restore, %s tells a device whose push was lost', async (_, start) => {
  const backUp = await start();
  const key = await registeredKey(backend);
  await valueOf(backend.push(key, [version('kept')], '0'));
  const { cursor: since } = await valueOf(backend.pull(key, '0', '0'));
  const restore = backUp();
  const { cursor: lost } = await valueOf(backend.push(key, [version('lost')], since));
  const laterKey = await registeredKey(backend);
  await restore();

  expect(await problemOf(backend.pull(key, since, lost))).toBe('unknownCursor');
  // Another device's push takes the lost one's sequence number.
  await valueOf(backend.push(key, [version('other')], since));
  expect(await problemOf(backend.pull(key, since, lost))).toBe('unknownCursor');
  expect(await problemOf(backend.pull(key, lost, '0'))).toBe('unknownCursor');
  expect(await problemOf(backend.push(key, [version('next')], lost))).toBe('unknownCursor');
  expect(await problemOf(backend.pull(laterKey, '0', '0'))).toBe('unknownKey');

  await valueOf(backend.push(key, [version('kept'), version('lost')], '0'));
  expect(await pagesOf(backend, key, since)).toEqual([[version('other'), version('lost')]]);
});

test('the log holds no key or content, and the disk no key and nothing erased', async () => {
  await serve();
  const key = await registeredKey(backend);
  await valueOf(backend.push(key, [version('Hideaway', 0, 'Hideaway'.repeat(9000))], '0'));
  const headers = { Authorization: `Bearer ${key}` };
  const torn = await fetch(`${origin}/sync/records`, {
    method: 'POST',
    headers,
    body: '{Hideaway',
  });
  expect([torn.status, (await torn.json()).error.code]).toEqual([400, 'badRequest']);
  runSql(
    `CREATE TRIGGER fault BEFORE INSERT ON sync_records BEGIN SELECT RAISE(ABORT, NEW.json); END`,
  );
  expect(await problemOf(backend.push(key, [version('Hideaway', 1)], '0'))).toBe('serverError');
  expect([onDisk().includes('Hideaway'), onDisk().includes(key)]).toEqual([true, false]);

  await valueOf(backend.erase(key));
  await kill();
  expect(onDisk().includes('Hideaway')).toBe(false);
  expect(log).toContain('A request failed');
  expect(log).not.toMatch(new RegExp(`Hideaway|${key}`));
});
