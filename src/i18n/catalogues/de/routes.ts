import type { Translation } from '../../keys';

export const routes: Translation<'routes'> = {
  title: 'Routen',
  new: 'Neue Route',
  numbered: 'Route %{number}',
  active: 'Aktiv',
  activate: 'Route aktivieren',
  edit: 'Route bearbeiten',
  rename: 'Route umbenennen',
  delete: 'Route löschen',
  deleted: '„%{name}“ wurde gelöscht.',
  deletedWhileActive:
    '„%{name}“ wurde gelöscht. Die Navigation läuft weiter, bis Sie sie auf der Karte beenden.',
  waypointCount: {
    one: '%{count} Wegpunkt',
    other: '%{count} Wegpunkte',
  },
  empty: {
    title: 'Noch keine Routen',
    text: 'Tippen Sie auf +, um Ihre erste Route anzulegen.',
  },
  missing: {
    title: 'Route nicht gefunden',
    text: 'Sie wurde gelöscht oder ist auf diesem Gerät nicht gespeichert.',
    action: 'Alle Routen anzeigen',
  },
  figures: {
    distance: 'Distanz',
    waypoints: 'Wegpunkte',
  },
  legs: {
    waypoint: 'Wegpunkt',
    bearing: 'Kurs\u00a0°%{true}',
    spokenStart: '%{name}, Anfang der Route',
    spoken: '%{name}, Kurs %{bearing}, %{distance} vom vorigen Wegpunkt',
  },
  showWhole: 'Ganze Route anzeigen',
  editor: {
    save: 'Route speichern',
    tapToAdd: 'Wegpunkt durch Tippen setzen',
    clickToAdd: 'Wegpunkt per Klick in die Karte setzen',
    dragToMove: 'Ziehen verschiebt, +\u00a0fügt ein',
    needsTwo: 'Zum Speichern sind zwei Wegpunkte nötig.',
    howTo:
      'Setzen Sie die Wegpunkte der Reihe nach vom Start bis zum Ziel in die Karte. Hier erscheint jeder Abschnitt mit Kurs und Distanz.',
    full: 'Eine Route kann höchstens %{count} Wegpunkte haben. Löschen Sie einen oder legen Sie eine weitere Route an.',
    rejoins:
      'Diese Route ist aktiv. Wenn Sie geänderte Wegpunkte speichern, geht die Navigation am nächstgelegenen Abschnitt weiter.',
    search: 'Ort suchen',
    backToStart: 'Zum Rundtörn schließen',
    approximate:
      'Die Position ist nur ungefähr und liegt vielleicht an Land. Ziehen Sie den Wegpunkt auf die Hafeneinfahrt.',
    byCoordinates: 'Koordinaten eingeben',
    showChart: 'Karte anzeigen',
    showList: 'Wegpunktliste anzeigen',
  },
  waypoint: {
    notHours: 'Geben Sie Stunden ein, etwa 14, 1,5 oder 13:25.',
    stop: 'Aufenthalt in Stunden',
    speed: 'Fahrt bis hierher',
    note: 'Notiz',
    optional: 'Ohne Angabe geht es mit der geplanten Geschwindigkeit weiter.',
    new: 'Neuer Wegpunkt',
    add: 'Wegpunkt hinzufügen',
    insertBefore: 'Wegpunkt davor einfügen',
    delete: 'Wegpunkt löschen',
  },
  waiting: 'Die Route „%{name}“ ist unterbrochen.',
  resume: 'Route fortsetzen',
};
