import { z } from 'zod';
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
  readingSchema = schema,
): Promise<Document<T>> {
  const file = disk.file(path, readingSchema);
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

/** The schema with each missing or wrong field, at any depth, read as its default. */
export function withDefaults<T>(schema: z.ZodType<T>, defaults: T): z.ZodType<T> {
  if (!(schema instanceof z.ZodObject)) return schema;
  const fields = Object.entries(schema.shape).map(([key, field]) => {
    const fallback = defaults[key as keyof T];
    return [key, withDefaults(field, fallback).catch(fallback)];
  });
  return z.object(Object.fromEntries(fields)) as unknown as z.ZodType<T>;
}
