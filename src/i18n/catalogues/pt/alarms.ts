import type { Translation } from '../../keys';

export const alarms: Translation<'alarms'> = {};
