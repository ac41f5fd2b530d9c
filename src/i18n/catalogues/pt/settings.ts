import type { Translation } from '../../keys';

export const settings: Translation<'settings'> = {};
