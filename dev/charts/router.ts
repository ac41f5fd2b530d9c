import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { Router } from 'express';
import { z } from 'zod';

import type { TileLayer } from '../../src/lib/ports';
import { paintBase } from './base';
import { paintSatellite } from './satellite';
import { paintSeamarks } from './seamarks';
import { FONT, type Painter, type Tile, TILE_PX } from './tile';

const PAINTERS: Record<TileLayer, Painter> = {
  base: paintBase,
  seamarks: paintSeamarks,
  satellite: paintSatellite,
};

/** Twice the pixels, so that lettering stays sharp between whole zoom levels. */
const DENSITY = 2;
const MAX_CACHED_TILES = 2000;

const index = z.coerce.number().int().min(0);
const tileSchema = z
  .object({ z: index.max(20), x: index, y: index })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z);

function draw(paint: Painter, tile: Tile): Promise<Buffer> {
  const canvas = createCanvas(TILE_PX * DENSITY, TILE_PX * DENSITY);
  const context = canvas.getContext('2d');
  context.scale(DENSITY, DENSITY);
  paint(context, tile);
  return canvas.encode('png');
}

/** Serves simulated tiles at `/base`, `/seamarks` and `/satellite`, then `/{z}/{x}/{y}.png`. */
export function chartTiles(): Router {
  const font = require.resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
  GlobalFonts.registerFromPath(font, FONT);
  const cache = new Map<string, Promise<Buffer>>();
  const router = Router();
  for (const [layer, paint] of Object.entries(PAINTERS)) {
    router.get(`/${layer}/:z/:x/:y.png`, async (request, response) => {
      response.set('Access-Control-Allow-Origin', '*');
      const tile = tileSchema.safeParse(request.params);
      if (!tile.success) return response.sendStatus(404);
      if (cache.size >= MAX_CACHED_TILES) cache.clear();
      const image = cache.get(request.path) ?? draw(paint, tile.data);
      cache.set(request.path, image);
      return response
        .type('png')
        .set('Cache-Control', 'max-age=600')
        .send(await image);
    });
  }
  return router;
}
