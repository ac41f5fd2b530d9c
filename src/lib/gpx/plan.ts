import {
  MAX_WAYPOINTS,
  MIN_WAYPOINTS,
  type TrackPoint,
  type TrackSummary,
  type Waypoint,
} from '../../../contract/records';
import { freeNames } from '../freeNames';
import type { OwnMark } from '../marks';
import { automaticName } from '../route/draft';
import { eachInSteps, type EachInSteps, type Steps } from '../steps';
import { createTally } from '../track/tally';
import { knownIn, type Known, type Stored } from './known';
import type { GpxContents, GpxPoint, GpxRoute, GpxTrack } from './read';
import { lookOf } from './symbols';

export const KINDS = ['routes', 'tracks', 'marks'] as const;
export type Kind = (typeof KINDS)[number];

type Planned = { name: string; known: boolean };
export type PlannedRoute = Planned & { folder: string; waypoints: Omit<Waypoint, 'id'>[] };
export type PlannedTrack = Planned & {
  points: TrackPoint[];
  /** Null if no point has a time. */
  startMs: number | null;
  summary: TrackSummary;
};
type PlannedMark = Planned & Pick<OwnMark, 'lat' | 'lon' | 'kind' | 'symbol' | 'note'>;

/** Something in the file that cannot be added as it stands. */
export type Problem =
  | { reason: 'shortRoute' | 'emptyTrack' | 'garbled'; name: string }
  | { reason: 'longRoute'; name: string; count: number }
  | { reason: 'faultyRoute'; name: string; line: number }
  | { reason: 'faultyPoints'; name: string; line: number; count: number }
  | { reason: 'faultyMarks'; line: number; count: number };

export type Plan = {
  routes: PlannedRoute[];
  tracks: PlannedTrack[];
  marks: PlannedMark[];
  problems: Problem[];
};

type Planning = { plan: Plan; known: Known; each: EachInSteps };

/** A word with the sign that stands for bytes outside the file's stated encoding. */
const GARBLED_WORD = /\S{0,20}\ufffd\S{0,20}/;

function* planRoute({ plan, known, each }: Planning, route: GpxRoute): Steps<unknown> {
  const { name, folder, points } = route;
  // Leaving out one waypoint could lay the leg across a shoal.
  const faulty = points.find(({ position }) => !position);
  if (faulty) return plan.problems.push({ reason: 'faultyRoute', name, line: faulty.line });
  if (points.length < MIN_WAYPOINTS) return plan.problems.push({ reason: 'shortRoute', name });
  if (points.length > MAX_WAYPOINTS) {
    return plan.problems.push({ reason: 'longRoute', name, count: MAX_WAYPOINTS });
  }
  const waypoints: PlannedRoute['waypoints'] = [];
  yield* each(points, ({ position, name: given, gate }, index) => {
    if (!position) return;
    waypoints.push({ name: given || automaticName(index), ...position, ...(gate && { gate }) });
  });
  plan.routes.push({ name, folder, waypoints, known: known.route(waypoints) });
}

function* planTrack({ plan, known, each }: Planning, track: GpxTrack): Steps<unknown> {
  const { name, points, faultyLines } = track;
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
  plan.tracks.push({
    name,
    points,
    startMs: timed ? startMs : null,
    summary,
    known: known.track(summary),
  });
}

function* planMarks(planning: Planning, marks: GpxPoint[], freeName: () => string): Steps<void> {
  const { plan, known, each } = planning;
  const faultyLines: number[] = [];
  yield* each(marks, (mark) => {
    const { position, name, desc, cmt, line } = mark;
    if (!position) return faultyLines.push(line);
    plan.marks.push({
      name: name || freeName(),
      ...position,
      ...lookOf(mark),
      note: desc || cmt,
      known: known.mark(position, name),
    });
  });
  const [line] = faultyLines;
  if (line) plan.problems.push({ reason: 'faultyMarks', line, count: faultyLines.length });
}

function findGarbledWord({ routes, tracks, marks }: Plan): string | undefined {
  const named = [...routes, ...routes.flatMap(({ waypoints }) => waypoints), ...tracks, ...marks];
  const texts = [...named.map(({ name }) => name), ...marks.map(({ note }) => note)];
  return texts.find((text) => text.includes('\ufffd'))?.match(GARBLED_WORD)?.[0];
}

/** What importing a file would add, and what it could not. Nothing is stored. */
export function* planImport(
  contents: GpxContents,
  stored: Stored,
  numbered: (kind: Kind, number: number) => string,
): Steps<Plan> {
  const { routes, tracks, marks } = contents;
  const [routeName, trackName, markName] = KINDS.map((kind) =>
    freeNames([...stored[kind], ...contents[kind]], (number) => numbered(kind, number)),
  );
  const plan: Plan = { routes: [], tracks: [], marks: [], problems: [] };
  const itemCount = [...routes, ...tracks].reduce(
    (sum, { points }) => sum + 1 + points.length,
    marks.length,
  );
  const each = eachInSteps(itemCount);
  const planning = { plan, known: knownIn(stored), each };

  yield* each(routes, (route) => (route.name ||= routeName()));
  yield* each(tracks, (track) => (track.name ||= trackName()));
  for (const route of routes) yield* planRoute(planning, route);
  for (const track of tracks) yield* planTrack(planning, track);
  yield* planMarks(planning, marks, markName);

  const garbled = findGarbledWord(plan);
  if (garbled) plan.problems.push({ reason: 'garbled', name: garbled });
  return plan;
}

export function withoutKnown(plan: Plan): Plan {
  const isNew = ({ known }: Planned): boolean => !known;
  const { routes, tracks, marks, problems } = plan;
  return {
    routes: routes.filter(isNew),
    tracks: tracks.filter(isNew),
    marks: marks.filter(isNew),
    problems,
  };
}

export function countPlanned({ routes, tracks, marks }: Plan): number {
  return routes.length + tracks.length + marks.length;
}
