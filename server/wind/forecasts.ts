import type { Bbox, WindGrid } from '../../contract/wind';

export type WindRequest = { bbox: Bbox; fromMs: number; toMs: number };

/** Where `GET /wind` gets its answers. */
export type Forecasts = {
  /** The grid points and times that enclose the request, or null where nothing covers it. */
  wind(request: WindRequest): Promise<WindGrid | null>;
};

export const NO_FORECASTS: Forecasts = { wind: async () => null };
