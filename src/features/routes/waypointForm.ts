import { z } from 'zod';

import { latLonSchema, nameSchema } from '../../../contract/records';
import { gateFormSchema } from './gateForm';

export const waypointFormSchema = z.object({
  name: nameSchema.nullable(),
  position: latLonSchema,
  isGate: z.boolean(),
  gate: gateFormSchema,
});
export type WaypointValues = z.infer<typeof waypointFormSchema>;
