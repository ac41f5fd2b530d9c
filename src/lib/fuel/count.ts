import { z } from 'zod';

import { tankSchema } from '../../../contract/records';
import { pastFixSchema } from '../fix';

/** This device's own count. Level and fix are saved together, so a restart charges no mile twice. */
export const fuelCountSchema = z.object({
  engineSwitch: z.boolean(),
  warningArmed: z.boolean(),
  tank: tankSchema.nullable(),
  countedTo: pastFixSchema.nullable(),
});
export type FuelCount = z.infer<typeof fuelCountSchema>;

export const NO_FUEL_COUNT: FuelCount = {
  engineSwitch: false,
  warningArmed: true,
  tank: null,
  countedTo: null,
};
