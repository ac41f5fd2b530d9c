import { STEERAGE_KN } from '../fix';
import { METRES_PER_NM, MINUTE_MS } from '../measures';
import { approachOf, STATIONARY_KN, type Motion } from './approach';

/** More than two receivers wander. */
const MOVED_NM = 30 / METRES_PER_NM;
const STEP_NM = 10 / METRES_PER_NM;
/** A quarter of an hour's drift. */
const NEAR_NM = 0.1;
/** Boats that come no step nearer for this long have settled. */
const SETTLED_MS = 5 * MINUTE_MS;
/** A speed that was split into east and north does not come back exactly. */
const ROUNDING_KN = 1e-6;

/** The water between two boats at rest. Their speeds are noise, so only this shows a drift. */
export type Gap = { settledNm: number; steppedNm: number; steppedAt: number; drifting: boolean };

function isSlowerThan({ eastKn, northKn, uncertain }: Motion, speedKn: number): boolean {
  return !uncertain && Math.sqrt(eastKn * eastKn + northKn * northKn) < speedKn - ROUNDING_KN;
}

export function stopped(motion: Motion): Motion {
  return { ...motion, eastKn: 0, northKn: 0 };
}

/** Null unless both are at rest. They drift together once they are near, and half the gap is gone. */
export function nextGap(gap: Gap | null, own: Motion, target: Motion): Gap | null {
  if (!isSlowerThan(own, STEERAGE_KN) || !isSlowerThan(target, STATIONARY_KN)) return null;
  const { rangeNm } = approachOf(own, target);
  const step = { steppedNm: rangeNm, steppedAt: own.at };
  const hasSettled = gap?.drifting && own.at - gap.steppedAt >= SETTLED_MS;
  if (!gap || hasSettled || rangeNm > gap.settledNm + MOVED_NM)
    return { ...step, settledNm: rangeNm, drifting: false };

  const { settledNm } = gap;
  const nextNm = gap.drifting
    ? gap.steppedNm - STEP_NM
    : Math.min(NEAR_NM, settledNm / 2, settledNm - MOVED_NM);
  return rangeNm < nextNm ? { ...step, settledNm, drifting: true } : gap;
}
