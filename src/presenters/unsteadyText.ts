import type { Gate } from '../../contract/records';
import type { TideCache } from '../../contract/tides';
import type { Wording } from '../i18n/wording';
import { isUnsteady } from '../lib/tide/gates';

/** Why some of a station's high or low waters cannot time a gate. Null if all can. */
export function unsteadyText(
  reference: Gate['reference'],
  tide: TideCache | null,
  { t }: Wording,
): string | null {
  if (!tide || !isUnsteady(reference, tide)) return null;
  return t(`tides.unsteady.${reference}`, { station: tide.name });
}
