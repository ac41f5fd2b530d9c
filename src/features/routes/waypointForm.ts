import { z } from 'zod';

import {
  latLonSchema,
  nameSchema,
  noteSchema,
  plannedSpeedSchema,
  stopHoursSchema,
} from '../../../contract/records';
import { gateFormSchema } from './gateForm';

export const waypointFormSchema = z.object({
  name: nameSchema.nullable(),
  position: latLonSchema,
  stopHours: stopHoursSchema.nullable(),
  speedKn: plannedSpeedSchema.nullable(),
  note: noteSchema.nullable(),
  isGate: z.boolean(),
  gate: gateFormSchema,
});
export type WaypointValues = z.infer<typeof waypointFormSchema>;
