import type { Tank, TankReport } from '../../../contract/records';
import { HOUR_MS, isoTime, SECOND_MS } from '../measures';
import type { Entry } from './entries';
import { greatestOf, overlapMs, partOf, totalsIn, type Run, type Span } from './runs';
import { isSameCurve, withNewCurve } from './tank';

export const CARRIED = 'carried';

/** Positive if `a` is the better count. A set-up is often a guess, so it outranks no other level. */
function lead(a: TankReport, b: TankReport): number {
  const [one, other] = [a.reckoning, b.reckoning];
  if (one.statedAt === other.statedAt) return a.tank.calculatedL - b.tank.calculatedL;
  if (one.setUp && other.setUp) return b.tank.levelL - a.tank.levelL;
  return Number(other.setUp) - Number(one.setUp) || one.statedAt - other.statedAt;
}

/** The parts of a span that none of these runs, which are in order, covers. */
function uncovered(span: Span, runs: readonly Run[]): Span[] {
  const inside = runs.filter((run) => overlapMs(run, span) > 0);
  const starts = [span.from, ...inside.map(({ to }) => to)];
  return starts
    .map((from, index) => ({ from, to: inside[index]?.from ?? span.to }))
    .filter(({ from, to }) => to > from);
}

function litresIn(runs: readonly Run[], { reckoning }: TankReport): number {
  return reckoning.spells.reduce((sum, spell) => sum + totalsIn(runs, spell).calculatedL, 0);
}

/** When the use since the best count's level was burnt: by the burns, and else by the spells. */
function runsSince(best: TankReport, reports: readonly TankReport[]): Run[] {
  const { statedAt } = best.reckoning;
  const runOf = ({ from, to }: Span, calculatedL: number): Run => {
    const runNm = (best.system.displacement.speedKn * (to - from)) / HOUR_MS;
    return { from, to, calculatedL, runNm, estimated: false };
  };
  const burns = reports.flatMap(({ burns = [], reckoning: { spells } }) =>
    burns
      .filter((burn) => burn.to > statedAt && spells.some((spell) => overlapMs(spell, burn) > 0))
      .map((burn) =>
        partOf(runOf(burn, burn.calculatedL), { from: Math.max(burn.from, statedAt), to: burn.to }),
      ),
  );
  let runs = greatestOf(burns);
  // Use before a level that was set by hand is in every count, and in no spell.
  let earlierL = 0;
  for (const report of reports.filter((it) => it.reckoning.statedAt === statedAt).sort(lead)) {
    const restL = report.tank.calculatedL - earlierL - litresIn(runs, report);
    if (restL <= 0) continue;
    const since = report.reckoning.spells.map(({ from, to }) => ({
      from: Math.max(from, statedAt),
      to,
    }));
    const spans = since.flatMap((spell) => uncovered(spell, runs));
    const ms = spans.reduce((sum, { from, to }) => sum + to - from, 0);
    const spread = (span: Span): Run => runOf(span, (restL * (span.to - span.from)) / ms);
    if (ms < SECOND_MS) earlierL += restL;
    else runs = greatestOf([...runs, ...spans.map(spread)]);
  }
  return runs;
}

/**
 * The tank reports of release 1.0 as facts of the fuel log. They come to the best count's level,
 * less the use and plus the part fills that only other reports know of.
 */
export function carriedOver(all: readonly TankReport[]): { entry: Entry | null; runs: Run[] } {
  if (all.length === 0) return { entry: null, runs: [] };
  const reports = [...all].sort((a, b) => (a.id < b.id ? -1 : 1));
  const best = reports.reduce((a, b) => (lead(b, a) > 0 ? b : a));
  const { statedAt, setUp } = best.reckoning;
  const { addedL, lastRefuelAt } = reports
    .filter(({ reckoning }) => reckoning.statedAt === statedAt)
    .reduce((most, { tank }) => (tank.addedL > most.addedL ? tank : most), best.tank);
  const { system } = reports.reduce((a, b) => (b.vesselAt > a.vesselAt ? b : a), best);
  const counted = isSameCurve(system, best.system) ? best.tank : withNewCurve(best.tank);
  const levelL = Math.min(best.system.tankL, counted.levelL + addedL - counted.addedL);

  const runs = runsSince(best, reports);
  // The log charges these again, at their own times.
  const heldL = litresIn(runs, best);
  const tank: Tank = {
    ...counted,
    levelL: levelL + heldL * counted.calibrationFactor,
    calculatedL: counted.calculatedL - heldL,
    flaw: counted.flaw === 'estimatedGap' ? null : counted.flaw,
    addedL,
    lastRefuelAt,
  };
  const event = { kind: 'carried', tank, tankL: best.system.tankL, setUp } as const;
  return { entry: { id: CARRIED, at: statedAt, time: isoTime(statedAt), event }, runs };
}
