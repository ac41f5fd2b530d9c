import { statSync } from 'node:fs';
import { z } from 'zod';

import { describeIssues } from './errors';

const HIGHEST_PORT = 65535;

const wholeNumber = z.string().regex(/^\d+$/, 'Expected a whole number').transform(Number);

function isFolder(path: string): boolean {
  return statSync(path, { throwIfNoEntry: false })?.isDirectory() ?? false;
}

const folder = z.string().refine(isFolder, 'Expected a folder that exists');

const settingsSchema = z.object({
  PORT: wholeNumber.pipe(z.number().max(HIGHEST_PORT)).default(3000),
  HOST: z.string().optional(),
  DATABASE_FILE: z.string().default('data/alidade.db'),
  WIND_DIR: folder.optional(),
  CHARTS_DIR: folder.optional(),
  TRUSTED_PROXIES: wholeNumber.optional(),
  REQUESTS_PER_MINUTE: wholeNumber.pipe(z.number().min(1)).optional(),
  NEW_KEYS_PER_HOUR: wholeNumber.optional(),
});

/** An empty variable counts as unset. Throws one message that names every wrong one. */
export function readSettings(env: NodeJS.Dict<string>): z.infer<typeof settingsSchema> {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (!result.success) throw new Error(`${describeIssues(result.error)}.`);
  return result.data;
}
