import { DAY_MIN, HOUR_MIN, type DaySpan } from '../timeOfDay';
import { turnsAt, type Turn } from './schedule';

const USUAL_WATCH_MIN = 4 * HOUR_MIN;

export type Cover = DaySpan & { kind: 'gap' | 'kept' | 'overlap' };

/** The whole day, cut wherever it changes between no watch, one and several. */
export function coverOf(turns: Turn[]): Cover[] {
  const spans: Cover[] = [];
  for (let minute = 0; minute < DAY_MIN; minute++) {
    const count = turnsAt(turns, minute).length;
    const kind = count === 0 ? 'gap' : count === 1 ? 'kept' : 'overlap';
    const open = spans.at(-1);
    if (open?.kind === kind) open.lengthMin++;
    else spans.push({ kind, startMin: minute, lengthMin: 1 });
  }

  const [first, ...rest] = spans;
  const last = rest.at(-1);
  if (last?.kind !== first.kind) return spans;
  // Midnight does not end a span.
  last.lengthMin += first.lengthMin;
  return rest;
}

/** The times to offer for a new watch: it begins the first gap, and is as long as the one before. */
export function nextFreeSpan(turns: Turn[]): DaySpan {
  const gap = coverOf(turns).find(({ kind }) => kind === 'gap');
  if (!gap) return { startMin: 0, lengthMin: USUAL_WATCH_MIN };
  const before = turnsAt(turns, gap.startMin - 1).at(0);
  const lengthMin = Math.min(gap.lengthMin, before?.lengthMin ?? USUAL_WATCH_MIN);
  return { startMin: gap.startMin, lengthMin };
}
