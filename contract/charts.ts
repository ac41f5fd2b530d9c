import { z } from 'zod';

export const CHART_LAYERS = ['base', 'seamarks'] as const;
export type ChartLayer = (typeof CHART_LAYERS)[number];

/** Tiles of one zoom lie somewhere in this box: west, south, east, north. None crosses 180°. */
const coverSchema = z.object({
  zoom: z.int().min(0),
  bbox: z.tuple([z.number(), z.number(), z.number(), z.number()]),
});
export type ChartCover = z.infer<typeof coverSchema>;

const chartSchema = z.object({
  layer: z.enum(CHART_LAYERS),
  name: z.string(),
  credit: z.object({ text: z.string(), url: z.string().nullable() }),
  /** Lowest zoom first. A zoom may be missing, or have two boxes. */
  cover: z.array(coverSchema).min(1),
});
export type Chart = z.infer<typeof chartSchema>;

/** The answer to `GET /charts`. */
export const chartListSchema = z.object({
  /** Changes with the files. Added to a tile's address as `?v=`, it gets past caches. */
  version: z.string(),
  charts: z.array(chartSchema),
});
export type ChartList = z.infer<typeof chartListSchema>;
