import type { Gate } from '../../contract/records';
import type { TideCache } from '../../contract/tides';
import type { Wording } from '../i18n/wording';
import { isUnsteady } from '../lib/tide/gates';

/** Why a station's high or low water cannot time a gate. Null if nothing speaks against it. */
export function unsteadyText(
  reference: Gate['reference'],
  tide: TideCache | null,
  { t }: Wording,
): string | null {
  if (!tide || !isUnsteady(reference, tide)) return null;
  return t(`tides.unsteady.${reference}`, { station: tide.name });
}
