import { once } from 'node:events';
import path from 'node:path';

import { createApp } from '../../server/app';
import { openDatabase } from '../../server/db/open';
import { LOOPBACK } from '../addresses';
import { simulatedForecasts } from '../simulator/forecast';

/** The real server with the simulated forecast, until the process ends. */
export async function serveApi(port: number): Promise<void> {
  const db = openDatabase(path.resolve(__dirname, `../.expo/server-${port}.db`));
  process.on('exit', () => db.close());
  const app = createApp({ db, clock: Date, forecasts: simulatedForecasts });
  await once(app.listen(port, LOOPBACK), 'listening');
}
