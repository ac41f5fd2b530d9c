import * as fc from 'fast-check';

import { axisTicks } from '../../src/ui/plots/axis';
import {
  fromFormValues,
  toFormValues,
  vesselFormSchema,
} from '../../src/features/vessel/vesselForm';
import { createWording } from '../../src/i18n/wording';
import { quantityError } from '../../src/ui/forms/quantityError';

const launch = {
  name: 'Tern',
  type: 'motor',
  callSign: 'MABC7',
  mmsi: '235001742',
  personsOnBoard: 2,
  fuel: { tankL: 400, displacement: { speedKn: 7, lph: 9 }, planing: { speedKn: 22, lph: 60 } },
};

function withFuel(change) {
  const values = toFormValues(launch);
  return vesselFormSchema.safeParse({ ...values, fuel: { ...values.fuel, ...change } });
}

test.each([
  ['a planing boat', launch],
  ['a displacement boat', { ...launch, fuel: { ...launch.fuel, planing: null } }],
  ['a boat with no engine and no radio', { ...launch, mmsi: null, callSign: null, fuel: null }],
])('%s passes through the form unchanged', (_, vessel) => {
  expect(fromFormValues(vesselFormSchema.parse(toFormValues(vessel)))).toEqual({ vessel });
});

test('setting up fuel opens with it on, and with the figures that were kept', () => {
  const values = toFormValues({ ...launch, fuel: null, keptFuel: launch.fuel }, true);
  expect(fromFormValues(vesselFormSchema.parse(values))).toEqual({ vessel: launch });
});

test('a part that is switched off is neither checked nor saved', () => {
  const { data } = withFuel({ planing: { on: false, speedKn: 'fast', lph: null } });
  expect(fromFormValues(data).vessel.fuel.planing).toBeNull();
});

test('a tank that is not full is saved with its level', () => {
  expect(fromFormValues(withFuel({ level: { full: false, levelL: 16 } }).data).levelL).toBe(16);
});

test.each([
  [{ planing: { on: true, speedKn: 7, lph: 60 } }, 'planing.speedKn', 'planingTooSlow'],
  [{ planing: { on: true, speedKn: 22, lph: 8 } }, 'planing.lph', 'planingTooFrugal'],
  [{ level: { full: false, levelL: 401 } }, 'level.levelL', 'overCapacity'],
])('%j is refused at %s', (change, field, key) => {
  const issues = withFuel(change).error.issues.map(({ path, message }) => [
    path.join('.'),
    message,
  ]);
  expect(issues).toEqual([[`fuel.${field}`, `vessel.form.${key}`]]);
});

test.each([
  ['too_small', 1, 'speed', 'Enter at least 1.86 km/h.'],
  ['too_big', 80, 'speed', 'Enter at most 148.16 km/h.'],
  ['too_small', 1, 'volume', 'Enter at least 0.27 gal.'],
  ['too_big', 100, 'volume', 'Enter at most 26.41 gal.'],
])('%s for %d (%s) names a limit that can be typed', (type, limit, measure, text) => {
  const units = { distance: 'metric', volume: 'gallons', length: 'feet' };
  const wording = createWording({ language: 'en', preferred: [], units });
  const worded = quantityError({ type, message: String(limit) }, '0', wording, measure);
  expect(worded.replace('\u00a0', ' ')).toBe(text);
});

test('an axis of the curve reaches its largest figure in a few round steps', () => {
  expect(axisTicks(6.9)).toEqual([0, 2, 4, 6, 8]);
  const reaches = fc.property(fc.double({ min: 0.01, max: 50_000, noNaN: true }), (most) => {
    const ticks = axisTicks(most);
    expect(ticks.at(-1) / most).toBeGreaterThan(0.999999);
    expect(ticks.length).toBeGreaterThanOrEqual(3);
    expect(ticks.length).toBeLessThanOrEqual(7);
  });
  fc.assert(reaches, { seed: 7 });
});
