import type { Track } from '../../../../contract/records';
import { NO_BREAK } from '../../../i18n/numerals';
import type { Wording } from '../../../i18n/wording';
import { isUntimed } from '../../../lib/track/untimed';

/** "1 Jun 2027, 09:10 – 13:45", with the second date only where it differs. */
export function tripSpan(trip: Track, { t, format }: Wording): string {
  const { startedAt, endedAt } = trip;
  if (isUntimed(trip)) return t('gpx.untimed', { date: format.date(Date.parse(startedAt)) });
  const [start, end] = [startedAt, endedAt ?? startedAt].map((iso) => {
    const utcMs = Date.parse(iso);
    const [date, time] = [format.date(utcMs), format.time(utcMs)];
    return { date, time, both: `${date},${NO_BREAK}${time}` };
  });
  return `${start.both}${NO_BREAK}– ${end.date === start.date ? end.time : end.both}`;
}
