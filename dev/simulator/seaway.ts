import { wrap360 } from '../../src/lib/geo/angles';
import { destination } from '../../src/lib/geo/sphere';
import { METRES_PER_NM, RADIANS_PER_DEGREE } from '../../src/lib/measures';
import type { Motion } from './sailing';

/** Waves of unrelated periods, so that the pattern does not repeat. */
const WAVES = [
  { periodS: 3.3, swayKn: 0.42, surgeKn: 0.17 },
  { periodS: 4.7, swayKn: 0.38, surgeKn: 0.2 },
  { periodS: 2.6, swayKn: 0.22, surgeKn: 0.1 },
  { periodS: 11.3, swayKn: 0.3, surgeKn: 0.3 },
];
const SWAY_M_PER_KN = 0.4;
/** A slower boat is taken to be in shelter. */
const FULL_SEA_KN = 6;

/** Sized after a yacht's log from the Baltic, whose course stepped by 11° a second at p95. */
export function inSeaway(motion: Motion, second: number): Motion {
  const sea = Math.min(1, motion.sogKn / FULL_SEA_KN);
  let [acrossKn, alongKn] = [0, motion.sogKn];
  for (const { periodS, swayKn, surgeKn } of WAVES) {
    const phase = (2 * Math.PI * second) / periodS;
    acrossKn += sea * swayKn * Math.sin(phase);
    alongKn += sea * surgeKn * Math.cos(phase);
  }
  return {
    ...destination(motion, motion.cogDeg + 90, (acrossKn * SWAY_M_PER_KN) / METRES_PER_NM),
    sogKn: Math.hypot(acrossKn, alongKn),
    cogDeg: wrap360(motion.cogDeg + Math.atan2(acrossKn, alongKn) / RADIANS_PER_DEGREE),
  };
}
