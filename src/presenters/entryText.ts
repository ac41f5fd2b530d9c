import type { LogEntry, LogEvent } from '../../contract/records';
import { joined } from '../i18n/joined';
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
    case 'refuel': {
      const volume = format.volume(event.litres).text;
      return [t('logbook.refuel'), joined(volume, event.toFull && t('vessel.refuel.toFull'))];
    }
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

export function eventTitle(event: LogEvent, wording: Wording): string {
  return eventLines(event, wording)[0];
}

/** What an entry says, on the screen and on paper. The boat's own figures are not part of it. */
export function entryText({ event, text, position }: LogEntry, wording: Wording): EntryText {
  const [title, detail] = eventLines(event, wording);
  const missed = event.type === 'hourly' && !position;
  return {
    title: missed ? wording.t('logbook.hourWithoutFix') : title,
    details: [detail ?? '', text].filter(Boolean),
  };
}

/** How an entry came to differ from what was logged at the time. */
export function amendmentOf({
  addedLater,
  corrected,
}: LogEntry): 'addedLater' | 'corrected' | null {
  if (addedLater) return 'addedLater';
  return corrected ? 'corrected' : null;
}
