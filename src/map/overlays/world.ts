import { landPolygons } from '../land';
import type { Overlay } from '../overlay';

/** Closer in the outline is miles out, and grey is more honest. */
export const OUTLINE_MAX_ZOOM = 7;

let outline: Overlay | undefined;

/** The coasts that show with no tiles at all. Loaded when a chart first zooms out that far. */
export function worldOverlay(): Overlay {
  outline ??= {
    id: 'world',
    features: landPolygons(require('world-atlas/land-50m.json')).map((coordinates) => ({
      type: 'Feature',
      properties: {},
      geometry: { type: 'Polygon', coordinates },
    })),
    layers: (ink) => [
      {
        type: 'fill',
        level: 'ground',
        maxzoom: OUTLINE_MAX_ZOOM,
        paint: { 'fill-color': ink.land, 'fill-outline-color': ink.shore },
      },
    ],
  };
  return outline;
}
