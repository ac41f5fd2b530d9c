import { z } from 'zod';

import { pastFixSchema } from '../fix';
import { ledgerSchema } from './ledger';

/** This device's own count. Level and fix are saved together, so a restart charges no mile twice. */
export const fuelCountSchema = z.object({
  engineSwitch: z.boolean(),
  warningArmed: z.boolean(),
  /** Of the tank report that this device writes, once it has published one. */
  reportId: z.string().nullable(),
  ledger: ledgerSchema.nullable(),
  countedTo: pastFixSchema.nullable(),
});
export type FuelCount = z.infer<typeof fuelCountSchema>;

export const NO_FUEL_COUNT: FuelCount = {
  engineSwitch: false,
  warningArmed: true,
  reportId: null,
  ledger: null,
  countedTo: null,
};
