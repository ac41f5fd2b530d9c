import type { Gate, LatLon, TrackPoint } from '../../../contract/records';
import type { Steps } from '../steps';
import { GpxRefused, MAX_POINTS } from './refusal';
import {
  gateOf,
  magnitudeOf,
  nameOf,
  noteOf,
  plannedSpeedOf,
  positionOf,
  stopHoursOf,
  utcMsOf,
} from './values';
import { visitXml } from './xml';

/** Texts that the file lacks are empty, and a position that makes no sense is null. */
export type GpxPoint = {
  line: number;
  position: LatLon | null;
  name: string;
  note: string;
  sym: string;
  type: string;
  gate?: Gate;
  stopHours?: number;
  speedKn?: number;
  /** One of the points by which Garmin leads a leg round the land. */
  shaping?: boolean;
};
export type GpxRoute = {
  name: string;
  folder: string;
  points: GpxPoint[];
  speedKn?: number;
  /** Alidade wrote it with all that a route can have, so what it lacks was not there. */
  complete: boolean;
};
export type GpxTrack = {
  name: string;
  points: TrackPoint[];
  /** Where points without a position stand. */
  faultyLines: number[];
};
export type GpxContents = {
  name: string;
  marks: GpxPoint[];
  routes: GpxRoute[];
  tracks: GpxTrack[];
};

/** What an open element does with its children and its text. */
type Scope = {
  child?(name: string, attributes: Record<string, string>, line: number): Scope | undefined;
  text?(text: string): void;
};

const IGNORED: Scope = {};
const POINT_ELEMENTS = new Set(['wpt', 'rtept', 'rpt', 'trkpt']);
const PATH_ELEMENTS = new Set(['rte', 'trk']);

function field<Key extends string>(owner: Record<Key, string>, key: Key): Scope {
  return { text: (text) => void (owner[key] ||= nameOf(text)) };
}

function addGate(point: GpxPoint, attributes: Record<string, string>): Scope {
  point.gate = gateOf(attributes);
  const station: Scope = { text: (text) => void (point.gate = gateOf(attributes, text)) };
  return { child: (name) => (name === 'station' ? station : IGNORED) };
}

function addPoint(list: GpxPoint[], attributes: Record<string, string>, line: number): GpxPoint {
  const point = { line, position: positionOf(attributes), name: '', note: '', sym: '', type: '' };
  list.push(point);
  return point;
}

function pointScope(point: GpxPoint, extensions = IGNORED): Scope {
  return {
    child(name) {
      if (name === 'name' || name === 'sym' || name === 'type') return field(point, name);
      if (name === 'desc') return { text: (text) => (point.note = noteOf(text) || point.note) };
      if (name === 'cmt') return { text: (text) => (point.note ||= noteOf(text)) };
      if (name === 'extensions') return extensions;
    },
  };
}

function addWaypoint(list: GpxPoint[], place: Record<string, string>, line: number): Scope {
  const point = addPoint(list, place, line);
  const extensions: Scope = {
    child(name, attributes, at) {
      if (name === 'gate') return addGate(point, attributes);
      if (name === 'stop') point.stopHours = stopHoursOf(attributes.hours);
      if (name === 'leg') point.speedKn = plannedSpeedOf(attributes.kn);
      // OpenCPN's, which is also the speed on the leg that ends here.
      if (name === 'rte_properties') point.speedKn ??= plannedSpeedOf(attributes.planned_speed);
      if (name === 'rpt') addPoint(list, attributes, at).shaping = true;
      return name === 'RoutePointExtension' ? extensions : IGNORED;
    },
  };
  return pointScope(point, extensions);
}

function addRoute(list: GpxRoute[]): Scope {
  const route: GpxRoute = { name: '', folder: '', points: [], complete: false };
  list.push(route);
  const speed: Scope = { text: (text) => (route.speedKn ??= plannedSpeedOf(text)) };
  const extensions: Scope = {
    child(name, { kn }) {
      if (name === 'folder') return field(route, name);
      if (name === 'planned_speed') return speed;
      if (name === 'plan') Object.assign(route, { complete: true, speedKn: plannedSpeedOf(kn) });
    },
  };
  return {
    child(name, attributes, line) {
      if (name === 'rtept') return addWaypoint(route.points, attributes, line);
      if (name === 'name') return field(route, name);
      if (name === 'extensions') return extensions;
    },
  };
}

function addTrack(list: GpxTrack[]): Scope {
  const points: TrackPoint[] = [];
  const track: GpxTrack = { name: '', points, faultyLines: [] };
  list.push(track);
  let segment = 0;
  const time: Scope = { text: (text) => void (points[points.length - 1][0] = utcMsOf(text)) };
  const extensions: Scope = {
    child(name, { kn, deg }) {
      if (name === 'motion')
        points[points.length - 1].splice(3, 2, magnitudeOf(kn), magnitudeOf(deg));
      return IGNORED;
    },
  };
  const point: Scope = {
    child: (name) => (name === 'time' ? time : name === 'extensions' ? extensions : IGNORED),
  };
  const scope: Scope = {
    child(name, attributes, line) {
      if (name === 'trkpt') {
        const position = positionOf(attributes);
        if (position) points.push([null, position.lat, position.lon, null, null, segment]);
        else track.faultyLines.push(line);
        return position ? point : IGNORED;
      }
      if (name === 'trkseg') {
        segment = (points.at(-1)?.[5] ?? -1) + 1;
        return scope;
      }
      if (name === 'name') return field(track, name);
    },
  };
  return scope;
}

/** Reads GPX 1.0 and 1.1, with or without a namespace. Throws `GpxRefused`. */
export function* readGpx(bytes: Uint8Array): Steps<GpxContents> {
  const contents: GpxContents = { name: '', marks: [], routes: [], tracks: [] };
  const metadata: Scope = { child: (name) => (name === 'name' ? field(contents, name) : IGNORED) };
  const root: Scope = {
    child(name, attributes, line) {
      if (name === 'wpt') return pointScope(addPoint(contents.marks, attributes, line));
      if (name === 'rte') return addRoute(contents.routes);
      if (name === 'trk') return addTrack(contents.tracks);
      // GPX 1.0 has the file's name here, and 1.1 in its metadata.
      if (name === 'name') return field(contents, name);
      if (name === 'metadata') return metadata;
    },
  };
  const file: Scope = {
    child(name) {
      if (name !== 'gpx') throw new GpxRefused({ reason: 'notGpx' });
      return root;
    },
  };
  const scopes = [file];
  let pointCount = 0;
  // A route or track counts in place of its first point, so that an empty one counts too.
  let nextIsCounted = false;

  yield* visitXml(bytes, {
    open(name, attributes, line) {
      const isPath = PATH_ELEMENTS.has(name);
      if (isPath || POINT_ELEMENTS.has(name)) {
        if (isPath || !nextIsCounted) pointCount++;
        nextIsCounted = isPath;
      }
      if (pointCount > MAX_POINTS) {
        throw new GpxRefused({ reason: 'tooManyPoints', limit: MAX_POINTS });
      }
      scopes.push(scopes[scopes.length - 1].child?.(name, attributes, line) ?? IGNORED);
    },
    close: (text) => scopes.pop()?.text?.(text),
  });
  return contents;
}
