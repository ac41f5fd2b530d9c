import type { LatLon } from '../../../contract/records';
import type { Bbox } from '../../../contract/wind';
import { wrap180, wrap360 } from '../geo/angles';

/** Room to tack, and to sail on for some hours, without leaving a forecast. */
const MARGIN_DEG = 0.5;
/** Limits the request when the chart shows a whole ocean. */
const MAX_VIEW_DEG = 12;

/** The box around one or more points, each reached the short way from the one before. */
export function areaOf(points: readonly LatLon[]): Bbox {
  let { lon } = points[0];
  let [west, south, east, north] = [lon, 90, lon, -90];
  for (const point of points) {
    lon = point.lon + 360 * Math.round((lon - point.lon) / 360);
    [west, east] = [Math.min(west, lon), Math.max(east, lon)];
    [south, north] = [Math.min(south, point.lat), Math.max(north, point.lat)];
  }
  return [west, south, east, north];
}

/** Out to whole degrees: near places then share a forecast, and the server learns no position. */
export function widened([west, south, east, north]: Bbox): Bbox {
  const from = Math.floor(west - MARGIN_DEG);
  const widthDeg = Math.min(360, Math.ceil(east + MARGIN_DEG) - from);
  return [
    wrap180(from),
    Math.max(-90, Math.floor(south - MARGIN_DEG)),
    wrap180(from) + widthDeg,
    Math.min(90, Math.ceil(north + MARGIN_DEG)),
  ];
}

const widthOf = ([west, , east]: Bbox): number => east - west;

export function contains(outer: Bbox, inner: Bbox): boolean {
  const across = wrap360(inner[0] - outer[0]) + widthOf(inner) <= widthOf(outer);
  return (across || widthOf(outer) >= 360) && outer[1] <= inner[1] && inner[3] <= outer[3];
}

export function overlaps(a: Bbox, b: Bbox): boolean {
  const across = wrap360(b[0] - a[0]) <= widthOf(a) || wrap360(a[0] - b[0]) <= widthOf(b);
  return across && a[1] <= b[3] && b[1] <= a[3];
}

/** From 0 in the south-west corner to 1 in the north-east. */
export function onDiagonal([west, south, east, north]: Bbox, share: number): LatLon {
  return { lat: south + (north - south) * share, lon: wrap180(west + (east - west) * share) };
}

/** What a chart needs wind for: the route's area while it looks there, or else its middle. */
export function chartArea(view: Bbox, route: Bbox | null): Bbox {
  if (route && overlaps(route, view)) return route;
  const [west, south, east, north] = view;
  const [across, up] = [east - west, north - south].map(
    (spanDeg) => Math.max(0, spanDeg - MAX_VIEW_DEG) / 2,
  );
  return [west + across, south + up, east - across, north - up];
}
