import type { LatLon, Mark, Route, Track, TrackSummary } from '../../../contract/records';

/** About a decimetre: other programs round what they pass on. */
const STEPS_PER_DEGREE = 1e6;

export type Stored = { routes: Route[]; tracks: Track[]; marks: Mark[] };

/** Tells what is already stored. Routes and tracks are known by their path, even once renamed. */
export type Known = {
  route(waypoints: readonly LatLon[]): boolean;
  track(summary: TrackSummary): boolean;
  /** Two marks may share a place, so the name counts too, unless it is empty. */
  mark(position: LatLon, name: string): boolean;
};

function placeKey({ lat, lon }: LatLon): string {
  return [lat, lon === 180 ? -180 : lon].map((deg) => Math.round(deg * STEPS_PER_DEGREE)).join();
}

function pathKey(path: readonly LatLon[]): string {
  return path.map(placeKey).join(' ');
}

function trackKey({ pointCount, outline }: TrackSummary): string {
  return `${pointCount} ${pathKey(outline.flat())}`;
}

function markKey(position: LatLon, name: string | null): string {
  return `${placeKey(position)} ${name}`;
}

export function knownIn(stored: Stored): Known {
  const tracks = new Set(stored.tracks.map(({ summary }) => summary && trackKey(summary)));
  const marks = new Set(stored.marks.flatMap((at) => [markKey(at, at.name), markKey(at, '')]));
  const routes = new Set(stored.routes.map(({ waypoints }) => pathKey(waypoints)));
  return {
    route: (waypoints) => routes.has(pathKey(waypoints)),
    track: (summary) => tracks.has(trackKey(summary)),
    mark: (position, name) => marks.has(markKey(position, name)),
  };
}
