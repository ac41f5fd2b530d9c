import { z } from 'zod';

import { personSchema } from './crew';
import { latLonSchema, nameSchema, stampSchema, timeSchema } from './fields';
import { vesselSchema } from './vessel';

/** As far from 1970 as a Date reaches. */
const CALENDAR_MS = 8.64e15;

/** All that a list or a report says of a saved track, so that neither reads its points. */
const trackSummarySchema = z.object({
  /** Null until all the points have been counted. Their number and the outline wait with it. */
  distanceNm: z.number().min(0).nullable(),
  /** These two are null where the track does not tell. */
  durationMs: z.number().min(0).nullable(),
  engineMs: z.number().min(0).nullable(),
  pointCount: z.number().int().min(0),
  partCount: z.number().int().min(0),
  /** A few dozen positions, in segments. */
  outline: z.array(z.array(latLonSchema)),
});
export type TrackSummary = z.infer<typeof trackSummarySchema>;

const aboardSchema = z.object({
  vessel: vesselSchema.pick({ name: true, type: true, callSign: true, mmsi: true }).nullable(),
  crew: z.array(personSchema),
});
export type Aboard = z.infer<typeof aboardSchema>;

export const trackSchema = stampSchema.extend({
  /** Null until the skipper names it: it is then shown by its date. */
  name: nameSchema.nullable(),
  startedAt: timeSchema,
  endedAt: timeSchema.nullable(),
  status: z.enum(['recording', 'saved']),
  /** Null while it is being recorded. */
  summary: trackSummarySchema.nullable(),
  /** The vessel and the crew as they were when it ended. An imported track has none. */
  aboard: aboardSchema.optional(),
  /** Set once its engine hours are counted from its entries: whether the engine ran before the first. */
  engineAtStart: z.boolean().optional(),
});
export type Track = z.infer<typeof trackSchema>;

/**
 * UTC milliseconds, latitude, longitude, knots, degrees, segment: a row, as a long trip has 400,000.
 * A segment starts where that number changes, which stays true if its first point is lost.
 */
export const trackPointSchema = z.tuple([
  z.number().min(-CALENDAR_MS).max(CALENDAR_MS).nullable(),
  latLonSchema.shape.lat,
  latLonSchema.shape.lon,
  z.number().nullable(),
  z.number().nullable(),
  z.number(),
]);
export type TrackPoint = z.infer<typeof trackPointSchema>;
