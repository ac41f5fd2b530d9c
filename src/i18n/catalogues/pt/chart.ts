import type { Translation } from '../../keys';

export const chart: Translation<'chart'> = {};
