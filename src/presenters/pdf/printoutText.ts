import type { Aboard } from '../../../contract/records';
import { UNKNOWN } from '../../i18n/numerals';
import type { Wording } from '../../i18n/wording';
import type { PrintedFact } from '../../lib/printout';

export function vesselFacts(vessel: Aboard['vessel'], { t, format }: Wording): PrintedFact[] {
  if (!vessel) return [];
  return [
    { label: t(`vessel.types.${vessel.type}`), value: vessel.name },
    { label: t('vessel.callSign'), value: vessel.callSign ?? UNKNOWN },
    { label: t('vessel.mmsi'), value: format.mmsi(vessel.mmsi) },
  ];
}
