import { z } from 'zod';

import { latLonSchema, markSchema, nameSchema, type LatLon } from '../../../contract/records';
import type { Reading } from '../ports';
import { isSurelyAt } from './reach';

/** The id is that of the mark, if it is one. A bare position has no name either. */
export const placeSchema = latLonSchema.extend({
  id: z.string().nullable(),
  name: nameSchema.nullable(),
});
export type Place = z.infer<typeof placeSchema>;

/** A temporary route of one leg. */
const placeGoToSchema = z.object({
  kind: z.literal('place'),
  to: placeSchema,
  /** Where it began. Null until there is a fix. */
  from: latLonSchema.nullable(),
  arrived: z.boolean(),
});
export type PlaceGoTo = z.infer<typeof placeGoToSchema>;

/** A point that the skipper chose to steer to, with its own copy of the mark or place. */
export const chosenGoToSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('distress'), to: markSchema }),
  placeGoToSchema,
]);
export type ChosenGoTo = z.infer<typeof chosenGoToSchema>;

/** Steering straight to one point while the route waits. Its name is worded from its kind. */
export type GoTo = ChosenGoTo | { kind: 'mob'; to: LatLon | null };

export function goToPlace({ id, name, lat, lon }: Place): PlaceGoTo {
  return { kind: 'place', to: { id, name, lat, lon }, from: null, arrived: false };
}

/** The go-to after a fix: the same object if nothing changed. Passing abeam does not end it. */
export function followGoTo(goTo: PlaceGoTo, boat: Reading): PlaceGoTo {
  if (goTo.arrived) return goTo;
  const { lat, lon } = boat;
  const arrived = isSurelyAt(boat, goTo.to);
  return goTo.from && !arrived ? goTo : { ...goTo, from: goTo.from ?? { lat, lon }, arrived };
}

/** Whether there is still a point to steer to. Only a plain go-to ever arrives. */
export function isUnderWay(goTo: GoTo | null): boolean {
  return goTo !== null && !(goTo.kind === 'place' && goTo.arrived);
}
