import { z } from 'zod';

import type { LatLon } from '../../../contract/records';
import { MAX_STATION_DISTANCE_NM, tideCacheSchema, type TideCache } from '../../../contract/tides';
import { distanceNm } from '../geo/sphere';
import { isWithin, spanOf } from './prediction';

/** The server learns a position only to 3 NM. */
const STEPS_PER_DEGREE = 20;
const MAX_STATIONS = 24;
const MAX_SQUARES = 200;

export const storedTideSchema = z.object({
  tide: tideCacheSchema,
  /** The rounded positions for which the server named this station as the nearest. */
  squares: z.array(z.string()),
});
export type StoredTide = z.infer<typeof storedTideSchema>;

/** A place, with its nearest station unless one is named. */
export type TideTarget = LatLon & {
  stationId?: string | null;
  /** For a tide that is needed beyond the next two days. */
  untilMs?: number;
};

/** A `substitute` is only the nearest of those that happen to be stored. */
export type FoundTide = { tide: TideCache; substitute: boolean };

export function roundedPosition({ lat, lon }: LatLon): LatLon {
  const rounded = (deg: number): number => Math.round(deg * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
  return { lat: rounded(lat), lon: rounded(lon) };
}

/** The same for targets that get the same station from the server. */
export function targetKey(target: TideTarget): string {
  const { lat, lon } = roundedPosition(target);
  return target.stationId ?? `${lat},${lon}`;
}

/** From version 1.0, which did not say which of a station's turns jump. */
export function isOutdated({ unsteady, events }: TideCache): boolean {
  return unsteady !== undefined && events.some(({ doubtMin }) => doubtMin === undefined);
}

/** The stored stations in reach, nearest first. */
export function stationsNear(stored: readonly StoredTide[], place: LatLon): TideCache[] {
  return stored
    .map(({ tide }) => tide)
    .filter((tide) => distanceNm(place, tide) <= MAX_STATION_DISTANCE_NM)
    .sort((a, b) => distanceNm(place, a) - distanceNm(place, b));
}

/** The stored prediction that covers a moment. */
export function findTide(
  stored: readonly StoredTide[],
  target: TideTarget,
  atMs: number,
): FoundTide | null {
  const covering = stored.filter(({ tide }) => isWithin(spanOf(tide), atMs));
  const key = targetKey(target);
  const own = covering.find(({ tide, squares }) => tide.stationId === key || squares.includes(key));
  if (own) return { tide: own.tide, substitute: false };
  const nearest = target.stationId ? undefined : stationsNear(covering, target).at(0);
  return nearest ? { tide: nearest, substitute: true } : null;
}

/** As `findTide`, but never another station's, which would give wrong times. */
export function findOwnTide(
  stored: readonly StoredTide[],
  target: TideTarget,
  atMs: number,
): TideCache | null {
  const found = findTide(stored, target, atMs);
  return found && !found.substitute ? found.tide : null;
}

/** A tide that was only viewed never shortens a downloaded one, and is evicted before it. */
export function withTide(
  stored: readonly StoredTide[],
  target: TideTarget,
  fresh: TideCache,
  nowMs: number,
): StoredTide[] {
  const earlier = stored.find(({ tide }) => tide.stationId === fresh.stationId);
  const outlasts = (tide: TideCache): boolean =>
    isWithin(spanOf(tide), nowMs) && spanOf(tide).toMs > spanOf(fresh).toMs;
  const squares = new Set(earlier?.squares);
  if (!target.stationId) squares.add(targetKey(target));
  const entry = {
    tide: earlier && outlasts(earlier.tide) ? earlier.tide : fresh,
    squares: [...squares].slice(-MAX_SQUARES),
  };
  const others = stored
    .filter((other) => other !== earlier && spanOf(other.tide).toMs > nowMs)
    .sort((a, b) => spanOf(b.tide).toMs - spanOf(a.tide).toMs);
  return [entry, ...others].slice(0, MAX_STATIONS);
}
