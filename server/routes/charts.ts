import { Router } from 'express';
import { z } from 'zod';

import { CHART_LAYERS } from '../../contract/charts';
import type { Charts } from '../charts/charts';
import { ApiError, parseInput } from '../errors';
import { limitRate } from '../guards';

/** A whole pack within a minute, with room for the chart on screen. */
const TILES_PER_MINUTE = 30_000;
const TILE_LIFE_S = 86_400;

const tileNumber = z
  .string()
  .regex(/^\d{1,9}$/, 'Expected a whole number')
  .transform(Number);
const addressSchema = z.object({
  layer: z.enum(CHART_LAYERS),
  z: tileNumber,
  x: tileNumber,
  y: tileNumber,
});

export function chartListRoutes(charts: Charts): Router {
  return Router().get('/charts', async (_request, response) => {
    response.json(await charts.list());
  });
}

/** Tiles have a limit of their own, so that storing a pack never pauses sync. */
export function chartTileRoutes(charts: Charts): Router {
  return Router().get(
    // Other plotters add an extension, which says nothing about the tile's type.
    '/charts/:layer/:z/:x/:y{.:extension}',
    limitRate(TILES_PER_MINUTE),
    async (request, response) => {
      const tile = await charts.tile(parseInput(addressSchema, request.params));
      if (tile === 'unsure') {
        throw new ApiError(503, 'busy', 'New chart files are being read. Try again shortly.');
      }
      if (!tile) throw new ApiError(404, 'notFound', 'No chart has that tile.');
      response.type(tile.type).set('Cache-Control', `public, max-age=${TILE_LIFE_S}`);
      response.send(tile.bytes);
    },
  );
}
