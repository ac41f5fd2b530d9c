import { z } from 'zod';

import { nameSchema, type LatLon } from '../../../contract/records';
import { extentSchema, type Extent } from './extent';

const creditsSchema = z.array(z.object({ text: z.string(), url: z.string().nullable() }));
const countSchema = z.number().int().min(0);
/** When its oldest tiles were fetched, in UTC ms. Release 1.0 kept no date. */
const storedAtSchema = z.number().nullable().default(null);

export const chartPackSchema = extentSchema.extend({
  routeId: z.string(),
  /** With `path`, its own copy of the route, which may be edited or deleted later. */
  name: nameSchema,
  storedAt: storedAtSchema,
  tileCount: countSchema,
  storedCount: countSchema,
  bytes: countSchema,
  status: z.enum(['downloading', 'done', 'failed']),
  failure: z
    .enum([
      'cancelled',
      'unreachable',
      'busy',
      'refused',
      'notATile',
      'missing',
      'noSeamarks',
      'barred',
      'diskFull',
    ])
    .nullable(),
  /** Those of the sources that its tiles came from, which outlast a change of address. */
  credits: z.object({ base: creditsSchema, seamarks: creditsSchema }),
  /** Until an update has ended: the pack as it was, and how many tiles from the first are new. */
  update: z
    .object({ old: extentSchema.extend({ storedAt: storedAtSchema }), renewedCount: countSchema })
    .nullable()
    .default(null),
});
export type ChartPack = z.infer<typeof chartPackSchema>;
export type PackFailure = NonNullable<ChartPack['failure']>;

export type PackRoute = { id: string; name: string; waypoints: readonly LatLon[] };

/** All that is kept and drawn for a pack. */
export const extentsOf = (pack: ChartPack): Extent[] =>
  pack.update ? [pack, pack.update.old] : [pack];

export const dateOf = (pack: ChartPack): number | null => (pack.update?.old ?? pack).storedAt;

export const hasOnlySeamarks = ({ layers, charts }: Extent): boolean =>
  !layers.includes('base') && charts.every(({ layer }) => layer !== 'base');
