import { z } from 'zod';

import { nameSchema, stampSchema } from './fields';

export const CREW_ROLES = ['skipper', 'mate', 'watchLeader', 'hand', 'guest'] as const;
export const personSchema = z.object({ name: nameSchema, role: z.enum(CREW_ROLES) });

export const crewMemberSchema = stampSchema.extend(personSchema.shape);
export type CrewMember = z.infer<typeof crewMemberSchema>;

/** "00:00" to "23:59" on the ship's clock, whatever zone that keeps. */
export const timeOfDaySchema = z.iso.time({ precision: -1 });

/** A watch that recurs daily. It ends the next day unless its end is after its start. */
export const watchSlotSchema = stampSchema.extend({
  /** May name deleted members, so that undoing a deletion also brings their watches back. */
  crewIds: z.array(stampSchema.shape.id).min(1),
  startHHMM: timeOfDaySchema,
  endHHMM: timeOfDaySchema,
});
export type WatchSlot = z.infer<typeof watchSlotSchema>;
