import type { DefaultValues } from 'react-hook-form';
import { z } from 'zod';

import {
  consumptionPointSchema,
  fuelSystemSchema,
  tankSchema,
  vesselSchema,
  type FuelSystem,
  type Vessel,
} from '../../../contract/records';
import type { PlainKey } from '../../i18n/keys';
import type { Draft } from '../../store/collection';

// A part that is switched off is not checked, and keeps what was typed for when it is on again.
const off = z.object({ on: z.literal(false) });
const on = { on: z.literal(true) };

const fuelFields = z.object({
  ...on,
  ...fuelSystemSchema.shape,
  planing: z.discriminatedUnion('on', [off, consumptionPointSchema.extend(on)]),
  level: z.discriminatedUnion('full', [
    z.object({ full: z.literal(true) }),
    z.object({ full: z.literal(false), levelL: tankSchema.shape.levelL }),
  ]),
});

function toFuelSystem({ tankL, displacement, planing }: z.infer<typeof fuelFields>): FuelSystem {
  return {
    tankL,
    displacement,
    planing: planing.on ? { speedKn: planing.speedKn, lph: planing.lph } : null,
  };
}

const fuelSchema = fuelFields.superRefine((fields, context) => {
  const refuse = (message: PlainKey, path: PropertyKey[]): void =>
    context.addIssue({ code: 'custom', message, path });

  // The record's schema compares the two points. This only words what it finds.
  const issues = fuelSystemSchema.safeParse(toFuelSystem(fields)).error?.issues ?? [];
  for (const { path } of issues.filter(({ code }) => code === 'custom')) {
    refuse(
      path.includes('lph') ? 'vessel.form.planingTooFrugal' : 'vessel.form.planingTooSlow',
      path,
    );
  }
  if (!fields.level.full && fields.level.levelL > fields.tankL) {
    refuse('vessel.form.overCapacity', ['level', 'levelL']);
  }
});

export const vesselFormSchema = vesselSchema
  .pick({ name: true, type: true, callSign: true, mmsi: true, personsOnBoard: true })
  .extend({ fuel: z.discriminatedUnion('on', [off, fuelSchema]) });

export type VesselValues = z.infer<typeof vesselFormSchema>;

export function toFormValues(
  vessel: Vessel | null,
  setUpFuel = false,
): DefaultValues<VesselValues> {
  const { tankL, displacement, planing } = vessel?.fuel ?? vessel?.keptFuel ?? {};
  const fuel = {
    on: setUpFuel || vessel?.fuel !== null,
    tankL,
    displacement: { speedKn: displacement?.speedKn, lph: displacement?.lph },
    planing: { on: Boolean(planing), speedKn: planing?.speedKn, lph: planing?.lph },
    level: { full: true, levelL: undefined },
  };
  return {
    name: vessel?.name ?? '',
    type: vessel?.type ?? 'sail',
    callSign: vessel?.callSign ?? null,
    mmsi: vessel?.mmsi ?? null,
    personsOnBoard: vessel?.personsOnBoard ?? null,
    fuel,
  };
}

/** `levelL` is missing for a full tank. */
export function fromFormValues({ fuel, ...details }: VesselValues): {
  vessel: Draft<Vessel>;
  levelL?: number;
} {
  if (!fuel.on) return { vessel: { ...details, fuel: null } };
  return {
    vessel: { ...details, fuel: toFuelSystem(fuel) },
    levelL: fuel.level.full ? undefined : fuel.level.levelL,
  };
}
