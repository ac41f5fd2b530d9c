import type { Chart, ChartLayer } from '../../contract/charts';
import type { Bbox } from '../../contract/wind';
import { TILES_MAX_ZOOM } from '../lib/charts/tile';
import type { Credit } from '../lib/ports';
import { overlaps } from '../lib/wind/area';
import type { Size, Viewpoint } from './mercator';
import { boxInView } from './viewArea';

/** An overview is magnified 16 times at most, or its blur would hide the public map and the coast. */
const MOST_ZOOMS_MAGNIFIED = 4;
/** From here on tiles show a coast in detail, and are magnified without end. */
const DETAIL_ZOOM = 12;

/** One zoom of one of the server's charts, from the server or from a pack. */
export type Sheet = {
  layer: ChartLayer;
  stored: boolean;
  zoom: number;
  bbox: Bbox;
  credit: Credit;
  /** The last tile zoom for which it stands in. */
  shownUpTo: number;
};

export function sheetsOf({ layer, credit, cover }: Chart, stored: boolean): Sheet[] {
  const drawn = cover.filter(({ zoom }) => zoom <= TILES_MAX_ZOOM);
  return drawn.map(({ zoom, bbox }) => {
    const last = zoom < DETAIL_ZOOM ? zoom + MOST_ZOOMS_MAGNIFIED : Infinity;
    // Base tiles stay under the closer ones, to fill their gaps. Seamarks would show twice.
    const next = drawn.find((other) => layer === 'seamarks' && other.zoom > zoom)?.zoom ?? Infinity;
    return { layer, stored, zoom, bbox, credit, shownUpTo: Math.min(last, next - 1) };
  });
}

export function sheetsInView(sheets: readonly Sheet[], viewpoint: Viewpoint, size: Size): Sheet[] {
  // The map's zoom counts in tiles of 512 px, and it takes the nearest zoom of our 256 px ones.
  const tileZoom = Math.round(viewpoint.zoom + 1);
  const view = boxInView({ viewpoint, size });
  return sheets.filter(
    ({ zoom, shownUpTo, bbox }) =>
      zoom <= tileZoom && tileZoom <= shownUpTo && overlaps(view, bbox),
  );
}
