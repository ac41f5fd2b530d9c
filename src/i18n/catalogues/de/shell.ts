import type { Translation } from '../../keys';

export const shell: Translation<'shell'> = {};
