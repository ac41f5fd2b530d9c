import { MAX_GRIB_MB } from '../../contract/wind';
import { NO_BREAK } from '../i18n/numerals';
import type { Wording } from '../i18n/wording';
import { onDiagonal } from '../lib/wind/area';
import { coverOf, endMs, type GridHead } from '../lib/wind/grid';
import { MAX_IMPORTS, type GribRefusal } from '../lib/wind/refusal';
import { backendText } from './backendText';

/** The age is the model run's: a forecast downloaded a minute ago can be days old. */
export function sourceText(head: GridHead, nowMs: number, { t, format }: Wording): string {
  return t(`wind.source.${head.origin.kind}`, { age: format.age(nowMs - head.runMs) });
}

export function spanText(head: GridHead, { format }: Wording): string {
  const written = (ms: number): string =>
    [`${format.date(ms)},`, format.time(ms), format.utcOffset(ms)].join(NO_BREAK);
  return [...new Set([head.timesMs[0], endMs(head)])].map(written).join(' – ');
}

export function areaText(head: GridHead, { t, format }: Wording): string {
  const bbox = coverOf(head);
  const [west, south, east, north] = bbox;
  if (east - west >= 360) {
    const [from, to] = [south, north].map(
      (lat) => `${format.number(Math.abs(lat))}°${NO_BREAK}${lat < 0 ? 'S' : 'N'}`,
    );
    return t('wind.grib.worldwide', { from, to });
  }
  const [from, to] = [0, 1].map((share) => format.position(onDiagonal(bbox, share), 1));
  return t('wind.grib.corners', { from, to });
}

export function gribRefusalText(refusal: GribRefusal, wording: Wording): string {
  const { t, format } = wording;
  switch (refusal) {
    case 'unreadable':
      return t('gpx.refused.unreadable');
    case 'empty':
      return t('wind.grib.empty');
    case 'zipped':
      return t('wind.grib.zipped');
    case 'overSize':
      return t('wind.grib.overSize', { limit: format.number(MAX_GRIB_MB) });
    case 'tooMany':
      return t('wind.grib.tooMany', { limit: format.number(MAX_IMPORTS) });
    case 'unreachable':
      return t('wind.grib.unreachable');
    default:
      return backendText(refusal, wording);
  }
}
