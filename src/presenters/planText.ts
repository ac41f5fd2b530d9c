import { UNKNOWN } from '../i18n/numerals';
import type { Wording } from '../i18n/wording';
import { LOW_FUEL_SHARE } from '../lib/fuel/tank';
import type { Advice } from '../lib/plan/advice';
import type { PlanFuel } from '../lib/plan/fuel';
import type { PlanLegs } from '../lib/plan/legs';
import type { Plan, PlanRow } from '../lib/plan/plan';
import type { LightPhase } from '../lib/sun';
import type { Wind } from '../lib/wind/wind';
import { isSameDayAndOffset } from '../lib/zone';
import { sourceText } from './windText';

export function lightText(light: LightPhase | null, { t }: Wording): string {
  return light ? t(`plan.light.${light}`) : UNKNOWN;
}

/** "9 Oct 2027, 17:10". */
export function momentText(utcMs: number, { format }: Wording): string {
  return `${format.date(utcMs)}, ${format.time(utcMs)}`;
}

/** "9 Oct 2027, 17:10 UTC+1". */
export function zonedMomentText(utcMs: number, wording: Wording): string {
  return `${momentText(utcMs, wording)} ${wording.format.utcOffset(utcMs)}`;
}

/** "10 Oct 2027, UTC+1", for a row whose date or offset differs from what came before it. */
export function newDayText(plan: Plan, index: number, { format }: Wording): string | null {
  const { etaMs } = plan.rows[index];
  const beforeMs = plan.rows[index - 1]?.etaMs ?? plan.departureMs;
  if (etaMs === null || isSameDayAndOffset(beforeMs, etaMs)) return null;
  return `${format.date(etaMs)}, ${format.utcOffset(etaMs)}`;
}

export function adviceText(found: Advice, { t, format }: Wording): string {
  const { stage } = found;
  const advice =
    'byMs' in found
      ? t(`plan.advice.${found.kind}`, { duration: format.duration(found.byMs).text })
      : t(`plan.advice.${found.kind}`);
  if (!stage) return advice;
  return `${t('plan.advice.stage', { from: stage.from.name, to: stage.to.name })} ${advice}`;
}

/** "Stop for 14 h 00 min, leaving 10 Oct 2027, 08:00". */
export function stopText({ etaMs, stopMs }: PlanRow, wording: Wording): string | null {
  const { t, format } = wording;
  if (stopMs === 0) return null;
  const duration = format.duration(stopMs).text;
  if (etaMs === null) return t('plan.untimedStop', { duration });
  return t('plan.stop', { duration, moment: zonedMomentText(etaMs + stopMs, wording) });
}

/** Only for a leg that is not sailed at the plan's speed. */
export function legSpeedText({ leg }: PlanRow, plan: Plan, { t, format }: Wording): string | null {
  if (!leg?.speedKn || leg.speedKn === plan.speedKn) return null;
  return t('plan.legSpeed', { speed: format.speed(leg.speedKn).text });
}

export function durationTitle({ rows }: PlanLegs | Plan, { t }: Wording): string {
  return t(rows.some(({ stopMs }) => stopMs > 0) ? 'plan.withStops' : 'plan.time');
}

/** Each kind of source once, with the age of its oldest part. */
export function windSourceTexts({ rows }: Plan, nowMs: number, wording: Wording): string[] {
  const grids = [...new Set(rows.flatMap(({ wind }) => wind?.grid ?? []))];
  const newestFirst = grids.sort((a, b) => b.runMs - a.runMs);
  const oldest = new Map(newestFirst.map((grid) => [grid.origin.kind, grid]));
  return [...oldest.values()].map((grid) => sourceText(grid, nowMs, wording));
}

export function fuelTitle({ ifMotoring }: PlanFuel, { t }: Wording): string {
  return t(ifMotoring ? 'plan.fuel.ifMotoring' : 'plan.fuel.title');
}

/** What the passage takes, and whether the tank holds it. */
export function fuelVerdict(fuel: PlanFuel, { t, format }: Wording): string {
  const { lowAlready, lowBy, emptyBy, beyondCurve } = fuel;
  const [needed, level, left] = [fuel.neededL, fuel.levelL, fuel.leftL].map(
    (litres) => format.volume(litres).text,
  );
  const reserve = format.percent(LOW_FUEL_SHARE * 100).text;
  return [
    t('plan.fuel.needs', { needed, level }),
    !lowBy && t('plan.fuel.left', { left }),
    lowAlready && t('plan.fuel.lowAlready', { reserve }),
    !lowAlready && lowBy && t('plan.fuel.lowBy', { reserve, name: lowBy.name }),
    emptyBy && t('plan.fuel.emptyBy', { name: emptyBy.name }),
    beyondCurve && t('plan.fuel.beyondCurve'),
  ]
    .filter(Boolean)
    .join(' ');
}

/** "240° 14.2 kn". */
export function planWindText({ fromDeg, speedKn }: Wind, { format }: Wording): string {
  const speed = format.speed(speedKn).text;
  return fromDeg === null ? speed : `${format.bearing(fromDeg).value} ${speed}`;
}
