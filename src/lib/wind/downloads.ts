import { z } from 'zod';

import type { LatLon } from '../../../contract/records';
import { DAY_MS } from '../measures';
import { placeSchema, type Place } from '../route/goTo';
import { targetKey } from '../tide/stored';
import { areaOf, contains, overlaps, widened } from './area';
import { coverOf, endMs, type GridHead } from './grid';

/** By then the seven days have run out. */
const LISTED_MS = 8 * DAY_MS;

/** A place whose tide and wind were downloaded on purpose. */
export const downloadSchema = z.object({ place: placeSchema, atMs: z.number() });
export type Download = z.infer<typeof downloadSchema>;

/** The latest first, and each place once. */
export function withPlace(downloads: readonly Download[], place: Place, nowMs: number): Download[] {
  const others = downloads.filter(
    (each) => targetKey(each.place) !== targetKey(place) && nowMs - each.atMs < LISTED_MS,
  );
  return [{ place, atMs: nowMs }, ...others];
}

/** Of the forecasts for a place and its surroundings, the one that lasts longest from now. */
export function longestForecast(
  heads: readonly GridHead[],
  place: LatLon,
  nowMs: number,
): GridHead | undefined {
  const area = areaOf([place]);
  return heads
    .filter(({ origin }) => origin.kind !== 'import' && contains(origin.asked, widened(area)))
    .filter((head) => endMs(head) > nowMs && overlaps(coverOf(head), area))
    .sort((a, b) => endMs(b) - endMs(a) || b.storedMs - a.storedMs)
    .at(0);
}
