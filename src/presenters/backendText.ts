import { MAX_STATION_DISTANCE_NM } from '../../contract/tides';
import { MAX_GRIB_MB } from '../../contract/wind';
import type { Wording } from '../i18n/wording';
import type { BackendProblem } from '../lib/backend';

/** Why an address that was entered did not pass the check. */
export function checkText(problem: BackendProblem, address: string, wording: Wording): string {
  if (problem === 'unreachable') return wording.t('backend.address.silent', { address });
  const isForeign = problem === 'badAnswer' || problem === 'notFound';
  return isForeign
    ? wording.t('backend.address.foreign', { address })
    : backendText(problem, wording);
}

/** Why the server gave nothing, and what to do about it. */
export function backendText(problem: BackendProblem, { t, format }: Wording): string {
  switch (problem) {
    case 'noStation':
      return t('backend.noStation', { distance: format.distance(MAX_STATION_DISTANCE_NM).text });
    case 'gribTooLarge':
      return t('backend.gribTooLarge', { size: format.number(MAX_GRIB_MB) });
    case 'badRequest':
    case 'notFound':
    case 'unknownKey':
    case 'unknownCursor':
    case 'pushTooLarge':
    case 'quotaFull':
      return t('backend.refused');
    case 'rateLimited':
      return t('backend.busy');
    default:
      return t(`backend.${problem}`);
  }
}
