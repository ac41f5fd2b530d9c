import type { Translation } from '../../keys';

export const ais: Translation<'ais'> = {};
