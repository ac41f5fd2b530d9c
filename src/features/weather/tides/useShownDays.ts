import { useMemo, useState } from 'react';

import type { TideCache } from '../../../../contract/tides';
import { useNow } from '../../../hooks/useNow';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../lib/measures';
import { spanOf, type Span } from '../../../lib/tide/prediction';

const SHOWN_MS = 48 * HOUR_MS;
/** The curve starts a little before the present, to show where the water came from. */
const LEAD_MS = 3 * HOUR_MS;

export type ShownDays = {
  nowMs: number;
  span: Span;
  /** Days from the present. */
  shift: number;
  hasLater: boolean;
  step(days: 1 | -1): void;
};

/** The 48 hours in view, moved a day at a time as far as the tide is stored. */
export function useShownDays(tide: TideCache | null): ShownDays {
  const nowMs = useNow(MINUTE_MS);
  const [wanted, setWanted] = useState(0);
  const firstMs = useNow(HOUR_MS) - LEAD_MS;
  const beyondMs = tide ? Math.max(0, spanOf(tide).toMs - firstMs - SHOWN_MS) : 0;
  const lastShift = Math.ceil(beyondMs / DAY_MS);
  const shift = Math.min(wanted, lastShift);
  const fromMs = firstMs + shift * DAY_MS;
  return {
    nowMs,
    span: useMemo(() => ({ fromMs, toMs: fromMs + SHOWN_MS }), [fromMs]),
    shift,
    hasLater: shift < lastShift,
    step: (days) => setWanted(shift + days),
  };
}
