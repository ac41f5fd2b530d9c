import type { LatLon } from '../../../contract/records';
import { wrap180 } from '../geo/angles';
import { EARTH_RADIUS_NM } from '../geo/sphere';
import { KNOTS_PER_MPS, METRES_PER_NM, RADIANS_PER_DEGREE, SECOND_MS } from '../measures';
import { DAMPING_MS, velocityOf, withLatest, type Dated, type Velocity } from './velocity';

/** Positions that jitter, or have few decimals, need this long to show a velocity. */
const TRAIL_MS = 30 * SECOND_MS;
/** Ten positions a second tell no more than one. */
const LEAST_STEP_MS = 700;
/** A turning boat leaves the line between its neighbouring positions by less than this. */
const JITTER_M = 1;
/** From this speed, positions alone show where the boat is going. */
export const CLEAR_WAY_KN = 1;
const LEAST_STEPS = 10;
const LEAST_SMOOTH_SPAN_MS = 2 * SECOND_MS;
const METRES_PER_DEGREE = EARTH_RADIUS_NM * METRES_PER_NM * RADIANS_PER_DEGREE;

/** Metres east and north of the latest position, and seconds after it. */
type Point = { x: number; y: number; s: number };

const mean = (values: number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / Math.max(1, values.length);

export function extended(trail: Dated<LatLon>[], latest: Dated<LatLon>): Dated<LatLon>[] {
  const due = latest.at - trail[trail.length - 1].at >= LEAST_STEP_MS;
  return due ? withLatest(trail, latest, TRAIL_MS) : trail;
}

function jitterM(points: Point[]): number {
  const misses = points.slice(1, -1).map(({ x, y, s }, index) => {
    const [a, b] = [points[index], points[index + 2]];
    const share = (s - a.s) / (b.s - a.s);
    return Math.hypot(a.x + share * (b.x - a.x) - x, a.y + share * (b.y - a.y) - y);
  });
  return mean(misses);
}

/** By least squares. */
function fittedKn(points: Point[], axis: 'x' | 'y'): number {
  const middleS = mean(points.map(({ s }) => s));
  const spread = mean(points.map(({ s }) => (s - middleS) ** 2));
  return (mean(points.map((point) => (point.s - middleS) * point[axis])) / spread) * KNOTS_PER_MPS;
}

function pointsOf(trail: Dated<LatLon>[]): Point[] {
  const latest = trail[trail.length - 1];
  const metresEast = METRES_PER_DEGREE * Math.cos(latest.lat * RADIANS_PER_DEGREE);
  return trail.map(({ lat, lon, at }) => ({
    x: wrap180(lon - latest.lon) * metresEast,
    y: (lat - latest.lat) * METRES_PER_DEGREE,
    s: (at - latest.at) / SECOND_MS,
  }));
}

function stepsOf(points: Point[]): { metres: number; seconds: number }[] {
  return points.slice(1).map(({ x, y, s }, index) => {
    const before = points[index];
    return { metres: Math.hypot(x - before.x, y - before.y), seconds: s - before.s };
  });
}

/** Whether the jitter is small in itself or, with enough positions to tell, beside the usual step. */
function isSmooth(points: Point[]): boolean {
  const stepsM = stepsOf(points).map(({ metres }) => metres);
  const usualM = stepsM.length < LEAST_STEPS ? 0 : stepsM.sort((a, b) => a - b)[stepsM.length >> 1];
  return points.length > 2 && jitterM(points) < Math.max(JITTER_M, usualM / 2);
}

/** Whether the positions run on so evenly, up to the last, that no error explains it. */
export function showsClearWay(trail: Dated<LatLon>[]): boolean {
  const points = pointsOf(trail).filter(({ s }) => -s * SECOND_MS <= DAMPING_MS);
  const speedsKn = stepsOf(points).map(({ metres, seconds }) => (metres / seconds) * KNOTS_PER_MPS);
  return points.length > 3 && Math.min(...speedsKn) >= CLEAR_WAY_KN && isSmooth(points);
}

/** The velocity that a receiver's latest positions show. Null while they are too few to tell. */
export function velocityAlong(trail: Dated<LatLon>[], accuracyM: number | null): Velocity | null {
  const all = pointsOf(trail);
  const smooth = isSmooth(all);
  const spanMs = -all[0].s * SECOND_MS;
  if (spanMs < (smooth ? LEAST_SMOOTH_SPAN_MS : DAMPING_MS)) return null;

  const recent = all.filter(({ s }) => -s * SECOND_MS <= DAMPING_MS).length;
  const points = smooth ? all.slice(-Math.max(2, recent)) : all;
  const velocity = velocityOf(fittedKn(points, 'x'), fittedKn(points, 'y'));
  const runM = (velocity.sogKn / KNOTS_PER_MPS) * (spanMs / SECOND_MS);
  return smooth || runM > 2 * (accuracyM ?? 0) ? velocity : velocityOf(0, 0);
}
