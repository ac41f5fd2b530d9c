import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Disk } from './disk';
import type { Readable } from './readable';

/** One object that belongs to this device and is saved on every change. */
export type Document<T> = { state: Readable<T>; update(change: Partial<T>): void };

export async function openDocument<T extends object>(
  disk: Disk,
  path: string,
  schema: z.ZodType<T>,
  initial: T,
): Promise<Document<T>> {
  const file = disk.file(path, schema);
  const [saved = initial] = await file.read();
  const state = createStore<T>(() => saved);
  return {
    state,
    update(change) {
      // Parsing refuses now what would otherwise read as damage at the next start.
      file.replace([schema.parse({ ...state.getState(), ...change })]);
      state.setState(change);
    },
  };
}
