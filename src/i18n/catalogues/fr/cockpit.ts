import type { Translation } from '../../keys';

export const cockpit: Translation<'cockpit'> = {};
