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

export function createDirectionFormat(t: Translate, numerals: Numerals): DirectionFormat {
  const unknown = unknownQuantity(t);

  function coordinate(deg: number, digits: number, letters: string, decimals: number): string {
    // Rounded as a whole before it is split, so that 59.999′ carries into the degrees.
    const stepsPerMinute = 10 ** decimals;
    const stepsPerDegree = 60 * stepsPerMinute;
    const steps = Math.round(Math.abs(deg) * stepsPerDegree);
    const minutes = numerals.fixed((steps % stepsPerDegree) / stepsPerMinute, decimals);
    return [
      `${padded(Math.floor(steps / stepsPerDegree), digits)}°`,
      `${minutes.padStart(3 + decimals, '0')}′`,
      letters[deg < 0 && steps > 0 ? 1 : 0],
    ].join(NO_BREAK);
  }

  return {
    bearing(trueDeg) {
      if (!isKnown(trueDeg)) return unknown;
      const wholeDeg = wrap360(Math.round(trueDeg));
      const bearing = quantity(t, 'degreesTrue', wholeDeg, `${padded(wholeDeg, 3)}°`);
      return { ...bearing, text: `${bearing.value}${bearing.unit}` };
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
      const latitude = coordinate(position.lat, 2, 'NS', minuteDecimals);
      return `${latitude}, ${coordinate(position.lon, 3, 'EW', minuteDecimals)}`;
    },
  };
}
