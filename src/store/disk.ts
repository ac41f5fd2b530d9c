import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Readable } from './readable';
import { createStoredFile, type FileDevice, type FileTrouble, type StoredFile } from './storedFile';

type DiskState = {
  /** Some change is held only in memory. */
  writeFailed: boolean;
  /** What the user has still to be told. */
  troubles: { trouble: FileTrouble; path: string }[];
};

export type Disk = {
  state: Readable<DiskState>;
  file<T>(path: string, schema: z.ZodType<T>): StoredFile<T>;
  /** Retries failed writes, and resolves when every file is at rest: to true if all is written. */
  flush(): Promise<boolean>;
  dismiss(trouble: FileTrouble): void;
};

export function createDisk(device: FileDevice): Disk {
  const state = createStore<DiskState>(() => ({ writeFailed: false, troubles: [] }));
  const opened = new Map<string, StoredFile<unknown>>();
  const failing = new Set<string>();
  const busy = new Set<string>();

  function open<T>(path: string, schema: z.ZodType<T>): StoredFile<T> {
    return createStoredFile(device, path, schema, {
      onTrouble: (trouble) =>
        state.setState(({ troubles }) => ({ troubles: [...troubles, { trouble, path }] })),
      onBusy: (isBusy) => (isBusy ? busy.add(path) : busy.delete(path)),
      onWrite(succeeded) {
        if (succeeded) failing.delete(path);
        else failing.add(path);
        const writeFailed = failing.size > 0;
        if (writeFailed !== state.getState().writeFailed) state.setState({ writeFailed });
      },
    });
  }

  return {
    state,
    file<T>(path: string, schema: z.ZodType<T>) {
      if (!opened.has(path)) opened.set(path, open(path, schema));
      return opened.get(path) as StoredFile<T>;
    },
    async flush() {
      await Promise.all(
        [...new Set([...busy, ...failing])].map((path) => opened.get(path)?.flush()),
      );
      return failing.size === 0;
    },
    dismiss: (dismissed) =>
      state.setState(({ troubles }) => ({
        troubles: troubles.filter(({ trouble }) => trouble !== dismissed),
      })),
  };
}
