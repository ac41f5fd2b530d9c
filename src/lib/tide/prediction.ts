import type { TideCache, TideEvent } from '../../../contract/tides';

/** Wind and air pressure move the water more than such a tide does. */
export const NEGLIGIBLE_RANGE_M = 0.3;

export type Span = { fromMs: number; toMs: number };
export type Level = { atMs: number; heightM: number };
export type Turn = Level & Pick<TideEvent, 'kind' | 'doubtMin'>;

export function spanOf({ curve, validUntil }: TideCache): Span {
  return { fromMs: Date.parse(curve[0].t), toMs: Date.parse(validUntil) };
}

export function isWithin({ fromMs, toMs }: Span, atMs: number): boolean {
  return atMs >= fromMs && atMs <= toMs;
}

export function overlap(a: Span, b: Span): Span | null {
  const shared = { fromMs: Math.max(a.fromMs, b.fromMs), toMs: Math.min(a.toMs, b.toMs) };
  return shared.fromMs < shared.toMs ? shared : null;
}

/** How many of the curve's even steps lie before a moment. */
function stepsTo({ curve }: TideCache, atMs: number): number {
  const firstMs = Date.parse(curve[0].t);
  return (atMs - firstMs) / (Date.parse(curve[1].t) - firstMs);
}

/** Between the two nearest samples. Null outside the data. */
export function levelAt(tide: TideCache, atMs: number): Level | null {
  const steps = stepsTo(tide, atMs);
  const [before, after] = [tide.curve[Math.floor(steps)], tide.curve[Math.ceil(steps)]];
  if (!before || !after) return null;
  return { atMs, heightM: before.heightM + (after.heightM - before.heightM) * (steps % 1) };
}

/** The curve from edge to edge of a span, as far as the data reaches. */
export function levelsIn(tide: TideCache, span: Span): Level[] {
  const first = Math.max(0, Math.ceil(stepsTo(tide, span.fromMs)));
  const end = Math.max(0, Math.floor(stepsTo(tide, span.toMs)) + 1);
  const inner = tide.curve
    .slice(first, end)
    .map(({ t, heightM }) => ({ atMs: Date.parse(t), heightM }));
  return [levelAt(tide, span.fromMs), ...inner, levelAt(tide, span.toMs)].filter(
    (level) => level !== null,
  );
}

/** High and low waters. */
export function turnsIn(tide: TideCache, span: Span): Turn[] {
  return tide.events
    .map(({ t, ...turn }) => ({ atMs: Date.parse(t), ...turn }))
    .filter(({ atMs }) => isWithin(span, atMs));
}

export function nextTurn(tide: TideCache, fromMs: number): Turn | null {
  return turnsIn(tide, { fromMs, toMs: Infinity }).at(0) ?? null;
}

/** The high or low water before a moment, and the one after. */
export function turnsAround(tide: TideCache, atMs: number): Turn[] {
  const turns = turnsIn(tide, spanOf(tide));
  return [
    ...turns.filter((turn) => turn.atMs <= atMs).slice(-1),
    ...turns.filter((turn) => turn.atMs > atMs).slice(0, 1),
  ];
}

export function rangeOf(levels: readonly { heightM: number }[]): { lowM: number; highM: number } {
  const heightsM = levels.map(({ heightM }) => heightM);
  return { lowM: Math.min(...heightsM), highM: Math.max(...heightsM) };
}

export function isNegligible({ curve }: TideCache): boolean {
  const { lowM, highM } = rangeOf(curve);
  return highM - lowM < NEGLIGIBLE_RANGE_M;
}
