import { angleBetweenDeg } from '../lib/geo/angles';
import { KNOTS_PER_MPS } from '../lib/measures';
import type { Reading } from '../lib/ports';

/** As phones and browsers give them: metres, metres per second and degrees true. */
type Coordinates = {
  latitude: number;
  longitude: number;
  speed: number | null;
  heading: number | null;
  accuracy: number | null;
};

/** A fix this good comes from satellites, which measure speed. Masts and WiFi do not. */
const SATELLITE_ACCURACY_M = 25;
/** How far a course can swing from one fix to the next. */
const YAW_DEG = 10;

/** Systems mark what they did not measure with null, NaN or a negative number. */
function measured(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

export function toReading({ latitude, longitude, speed, heading, accuracy }: Coordinates): Reading {
  const speedMps = measured(speed);
  return {
    lat: latitude,
    lon: longitude,
    sogKn: speedMps === null ? null : speedMps * KNOTS_PER_MPS,
    cogDeg: measured(heading),
    // No fix is exact, so 0 means unknown as well.
    accuracyM: measured(accuracy) || null,
  };
}

/**
 * Android gives 0 for what it did not measure, and expo-location drops the flags that say so.
 * A zero is therefore kept only where something else bears it out.
 */
export function doubtZeros(reading: Reading, previousCogDeg: number | null): Reading {
  const fromSatellites = reading.accuracyM !== null && reading.accuracyM <= SATELLITE_ACCURACY_M;
  const sogKn = reading.sogKn === 0 && !fromSatellites ? null : reading.sogKn;
  const northbound =
    !!sogKn && previousCogDeg !== null && angleBetweenDeg(previousCogDeg, 0) <= YAW_DEG;
  const cogDeg = reading.cogDeg === 0 && !northbound ? null : reading.cogDeg;
  return { ...reading, sogKn, cogDeg };
}
