import { z } from 'zod';

import { latLonSchema, nameSchema, noteSchema, stampSchema, timeSchema } from './fields';

export const MIN_WAYPOINTS = 2;
export const MAX_WAYPOINTS = 2000;

export const MAX_GATE_HOURS = 12;
const gateHoursSchema = z.number().min(-MAX_GATE_HOURS).max(MAX_GATE_HOURS);

/** A tidal gate is open for some hours around each high or low water at a station. */
export const gateSchema = z.object({
  /** Null stands for the nearest station, as for a gate that was marked offline. */
  stationId: z.string().min(1).max(200).nullable(),
  reference: z.enum(['HW', 'LW']),
  /** Negative for a gate that opens after the turn: HW +4 to HW +6 is −4 and 6. */
  hoursBefore: gateHoursSchema,
  /** Negative for a gate that closes before the turn. */
  hoursAfter: gateHoursSchema,
  /** The hours were given for the other direction, so the gate is neither open nor closed. */
  reversed: z.literal(true).optional(),
});
export type Gate = z.infer<typeof gateSchema>;

export const plannedSpeedSchema = z.number().min(0.5).max(80);

export const MAX_STOP_HOURS = 30 * 24;
export const stopHoursSchema = z.number().min(0).max(MAX_STOP_HOURS);

export const waypointSchema = latLonSchema.extend({
  id: z.string(),
  name: nameSchema,
  gate: gateSchema.optional(),
  /** How long the boat stays. It does not count at either end of the route. */
  stopHours: stopHoursSchema.optional(),
  /** Over ground on the leg that ends here, instead of the route's planned speed. */
  speedKn: plannedSpeedSchema.optional(),
  note: noteSchema.optional(),
});
export type Waypoint = z.infer<typeof waypointSchema>;

/** Ascending. It may be a fraction, so that a move rewrites only the record that moved. */
const sortIndexSchema = z.number();

export const folderSchema = stampSchema.extend({ name: nameSchema, sortIndex: sortIndexSchema });
export type Folder = z.infer<typeof folderSchema>;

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
