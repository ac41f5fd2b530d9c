import { wrap180 } from '../geo/angles';
import { RADIANS_PER_DEGREE } from '../measures';
import type { Motion } from './approach';

/** Slower than this, the course over ground says little about where the bow points. */
const LEAST_SPEED_KN = 1;

export type Sector = 'ahead' | 'astern' | `${'port' | 'starboard'}${'Bow' | 'Beam' | 'Quarter'}`;

/** Where a lookout would call a true bearing. */
export function sectorOf({ eastKn, northKn }: Motion, bearingDeg: number): Sector | null {
  if (eastKn * eastKn + northKn * northKn < LEAST_SPEED_KN ** 2) return null;
  const relativeDeg = wrap180(bearingDeg - Math.atan2(eastKn, northKn) / RADIANS_PER_DEGREE);
  const toPort = relativeDeg < 0;
  const offBowDeg = Math.abs(relativeDeg);
  if (offBowDeg < 5) return 'ahead';
  if (offBowDeg < 67.5) return toPort ? 'portBow' : 'starboardBow';
  if (offBowDeg < 112.5) return toPort ? 'portBeam' : 'starboardBeam';
  if (offBowDeg < 175) return toPort ? 'portQuarter' : 'starboardQuarter';
  return 'astern';
}
