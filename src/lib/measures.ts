import { METRES_PER_NM } from '../../contract/measures';

// Those that the server needs too.
export * from '../../contract/measures';

export const METRES_PER_FOOT = 0.3048;
export const KNOTS_PER_MPS = 3600 / METRES_PER_NM;
