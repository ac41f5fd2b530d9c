import type { LatLon } from '../../../contract/records';
import { reliableCourseDeg, STEERAGE_KN, type Fix } from '../fix';
import { wrap180 } from '../geo/angles';
import { bearingDeg, crossTrackNm, distanceNm, pathLengthNm } from '../geo/sphere';
import { HOUR_MS } from '../measures';
import { isUnderWay, type GoTo } from './goTo';
import { distanceToLegNm, hasLength, legTo, offLegDeg, type Leg } from './leg';
import { activeLeg, stepIndex, type Passage } from './passage';

export type Correction = {
  side: 'port' | 'starboard' | 'onCourse';
  /** Whole degrees, 0 to 180. */
  deg: number;
};

/** `ttgMs` and `eta` (UTC) are null when the boat is all but stopped. */
export type Run = { distanceNm: number; ttgMs: number | null; eta: number | null };

export type Guidance = {
  bearingDeg: number | null;
  correction: Correction | null;
  /** Positive when the boat is to starboard of the leg. */
  crossTrackNm: number;
  toWaypoint: Run;
  toDestination: Run;
  /** The boat has cut the turn and will never come abeam of the waypoint. */
  cutsTurn: boolean;
};

function correctionFor(wantedDeg: number, courseDeg: number): Correction {
  const turnDeg = wrap180(wantedDeg - courseDeg);
  const deg = Math.round(Math.abs(turnDeg));
  return { deg, side: deg === 0 ? 'onCourse' : turnDeg < 0 ? 'port' : 'starboard' };
}

/** Straight from the boat to a point: there is no leg to be off, and nothing beyond. */
export function guideTo(point: LatLon, fix: Fix): Guidance {
  const wantedDeg = bearingDeg(fix, point);
  const courseDeg = reliableCourseDeg(fix);
  const toPoint = run(distanceNm(fix, point), fix);
  return {
    bearingDeg: wantedDeg,
    correction:
      wantedDeg === null || courseDeg === null ? null : correctionFor(wantedDeg, courseDeg),
    crossTrackNm: 0,
    toWaypoint: toPoint,
    toDestination: toPoint,
    cutsTurn: false,
  };
}

function guideAlong(leg: Leg, fix: Fix): Guidance {
  return {
    ...guideTo(leg.to, fix),
    crossTrackNm: hasLength(leg) ? crossTrackNm(fix, leg.from, leg.to) : 0,
  };
}

export function guideGoTo(goTo: GoTo, fix: Fix): Guidance | null {
  if (!goTo.to || !isUnderWay(goTo)) return null;
  const from = goTo.kind === 'place' && goTo.from;
  return from ? guideAlong({ from, to: goTo.to }, fix) : guideTo(goTo.to, fix);
}

export function guide(passage: Passage, fix: Fix): Guidance {
  const onLeg = guideAlong(activeLeg(passage), fix);
  const { correction, toWaypoint } = onLeg;
  const { lengthNm, stopsMs } = onward(passage);
  return {
    ...onLeg,
    toDestination: run(toWaypoint.distanceNm + lengthNm, fix, stopsMs),
    cutsTurn: correction !== null && correction.deg > 90 && isOnNextLeg(passage, fix),
  };
}

/** The course to turn on to at the active waypoint, or null at the last. */
export function nextCourseDeg(passage: Passage): number | null {
  const { waypoints, toIndex } = passage;
  const nextIndex = stepIndex(passage, 1);
  return nextIndex === null ? null : bearingDeg(waypoints[toIndex], waypoints[nextIndex]);
}

function run(runNm: number, { sogKn, t }: Fix, stopsMs = 0): Run {
  if (sogKn === null || sogKn < STEERAGE_KN) return { distanceNm: runNm, ttgMs: null, eta: null };
  const ttgMs = (runNm / sogKn) * HOUR_MS + stopsMs;
  return { distanceNm: runNm, ttgMs, eta: t + ttgMs };
}

type Onward = { lengthNm: number; stopsMs: number };

// Measured once for each leg, not at each fix: a route may have 2,000 waypoints.
const measured = new WeakMap<Passage, Onward>();

/** From the active waypoint to the end. */
function onward(passage: Passage): Onward {
  let found = measured.get(passage);
  if (!found) {
    const ahead = passage.waypoints.slice(passage.toIndex);
    const stopHours = ahead.slice(0, -1).reduce((sum, each) => sum + (each.stopHours ?? 0), 0);
    found = { lengthNm: pathLengthNm(ahead), stopsMs: stopHours * HOUR_MS };
    measured.set(passage, found);
  }
  return found;
}

function isOnNextLeg(passage: Passage, fix: Fix): boolean {
  const nextIndex = stepIndex(passage, 1);
  if (nextIndex === null || fix.cogDeg === null) return false;
  const next = legTo(passage.waypoints, nextIndex);
  // Where a route doubles back on itself, the two legs are equally near.
  const nearer = distanceToLegNm(fix, next) < distanceToLegNm(fix, activeLeg(passage)) + 1e-6;
  return nearer && offLegDeg(fix.cogDeg, next) < 90;
}
