import { z } from 'zod';

import { latLonSchema, type Reckoning } from '../../../contract/records';
import { distanceNm } from '../geo/sphere';
import { MINUTE_MS } from '../measures';
import { MOVED_ON_NM } from './stretch';

/** Use is taken to be even within this span. */
const BURN_SPAN_MS = 5 * MINUTE_MS;
const MAX_BURNS = 100;
/** A shorter stop does not end a spell under power. */
const PAUSE_MS = MINUTE_MS;
const MAX_SPELLS = 100;

/** Litres before calibration that this device counted between two UTC times. */
export const burnSchema = z.object({
  from: z.number(),
  to: z.number(),
  calculatedL: z.number().min(0),
  /** Set on an estimate, which went by the distance: when the boat moved is unknown. */
  gap: z.object({ end: latLonSchema, runNm: z.number() }).nullable(),
});
export type Burn = z.infer<typeof burnSchema>;

function joined(first: Burn, second: Burn): Burn {
  const calculatedL = first.calculatedL + second.calculatedL;
  return { from: first.from, to: second.to, calculatedL, gap: null };
}

/** Keeps the list short by joining burns, and loses no litre. */
export function withBurn(burns: readonly Burn[], burn: Burn): Burn[] {
  const last = burns.at(-1);
  if (last && !last.gap && !burn.gap && burn.to - last.from <= BURN_SPAN_MS)
    return [...burns.slice(0, -1), joined(last, burn)];
  if (burns.length < MAX_BURNS) return [...burns, burn];
  return [joined(burns[0], burns[1]), ...burns.slice(2), burn];
}

type Spell = Reckoning['spells'][number];

export function withSpells(spells: readonly Spell[], burns: readonly Burn[]): Spell[] {
  // A boat found where it was left may have made a whole trip that the estimate knows nothing of.
  const added = burns.filter(({ gap }) => !gap || gap.runNm > MOVED_ON_NM);
  const all = [...spells, ...added].sort((a, b) => a.from - b.from);
  const merged: Spell[] = [];
  all.forEach(({ from, to }, index) => {
    const last = merged.at(-1);
    const surplus = index <= all.length - MAX_SPELLS;
    if (last && (surplus || from - last.to < PAUSE_MS)) last.to = Math.max(last.to, to);
    else merged.push({ from, to });
  });
  return merged;
}

/** What a level lacks of a burn: all of it, if it was measured while the reporter slept. */
export function partMissing(burn: Burn, reckoning: Reckoning): Burn | null {
  const overlaps = ({ from, to }: Spell): boolean => from < burn.to && burn.from < to;
  const sleptThrough =
    !burn.gap && burn.from >= reckoning.statedAt && !reckoning.spells.some(overlaps);
  return sleptThrough ? burn : partAfter(burn, reckoning);
}

/** The part of a burn that comes after a level's last count, if there is any. */
export function partAfter(burn: Burn, { countedAt, position }: Reckoning): Burn | null {
  if (burn.from >= countedAt) return burn;
  if (burn.to <= countedAt) return null;
  const { gap } = burn;
  const share =
    gap && position && gap.runNm > 0
      ? Math.min(1, distanceNm(position, gap.end) / gap.runNm)
      : (burn.to - countedAt) / (burn.to - burn.from);
  return {
    from: countedAt,
    to: burn.to,
    calculatedL: burn.calculatedL * share,
    gap: gap && { ...gap, runNm: gap.runNm * share },
  };
}
