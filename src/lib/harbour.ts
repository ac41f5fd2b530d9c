import type { LatLon } from '../../contract/records';

/** An entry of the bundled database. Its position is the place's middle, often on land. */
export type Harbour = LatLon & {
  id: string;
  name: string;
  /** A coastal town need not have a harbour at all. */
  type: 'port' | 'town';
  /** The two letters of ISO 3166. */
  country: string;
};

/** About 100 m, which is finer than the sources are. */
export const STEPS_PER_DEGREE = 1000;
export const NAME_SEPARATOR = '|';

/** In columns, ports first, so that reading it makes no object for each place. */
export type HarbourFile = {
  portCount: number;
  names: string;
  countries: string;
  lats: number[];
  lons: number[];
};
