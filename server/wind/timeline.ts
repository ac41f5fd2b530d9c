import { HOUR_MS } from '../../contract/measures';
import type { Bbox } from '../../contract/wind';
import type { Field } from '../grib/field';
import { cellArea, coverage, overlaps } from './area';
import type { WindRequest } from './forecasts';
import { gridKey, type Frame } from './frames';

/** One time of an answer. Each frame fills what those before it leave empty. */
type Step<F extends Field> = { validMs: number; frames: Frame<F>[] };

/** A longer gap in a run, as while its files arrive, is filled from another run. */
const MAX_GAP_MS = 12 * HOUR_MS;

function byMerit([a]: Frame, [b]: Frame): number {
  return (
    b.runMs - a.runMs ||
    Number(b.level === '10m') - Number(a.level === '10m') ||
    cellArea(a.grid) - cellArea(b.grid) ||
    a.member - b.member
  );
}

function grouped<T, K>(items: T[], keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>(items.map((item) => [keyOf(item), []]));
  for (const item of items) groups.get(keyOf(item))?.push(item);
  return groups;
}

function isWithin(times: number[], time: number): boolean {
  const next = times.findIndex((other) => other > time);
  return next > 0 && times[next] - times[next - 1] <= MAX_GAP_MS;
}

/**
 * The times of the run that covers most of the box, continued by those of the others. Merging them
 * all would flicker between an hourly model and a three-hourly one.
 */
function availableTimes(ranked: Frame[], { bbox, fromMs, toMs }: WindRequest): number[] {
  const fields = ranked.map(([field]) => field);
  const current = [...grouped(fields, (field) => field.runMs).values()].filter(
    (run) =>
      run.some(({ validMs }) => validMs >= fromMs) && run.some(({ validMs }) => validMs <= toMs),
  );
  const series = current
    .flatMap((run) => [...grouped(run, gridKey).values()])
    .sort(([a], [b]) => coverage(b.grid, bbox) - coverage(a.grid, bbox));

  let times: number[] = [];
  for (const steps of series) {
    const added = steps.map(({ validMs }) => validMs).filter((time) => !isWithin(times, time));
    times = [...new Set([...times, ...added])].sort((a, b) => a - b);
  }
  return times;
}

/** Takes the time before and the time after too, so that the ends can be interpolated. */
function enclosingTimes(times: number[], { fromMs, toMs }: WindRequest): number[] {
  const first = times.findLastIndex((time) => time <= fromMs);
  const last = times.findIndex((time) => time >= toMs);
  const outside = times[0] > toMs || times[times.length - 1] < fromMs;
  return outside ? [] : times.slice(Math.max(first, 0), last < 0 ? undefined : last + 1);
}

/** The best frame of each grid, down to the first that covers the whole box. */
function framesNeeded<F extends Field>(ranked: Frame<F>[], bbox: Bbox): Frame<F>[] {
  const best = [...grouped(ranked, ([field]) => gridKey(field)).values()].map(([frame]) => frame);
  const whole = best.findIndex(([{ grid, bitmap }]) => !bitmap && coverage(grid, bbox) >= 1);
  return whole < 0 ? best : best.slice(0, whole + 1);
}

/** Chooses the frames that answer a request, by their headers alone. The newest run wins. */
export function chooseSteps<F extends Field>(frames: Frame<F>[], request: WindRequest): Step<F>[] {
  const { bbox } = request;
  const ranked = frames.filter(([{ grid }]) => overlaps(grid, bbox).length > 0).sort(byMerit);
  const byTime = grouped(ranked, ([field]) => field.validMs);
  return enclosingTimes(availableTimes(ranked, request), request).map((validMs) => ({
    validMs,
    frames: framesNeeded(byTime.get(validMs) ?? [], bbox),
  }));
}
