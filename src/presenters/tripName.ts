import type { Track } from '../../contract/records';
import type { Wording } from '../i18n/wording';

export function tripName({ name, startedAt }: Track, { t, format }: Wording): string {
  return name ?? t('trips.unnamed', { date: format.date(Date.parse(startedAt)) });
}
