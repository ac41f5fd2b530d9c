import type { Feature, Position } from 'geojson';

import { latitudeAt, mercatorY } from '../../../contract/mercator';
import type { LatLon } from '../../../contract/records';
import type { Bbox } from '../../../contract/wind';
import { barbOf, type BarbPath } from '../../lib/wind/barb';
import type { Wind } from '../../lib/wind/wind';
import type { ChartColors } from '../../theme';
import { lineLayer } from '../layers';
import { fromLngLat, worldPx, type Size, type Viewpoint } from '../mercator';
import type { Overlay, OverlayLayer } from '../overlay';

const SPACING_PX = 76;
const BARB_PX = 32;
/** Barbs are laid out anew this often in a zoom level, which keeps their size within a tenth. */
const LAYOUTS_PER_ZOOM = 4;

/** The squares in view, of a net that is fixed to the world: panning moves no barb. */
export type Lattice = Record<'perWorld' | 'left' | 'right' | 'top' | 'bottom', number>;

export function latticeOf({ centre, zoom }: Viewpoint, { width, height }: Size): Lattice {
  const layoutZoom = Math.round(zoom * LAYOUTS_PER_ZOOM) / LAYOUTS_PER_ZOOM;
  const perWorld = Math.round(worldPx(layoutZoom) / SPACING_PX);
  const [x, y] = [centre.lon / 360, mercatorY(centre.lat)].map((share) => share * perWorld);
  const [across, down] = [width, height].map((px) => (px / 2 / worldPx(zoom)) * perWorld);
  const left = Math.floor(x - across);
  return {
    perWorld,
    left,
    right: Math.min(left + perWorld, Math.ceil(x + across)),
    top: Math.max(0, Math.floor(y - down)),
    bottom: Math.min(perWorld, Math.ceil(y + down)),
  };
}

function lngLatAt({ perWorld }: Lattice, x: number, y: number): [number, number] {
  return [(x / perWorld) * 360, latitudeAt(y / perWorld)];
}

export function latticeArea(lattice: Lattice): Bbox {
  const { left, right, top, bottom } = lattice;
  return [...lngLatAt(lattice, left, bottom), ...lngLatAt(lattice, right, top)];
}

function layers(ink: ChartColors): OverlayLayer[] {
  const halo = { 'line-color': ink.halo, 'line-width': 4, 'line-opacity': 0.6 };
  return [
    lineLayer(['stroke'], halo, 'wind'),
    {
      type: 'fill',
      level: 'wind',
      filter: ['==', ['get', 'look'], 'pennant'],
      paint: { 'fill-color': ink.label },
    },
    lineLayer(['stroke'], { 'line-color': ink.label, 'line-width': 1.5 }, 'wind'),
  ];
}

/** A barb in the middle of each square that has wind. */
export function windOverlay(lattice: Lattice, windAt: (place: LatLon) => Wind | null): Overlay {
  const strokes: Position[][] = [];
  const pennants: Position[][][] = [];
  for (let row = lattice.top + 0.5; row < lattice.bottom; row++) {
    for (let column = lattice.left + 0.5; column < lattice.right; column++) {
      const place = fromLngLat(lngLatAt(lattice, column, row));
      const wind = windAt(place);
      if (!wind) continue;
      const barb = barbOf(wind, place.lat, BARB_PX);
      const placed = (path: BarbPath): Position[] =>
        path.map(({ x, y }) => lngLatAt(lattice, column + x / SPACING_PX, row + y / SPACING_PX));
      strokes.push(...barb.strokes.map(placed));
      pennants.push(...barb.pennants.map((path) => [placed(path)]));
    }
  }
  const feature = (look: string, geometry: Feature['geometry']): Feature => ({
    type: 'Feature',
    properties: { look },
    geometry,
  });
  const features = [
    ...strokes.map((coordinates) => feature('stroke', { type: 'LineString', coordinates })),
    ...pennants.map((coordinates) => feature('pennant', { type: 'Polygon', coordinates })),
  ];
  return { id: 'barbs', features, layers };
}
