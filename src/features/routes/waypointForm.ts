import { z } from 'zod';

import { gateSchema, latLonSchema, nameSchema, type Gate } from '../../../contract/records';
import type { PlainKey } from '../../i18n/keys';

export const NEW_GATE: Gate = { stationId: null, reference: 'HW', hoursBefore: 1, hoursAfter: 1 };

export const waypointFormSchema = z.object({
  name: nameSchema.nullable(),
  position: latLonSchema,
  isGate: z.boolean(),
  gate: gateSchema.refine(({ hoursBefore, hoursAfter }) => hoursBefore > 0 || hoursAfter > 0, {
    error: 'tides.form.neverOpen' satisfies PlainKey,
    path: ['hoursAfter'],
  }),
});
export type WaypointValues = z.infer<typeof waypointFormSchema>;
