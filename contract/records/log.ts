import { z } from 'zod';

import { latLonSchema, nameSchema, noteSchema, stampSchema, timeSchema } from './fields';
import { beaconSchema } from './marks';

export const MANOEUVRES = [
  'sailsUp',
  'sailsDown',
  'reef',
  'engineOn',
  'engineOff',
  'castOff',
  'moored',
  'anchor',
  'anchorUp',
] as const;
export type Manoeuvre = (typeof MANOEUVRES)[number];

/** What happened, as a code: it is worded when shown. */
const logEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('manoeuvre'), manoeuvre: z.enum(MANOEUVRES) }),
  z.object({ type: z.literal('hourly') }),
  z.object({ type: z.literal('custom') }),
  z.object({ type: z.literal('refuel'), litres: z.number().min(0), toFull: z.boolean() }),
  /** Those who take over, by name, so that the entry outlives the crew list. */
  z.object({ type: z.literal('watchChange'), names: z.array(nameSchema).min(1) }),
  z.object({
    type: z.literal('distress'),
    beacon: beaconSchema.nullable(),
    at: latLonSchema.nullable(),
  }),
  z.object({
    type: z.literal('mob'),
    /** "located" is the first fix of a MOB that started without a fresh one. */
    stage: z.enum(['started', 'located', 'ended']),
    at: latLonSchema.nullable(),
  }),
]);
export type LogEvent = z.infer<typeof logEventSchema>;

export const logEntrySchema = stampSchema.extend({
  trackId: z.string(),
  t: timeSchema,
  event: logEventSchema,
  /** The crew's own words, if any. */
  text: noteSchema,
  position: latLonSchema.nullable(),
  sogKn: z.number().nullable(),
  cogDeg: z.number().nullable(),
  /** Since the track began. Where it is missing, it is read from the track's points. */
  runNm: z.number().min(0).optional(),
  /** The forecast wind and where it blows from. Null where no forecast covers the entry. */
  windKn: z.number().nullable(),
  windDirDeg: z.number().nullable(),
  /** Changed by hand after it was made. */
  corrected: z.boolean(),
  addedLater: z.literal(true).optional(),
});
export type LogEntry = z.infer<typeof logEntrySchema>;
