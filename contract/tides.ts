import { z } from 'zod';

import { latLonSchema, timeSchema } from './records';

/** A station farther off says nothing about the tide at a place. */
export const MAX_STATION_DISTANCE_NM = 100;
/** A station that is proposed in place of the nearest lies no farther off than this. */
export const MAX_PROPOSAL_DISTANCE_NM = 20;
const DEFAULT_DAYS = 7;
export const MAX_TIDE_DAYS = 31;

export const TIDE_ERROR_CODES = [
  /** None within `MAX_STATION_DISTANCE_NM`. */
  'noStation',
  /** The server has no station with the id that was asked for. */
  'unknownStation',
] as const;

const tideSampleSchema = z.object({ t: timeSchema, heightM: z.number() });
export type TideSample = z.infer<typeof tideSampleSchema>;

export const TIDE_KINDS = ['HW', 'LW'] as const;

const tideEventSchema = tideSampleSchema.extend({
  kind: z.enum(TIDE_KINDS),
  /** How far off a gate's window by this turn may be; 0 if it is sure. Version 1.0 did not say. */
  doubtMin: z.number().min(0).optional(),
});
export type TideEvent = z.infer<typeof tideEventSchema>;

/** One station's prediction. `lat` and `lon` are the station's. */
export const tideCacheSchema = latLonSchema.extend({
  stationId: z.string().min(1),
  name: z.string(),
  /** From the place that was asked for. */
  distanceNm: z.number().min(0),
  /** The level that heights count from, as abbreviated on charts: LAT, MLLW, … */
  datum: z.string(),
  /** The station's licence requires showing it. */
  attribution: z.string(),
  fetchedAt: timeSchema,
  validUntil: timeSchema,
  /** In order of time, HW and LW by turns. A double tide is given once. */
  events: z.array(tideEventSchema),
  /** Present where high or low waters are in doubt: often, or on one of these days. */
  unsteady: z
    .object({
      kinds: z.array(z.enum(TIDE_KINDS)),
      /** If they often are, a station close by with the same tide at which they seldom are. */
      steadyStationId: z.string().min(1).nullable(),
    })
    .optional(),
  /** Evenly spaced, from the start to `validUntil`. */
  curve: z.array(tideSampleSchema).min(2),
});
export type TideCache = z.infer<typeof tideCacheSchema>;

/** `Number('')` is 0, which would turn a missing position into a real one. */
const numberParameter = z.string().trim().min(1).transform(Number);

export const tideQuerySchema = z.object({
  lat: numberParameter.pipe(latLonSchema.shape.lat),
  lon: numberParameter.pipe(latLonSchema.shape.lon),
  days: numberParameter.pipe(z.int().min(1).max(MAX_TIDE_DAYS)).default(DEFAULT_DAYS),
  from: z
    .string()
    // An offset's plus sign arrives as a space unless it was escaped.
    .transform((text) => text.replace(/ (?=\d\d:\d\d$)/, '+'))
    .pipe(
      z.union(
        [
          z.iso.datetime({ offset: true }),
          z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }),
          z.iso.date(),
        ],
        'Expected a time such as 2025-06-01T04:00:00Z',
      ),
    )
    .refine((text) => /^(19|20)/.test(text), 'Expected a year from 1900 to 2099')
    .optional(),
  station: z.string().min(1).optional(),
});
export type TideQuery = z.infer<typeof tideQuerySchema>;

export const MAX_STATION_QUERY_LENGTH = 100;

/** The place ranks the stations that match equally well. */
export const stationQuerySchema = tideQuerySchema
  .pick({ lat: true, lon: true })
  .extend({ name: z.string().trim().min(1).max(MAX_STATION_QUERY_LENGTH) });
export type StationQuery = z.infer<typeof stationQuerySchema>;

const tideStationSchema = tideCacheSchema
  .pick({ stationId: true, name: true, lat: true, lon: true })
  .extend({ /** ISO 3166, two letters. */ country: z.string().optional() });
export type TideStation = z.infer<typeof tideStationSchema>;

export const stationListSchema = z.object({ stations: z.array(tideStationSchema) });
export type StationList = z.infer<typeof stationListSchema>;
