import type { LatLon } from '../../../contract/records';
import { wrap360 } from '../../lib/geo/angles';
import type { Translate } from '../keys';
import { isKnown, NO_BREAK, padded, UNKNOWN, type Numerals } from '../numerals';
import { quantity, unknownQuantity, type Quantity } from './quantity';

export type DirectionFormat = {
  /** A course or bearing: "080°", with the language's mark for true as its unit. */
  bearing(trueDeg: number | null): Quantity;
  /** The size of a turn: "10°", without a side or a unit of its own. */
  angle(deg: number | null): Quantity;
  /** Degrees and minutes, breaking only between the halves. Fields pass 3, which is within 2 m. */
  position(position: LatLon | null, minuteDecimals?: 1 | 2 | 3): string;
};

type Hemisphere = 'N' | 'S' | 'E' | 'W';
/** `degrees` has its leading zeros. */
type Coordinate = { degrees: string; minutes: number; hemisphere: Hemisphere };

/** Latitude and longitude in degrees and rounded minutes, for writing and speaking alike. */
export function coordinatesOf({ lat, lon }: LatLon, minuteDecimals: number): Coordinate[] {
  const stepsPerMinute = 10 ** minuteDecimals;
  const stepsPerDegree = 60 * stepsPerMinute;

  function split(deg: number, digits: number, plus: Hemisphere, minus: Hemisphere): Coordinate {
    // Rounded as a whole before it is split, so that 59.999′ carries into the degrees.
    const steps = Math.round(Math.abs(deg) * stepsPerDegree);
    return {
      degrees: padded(Math.floor(steps / stepsPerDegree), digits),
      minutes: (steps % stepsPerDegree) / stepsPerMinute,
      hemisphere: deg < 0 && steps > 0 ? minus : plus,
    };
  }

  return [split(lat, 2, 'N', 'S'), split(lon, 3, 'E', 'W')];
}

export function createDirectionFormat(t: Translate, numerals: Numerals): DirectionFormat {
  const unknown = unknownQuantity(t);

  function written({ degrees, minutes, hemisphere }: Coordinate, decimals: number): string {
    const figures = numerals.fixed(minutes, decimals).padStart(3 + decimals, '0');
    return [`${degrees}°`, `${figures}′`, hemisphere].join(NO_BREAK);
  }

  return {
    bearing(trueDeg) {
      if (!isKnown(trueDeg)) return unknown;
      const wholeDeg = wrap360(Math.round(trueDeg));
      return quantity(t, 'degreesTrue', wholeDeg, `${padded(wholeDeg, 3)}°`, '');
    },
    angle(deg) {
      if (!isKnown(deg)) return unknown;
      const wholeDeg = Math.round(Math.abs(deg));
      const { value, unit, spoken } = quantity(t, 'degrees', wholeDeg, String(wholeDeg));
      const text = `${value}${unit}`;
      return { value: text, unit: '', text, spoken };
    },
    position(position, minuteDecimals = 2) {
      if (!position) return UNKNOWN;
      return coordinatesOf(position, minuteDecimals)
        .map((half) => written(half, minuteDecimals))
        .join(', ');
    },
  };
}
