import type { BackendProblem } from '../backend';

export const MAX_IMPORTS = 10;

/** Why a GRIB file was not imported. */
export type GribRefusal =
  BackendProblem | 'unreadable' | 'empty' | 'zipped' | 'overSize' | 'tooMany';
