import type { Route, Track, Waypoint } from '../../../contract/records';
import type { OwnMark } from '../marks';
import { differ } from '../records/edits';
import { automaticName } from '../route/draft';
import type { GpxPoint, GpxRoute } from './read';
import { isOwnType, lookOf } from './symbols';
import { noteOf } from './values';

export type Detail = 'name' | 'waypointNames' | 'notes' | 'gates' | 'stops' | 'speeds' | 'symbol';

type Differences = { changed: Detail[]; removed: Detail[] };

/** A stored record, and what it becomes if the skipper takes the file's version. */
export type Update = Differences &
  (
    | { kind: 'routes'; stored: Route; updated: Route }
    | { kind: 'tracks'; stored: Track; updated: Track & { name: string } }
    | { kind: 'marks'; stored: OwnMark; updated: OwnMark }
  );

type Comparison = {
  /** The value to keep. */
  take<Value>(detail: Detail, stored: Value, given: Value | undefined): Value | undefined;
  takeNote(stored: string | undefined, given: string): string | undefined;
  differences(): Differences | null;
};

/** What a file leaves unsaid stays as it is, unless the file is `complete`. */
function compare(complete: boolean): Comparison {
  const [changed, removed] = [new Set<Detail>(), new Set<Detail>()];
  const take: Comparison['take'] = (detail, stored, given) => {
    if (given === undefined ? !complete || stored === undefined : !differ(stored, given)) {
      return stored;
    }
    (given === undefined ? removed : changed).add(detail);
    return given;
  };
  return {
    take,
    takeNote: (stored, given) =>
      noteOf(stored ?? '') === given ? stored : take('notes', stored, given || undefined),
    differences: () =>
      changed.size + removed.size > 0 ? { changed: [...changed], removed: [...removed] } : null,
  };
}

/** `given` follows the same path as `stored`. */
export function routeUpdate(stored: Route, given: GpxRoute): Update | null {
  const { take, takeNote, differences } = compare(given.complete);

  function updatedWaypoint(waypoint: Waypoint, index: number): Waypoint {
    const point = given.points[index];
    const isNamed = point.name && (given.complete || point.name !== automaticName(index));
    return {
      ...waypoint,
      name: (isNamed && take('waypointNames', waypoint.name, point.name)) || waypoint.name,
      note: takeNote(waypoint.note, point.note),
      gate: take('gates', waypoint.gate, point.gate),
      stopHours: take('stops', waypoint.stopHours, point.stopHours),
      speedKn: take('speeds', waypoint.speedKn, point.speedKn),
    };
  }

  const updated = {
    ...stored,
    name: take('name', stored.name, given.name || stored.name) ?? stored.name,
    waypoints: stored.waypoints.map(updatedWaypoint),
    plannedSpeedKn: take('speeds', stored.plannedSpeedKn, given.speedKn),
  };
  const found = differences();
  return found && { kind: 'routes', stored, updated, ...found };
}

export function trackUpdate(stored: Track, name: string): Update | null {
  if (!name || name === stored.name) return null;
  return { kind: 'tracks', stored, updated: { ...stored, name }, changed: ['name'], removed: [] };
}

export function markUpdate(stored: OwnMark, given: GpxPoint): Update | null {
  const { take, takeNote, differences } = compare(isOwnType(given.type));
  const look = given.sym ? lookOf(given) : stored;
  const updated = {
    ...stored,
    name: take('name', stored.name, given.name || stored.name) ?? null,
    note: takeNote(stored.note, given.note) ?? '',
    symbol: take('symbol', stored.symbol, look.symbol) ?? stored.symbol,
    kind: look.symbol === stored.symbol ? stored.kind : look.kind,
  };
  const found = differences();
  return found && { kind: 'marks', stored, updated, ...found };
}
