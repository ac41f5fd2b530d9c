import { z } from 'zod';

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 2000;
export const MIN_WAYPOINTS = 2;
export const MAX_WAYPOINTS = 2000;

/** As far from 1970 as a Date reaches. */
const CALENDAR_MS = 8.64e15;

export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
export const timeSchema = z.iso.datetime();
export const mmsiSchema = z.string().regex(/^\d{9}$/);

export const latLonSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type LatLon = z.infer<typeof latLonSchema>;

/** What every record carries. Deleting only sets the flag, so it can be undone and synced. */
export const stampSchema = z.object({
  id: z.string().regex(/^[\w-]{1,80}$/),
  updatedAt: timeSchema,
  deleted: z.boolean(),
});
export type Stamp = z.infer<typeof stampSchema>;

const MAX_GATE_HOURS = 12;
const gateHoursSchema = z.number().min(0).max(MAX_GATE_HOURS);

/** A tidal gate is open for some hours around each high or low water at a station. */
export const gateSchema = z.object({
  /** Null stands for the nearest station, as for a gate that was marked offline. */
  stationId: z.string().min(1).max(200).nullable(),
  reference: z.enum(['HW', 'LW']),
  hoursBefore: gateHoursSchema,
  hoursAfter: gateHoursSchema,
});
export type Gate = z.infer<typeof gateSchema>;

export const waypointSchema = latLonSchema.extend({
  id: z.string(),
  name: nameSchema,
  gate: gateSchema.optional(),
});
export type Waypoint = z.infer<typeof waypointSchema>;

/** Ascending. It may be a fraction, so that a move rewrites only the record that moved. */
const sortIndexSchema = z.number();

export const folderSchema = stampSchema.extend({ name: nameSchema, sortIndex: sortIndexSchema });
export type Folder = z.infer<typeof folderSchema>;

export const plannedSpeedSchema = z.number().min(0.5).max(80);

export const routeSchema = stampSchema.extend({
  name: nameSchema,
  /** May name a folder that is deleted or has not arrived. The route then shows outside any. */
  folderId: stampSchema.shape.id.nullable().default(null),
  sortIndex: sortIndexSchema,
  waypoints: z.array(waypointSchema).min(MIN_WAYPOINTS).max(MAX_WAYPOINTS),
  /** Without one, the passage plan leaves now. */
  departureAt: timeSchema.optional(),
  plannedSpeedKn: plannedSpeedSchema.optional(),
});
export type Route = z.infer<typeof routeSchema>;

export const beaconSchema = z.object({ mmsi: mmsiSchema, test: z.boolean() });
export type Beacon = z.infer<typeof beaconSchema>;

export const markSchema = stampSchema.extend({
  ...latLonSchema.shape,
  kind: z.enum(['free', 'harbourEntry', 'distress']),
  /** Null on a mark that the app made: it is worded when shown. */
  name: nameSchema.nullable(),
  symbol: z.string(),
  note: z.string().max(MAX_NOTE_LENGTH),
  receivedAt: timeSchema.nullable(),
  beacon: beaconSchema.nullable(),
});
export type Mark = z.infer<typeof markSchema>;

export const consumptionPointSchema = z.object({
  speedKn: z.number().min(1).max(80),
  lph: z.number().min(0.1).max(2000),
});
export type ConsumptionPoint = z.infer<typeof consumptionPointSchema>;

export const fuelSystemSchema = z
  .object({
    tankL: z.number().min(1).max(100_000),
    displacement: consumptionPointSchema,
    planing: consumptionPointSchema.nullable(),
  })
  .refine(({ displacement, planing }) => !planing || planing.speedKn > displacement.speedKn, {
    path: ['planing', 'speedKn'],
  })
  .refine(({ displacement, planing }) => !planing || planing.lph >= displacement.lph, {
    path: ['planing', 'lph'],
  });
export type FuelSystem = z.infer<typeof fuelSystemSchema>;

export const vesselSchema = stampSchema.extend({
  name: nameSchema,
  type: z.enum(['sail', 'motor']),
  callSign: z
    .string()
    .regex(/^[A-Z0-9]{3,10}$/)
    .nullable(),
  mmsi: mmsiSchema.nullable(),
  personsOnBoard: z.number().int().min(1).max(999).nullable(),
  /** Null until the skipper describes the tank and engine. */
  fuel: fuelSystemSchema.nullable(),
});
export type Vessel = z.infer<typeof vesselSchema>;

/** Apart from the vessel, so that renaming the boat elsewhere cannot bring back an old level. */
export const tankSchema = z.object({
  levelL: z.number().min(0),
  calibrationFactor: z.number().positive(),
  /** Since the tank was last full: what the curve gave before calibration, and the part fills. */
  calculatedL: z.number().min(0),
  addedL: z.number().min(0),
  /** Why that interval cannot calibrate, if it cannot. */
  flaw: z.enum(['handSet', 'estimatedGap', 'curveChanged']).nullable(),
  /** The part of the use that was estimated across gaps in the fixes. */
  estimatedL: z.number().min(0),
  lastRefuelAt: timeSchema.nullable(),
});
export type Tank = z.infer<typeof tankSchema>;

/** What a level rests on, in UTC milliseconds. */
export const reckoningSchema = z.object({
  /** When the skipper last filled the tank or set its level. */
  statedAt: z.number(),
  /** That was only the level given when the tank was first described. */
  setUp: z.boolean(),
  /** When and where that level, or the last use since, was counted. */
  countedAt: z.number(),
  position: latLonSchema.nullable(),
});
export type Reckoning = z.infer<typeof reckoningSchema>;

/**
 * The tank as one device has published it. Each device writes only its own report, so one that has
 * not yet heard of a refuel cannot overwrite it.
 */
export const tankReportSchema = stampSchema.extend({
  /** The device with the latest claim is the one that publishes. */
  claimedAt: z.number(),
  tank: tankSchema,
  reckoning: reckoningSchema,
  /** What it was counted with, and that vessel record's `updatedAt`. */
  system: fuelSystemSchema,
  vesselAt: timeSchema,
});
export type TankReport = z.infer<typeof tankReportSchema>;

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

export const CREW_ROLES = ['skipper', 'mate', 'watchLeader', 'hand', 'guest'] as const;
export const personSchema = z.object({ name: nameSchema, role: z.enum(CREW_ROLES) });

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

export const MANOEUVRES = [
  'sailsUp',
  'sailsDown',
  'reef',
  'engineOn',
  'engineOff',
  'anchor',
  'moored',
] as const;
export type Manoeuvre = (typeof MANOEUVRES)[number];

/** What happened, as a code: it is worded when shown. */
export const logEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('manoeuvre'), manoeuvre: z.enum(MANOEUVRES) }),
  z.object({ type: z.literal('hourly') }),
  z.object({ type: z.literal('custom') }),
  /** Those who take over, by name, so that the entry outlives the crew list. */
  z.object({ type: z.literal('watchChange'), names: z.array(nameSchema).min(1) }),
  z.object({
    type: z.literal('distress'),
    beacon: beaconSchema.nullable(),
    at: latLonSchema.nullable(),
  }),
  z.object({
    type: z.literal('mob'),
    /** "located" is the first fix of a MOB that started without one. */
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
  text: z.string().max(MAX_NOTE_LENGTH),
  position: latLonSchema.nullable(),
  sogKn: z.number().nullable(),
  cogDeg: z.number().nullable(),
  /** The forecast wind and where it blows from. Null where no forecast covers the entry. */
  windKn: z.number().nullable(),
  windDirDeg: z.number().nullable(),
  /** Changed by hand after it was made. */
  corrected: z.boolean(),
});
export type LogEntry = z.infer<typeof logEntrySchema>;
