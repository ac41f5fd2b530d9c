import { z } from 'zod';

import { latLonSchema, mmsiSchema, nameSchema, stampSchema, timeSchema } from './fields';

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
const reckoningSchema = z.object({
  /** When the skipper last filled the tank or set its level. */
  statedAt: z.number(),
  /** That was only the level given when the tank was first described. */
  setUp: z.boolean(),
  /** When and where that level, or the last use since, was counted. */
  countedAt: z.number(),
  position: latLonSchema.nullable(),
  /** The spells under power since then whose use the level holds, in order. */
  spells: z.array(z.object({ from: z.number(), to: z.number() })),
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
