import type { TideCache } from '../../contract/tides';
import type { Wording } from '../i18n/wording';
import type { PlanGate } from '../lib/plan/gate';
import { isNegligible, turnsAround } from '../lib/tide/prediction';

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
export function turnTexts(tide: TideCache, arrivalMs: number, wording: Wording): string[] {
  const { t, format } = wording;
  if (isNegligible(tide)) return [t('tides.negligible')];
  return turnsAround(tide, arrivalMs).map(({ kind, atMs, heightM }) => {
    const time = timeNear(atMs, arrivalMs, wording);
    return `${t(`tides.short.${kind}`)} ${time} · ${format.height(heightM).text}`;
  });
}
