import type { TideCache } from '../../contract/tides';
import type { Wording } from '../i18n/wording';
import type { PlanGate } from '../lib/plan/gate';
import { isNegligible, turnsAround } from '../lib/tide/prediction';

/** A time near another, with its own offset and date where those differ. */
export function timeNear(utcMs: number, nearMs: number, { format }: Wording): string {
  const [offset, day] = [format.utcOffset(utcMs), format.dayAndMonth(utcMs)];
  return [
    format.time(utcMs),
    offset !== format.utcOffset(nearMs) && offset,
    day !== format.dayAndMonth(nearMs) && `(${day})`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** "Gate open 17:40–22:40". */
export function gateText(gate: PlanGate, wording: Wording): string {
  const { t } = wording;
  if (gate.state === 'reversed') return t('tides.gates.reversed');
  if (!gate.tide) return t(`plan.gate.${gate.state}`);
  if (!gate.window) return t('plan.gate.closed');
  const from = timeNear(gate.window.fromMs, gate.arrivalMs, wording);
  const to = timeNear(gate.window.toMs, gate.arrivalMs, wording);
  if (gate.state !== 'closed') return t(`plan.gate.${gate.state}`, { from, to });
  return t(gate.window.doubtMs ? 'plan.gate.closedUntilAbout' : 'plan.gate.closedUntil', {
    time: from,
  });
}

/** "HW 18:40 · 2.6 m" and "LW 00:55 · 0.7 m". */
export function turnTexts(tide: TideCache, arrivalMs: number, wording: Wording): string[] {
  const { t, format } = wording;
  if (isNegligible(tide)) return [t('tides.negligible')];
  return turnsAround(tide, arrivalMs).map(({ kind, atMs, heightM }) => {
    const time = timeNear(atMs, arrivalMs, wording);
    return `${t(`tides.short.${kind}`)} ${time} · ${format.height(heightM).text}`;
  });
}
