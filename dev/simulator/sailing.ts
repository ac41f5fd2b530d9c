import type { LatLon } from '../../contract/records';
import { wrap180, wrap360 } from '../../src/lib/geo/angles';
import { bearingDeg, destination, distanceNm } from '../../src/lib/geo/sphere';
import { clamp, HOUR_MS, SECOND_MS } from '../../src/lib/measures';

const TURN_DEG_PER_SECOND = 5;
const REACHED_NM = 0.03;

export type Motion = LatLon & { sogKn: number; cogDeg: number };

/** Gives the course for the next second. */
export type Pilot = (motion: Motion, errorDeg?: number) => number;

export function afterOneSecond(motion: Motion, cogDeg: number): Motion {
  const runNm = (motion.sogKn * SECOND_MS) / HOUR_MS;
  return { ...destination(motion, cogDeg, runNm), sogKn: motion.sogKn, cogDeg };
}

export function boundFor(from: LatLon, to: LatLon, sogKn: number): Motion {
  return { lat: from.lat, lon: from.lon, sogKn, cogDeg: bearingDeg(from, to) ?? 0 };
}

/** Steers from point to point, and turns round at either end. */
export function shuttlePilot(path: LatLon[], firstIndex: number): Pilot {
  const circuit = [...path, ...path.slice(1, -1).reverse()];
  let index = firstIndex;
  return (motion, errorDeg = 0) => {
    if (distanceNm(motion, circuit[index]) < REACHED_NM) index = (index + 1) % circuit.length;
    const wantedDeg = (bearingDeg(motion, circuit[index]) ?? motion.cogDeg) + errorDeg;
    // Faster boats turn faster, or they would circle a point without ever reaching it.
    const mostDeg = Math.max(TURN_DEG_PER_SECOND, motion.sogKn);
    return wrap360(motion.cogDeg + clamp(wrap180(wantedDeg - motion.cogDeg), -mostDeg, mostDeg));
  };
}
