import { Router } from 'express';
import pLimit from 'p-limit';

import { windQuerySchema } from '../../contract/wind';
import { ApiError, parseInput } from '../errors';
import type { Forecasts } from '../wind/forecasts';
import { boundedQueue } from '../wind/queue';

/** A grid that is being put together takes up to 50 MB, and a request that waits next to nothing. */
const MAX_AT_ONCE = 4;
const MAX_WAITING = 500;

export function windRoutes(forecasts: Forecasts): Router {
  const admit = boundedQueue(MAX_WAITING);
  const inTurn = pLimit(MAX_AT_ONCE);
  return Router().get('/wind', async (request, response) => {
    const { bbox, from, to } = parseInput(windQuerySchema, request.query);
    const fromMs = from ? Date.parse(from) : -Infinity;
    const toMs = to ? Date.parse(to) : Infinity;
    const wind = await admit(1, () => inTurn(() => forecasts.wind({ bbox, fromMs, toMs })));
    if (!wind)
      throw new ApiError(404, 'noForecast', 'There is no forecast for that area and time.');
    response.json(wind);
  });
}
