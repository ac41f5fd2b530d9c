import type { LogEntry, Manoeuvre } from '../../../contract/records';
import { MINUTE_MS } from '../measures';
import type { Span } from '../tide/prediction';

/** The meter and the entries' times differ by no more than this. */
const METER_SLACK_MS = 5000;

export type EngineMark = { atMs: number; on: boolean };

/** What a trip's engine hours rest on besides its entries. */
export type EngineTrip = {
  span: Span;
  /** When a motor boat was making way, which counts whatever the log says. */
  underWay: readonly Span[];
};

export function isEngine(manoeuvre: Manoeuvre): boolean {
  return manoeuvre === 'engineOn' || manoeuvre === 'engineOff';
}

/** A trip's "Engine on" and "Engine off", oldest first. */
export function engineMarks(entries: readonly LogEntry[], trackId: string): EngineMark[] {
  return entries
    .flatMap(({ trackId: id, event, t }) =>
      id === trackId && event.type === 'manoeuvre' && isEngine(event.manoeuvre)
        ? { atMs: Date.parse(t), on: event.manoeuvre === 'engineOn' }
        : [],
    )
    .sort((a, b) => a.atMs - b.atMs);
}

/** A typed time has no seconds. The other end then counts without its own, as the log shows it. */
function runBetween(fromMs: number, toMs: number): Span {
  const [fromOddMs, toOddMs] = [fromMs % MINUTE_MS, toMs % MINUTE_MS];
  const typed = fromOddMs === 0 || toOddMs === 0;
  return typed ? { fromMs: fromMs - fromOddMs, toMs: toMs - toOddMs } : { fromMs, toMs };
}

/** An engine that is never logged off runs to the end of the trip. */
export function engineMsOf(
  marks: readonly EngineMark[],
  onAtStart: boolean,
  { span, underWay }: EngineTrip,
): number {
  const all = onAtStart ? [{ atMs: span.fromMs, on: true }, ...marks] : marks;
  const logged = all.flatMap(({ atMs, on }, index) => {
    const next = all.at(index + 1);
    if (!on) return [];
    return next ? runBetween(atMs, next.atMs) : { fromMs: atMs, toMs: span.toMs };
  });
  let [totalMs, countedToMs] = [0, -Infinity];
  for (const { fromMs, toMs } of [...logged, ...underWay].sort((a, b) => a.fromMs - b.fromMs)) {
    totalMs += Math.max(0, toMs - Math.max(fromMs, countedToMs));
    countedToMs = Math.max(countedToMs, toMs);
  }
  return totalMs;
}

/** No entry says that the engine ran before the first one, but the hours counted so far do. */
export function ranFromStart(
  marks: readonly EngineMark[],
  countedMs: number,
  trip: EngineTrip,
): boolean {
  const [ifOn, ifOff] = [true, false].map((on) =>
    Math.abs(engineMsOf(marks, on, trip) - countedMs),
  );
  return ifOn < ifOff && (!marks[0]?.on || ifOn <= METER_SLACK_MS);
}
