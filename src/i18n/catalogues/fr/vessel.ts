import type { Translation } from '../../keys';

export const vessel: Translation<'vessel'> = {};
