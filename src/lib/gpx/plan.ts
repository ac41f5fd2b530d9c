import {
  MAX_WAYPOINTS,
  MIN_WAYPOINTS,
  type Route,
  type Track,
  type TrackPoint,
  type TrackSummary,
  type Waypoint,
} from '../../../contract/records';
import { freeNames } from '../freeNames';
import type { OwnMark } from '../marks';
import { automaticName } from '../route/draft';
import { eachInSteps, type EachInSteps, type Steps } from '../steps';
import { createTally } from '../track/tally';
import { findKnown, pathKey, placeKey, trackKey, type Sought } from './known';
import type { GpxContents, GpxPoint, GpxRoute, GpxTrack } from './read';
import { fitted, type PlacedPoint } from './shaping';
import { isOwnType, lookOf } from './symbols';
import { markUpdate, routeUpdate, trackUpdate, type Update } from './updates';

export const KINDS = ['routes', 'tracks', 'marks'] as const;
export type Kind = (typeof KINDS)[number];

type Planned = { name: string; known: boolean };
export type PlannedRoute = Planned & {
  folder: string;
  plannedSpeedKn?: number;
  waypoints: Omit<Waypoint, 'id'>[];
};
export type PlannedTrack = Planned & {
  points: TrackPoint[];
  /** Null if no point has a time. */
  startMs: number | null;
  summary: TrackSummary;
};
type PlannedMark = { known: boolean } & Pick<
  OwnMark,
  'name' | 'lat' | 'lon' | 'kind' | 'symbol' | 'note'
>;

/** Something in the file that cannot be added as it stands. */
export type Problem =
  | { reason: 'shortRoute' | 'emptyTrack' | 'garbled'; name: string }
  | { reason: 'longRoute'; name: string; count: number }
  | { reason: 'thinnedRoute'; name: string; count: number; toleranceM: number }
  | { reason: 'faultyRoute'; name: string; line: number }
  | { reason: 'faultyPoints'; name: string; line: number; count: number }
  | { reason: 'faultyMarks'; line: number; count: number };

export type Plan = {
  routes: PlannedRoute[];
  tracks: PlannedTrack[];
  marks: PlannedMark[];
  problems: Problem[];
  /** On offer for what is known. None is made unless the skipper chooses it. */
  updates: Update[];
};

type Stored = { routes: Route[]; tracks: Track[]; marks: OwnMark[] };

type Planning = {
  plan: Plan;
  sought: { [Key in Kind]: Sought<Stored[Key][number], Update>[] };
  each: EachInSteps;
};

/** A word with the sign that stands for bytes outside the file's stated encoding. */
const GARBLED_WORD = /\S{0,20}\ufffd\S{0,20}/;

const isPlaced = (point: GpxPoint): point is PlacedPoint => point.position !== null;

function waypointOf(point: PlacedPoint, index: number): PlannedRoute['waypoints'][number] {
  const { name, position, gate, stopHours, speedKn, note } = point;
  const details = Object.entries({ gate, stopHours, speedKn, note: note || undefined });
  const given = details.filter(([, value]) => value !== undefined);
  return { name: name || automaticName(index), ...position, ...Object.fromEntries(given) };
}

function* planRoute(
  { plan, sought, each }: Planning,
  route: GpxRoute,
  name: string,
): Steps<unknown> {
  // Leaving out one waypoint could lay the leg across a shoal.
  const faulty = route.points.find((point) => !isPlaced(point));
  if (faulty) return plan.problems.push({ reason: 'faultyRoute', name, line: faulty.line });
  const fit = yield* fitted(route.points.filter(isPlaced));
  if (!fit) return plan.problems.push({ reason: 'longRoute', name, count: MAX_WAYPOINTS });
  const { points, toleranceM } = fit;
  if (points.length < MIN_WAYPOINTS) return plan.problems.push({ reason: 'shortRoute', name });
  if (toleranceM > 0) {
    plan.problems.push({ reason: 'thinnedRoute', name, count: MAX_WAYPOINTS, toleranceM });
  }

  const waypoints: PlannedRoute['waypoints'] = [];
  yield* each(points, (point, index) => waypoints.push(waypointOf(point, index)));
  const planned = {
    name,
    folder: route.folder,
    plannedSpeedKn: route.speedKn,
    waypoints,
    known: false,
  };
  plan.routes.push(planned);
  sought.routes.push({
    planned,
    key: pathKey(waypoints),
    name: route.name,
    updateOf: (stored) => routeUpdate(stored, { ...route, points }),
  });
}

function* planTrack(
  { plan, sought, each }: Planning,
  track: GpxTrack,
  name: string,
): Steps<unknown> {
  const { points, faultyLines } = track;
  const [line] = faultyLines;
  if (line) plan.problems.push({ reason: 'faultyPoints', name, line, count: faultyLines.length });
  if (points.length === 0) return plan.problems.push({ reason: 'emptyTrack', name });

  const tally = createTally();
  let [startMs, endMs] = [Infinity, -Infinity];
  yield* each(points, (point) => {
    tally.add(point);
    startMs = Math.min(startMs, point[0] ?? startMs);
    endMs = Math.max(endMs, point[0] ?? endMs);
  });
  const timed = startMs <= endMs;
  const durationMs = timed ? endMs - startMs : null;
  const summary = { ...tally.counts(), durationMs, engineMs: null, partCount: 0 };
  const planned = { name, points, startMs: timed ? startMs : null, summary, known: false };
  plan.tracks.push(planned);
  sought.tracks.push({
    planned,
    key: trackKey(summary),
    name: track.name,
    updateOf: (stored) => trackUpdate(stored, track.name),
  });
}

function* planMarks(planning: Planning, marks: GpxPoint[], freeName: () => string): Steps<void> {
  const { plan, sought, each } = planning;
  const faultyLines: number[] = [];
  yield* each(marks, (mark) => {
    const { position, note, line } = mark;
    if (!position) return faultyLines.push(line);
    // One of our own without a name goes by its symbol, in the language of the day.
    const name = mark.name || (isOwnType(mark.type) ? null : '');
    const look = lookOf(mark);
    const planned = {
      name: name === '' ? freeName() : name,
      ...position,
      ...look,
      note,
      known: false,
    };
    plan.marks.push(planned);
    sought.marks.push({
      planned,
      key: placeKey(position),
      name,
      resembles: ({ symbol }) => symbol === look.symbol,
      updateOf: (stored) => markUpdate(stored, mark),
    });
  });
  const [line] = faultyLines;
  if (line) plan.problems.push({ reason: 'faultyMarks', line, count: faultyLines.length });
}

function findGarbledWord({ routes, tracks, marks }: Plan): string | undefined {
  const points = [...routes.flatMap(({ waypoints }) => waypoints), ...marks];
  const names = [...routes, ...tracks, ...points].map(({ name }) => name);
  const texts = [...names, ...points.map(({ note }) => note)];
  return texts.find((text) => text?.includes('\ufffd'))?.match(GARBLED_WORD)?.[0];
}

function* findUpdates({ sought, each }: Planning, stored: Stored): Steps<Update[]> {
  const routeKey = ({ waypoints }: Route): string => pathKey(waypoints);
  const tripKey = ({ summary }: Track): string => (summary ? trackKey(summary) : '');
  return [
    ...(yield* findKnown(sought.routes, stored.routes, routeKey, each)),
    ...(yield* findKnown(sought.tracks, stored.tracks, tripKey, each)),
    ...(yield* findKnown(sought.marks, stored.marks, placeKey, each)),
  ];
}

/** What importing a file would add or could update, and what it could not. Nothing is stored. */
export function* planImport(
  contents: GpxContents,
  stored: Stored,
  numbered: (kind: Kind, number: number) => string,
): Steps<Plan> {
  const { routes, tracks, marks } = contents;
  const [routeName, trackName, markName] = KINDS.map((kind) =>
    freeNames([...stored[kind], ...contents[kind]], (number) => numbered(kind, number)),
  );
  const plan: Plan = { routes: [], tracks: [], marks: [], problems: [], updates: [] };
  // Each item is planned once and looked for twice.
  const each = eachInSteps(
    [...routes, ...tracks].reduce((sum, { points }) => sum + points.length, 0) +
      KINDS.reduce((sum, kind) => sum + 3 * contents[kind].length + stored[kind].length, 0),
  );
  const planning: Planning = { plan, sought: { routes: [], tracks: [], marks: [] }, each };

  const names = new Map<GpxRoute | GpxTrack, string>();
  const loneName = routes.length === 1 ? contents.name : '';
  yield* each(routes, (route) => names.set(route, route.name || loneName || routeName()));
  yield* each(tracks, (track) => names.set(track, track.name || trackName()));
  for (const [path, name] of names) {
    yield* 'folder' in path ? planRoute(planning, path, name) : planTrack(planning, path, name);
  }
  yield* planMarks(planning, marks, markName);
  plan.updates = yield* findUpdates(planning, stored);

  const garbled = findGarbledWord(plan);
  if (garbled) plan.problems.push({ reason: 'garbled', name: garbled });
  return plan;
}

export function withoutKnown(plan: Plan): Plan {
  const isNew = ({ known }: { known: boolean }): boolean => !known;
  const { routes, tracks, marks } = plan;
  return {
    ...plan,
    routes: routes.filter(isNew),
    tracks: tracks.filter(isNew),
    marks: marks.filter(isNew),
  };
}

export function countPlanned({ routes, tracks, marks }: Plan): number {
  return routes.length + tracks.length + marks.length;
}
