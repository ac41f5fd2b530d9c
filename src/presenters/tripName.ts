import type { Track } from '../../contract/records';
import type { Wording } from '../i18n/wording';
import { momentText } from './planText';

export function tripName({ name, startedAt }: Track, wording: Wording): string {
  return name ?? wording.t('trips.unnamed', { date: momentText(Date.parse(startedAt), wording) });
}
