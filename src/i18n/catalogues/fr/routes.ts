import type { Translation } from '../../keys';

export const routes: Translation<'routes'> = {};
