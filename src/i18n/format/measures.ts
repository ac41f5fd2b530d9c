import { METRES_PER_NM, roundTo } from '../../lib/measures';
import type { Language } from '../../lib/settings';
import type { Translate } from '../keys';
import { isKnown, NO_BREAK, type Numerals } from '../numerals';
import { UNITS, type Measure, type ShownUnits } from '../units';
import { quantity, unknownQuantity, type Quantity, type UnitName } from './quantity';

/** Every figure goes in as it is stored, and comes out in the skipper's units. */
export type MeasureFormat = {
  speed(speedKn: number | null): Quantity;
  /** 2.49, 14.3, 178. Lists and pills pass 1 for a calmer 2.5. */
  distance(distanceNm: number | null, mostDecimals?: 1 | 2): Quantity;
  /** In the log: always to a tenth, as dead reckoning works with the differences. */
  run(distanceNm: number | null): Quantity;
  /** In metres or feet at close range, otherwise as `distance`. */
  shortDistance(distanceNm: number | null): Quantity;
  length(lengthM: number | null): Quantity;
  /** Of the tide: to a tenth. */
  height(heightM: number | null): Quantity;
  /** From the sounder: 2.8, 142. */
  depth(depthM: number | null): Quantity;
  volume(volumeL: number | null): Quantity;
  fuelRate(rateLph: number | null): Quantity;
  /** Whole minutes however many, as for TCPA. */
  minutes(minutes: number | null): Quantity;
  /** Takes 0 to 100. */
  percent(percent: number | null): Quantity;
  fileSize(bytes: number): Quantity;
  /** A limit or a field's contents, without trailing zeros: `parse.number` reads it back. */
  exact(stored: number, measure: Measure): Quantity;
  /** The symbol alone, for a field or a column head. */
  unit(measure: Measure): string;
  toShown(stored: number, measure: Measure): number;
  toStored(shown: number, measure: Measure): number;
};

/** A quarter of a mile is about as far as an eye judges in metres. */
const CLOSE_RANGE_NM = 0.25;

const BYTES_PER_MB = 1_000_000;

const PERCENT_GAP: Record<Language, string> = {
  en: '',
  de: NO_BREAK,
  es: NO_BREAK,
  pt: '',
  fr: NO_BREAK,
};

function distanceDecimals(size: number, mostDecimals: number): number {
  // A near miss must not read 0.0.
  if (roundTo(size, 2) < 0.1) return 2;
  if (roundTo(size, 2) < 10) return mostDecimals;
  return roundTo(size, 1) < 100 ? 1 : 0;
}

const tenthsUnder =
  (limit: number) =>
  (size: number): number =>
    roundTo(size, 1) < limit ? 1 : 0;

export function createMeasureFormat(
  t: Translate,
  numerals: Numerals,
  units: ShownUnits,
  language: Language,
): MeasureFormat {
  const unknown = unknownQuantity(t);
  const perStored = (measure: Measure): number => UNITS[units[measure]].perStored;

  function rounded(name: UnitName, shown: number, decimals: number, gap?: string): Quantity {
    return quantity(t, name, roundTo(shown, decimals), numerals.fixed(shown, decimals), gap);
  }

  function measured(
    stored: number | null,
    measure: Measure,
    decimalsFor: (size: number) => number,
  ): Quantity {
    if (!isKnown(stored)) return unknown;
    const shown = stored * perStored(measure);
    return rounded(units[measure], shown, decimalsFor(Math.abs(shown)));
  }

  const distance: MeasureFormat['distance'] = (distanceNm, mostDecimals = 2) =>
    measured(distanceNm, 'distance', (size) => distanceDecimals(size, mostDecimals));
  const length: MeasureFormat['length'] = (lengthM) => measured(lengthM, 'length', () => 0);

  return {
    speed: (speedKn) => measured(speedKn, 'speed', () => 1),
    distance,
    run: (distanceNm) => measured(distanceNm, 'distance', () => 1),
    shortDistance: (distanceNm) =>
      isKnown(distanceNm) && Math.abs(distanceNm) < CLOSE_RANGE_NM
        ? length(distanceNm * METRES_PER_NM)
        : distance(distanceNm),
    length,
    height: (heightM) => measured(heightM, 'length', () => 1),
    depth: (depthM) => measured(depthM, 'length', tenthsUnder(100)),
    volume: (volumeL) => measured(volumeL, 'volume', tenthsUnder(10)),
    fuelRate: (rateLph) => measured(rateLph, 'fuelRate', tenthsUnder(100)),
    minutes: (minutes) => measured(minutes, 'minutes', () => 0),
    percent(percent) {
      if (!isKnown(percent)) return unknown;
      return rounded('percent', percent, 0, PERCENT_GAP[language]);
    },
    fileSize(bytes) {
      // Rounded up, so that something never reads as nothing.
      const sizeMb = Math.ceil((bytes * 10) / BYTES_PER_MB) / 10;
      return rounded('megabytes', sizeMb, sizeMb < 10 ? 1 : 0);
    },
    exact(stored, measure) {
      const shown = stored * perStored(measure);
      return quantity(t, units[measure], shown, numerals.plain(shown));
    },
    unit: (measure) => t(`units.${units[measure]}.symbol`),
    toShown: (stored, measure) => stored * perStored(measure),
    toStored: (shown, measure) => shown / perStored(measure),
  };
}
