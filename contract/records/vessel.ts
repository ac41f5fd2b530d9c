import { z } from 'zod';

import { mmsiSchema, nameSchema, stampSchema } from './fields';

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
  /** Null until the skipper describes the tank and engine, and while fuel is not calculated. */
  fuel: fuelSystemSchema.nullable(),
  /** The figures, for as long as fuel is not calculated. */
  keptFuel: fuelSystemSchema.optional(),
});
export type Vessel = z.infer<typeof vesselSchema>;
