import type { Target } from './target';

export const MAX_TARGETS = 5000;

/** Wider than any figure inside a tier: no two places on Earth are this many miles apart. */
const TIER = 100_000;

/** Beacons, then dangers by TCPA or else range, then closing ships by CPA, then the rest by range. */
export function rankByDanger(targets: readonly Target[]): Target[] {
  return targets
    .map((target) => ({ target, rank: rankOf(target) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ target }) => target);
}

function rankOf({ kind, test, dangerous, tcpaMin, cpaNm, rangeNm }: Target): number {
  if (kind === 'beacon') return (test ? TIER : 0) + (rangeNm ?? 0);
  if (dangerous) return tcpaMin === null ? 3 * TIER + (rangeNm ?? 0) : 2 * TIER + tcpaMin;
  if (kind === 'aid' || kind === 'aircraft') return 6 * TIER + (rangeNm ?? 0);
  return cpaNm === null ? 5 * TIER + (rangeNm ?? 0) : 4 * TIER + cpaNm;
}

/** Newcomers go last. */
export function inFormerOrder(targets: readonly Target[], former: readonly Target[]): Target[] {
  const places = new Map(former.map(({ mmsi }, place) => [mmsi, place]));
  const placeOf = ({ mmsi }: Target): number => places.get(mmsi) ?? former.length;
  return [...targets].sort((a, b) => placeOf(a) - placeOf(b));
}

/** The targets that can best be spared. */
export function farthestHarmless(targets: readonly Target[], count: number): Target[] {
  const reach = ({ position, rangeNm }: Target): number => (position ? (rangeNm ?? 0) : TIER);
  return targets
    .filter(({ kind, dangerous }) => kind !== 'beacon' && !dangerous)
    .sort((a, b) => reach(b) - reach(a))
    .slice(0, count);
}
