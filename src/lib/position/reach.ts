import type { LatLon } from '../../../contract/records';
import { isPoor, type Fix } from '../fix';
import { destination, distanceNm, metresBetween } from '../geo/sphere';
import { HOUR_MS, KNOTS_PER_MPS, METRES_PER_NM, SECOND_MS } from '../measures';
import type { Reading } from '../ports';

/** A fix that lies this far beyond where the boat could have got is wild. */
const WILD_M = 150;
const TOP_SPEED_KN = 60;
const ACCELERATION_KN_PER_S = 2;
/** An accuracy holds two times in three, so two poor fixes can lie this many times it apart. */
const HOP_IN_ACCURACIES = 4;

type Located = Pick<Reading, 'lat' | 'lon' | 'accuracyM'>;

const doubtM = (fix: Located): number => (isPoor(fix) && fix.accuracyM) || 0;

/** Whether the boat could have got from one fix to the other. */
export function isWithinReach(
  from: Reading,
  to: Located,
  elapsedMs: number,
  { speedingUp } = { speedingUp: true },
): boolean {
  const seconds = Math.abs(elapsedMs) / SECOND_MS;
  const sogKn = from.sogKn ?? 0;
  const gainKn = speedingUp ? (ACCELERATION_KN_PER_S * seconds) / 2 : 0;
  const meanKn = Math.max(sogKn, Math.min(TOP_SPEED_KN, sogKn + gainKn));
  const runM = (meanKn / KNOTS_PER_MPS) * seconds;
  return metresBetween(from, to) <= runM + WILD_M + doubtM(from) + doubtM(to);
}

/** How far a position lies from where a fix's speed and course lead. */
export function offReckoningM(from: Reading, to: LatLon, elapsedMs: number): number {
  const runNm = ((from.sogKn ?? 0) * elapsedMs) / HOUR_MS;
  return metresBetween(from.cogDeg === null ? from : destination(from, from.cogDeg, runNm), to);
}

export function jumpedBetween(from: Fix, to: Fix): boolean {
  return from.jumps !== to.jumps;
}

/** Whether a poor fix's error alone can explain the step. */
export function isHop(from: Located, to: Located): boolean {
  const hopNm = (HOP_IN_ACCURACIES * Math.max(doubtM(from), doubtM(to))) / METRES_PER_NM;
  return distanceNm(from, to) < hopNm;
}
