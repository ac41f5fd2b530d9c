import { UNKNOWN } from '../i18n/numerals';
import type { Wording } from '../i18n/wording';
import { LOW_FUEL_SHARE } from '../lib/fuel/tank';
import type { Advice } from '../lib/plan/advice';
import type { PlanFuel } from '../lib/plan/fuel';
import type { JudgedGate, PlanGate } from '../lib/plan/gate';
import type { Plan } from '../lib/plan/plan';
import type { LightPhase } from '../lib/sun';
import { isNegligible } from '../lib/tide/prediction';
import type { Wind } from '../lib/wind/wind';
import { isSameDayAndOffset } from '../lib/zone';

export function lightText(light: LightPhase | null, { t }: Wording): string {
  return light ? t(`plan.light.${light}`) : UNKNOWN;
}

/** "9 Oct 2027, 17:10". */
export function momentText(utcMs: number, { format }: Wording): string {
  return `${format.date(utcMs)}, ${format.time(utcMs)}`;
}

/** "10 Oct 2027, UTC+1", for a row whose date or offset differs from what came before it. */
export function newDayText(plan: Plan, index: number, { format }: Wording): string | null {
  const { etaMs } = plan.rows[index];
  const beforeMs = plan.rows[index - 1]?.etaMs ?? plan.departureMs;
  if (etaMs === null || isSameDayAndOffset(beforeMs, etaMs)) return null;
  return `${format.date(etaMs)}, ${format.utcOffset(etaMs)}`;
}

/** A time near an arrival, with its own offset if the clocks change between the two. */
function timeNear(utcMs: number, arrivalMs: number, { format }: Wording): string {
  const offset = format.utcOffset(utcMs);
  return format.time(utcMs) + (offset === format.utcOffset(arrivalMs) ? '' : ` ${offset}`);
}

/** "Gate open 17:40–22:40". */
export function gateText(gate: PlanGate, wording: Wording): string {
  const { t } = wording;
  if (gate.state === 'unsteady') {
    return t(`tides.unsteady.${gate.reference}`, { station: gate.station });
  }
  if (!gate.tide) return t(`plan.gate.${gate.state}`);
  if (!gate.window) return t('plan.gate.closed');
  const from = timeNear(gate.window.fromMs, gate.arrivalMs, wording);
  const to = timeNear(gate.window.toMs, gate.arrivalMs, wording);
  return gate.state === 'open'
    ? t('plan.gate.open', { from, to })
    : t('plan.gate.closedUntil', { time: from });
}

/** "HW 18:40 · 2.6 m" and "LW 00:55 · 0.7 m". */
export function turnTexts({ tide, turns, arrivalMs }: JudgedGate, wording: Wording): string[] {
  const { t, format } = wording;
  if (isNegligible(tide)) return [t('tides.negligible')];
  return turns.map(({ kind, atMs, heightM }) => {
    const time = timeNear(atMs, arrivalMs, wording);
    return `${t(`tides.short.${kind}`)} ${time} · ${format.height(heightM).text}`;
  });
}

export function adviceText(advice: Advice, { t, format }: Wording): string {
  return 'byMs' in advice
    ? t(`plan.advice.${advice.kind}`, { duration: format.duration(advice.byMs).text })
    : t(`plan.advice.${advice.kind}`);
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
