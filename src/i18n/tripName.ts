import type { Track } from '../../contract/records';
import type { Wording } from './wording';

export function tripName({ name, startedAt }: Track, { t, format }: Wording): string {
  return name ?? t('trips.unnamed', { date: format.date(Date.parse(startedAt)) });
}
