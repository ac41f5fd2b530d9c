import type { Translation } from '../../keys';

export const permissions: Translation<'permissions'> = {};
