import { MAX_NOTE_LENGTH, type Route, type Waypoint } from '../../../contract/records';
import { distanceNm } from '../geo/sphere';
import { shortened } from '../names';
import { namedWaypoints, openDraft, reversedPoints, type DraftPoint } from './draft';

/** About a boat's length. Plotters round the same buoy differently, but by less than this. */
const SAME_PLACE_NM = 0.01;

export type Part = { route: Route; reversed: boolean };
export type Pair = readonly [first: Part, second: Part];

export type Combination = {
  waypoints: Waypoint[];
  /** The waypoints that each part gives. One that they share is in both. */
  stretches: [Waypoint[], Waypoint[]];
  /** The length of the new leg between the two, or 0 where they meet. */
  linkNm: number;
};

function pointsOf({ route, reversed }: Part): readonly DraftPoint[] {
  const { points } = openDraft(route).current;
  if (reversed) return reversedPoints(points);
  // A speed that is left over from a deleted first leg must not time the link.
  return [{ ...points[0], speedKn: undefined }, ...points.slice(1)];
}

/** Numbered waypoints count from the new start. */
export function reversedWaypoints(route: Route): Waypoint[] {
  return namedWaypoints(pointsOf({ route, reversed: true }));
}

function linkNmOf([first, second]: Pair): number {
  const [before, after] = [first.route.waypoints, second.route.waypoints];
  const gapNm = distanceNm(
    before[first.reversed ? 0 : before.length - 1],
    after[second.reversed ? after.length - 1 : 0],
  );
  return gapNm < SAME_PLACE_NM ? 0 : gapNm;
}

/** The end of one route and the start of the next, as one waypoint. */
function merged(end: DraftPoint, start: DraftPoint): DraftPoint {
  const notes = [...new Set([end.note, start.note])].filter(Boolean);
  return {
    ...end,
    name: end.name ?? start.name,
    gate: end.gate ?? start.gate,
    stopHours: end.stopHours ?? start.stopHours,
    note: shortened(notes.join('\n'), MAX_NOTE_LENGTH) || undefined,
  };
}

export function combine(pair: Pair): Combination {
  const [first, second] = pair.map(pointsOf);
  const linkNm = linkNmOf(pair);
  const waypoints = namedWaypoints(
    linkNm === 0
      ? [...first.slice(0, -1), merged(first[first.length - 1], second[0]), ...second.slice(1)]
      : [...first, ...second],
  );
  return {
    waypoints,
    stretches: [waypoints.slice(0, first.length), waypoints.slice(-second.length)],
    linkNm,
  };
}

/** The arrangement with the shortest link that leaves `route` running the way it does. */
export function closestPair(route: Route, other: Route): Pair {
  const kept = { route, reversed: false };
  return [false, true]
    .flatMap((reversed): Pair[] => [
      [kept, { route: other, reversed }],
      [{ route: other, reversed }, kept],
    ])
    .reduce((best, pair) => (linkNmOf(pair) < linkNmOf(best) ? pair : best));
}

/** The other routes, from the one that needs the shortest link. */
export function partnersFor(route: Route, routes: readonly Route[]): Route[] {
  return routes
    .filter(({ id }) => id !== route.id)
    .map((other) => ({ other, linkNm: linkNmOf(closestPair(route, other)) }))
    .sort((a, b) => a.linkNm - b.linkNm)
    .map(({ other }) => other);
}
