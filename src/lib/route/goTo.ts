import { z } from 'zod';

import { markSchema, type LatLon } from '../../../contract/records';

/** A point that the skipper chose to steer to, with its own copy of the mark. */
export const chosenGoToSchema = z.object({ kind: z.literal('distress'), to: markSchema });
export type ChosenGoTo = z.infer<typeof chosenGoToSchema>;

/** Steering straight to one point while the route waits. Its name is worded from its kind. */
export type GoTo = ChosenGoTo | { kind: 'mob'; to: LatLon | null };
