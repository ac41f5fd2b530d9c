import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import net from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { LOOPBACK } from '../../dev/addresses';

jest.setTimeout(60_000);

let folder, npm;
beforeEach(() => (folder = mkdtempSync(path.join(tmpdir(), 'alidade-server-'))));
afterEach(() => {
  npm.kill();
  rmSync(folder, { recursive: true });
});

function npmStart(settings = {}) {
  const DATABASE_FILE = path.join(folder, 'new', 'alidade.db');
  npm = spawn('npm', ['start', '-s'], {
    env: { ...process.env, HOST: LOOPBACK, PORT: '0', DATABASE_FILE, ...settings },
  });
  let output = '';
  for (const stream of [npm.stdout, npm.stderr]) stream.on('data', (chunk) => (output += chunk));
  return once(npm, 'close').then(([code]) => ({ code, output }));
}

test('npm start logs nothing of a request, and finishes it when asked to stop', async () => {
  const ended = npmStart();
  const greeting = String(await once(npm.stdout, 'data'));
  const port = Number(greeting.match(/port (\d+)/)[1]);
  const slow = net.connect(port, LOOPBACK);
  slow.write('GET /tides?lat=48.383&lon=-4.495 HTTP/1.1\r\nHost: localhost\r\n');
  await once(slow, 'connect');
  for (const address of ['/health', '/tides?lat=95.5']) {
    const headers = { Authorization: 'Bearer none', 'X-Forwarded-For': '192.0.2.1' };
    await (await fetch(`http://${LOOPBACK}:${port}${address}`, { headers })).text();
  }

  npm.kill('SIGTERM');
  await once(npm.stdout, 'data');
  slow.write('\r\n');
  expect(await text(slow)).toMatch(/^HTTP\/1.1 200.*"name":"Brest".*\]\}$/s);
  expect(await ended).toEqual({ code: 0, output: `${greeting}Stopping.\n` });
  expect(readdirSync(path.join(folder, 'new'))).toEqual(['alidade.db']);
});

test('every wrong setting is named', async () => {
  const WIND_DIR = path.join(folder, 'missing');
  expect(await npmStart({ PORT: '70000', WIND_DIR, TRUSTED_PROXIES: 'yes' })).toEqual({
    code: 1,
    output: expect.stringMatching(/^The server cannot run\. PORT: .*WIND_DIR: .*TRUSTED_PROXIES: /),
  });
});

test('a file that is no database is refused and left alone', async () => {
  const DATABASE_FILE = path.join(folder, 'notes.txt');
  writeFileSync(DATABASE_FILE, 'Buy diesel');
  expect(await npmStart({ DATABASE_FILE })).toEqual({
    code: 1,
    output: expect.stringContaining('notes.txt cannot be opened: file is not a database'),
  });
  expect(readFileSync(DATABASE_FILE, 'utf8')).toBe('Buy diesel');
});
