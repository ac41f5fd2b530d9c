import { z } from 'zod';

import {
  latLonSchema,
  mmsiSchema,
  nameSchema,
  noteSchema,
  stampSchema,
  timeSchema,
} from './fields';

export const beaconSchema = z.object({ mmsi: mmsiSchema, test: z.boolean() });
export type Beacon = z.infer<typeof beaconSchema>;

export const markSchema = stampSchema.extend({
  ...latLonSchema.shape,
  kind: z.enum(['free', 'harbourEntry', 'distress']),
  /** Null on a mark that the app made: it is worded when shown. */
  name: nameSchema.nullable(),
  symbol: z.string(),
  note: noteSchema,
  receivedAt: timeSchema.nullable(),
  beacon: beaconSchema.nullable(),
});
export type Mark = z.infer<typeof markSchema>;
