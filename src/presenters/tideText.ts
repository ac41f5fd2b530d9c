import type { Gate, LatLon } from '../../contract/records';
import type { TideCache } from '../../contract/tides';
import { MINUS, NO_BREAK, padded } from '../i18n/numerals';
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
  if (problem === 'noServer') return t('backend.address.none');
  return t(problem === 'unreachable' ? 'tides.offline' : 'tides.none');
}

/** Both offsets, where the clocks change within the span. */
export function offsetText({ fromMs, toMs }: Span, { format }: Wording): string {
  return [...new Set([fromMs, toMs].map(format.utcOffset))].join(' / ');
}

/** "+4", "−1:30" and "0". */
export function signedHours(hours: number): string {
  const size = hoursText(Math.abs(hours));
  return size === '0' ? size : `${hours < 0 ? MINUS : '+'}${size}`;
}

/** "4", or "4:30". */
export function hoursText(hours: number): string {
  const minutes = Math.round(hours * 60);
  return `${Math.floor(minutes / 60)}${minutes % 60 === 0 ? '' : `:${padded(minutes % 60, 2)}`}`;
}

/** "HW −1 to HW +4:30", as a pilot book has it. */
export function ruleText({ reference, hoursBefore, hoursAfter }: Gate, { t }: Wording): string {
  const turn = t(`tides.short.${reference}`);
  const [opens, closes] = [-hoursBefore, hoursAfter]
    .map(signedHours)
    .map((hours) => (hours === '0' ? turn : turn + NO_BREAK + hours));
  return t('tides.gates.rule', { opens, closes });
}
