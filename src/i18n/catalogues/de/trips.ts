import type { Translation } from '../../keys';

export const trips: Translation<'trips'> = {
  title: 'Törns',
  unnamed: 'Törn vom %{date}',
  empty: {
    title: 'Noch keine Törns',
    text: 'Wenn Sie einen Track beenden, wird er hier mit seinen Einträgen gespeichert.',
    action: 'Logbuch öffnen',
  },
  missing: {
    title: 'Törn nicht gefunden',
    text: 'Er wurde gelöscht oder ist auf diesem Gerät nicht gespeichert.',
    action: 'Alle Törns anzeigen',
  },
  distance: 'Distanz',
  duration: 'Dauer',
  engineHours: 'Motorstunden',
  engine: 'Motor',
  engineTime: 'Motor\u00a0%{duration}',
  noPoints: 'Auf diesem Törn wurde keine Position aufgezeichnet.',
  noEntries: 'Zu diesem Törn gibt es keine Einträge.',
  show: 'Auf der Karte zeigen',
  hide: '„%{name}“ auf der Karte ausblenden',
  hideBrief: 'Törn ausblenden',
  showWhole: 'Ganzen Törn anzeigen',
  exportGpx: 'Track als GPX exportieren',
  exporting: 'GPX-Datei wird erstellt\u00a0…',
  rename: 'Törn umbenennen',
  delete: 'Törn löschen',
  deleted: '„%{name}“ wurde mit allen Einträgen gelöscht.',
};
