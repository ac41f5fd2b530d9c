import type { Feature, GeoJsonProperties, LineString, Point, Polygon, Position } from 'geojson';

import type { LatLon } from '../../contract/records';
import { wrap180 } from '../lib/geo/angles';
import { bearingDeg, destination, distanceNm } from '../lib/geo/sphere';
import { METRES_PER_NM } from '../lib/measures';

/** At 50° of latitude a straight piece this long strays 7 m from its great circle. */
const STRAIGHT_NM = 10;
/** Keeps a route of many ocean legs light; each piece is then longer. */
const MAX_PIECES = 128;
const CIRCLE_SIDES = 72;

/** Lets longitudes run past ±180°, so that a line crosses there and does not circle the world. */
export function unwrap(path: readonly Position[]): Position[] {
  let previousLon = path[0]?.[0];
  return path.map(([lon, lat]) => {
    previousLon =
      Math.abs(lon - previousLon) > 180 ? previousLon + wrap180(lon - previousLon) : lon;
    return [previousLon, lat];
  });
}

export function pointFeature(at: LatLon, properties: GeoJsonProperties = {}): Feature<Point> {
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'Point', coordinates: [at.lon, at.lat] },
  };
}

export function pathFeature(
  path: readonly LatLon[],
  properties: GeoJsonProperties,
): Feature<LineString> {
  const coordinates = unwrap(path.map(({ lat, lon }) => [lon, lat]));
  return { type: 'Feature', properties, geometry: { type: 'LineString', coordinates } };
}

/** A circle to scale. A line layer draws its rim. */
export function circleFeature(
  centre: LatLon,
  radiusM: number,
  properties: GeoJsonProperties,
): Feature<Polygon> {
  const rim = Array.from({ length: CIRCLE_SIDES }, (_, side) =>
    destination(centre, (-side * 360) / CIRCLE_SIDES, radiusM / METRES_PER_NM),
  );
  const { coordinates } = pathFeature([...rim, rim[0]], null).geometry;
  return { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates: [coordinates] } };
}

/** The great circle between two points: the line that the steering guide follows. */
export function lineFeature(
  from: LatLon,
  to: LatLon,
  properties: GeoJsonProperties = {},
): Feature<LineString> {
  const lengthNm = distanceNm(from, to);
  const pieces = Math.min(MAX_PIECES, Math.ceil(lengthNm / STRAIGHT_NM));
  const courseDeg = bearingDeg(from, to) ?? 0;
  const path = [from];
  for (let i = 1; i < pieces; i++) path.push(destination(from, courseDeg, (lengthNm * i) / pieces));
  path.push(to);
  return pathFeature(path, properties);
}
