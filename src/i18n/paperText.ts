import type { Vessel } from '../../contract/records';
import type { PrintedFact } from '../lib/printout';
import { UNKNOWN } from './numerals';
import type { Wording } from './wording';

export function moment(utcMs: number, { format }: Wording): string {
  return `${format.date(utcMs)}, ${format.time(utcMs)} ${format.utcOffset(utcMs)}`;
}

export function vesselFacts(vessel: Vessel | null, { t, format }: Wording): PrintedFact[] {
  if (!vessel) return [];
  return [
    { label: t(`vessel.types.${vessel.type}`), value: vessel.name },
    { label: t('vessel.callSign'), value: vessel.callSign ?? UNKNOWN },
    { label: t('vessel.mmsi'), value: format.mmsi(vessel.mmsi) },
  ];
}
