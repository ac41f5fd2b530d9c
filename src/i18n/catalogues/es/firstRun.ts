import type { Translation } from '../../keys';

export const firstRun: Translation<'firstRun'> = {};
