import type { ChartLayer, ChartList } from '../../contract/charts';
import type { ImageType } from '../../contract/images';

/** Rows count from the north. */
export type TileAddress = { layer: ChartLayer; z: number; x: number; y: number };
export type TileImage = { bytes: Buffer; type: ImageType };

/** Where `/charts` gets its answers. */
export type Charts = {
  list(): Promise<ChartList>;
  /** Null if no file has it, and "unsure" while files that might have it are still being read. */
  tile(address: TileAddress): Promise<TileImage | null | 'unsure'>;
};

export const NO_CHARTS: Charts = {
  list: async () => ({ version: '', charts: [] }),
  tile: async () => null,
};
