import cors from 'cors';
import type { RequestHandler } from 'express';
import { rateLimit, type Options } from 'express-rate-limit';
import helmet from 'helmet';

import { HOUR_MS, MINUTE_MS } from '../contract/measures';
import { ApiError } from './errors';

const PREFLIGHT_LIFE_S = 7200;

/** The skipper may name any tile server, and one on the boat's network has no certificate. */
const ANY_TILE_SERVER = ['https:', 'http:'];

export const securityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      connectSrc: ["'self'", ...ANY_TILE_SERVER],
      imgSrc: ["'self'", 'data:', 'blob:'],
      fontSrc: ["'self'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      // MapLibre starts its worker from a blob.
      workerSrc: ["'self'", 'blob:'],
      // It would break the app wherever it is served over plain HTTP.
      upgradeInsecureRequests: null,
    },
  },
  // OpenStreetMap's tile policy and Mapbox's restricted tokens both need to see the site's origin.
  referrerPolicy: { policy: 'strict-origin' },
});

/** The API uses no cookies, so a foreign page gains nothing by calling it from a user's browser. */
export const allowAnyOrigin = cors({ maxAge: PREFLIGHT_LIFE_S, exposedHeaders: 'Retry-After' });

function limitEachAddress(limit: number, unit: string, options: Partial<Options>): RequestHandler {
  return rateLimit({
    ...options,
    limit,
    standardHeaders: true,
    legacyHeaders: false,
    // Its warnings print the client's address.
    validate: false,
    handler: (_request, _response, next) =>
      next(new ApiError(429, 'rateLimited', `The limit is ${limit} ${unit}.`)),
  });
}

export function limitRate(requestsPerMinute: number): RequestHandler {
  return limitEachAddress(requestsPerMinute, 'requests a minute', { windowMs: MINUTE_MS });
}

export function limitNewKeys(perHour: number, hasKnownKey: Options['skip']): RequestHandler {
  return limitEachAddress(perHour, 'new keys an hour', {
    windowMs: HOUR_MS,
    skip: hasKnownKey,
  });
}

/** Requests hold positions, which no cache on the way should keep. */
export const forbidCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};
