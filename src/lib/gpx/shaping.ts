import { MAX_WAYPOINTS, type LatLon } from '../../../contract/records';
import { between, eachInSteps, type Steps } from '../steps';
import { simplified } from '../track/line';
import { placeKey } from './known';
import type { GpxPoint } from './read';

/** Tried in turn. A route that strays further than the last is no longer the one that was planned. */
const TOLERANCES_M = [5, 10, 25, 50, 100];
/** Few enough to simplify within a step. */
const LONGEST_RUN = 1000;

export type PlacedPoint = GpxPoint & { position: LatLon };

/** Garmin repeats a waypoint as a shaping point, and a shaping point where two pieces meet. */
function* withoutRepeats(points: PlacedPoint[]): Steps<PlacedPoint[]> {
  const kept: PlacedPoint[] = [];
  yield* eachInSteps(points.length)(points, (point) => {
    const last = kept.at(-1);
    const repeats = last && placeKey(last.position) === placeKey(point.position);
    if (repeats && point.shaping) return;
    if (repeats && last.shaping) kept.pop();
    kept.push(point);
  });
  return kept;
}

function* thinnedTo(points: PlacedPoint[], toleranceM: number): Steps<PlacedPoint[]> {
  const kept = points.slice(0, 1);
  let from = 0;
  yield* eachInSteps(points.length)(points, ({ shaping }, index) => {
    if (shaping && index - from < LONGEST_RUN && index < points.length - 1) return;
    const run = points.slice(from, index + 1);
    const staying = new Set(
      simplified(
        run.map(({ position }) => position),
        toleranceM,
      ),
    );
    kept.push(...run.slice(1).filter(({ position }) => staying.has(position)));
    from = index;
  });
  return kept;
}

type Fitted = { points: PlacedPoint[]; toleranceM: number };

/** Leaves out shaping points, and never a waypoint, until the route fits. Null if it cannot. */
export function* fitted(all: PlacedPoint[]): Steps<Fitted | null> {
  const points = yield* between(0, 0, withoutRepeats(all));
  if (points.length <= MAX_WAYPOINTS) return { points, toleranceM: 0 };
  for (const toleranceM of TOLERANCES_M) {
    const fewer = yield* between(0, 0, thinnedTo(points, toleranceM));
    if (fewer.length <= MAX_WAYPOINTS) return { points: fewer, toleranceM };
  }
  return null;
}
