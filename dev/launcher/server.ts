import { once } from 'node:events';
import path from 'node:path';

import { createApp } from '../../server/app';
import { NO_CHARTS } from '../../server/charts/charts';
import { folderCharts } from '../../server/charts/folder';
import { openDatabase } from '../../server/db/open';
import { LOOPBACK } from '../addresses';
import { simulatedForecasts } from '../simulator/forecast';

/** The real server with the simulated forecast, until the process ends. */
export async function serveApi(port: number): Promise<void> {
  const db = openDatabase(path.resolve(__dirname, `../.expo/server-${port}.db`));
  process.on('exit', () => db.close());
  const chartsDir = process.env.CHARTS_DIR;
  const charts = chartsDir ? folderCharts(chartsDir, Date) : NO_CHARTS;
  const app = createApp({ db, clock: Date, forecasts: simulatedForecasts, charts });
  await once(app.listen(port, LOOPBACK), 'listening');
}
