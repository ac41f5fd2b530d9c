import type { Translate } from '../keys';
import type { Locale } from '../locale';
import { isKnown, NO_BREAK, UNKNOWN, type Numerals } from '../numerals';
import type { ShownUnits } from '../units';
import { createDirectionFormat, type DirectionFormat } from './directions';
import { createMeasureFormat, type MeasureFormat } from './measures';
import { createTimeFormat, type TimeFormat } from './times';

export type Format = MeasureFormat &
  DirectionFormat &
  TimeFormat & {
    /** A figure without a unit: with exactly `decimals`, or else as few as it needs. */
    number(value: number | null, decimals?: number): string;
    /** With its thousands grouped. */
    count(value: number): string;
    /** In threes, as it is read over the radio. */
    mmsi(mmsi: string | null): string;
  };

export function createFormat(
  t: Translate,
  locale: Locale,
  numerals: Numerals,
  units: ShownUnits,
): Format {
  return {
    ...createMeasureFormat(t, numerals, units, locale.language),
    ...createDirectionFormat(t, numerals),
    ...createTimeFormat(t, locale),
    number(value, decimals) {
      if (!isKnown(value)) return UNKNOWN;
      return decimals === undefined ? numerals.plain(value) : numerals.fixed(value, decimals);
    },
    count: numerals.grouped,
    mmsi: (mmsi) => mmsi?.replace(/\d{3}(?=\d)/g, `$&${NO_BREAK}`) ?? UNKNOWN,
  };
}
