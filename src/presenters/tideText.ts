import type { Gate, LatLon } from '../../contract/records';
import type { TideCache } from '../../contract/tides';
import type { Wording } from '../i18n/wording';
import type { BackendProblem } from '../lib/backend';
import { distanceNm } from '../lib/geo/sphere';
import { isNegligible, nextTurn, type Span } from '../lib/tide/prediction';

/** "12 NM away · Heights above LAT". */
export function stationText(tide: TideCache, place: LatLon, { t, format }: Wording): string {
  return [
    t('tides.away', { distance: format.distance(distanceNm(place, tide), 1).text }),
    t('tides.datum', { datum: tide.datum }),
  ].join(' · ');
}

/** "LW 16:52" and "0.8 m". */
export function nextTurnTexts(tide: TideCache, nowMs: number, { t, format }: Wording): string[] {
  if (isNegligible(tide)) return [t('tides.negligible')];
  const turn = nextTurn(tide, nowMs);
  if (!turn) return [];
  return [
    `${t(`tides.short.${turn.kind}`)} ${format.time(turn.atMs)}`,
    format.height(turn.heightM).text,
  ];
}

/** In a few words, why there is no curve. */
export function lackText(problem: BackendProblem | null, { t }: Wording): string {
  if (!problem) return t('tides.loading');
  return t(problem === 'unreachable' ? 'tides.offline' : 'tides.none');
}

/** Both offsets, where the clocks change within the span. */
export function offsetText({ fromMs, toMs }: Span, { format }: Wording): string {
  return [...new Set([fromMs, toMs].map(format.utcOffset))].join(' / ');
}

export function ruleText(gate: Gate, { t, format }: Wording): string {
  return t(`tides.gates.rule.${gate.reference}`, {
    before: format.number(gate.hoursBefore),
    after: format.number(gate.hoursAfter),
  });
}
