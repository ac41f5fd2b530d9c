import type { ChartLayer } from '../../../contract/charts';

/** A layer from its tile address, or from the charts of our own server. Each is stored apart. */
export type TileSet = ChartLayer | `server-${ChartLayer}`;
export const serverSet = (layer: ChartLayer): TileSet => `server-${layer}`;
export const isServerSet = (set: TileSet): boolean => set.startsWith('server-');

export const PACK_ZOOMS = [8, 9, 10, 11, 12, 13, 14];
export const PACK_MIN_ZOOM = PACK_ZOOMS[0];
export const PACK_MAX_ZOOM = PACK_ZOOMS[PACK_ZOOMS.length - 1];
/** OpenSeaMap draws nothing farther out. */
export const SEAMARKS_MIN_ZOOM = 9;
/** No closer tile is drawn or stored. */
export const TILES_MAX_ZOOM = 18;

export type Tile = { set: TileSet; z: number; x: number; y: number };

/** Its name in the tile store. Packs that overlap name the same tiles, and so share them. */
export const tileKey = ({ set, z, x, y }: Tile): string => `${set}/${z}/${x}/${y}`;

/** Those of the layers that have tiles of this zoom. */
export function layersAt(zoom: number, layers: readonly ChartLayer[]): ChartLayer[] {
  return layers.filter((layer) => layer === 'base' || zoom >= SEAMARKS_MIN_ZOOM);
}
