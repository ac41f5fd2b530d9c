import { gateSchema, type Gate } from '../../../contract/records';
import type { PlainKey } from '../../i18n/keys';

export const NEW_GATE: Gate = { stationId: null, reference: 'HW', hoursBefore: 1, hoursAfter: 1 };

export const gateFormSchema = gateSchema.refine((gate) => gate.hoursAfter > -gate.hoursBefore, {
  error: 'tides.form.neverOpen' satisfies PlainKey,
  path: ['hoursAfter'],
});
