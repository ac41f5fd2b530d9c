import { z } from 'zod';

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 2000;

export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
export const noteSchema = z.string().max(MAX_NOTE_LENGTH);
export const timeSchema = z.iso.datetime();
export const mmsiSchema = z.string().regex(/^\d{9}$/);

export const latLonSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type LatLon = z.infer<typeof latLonSchema>;

/** What every record carries. A deleted one keeps its id and stamp, so that the delete can be synced. */
export const stampSchema = z.object({
  id: z.string().regex(/^[\w-]{1,80}$/),
  updatedAt: timeSchema,
  deleted: z.boolean(),
  /** For each field: the stamp of its last edit, that device's time, and an earlier edit's time. */
  edits: z.record(z.string(), z.tuple([z.number(), z.number(), z.number().optional()])).optional(),
});
export type Stamp = z.infer<typeof stampSchema>;
