import type { StoreApi } from 'zustand/vanilla';

/** A store as all but its owner see it. */
export type Readable<T> = Omit<StoreApi<T>, 'setState'>;
