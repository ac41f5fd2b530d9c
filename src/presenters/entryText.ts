import type { LogEntry, LogEvent } from '../../contract/records';
import type { Wording } from '../i18n/wording';
import { beaconTitle } from './alarmText';

export type EntryText = {
  title: string;
  /** Lines under the title: names, a casualty's position, the crew's own words. */
  details: string[];
};

function eventLines(event: LogEvent, wording: Wording): [title: string, detail?: string | null] {
  const { t, format } = wording;
  switch (event.type) {
    case 'manoeuvre':
      return [t(`logbook.manoeuvre.${event.manoeuvre}`)];
    case 'hourly':
    case 'custom':
      return [t(`logbook.${event.type}`)];
    case 'watchChange':
      return [t('logbook.watchChange'), t('logbook.onWatch', { names: event.names.join(', ') })];
    case 'distress':
      return [
        event.beacon ? beaconTitle(event.beacon, wording) : t('logbook.heard'),
        event.at && t('logbook.distressAt', { position: format.position(event.at) }),
      ];
    case 'mob':
      return [
        t(event.stage === 'started' ? 'mob.title' : `logbook.mob.${event.stage}`),
        event.at && t('logbook.mob.at', { position: format.position(event.at) }),
      ];
  }
}

/** What an entry says, on the screen and on paper. The boat's own figures are not part of it. */
export function entryText({ event, text }: LogEntry, wording: Wording): EntryText {
  const [title, detail] = eventLines(event, wording);
  return { title, details: [detail ?? '', text].filter(Boolean) };
}
