export const PACK_LAYERS = ['base', 'seamarks'] as const;
export type PackLayer = (typeof PACK_LAYERS)[number];

export const PACK_ZOOMS = [8, 9, 10, 11, 12, 13, 14];
export const PACK_MIN_ZOOM = PACK_ZOOMS[0];
export const PACK_MAX_ZOOM = PACK_ZOOMS[PACK_ZOOMS.length - 1];
/** OpenSeaMap draws nothing farther out. */
export const SEAMARKS_MIN_ZOOM = 9;

export type Tile = { layer: PackLayer; z: number; x: number; y: number };

/** Its name in the tile store. Packs that overlap name the same tiles, and so share them. */
export const tileKey = ({ layer, z, x, y }: Tile): string => `${layer}/${z}/${x}/${y}`;

export function layersAt(zoom: number): readonly PackLayer[] {
  return zoom < SEAMARKS_MIN_ZOOM ? ['base'] : PACK_LAYERS;
}

/** Enough for a signature, and for a closing mark with some padding after it. */
const END_BYTES = 32;

/** Judged by its bytes, since a marina's login page comes with status 200 under any address. */
export function isImage(bytes: Uint8Array): boolean {
  const head = String.fromCharCode(...bytes.subarray(0, END_BYTES));
  const tail = String.fromCharCode(...bytes.subarray(-END_BYTES));
  if (head.startsWith('\x89PNG')) return tail.includes('IEND');
  if (head.startsWith('\xff\xd8\xff')) return tail.includes('\xff\xd9');
  return head.startsWith('RIFF') && head.includes('WEBP');
}
