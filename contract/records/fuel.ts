import { z } from 'zod';

import { latLonSchema, stampSchema, timeSchema } from './fields';
import { fuelSystemSchema } from './vessel';

const litresSchema = z.number().min(0);

/** What the fuel log comes to. */
export const tankSchema = z.object({
  levelL: litresSchema,
  calibrationFactor: z.number().positive(),
  /** Since the tank was last full: what the curve gave before calibration, and the part fills. */
  calculatedL: litresSchema,
  addedL: litresSchema,
  /** Why that interval cannot calibrate, if it cannot. */
  flaw: z.enum(['handSet', 'estimatedGap', 'curveChanged', 'paused']).nullable(),
  /** The part of the use that was estimated across gaps in the fixes. */
  estimatedL: litresSchema,
  lastRefuelAt: timeSchema.nullable(),
});
export type Tank = z.infer<typeof tankSchema>;

const fuelEventSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('refuel'), litres: litresSchema, toFull: z.boolean() }),
  z.object({ kind: z.literal('level'), levelL: litresSchema }),
  /** The level when the tank was first described. Null is full. */
  z.object({ kind: z.literal('setUp'), levelL: litresSchema.nullable() }),
  z.object({ kind: z.literal('curveChanged') }),
  /** Fuel is calculated again after it was switched off. */
  z.object({ kind: z.literal('resumed') }),
]);
export type FuelEvent = z.infer<typeof fuelEventSchema>;

/** Something that the skipper did to the tank. */
export const fuelEntrySchema = stampSchema.extend({
  /** Its place in the fuel log, in UTC milliseconds: after all that its device knew of. */
  at: z.number(),
  /** By that device's clock, for showing. */
  time: timeSchema,
  event: fuelEventSchema,
});
export type FuelEntry = z.infer<typeof fuelEntrySchema>;

/** The litres are before calibration. */
export type PackedRun = [from: number, ms: number, litres: number, nm: number, estimated: boolean];

const isAmount = (value: unknown): boolean =>
  typeof value === 'number' && value >= 0 && value < Infinity;

function isPackedRun(run: unknown): boolean {
  if (!Array.isArray(run) || typeof run[4] !== 'boolean') return false;
  return isAmount(run[0]) && isAmount(run[1]) && run[1] > 0 && isAmount(run[2]) && isAmount(run[3]);
}

/** Checked in a plain loop, since years of them are read at each launch. */
export const packedRunsSchema = z.custom<PackedRun[]>(
  (runs) => Array.isArray(runs) && runs.every(isPackedRun),
);

/** Use that one device counted itself, in runs that end on one UTC day. No other device edits it. */
export const fuelUseSchema = stampSchema.extend({
  runs: packedRunsSchema,
  /** How far the fuel log's time must lead the server's, to lie after all its facts. The greatest holds. */
  leadMs: z.number().min(0).optional(),
});
export type FuelUse = z.infer<typeof fuelUseSchema>;

const spanSchema = z.object({ from: z.number(), to: z.number() });

/** The tank as release 1.0 counted it on one device. The fuel log begins where these end. */
export const tankReportSchema = stampSchema.extend({
  claimedAt: z.number(),
  tank: tankSchema,
  reckoning: z.object({
    /** When the skipper last filled the tank or set its level. */
    statedAt: z.number(),
    /** That was only the level given when the tank was first described. */
    setUp: z.boolean(),
    countedAt: z.number(),
    position: latLonSchema.nullable(),
    /** The spells under power since then whose use the level holds, in order. */
    spells: z.array(spanSchema),
  }),
  /** What it was counted with, and that vessel record's `updatedAt`. */
  system: fuelSystemSchema,
  vesselAt: timeSchema,
  /** The part that this device counted itself. It is added when the device is updated. */
  burns: z.array(spanSchema.extend({ calculatedL: litresSchema })).optional(),
});
export type TankReport = z.infer<typeof tankReportSchema>;
