import express from 'express';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { LOOPBACK } from '../addresses';

const PROJECT = path.resolve(__dirname, '..');

const EXPO_SETTINGS = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // A late part lies outside dev/, the server's root, and so has no address of its own.
  EXPO_NO_METRO_LAZY: '1',
  // The root's tsconfig.json covers this folder.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  // Otherwise Expo downloads a debugger for phones and announces itself on the network.
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs Expo's command line on the dev project. It ends with this process at the latest. */
async function runExpo(...args: string[]): Promise<void> {
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args, PROJECT], {
    env: { ...process.env, ...EXPO_SETTINGS },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.on('exit', () => expo.kill());
  const [code, signal] = await once(expo, 'exit');
  if (code !== 0) throw new Error(`expo ${args[0]} ended with ${signal ?? `code ${code}`}.`);
}

/** With fast refresh. Settles only when Metro ends. */
export function serveLiveApp(port: number): Promise<void> {
  return runExpo('start', '--host', 'localhost', '--port', String(port));
}

/** One minified export, which loads far faster. Settles only if the server closes. */
export async function serveExportedApp(port: number): Promise<void> {
  const root = path.join(PROJECT, '.expo', `export-${port}`);
  await runExpo('export', '--platform', 'web', '--max-workers', '2', '--output-dir', root);
  const server = express()
    .use(express.static(root))
    .use((_request, response) => response.sendFile('index.html', { root }))
    .listen(port, LOOPBACK);
  await once(server, 'close');
}
