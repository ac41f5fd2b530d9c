import type { Translation } from '../../keys';

export const trips: Translation<'trips'> = {
  title: 'Fahrten',
  unnamed: 'Fahrt vom %{date}',
  empty: {
    title: 'Noch keine Fahrten',
    text: 'Wenn Sie einen Track beenden, wird er hier mit seinen Einträgen gespeichert.',
    action: 'Logbuch öffnen',
  },
  missing: {
    title: 'Fahrt nicht gefunden',
    text: 'Sie wurde gelöscht oder ist auf diesem Gerät nicht gespeichert.',
    action: 'Alle Fahrten anzeigen',
  },
  distance: 'Distanz',
  duration: 'Dauer',
  engineHours: 'Motorstunden',
  engine: 'Motor',
  engineTime: 'Motor\u00a0%{duration}',
  noPoints: 'Auf dieser Fahrt wurde keine Position aufgezeichnet.',
  noEntries: 'Zu dieser Fahrt gibt es keine Einträge.',
  show: 'Auf der Karte zeigen',
  hide: '„%{name}“ auf der Karte ausblenden',
  hideBrief: 'Fahrt ausblenden',
  showWhole: 'Ganze Fahrt anzeigen',
  exportGpx: 'Track als GPX exportieren',
  rename: 'Fahrt umbenennen',
  delete: 'Fahrt löschen',
  deleted: '„%{name}“ wurde mit allen Einträgen gelöscht.',
};
