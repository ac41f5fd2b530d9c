import type { Database } from 'better-sqlite3';
import compression from 'compression';
import express, { type Express } from 'express';

import { API_PATHS } from '../contract/paths';
import { SYNC_QUOTA_BYTES } from '../contract/sync';
import type { Charts } from './charts/charts';
import type { Clock } from './clock';
import { createSyncStore } from './db/syncStore';
import { answerError, ApiError } from './errors';
import { allowAnyOrigin, forbidCaching, limitRate, securityHeaders } from './guards';
import { chartListRoutes, chartTileRoutes } from './routes/charts';
import { gribRoutes } from './routes/grib';
import { healthRoutes } from './routes/health';
import { syncRoutes } from './routes/sync';
import { tideRoutes } from './routes/tides';
import { webAppRoutes } from './routes/webApp';
import { windRoutes } from './routes/wind';
import type { Forecasts } from './wind/forecasts';

/** A device makes a few requests a minute, but a whole marina may share one address. */
const DEFAULT_REQUESTS_PER_MINUTE = 1200;
/** A boat needs one key, once, and each may take a whole quota of the disk. */
const DEFAULT_NEW_KEYS_PER_HOUR = 20;
const DEFAULT_UPLOAD_SILENCE_MS = 20_000;

type Parts = {
  db: Database;
  clock: Clock;
  forecasts: Forecasts;
  charts: Charts;
  /** The folder of the built web app. Without it, only the API is served. */
  webRoot?: string;
  /** How many reverse proxies stand in front, whose word on the client's address is believed. */
  trustedProxies?: number;
  requestsPerMinute?: number;
  newKeysPerHour?: number;
  quotaBytes?: number;
  /** A GRIB upload that sends nothing for this long is dropped. */
  uploadSilenceMs?: number;
};

export function createApp({
  db,
  clock,
  forecasts,
  charts,
  webRoot,
  trustedProxies = 0,
  requestsPerMinute = DEFAULT_REQUESTS_PER_MINUTE,
  newKeysPerHour = DEFAULT_NEW_KEYS_PER_HOUR,
  quotaBytes = SYNC_QUOTA_BYTES,
  uploadSilenceMs = DEFAULT_UPLOAD_SILENCE_MS,
}: Parts): Express {
  const app = express();
  app.set('trust proxy', trustedProxies);
  app.use(securityHeaders, compression());
  app.use(API_PATHS, allowAnyOrigin, forbidCaching);
  // Before the limit, so that a busy server is not taken for a dead one.
  app.use(healthRoutes(db));
  app.use(chartTileRoutes(charts));
  app.use(API_PATHS, limitRate(requestsPerMinute));
  app.use(
    tideRoutes(clock),
    windRoutes(forecasts),
    gribRoutes(uploadSilenceMs),
    chartListRoutes(charts),
  );
  app.use(syncRoutes(createSyncStore(db, clock, quotaBytes), newKeysPerHour));
  if (webRoot) app.use(webAppRoutes(webRoot));
  app.use(() => {
    throw new ApiError(404, 'notFound', 'There is nothing at this address.');
  });
  app.use(answerError);
  return app;
}
