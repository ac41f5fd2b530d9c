import type { PackedRun } from '../../../contract/records';
import { LOST_FIX_MS } from '../fix';
import { DAY_MS, MINUTE_MS } from '../measures';

/** Use is taken to be even within a slot. All devices cut their runs at the same slots. */
const SLOT_MS = 5 * MINUTE_MS;
const DIGITS = 8;

export type Span = { from: number; to: number };

/** A time under power, with its litres before calibration. */
export type Run = Span & { calculatedL: number; runNm: number; estimated: boolean };

type Totals = { calculatedL: number; runNm: number; ms: number };

export const dayOf = (utcMs: number): number => Math.floor(utcMs / DAY_MS);
export const endOf = ([from, ms]: PackedRun): number => from + ms;

export function overlapMs(one: Span, other: Span): number {
  return Math.max(0, Math.min(one.to, other.to) - Math.max(one.from, other.from));
}

export function packed({ from, to, calculatedL, runNm, estimated }: Run): PackedRun {
  const rounded = (value: number): number => Number(value.toPrecision(DIGITS));
  return [from, to - from, rounded(calculatedL), rounded(runNm), estimated];
}

export function unpacked([from, ms, calculatedL, runNm, estimated]: PackedRun): Run {
  return { from, to: from + ms, calculatedL, runNm, estimated };
}

/** Extends the last run if the new one follows it in the same slot, and no entry lies between. */
export function withRun(runs: readonly Run[], run: Run, lastEntryAt: number): Run[] {
  const last = runs.at(-1);
  const follows =
    last?.estimated === run.estimated &&
    last.from >= lastEntryAt &&
    run.from >= last.to &&
    run.from - last.to <= LOST_FIX_MS &&
    Math.floor(last.to / SLOT_MS) === Math.floor(run.to / SLOT_MS);
  if (!follows) return [...runs, run];
  const calculatedL = last.calculatedL + run.calculatedL;
  return [
    ...runs.slice(0, -1),
    { ...last, to: run.to, calculatedL, runNm: last.runNm + run.runNm },
  ];
}

export function partOf(run: Run, { from, to }: Span): Run {
  const share = (to - from) / (run.to - run.from);
  return { ...run, from, to, calculatedL: run.calculatedL * share, runNm: run.runNm * share };
}

const rateOf = ({ from, to, calculatedL }: Run): number => calculatedL / (to - from);

/** The boat's use: at each moment the greatest that any run has. In order, and without overlaps. */
export function greatestOf(runs: readonly Run[]): Run[] {
  const waiting = [...runs].sort((a, b) => a.from - b.from || a.to - b.to || a.runNm - b.runNm);
  const greatest: Run[] = [];
  let open: Run[] = [];
  let [next, from] = [0, -Infinity];
  while (next < waiting.length || open.length > 0) {
    if (open.length === 0) from = waiting[next].from;
    while (waiting[next]?.from === from) open.push(waiting[next++]);
    let [top, to] = [open[0], waiting[next]?.from ?? Infinity];
    for (const run of open) {
      if (rateOf(run) > rateOf(top)) top = run;
      to = Math.min(to, run.to);
    }
    greatest.push(top.from === from && top.to === to ? top : partOf(top, { from, to }));
    from = to;
    open = open.filter((run) => run.to > to);
  }
  return greatest;
}

/** Of runs in the order of their ends, the index of the first that ends after that time. */
export function firstAfter(runs: readonly Span[], at: number): number {
  let [low, high] = [0, runs.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (runs[middle].to > at) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The runs must be in order, and without overlaps. */
export function totalsIn(runs: readonly Run[], span: Span): Totals {
  const totals = { calculatedL: 0, runNm: 0, ms: 0 };
  for (let index = firstAfter(runs, span.from); runs[index]?.from < span.to; index++) {
    const run = runs[index];
    const ms = overlapMs(run, span);
    const share = ms / (run.to - run.from);
    totals.calculatedL += run.calculatedL * share;
    totals.runNm += run.runNm * share;
    totals.ms += ms;
  }
  return totals;
}
