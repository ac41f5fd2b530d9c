import {
  MAX_WAYPOINTS,
  MIN_WAYPOINTS,
  type LatLon,
  type Route,
  type Waypoint,
} from '../../../contract/records';
import { gateKey } from '../tide/gates';

const UNDO_STEPS = 200;

/** A waypoint in the editor. Without a name of its own, it is named after its place in the route. */
export type DraftPoint = Omit<Waypoint, 'name'> & { name: string | null };

export type PointDetails = Omit<DraftPoint, 'id' | keyof LatLon>;

type Version = { name: string; points: readonly DraftPoint[] };

/** Versions share the points that did not change, so a long history of a long route stays small. */
export type RouteDraft = { opened: Version; earlier: readonly Version[]; current: Version };

export type RouteEdit =
  | { type: 'rename'; name: string }
  | { type: 'insert'; point: DraftPoint; index?: number }
  | { type: 'change'; id: string; to: LatLon & Partial<PointDetails> }
  | { type: 'move'; id: string; index: number }
  | { type: 'reverse' }
  | { type: 'remove'; id: string };

/** The same in every language, as it is stored and exported. */
export function automaticName(index: number): string {
  return `WP ${index + 1}`;
}

/** A name such as "WP 17" in any other place was given by someone, and stays. */
export function openDraft({ name, waypoints }: Pick<Route, 'name' | 'waypoints'>): RouteDraft {
  const points = waypoints.map((waypoint, index) =>
    waypoint.name === automaticName(index) ? { ...waypoint, name: null } : waypoint,
  );
  const opened = { name, points };
  return { opened, earlier: [], current: opened };
}

export function namedWaypoints(points: readonly DraftPoint[]): Waypoint[] {
  return points.map((point, index) => ({ ...point, name: point.name ?? automaticName(index) }));
}

/** A speed stays with its leg. A gate's hours hold for one direction only. */
export function reversedPoints(points: readonly DraftPoint[]): DraftPoint[] {
  return points
    .map(({ gate, ...point }, index) => ({
      ...point,
      speedKn: points[index + 1]?.speedKn,
      gate: gate && { ...gate, reversed: gate.reversed ? undefined : (true as const) },
    }))
    .reverse();
}

export function isFull({ current }: RouteDraft): boolean {
  return current.points.length >= MAX_WAYPOINTS;
}

export function canSave({ current }: RouteDraft): boolean {
  return current.points.length >= MIN_WAYPOINTS;
}

export function canUndo({ earlier }: RouteDraft): boolean {
  return earlier.length > 0;
}

export function hasChanges({ opened, current }: RouteDraft): boolean {
  return !isSameVersion(opened, current);
}

/** The same draft if the edit changes nothing or the route has no room for it. */
export function applyEdit(draft: RouteDraft, edit: RouteEdit): RouteDraft {
  if (edit.type === 'insert' && isFull(draft)) return draft;
  const current = edited(draft.current, edit);
  if (isSameVersion(current, draft.current)) return draft;
  return { ...draft, earlier: [...draft.earlier, draft.current].slice(-UNDO_STEPS), current };
}

export function undoEdit(draft: RouteDraft): RouteDraft {
  const current = draft.earlier.at(-1);
  return current ? { ...draft, earlier: draft.earlier.slice(0, -1), current } : draft;
}

function edited({ name, points }: Version, edit: RouteEdit): Version {
  switch (edit.type) {
    case 'rename':
      return { name: edit.name, points };
    case 'insert': {
      const { index = points.length } = edit;
      // Both halves of a split leg keep its speed.
      const point = { ...edit.point, speedKn: edit.point.speedKn ?? points[index]?.speedKn };
      return { name, points: [...points.slice(0, index), point, ...points.slice(index)] };
    }
    case 'change':
      return {
        name,
        points: points.map((point) => (point.id === edit.id ? { ...point, ...edit.to } : point)),
      };
    case 'move': {
      const others = points.filter(({ id }) => id !== edit.id);
      others.splice(edit.index, 0, ...points.filter(({ id }) => id === edit.id));
      return { name, points: others };
    }
    case 'reverse':
      return { name, points: reversedPoints(points) };
    case 'remove':
      return { name, points: points.filter(({ id }) => id !== edit.id) };
  }
}

function isSamePoint(a: DraftPoint, b: DraftPoint): boolean {
  const plain = ['id', 'name', 'lat', 'lon', 'stopHours', 'speedKn', 'note'] as const;
  return (
    a === b || (plain.every((key) => a[key] === b[key]) && gateKey(a.gate) === gateKey(b.gate))
  );
}

function isSameVersion(a: Version, b: Version): boolean {
  return (
    a.name === b.name &&
    a.points.length === b.points.length &&
    a.points.every((point, index) => isSamePoint(point, b.points[index]))
  );
}
