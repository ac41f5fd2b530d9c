import type { Translation } from '../../keys';

export const common: Translation<'common'> = {
  save: 'Speichern',
  cancel: 'Abbrechen',
  close: 'Schließen',
  back: 'Zurück',
  next: 'Weiter',
  skip: 'Überspringen',
  edit: 'Bearbeiten',
  delete: 'Löschen',
  undo: 'Rückgängig',
  done: 'Fertig',
  moreFor: 'Weitere Aktionen für %{name}',
  clearSearch: 'Suche löschen',
  retry: 'Erneut versuchen',
  notLoaded: {
    harbours: 'Die Häfen ließen sich nicht laden. Prüfen Sie die Internetverbindung.',
    calendar: 'Der Kalender ließ sich nicht laden. Prüfen Sie die Internetverbindung.',
  },
  name: 'Name',
  position: 'Position',
  readAs: 'Erkannt als %{position}',
  readAsTime: 'Erkannt als %{time}',
  east: 'Ost',
  west: 'West',
  discard: {
    title: 'Änderungen verwerfen?',
    body: 'Ihre Änderungen sind noch nicht gespeichert.',
    confirm: 'Verwerfen',
    keep: 'Weiter bearbeiten',
  },
};
