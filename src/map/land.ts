import type { FeatureCollection, MultiPolygon, Position } from 'geojson';
import { feature } from 'topojson-client';

import { unwrap } from './features';

type Topology = Parameters<typeof feature>[0];

const rounded = (deg: number): number => Math.round(deg * 1e4) / 1e4;

/** world-atlas is made for a sphere: its rings jump at 180°, and Antarctica's circles the pole. */
function flatten(ring: Position[]): Position[] {
  const path = unwrap(ring).map((position) => position.map(rounded));
  const [first, last] = [path[0], path[path.length - 1]];
  return first[0] === last[0] ? path : [...path, [last[0], -90], [first[0], -90], first];
}

/** One of world-atlas's land files as polygons for a flat chart. */
export function landPolygons(atlas: unknown): Position[][][] {
  const topology = atlas as Topology;
  const land = feature(topology, topology.objects.land) as FeatureCollection<MultiPolygon>;
  return land.features
    .flatMap(({ geometry }) => geometry.coordinates)
    .map((rings) => rings.filter((ring) => ring.some(([, lat]) => lat > -89)).map(flatten));
}
