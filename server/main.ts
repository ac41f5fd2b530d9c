import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { createApp } from './app';
import { NO_CHARTS } from './charts/charts';
import { folderCharts } from './charts/folder';
import { openDatabase } from './db/open';
import { readSettings } from './settings';
import { folderForecasts } from './wind/folder';
import { NO_FORECASTS } from './wind/forecasts';

const WEB_ROOT = path.resolve(__dirname, '../dist');
/** For the requests under way. Docker kills a process ten seconds after asking it to stop. */
const GRACE_MS = 8000;
const IDLE_CHECK_MS = 100;
/** Longer than proxies keep an idle connection, so that no request meets one that is closing. */
const KEEP_ALIVE_MS = 130_000;

function untilAskedToStop(): Promise<unknown> {
  // The listeners stay: Ctrl-C arrives twice, from the terminal and through npm.
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function serve(): Promise<void> {
  const askedToStop = untilAskedToStop();
  const settings = readSettings(process.env);
  const db = openDatabase(settings.DATABASE_FILE);
  const webRoot = existsSync(path.join(WEB_ROOT, 'index.html')) ? WEB_ROOT : undefined;
  const app = createApp({
    db,
    clock: Date,
    forecasts: settings.WIND_DIR ? folderForecasts(settings.WIND_DIR) : NO_FORECASTS,
    charts: settings.CHARTS_DIR ? folderCharts(settings.CHARTS_DIR, Date) : NO_CHARTS,
    webRoot,
    trustedProxies: settings.TRUSTED_PROXIES,
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
    newKeysPerHour: settings.NEW_KEYS_PER_HOUR,
  });
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app).listen(
    settings.PORT,
    settings.HOST,
  );
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  console.log(`Alidade serves the API${webRoot ? ' and the web app' : ''} on port ${port}.`);

  await askedToStop;
  server.close();
  console.log('Stopping.');
  // A connection is kept alive after its last answer, and would hold up the end.
  setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS);
  await Promise.race([once(server, 'close'), sleep(GRACE_MS)]);
  db.close();
}

serve().then(
  () => process.exit(),
  (error: Error) => {
    console.error(`The server cannot run. ${error.message}`);
    process.exit(1);
  },
);
