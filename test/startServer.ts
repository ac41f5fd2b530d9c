import { once } from 'node:events';

import { LOOPBACK } from '../dev/addresses';
import { createApp } from '../server/app';
import { NO_CHARTS } from '../server/charts/charts';
import { openDatabase } from '../server/db/open';
import { NO_FORECASTS } from '../server/wind/forecasts';

/** The real server in this process, on a free port and by default with an empty database. */
export async function startServer(parts: Partial<Parameters<typeof createApp>[0]> = {}) {
  const db = parts.db ?? openDatabase(':memory:');
  const app = createApp({ db, clock: Date, forecasts: NO_FORECASTS, charts: NO_CHARTS, ...parts });
  const server = app.listen(0, LOOPBACK);
  await once(server, 'listening');
  return {
    origin: `http://${LOOPBACK}:${server.address().port}`,
    db,
    stop() {
      server.close().closeAllConnections();
      db.close();
    },
  };
}
