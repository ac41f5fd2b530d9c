import type { Gate, LatLon, TrackPoint } from '../../../contract/records';
import type { Steps } from '../steps';
import { GpxRefused, MAX_POINTS } from './refusal';
import { gateOf, magnitudeOf, nameOf, noteOf, positionOf, utcMsOf } from './values';
import { visitXml } from './xml';

/** Texts that the file lacks are empty, and a position that makes no sense is null. */
export type GpxPoint = {
  line: number;
  position: LatLon | null;
  name: string;
  desc: string;
  cmt: string;
  sym: string;
  type: string;
  gate?: Gate;
};
export type GpxRoute = { name: string; folder: string; points: GpxPoint[] };
export type GpxTrack = {
  name: string;
  points: TrackPoint[];
  /** Where points without a position stand. */
  faultyLines: number[];
};
export type GpxContents = { marks: GpxPoint[]; routes: GpxRoute[]; tracks: GpxTrack[] };

/** What an open element does with its children and its text. */
type Scope = {
  child?(name: string, attributes: Record<string, string>, line: number): Scope | undefined;
  text?(text: string): void;
};

const IGNORED: Scope = {};
const POINT_ELEMENTS = new Set(['wpt', 'rtept', 'trkpt']);
const PATH_ELEMENTS = new Set(['rte', 'trk']);

function field<Key extends string>(owner: Record<Key, string>, key: Key, read = nameOf): Scope {
  return { text: (text) => void (owner[key] ||= read(text)) };
}

function addGate(point: GpxPoint, attributes: Record<string, string>): Scope {
  point.gate = gateOf(attributes);
  const station: Scope = { text: (text) => void (point.gate = gateOf(attributes, text)) };
  return { child: (name) => (name === 'station' ? station : IGNORED) };
}

function addPoint(list: GpxPoint[], position: LatLon | null, line: number): Scope {
  const point: GpxPoint = { line, position, name: '', desc: '', cmt: '', sym: '', type: '' };
  list.push(point);
  return {
    child(name) {
      if (name === 'name' || name === 'sym' || name === 'type') return field(point, name);
      if (name === 'desc' || name === 'cmt') return field(point, name, noteOf);
      if (name === 'extensions') {
        return {
          child: (tag, attributes) => (tag === 'gate' ? addGate(point, attributes) : IGNORED),
        };
      }
    },
  };
}

function addRoute(list: GpxRoute[]): Scope {
  const route: GpxRoute = { name: '', folder: '', points: [] };
  list.push(route);
  const extensions: Scope = { child: (name) => (name === 'folder' ? field(route, name) : IGNORED) };
  return {
    child(name, attributes, line) {
      if (name === 'rtept') return addPoint(route.points, positionOf(attributes), line);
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
  const contents: GpxContents = { marks: [], routes: [], tracks: [] };
  const root: Scope = {
    child(name, attributes, line) {
      if (name === 'wpt') return addPoint(contents.marks, positionOf(attributes), line);
      if (name === 'rte') return addRoute(contents.routes);
      if (name === 'trk') return addTrack(contents.tracks);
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
