import { z } from 'zod';

import {
  latLonSchema,
  nameSchema,
  timeSchema,
  waypointSchema,
  type LatLon,
} from '../../../contract/records';
import { distanceNm } from '../geo/sphere';
import type { Reading } from '../ports';
import { joinIndex } from './join';
import { neighbourIndex, type Leg } from './leg';
import { isSurelyAt, isSurelyPast } from './reach';

/** A last waypoint that comes abeam farther off than this has still to be reached. */
const ABEAM_ARRIVAL_NM = 0.1;

/** A route being followed, with its own copy of the waypoints. */
export const passageSchema = z
  .object({
    routeId: z.string(),
    name: nameSchema,
    waypoints: z.array(waypointSchema).min(1),
    startedAt: timeSchema,
    /** The first two wait for a fix: to find the leg, or to see where a chosen waypoint lies. */
    stage: z.enum(['joining', 'chosen', 'steering', 'arrived']),
    /** The active waypoint. While joining it is the one before a detour, or else 0. */
    toIndex: z.number().int().min(0),
    /** Set when the boat makes straight for the waypoint from here, not along the route's leg. */
    directFrom: latLonSchema.nullable(),
    /** Another device's change to the route, which the skipper chose not to follow. */
    declinedPath: z.array(latLonSchema).optional(),
  })
  .refine(({ toIndex, waypoints }) => toIndex < waypoints.length);
export type Passage = z.infer<typeof passageSchema>;

export function activeLeg({ waypoints, toIndex, directFrom }: Passage): Leg {
  return { from: directFrom ?? waypoints[Math.max(0, toIndex - 1)], to: waypoints[toIndex] };
}

/** The waypoint before or after the active one, if the skipper can step there. */
export function stepIndex({ waypoints, toIndex, stage }: Passage, step: 1 | -1): number | null {
  return stage === 'joining' ? null : neighbourIndex(waypoints, toIndex, step);
}

/** The passage after a fix: the same object if nothing changed. */
export function follow(passage: Passage, boat: Reading): Passage {
  switch (passage.stage) {
    case 'joining': {
      const toIndex = joinIndex(passage.waypoints, boat, passage.toIndex);
      return keepAhead(advance(steerTo(passage, toIndex), boat), boat);
    }
    case 'chosen':
      return keepAhead(steerTo(passage, passage.toIndex), boat);
    case 'steering': {
      const advanced = advance(passage, boat);
      if (hasArrived(advanced, boat)) return { ...advanced, stage: 'arrived' };
      return advanced.directFrom ? advanced : keepAhead(advanced, boat);
    }
    case 'arrived':
      return passage;
  }
}

/** A position that jumps back had been wrong, and so were the waypoints that it passed. */
export function afterJump(passage: Passage, boat: Reading): Passage {
  const { stage, waypoints, toIndex } = passage;
  const backwards = stage === 'steering' && joinIndex(waypoints, boat, toIndex) < toIndex;
  return backwards ? unjoined(passage) : passage;
}

function steerTo(passage: Passage, toIndex: number): Passage {
  return { ...passage, stage: 'steering', toIndex, directFrom: null };
}

/** Leaves behind each waypoint that is abeam, but for the last. */
function advance(start: Passage, boat: Reading): Passage {
  let passage = start;
  let next = stepIndex(passage, 1);
  while (next !== null && isSurelyPast(boat, activeLeg(passage))) {
    passage = steerTo(passage, next);
    next = stepIndex(passage, 1);
  }
  return passage;
}

/** Makes straight for a waypoint that is abaft the beam and has still to be reached. */
function keepAhead(passage: Passage, boat: Reading): Passage {
  return isSurelyPast(boat, activeLeg(passage))
    ? { ...passage, directFrom: { lat: boat.lat, lon: boat.lon } }
    : passage;
}

function hasArrived(passage: Passage, boat: Reading): boolean {
  if (stepIndex(passage, 1) !== null) return false;
  const leg = activeLeg(passage);
  return passage.directFrom
    ? isSurelyAt(boat, leg.to)
    : isSurelyPast(boat, leg) && distanceNm(boat, leg.to) <= ABEAM_ARRIVAL_NM;
}

/** Whether there is a route with some way left to go. */
export function isUnfinished(passage: Passage | null): boolean {
  return passage !== null && passage.stage !== 'arrived';
}

export function unjoined(route: Omit<Passage, 'stage' | 'toIndex' | 'directFrom'>): Passage {
  return { ...route, stage: 'joining', toIndex: 0, directFrom: null };
}

export function isSamePath(a: readonly LatLon[], b: readonly LatLon[]): boolean {
  return (
    a.length === b.length && a.every(({ lat, lon }, i) => lat === b[i].lat && lon === b[i].lon)
  );
}

/** Whether the route now takes a path that the skipper neither follows nor has turned down. */
export function isRedrawn(passage: Passage, route: { waypoints: readonly LatLon[] }): boolean {
  const known = [passage.waypoints, passage.declinedPath ?? []];
  return passage.stage !== 'arrived' && !known.some((path) => isSamePath(path, route.waypoints));
}
