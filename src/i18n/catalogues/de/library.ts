import type { Translation } from '../../keys';

export const library: Translation<'library'> = {
  search: 'Routen suchen',
  noMatch:
    'Keine Route gefunden. Prüfen Sie die Schreibweise oder suchen Sie nach einem Teil des Namens.',
  sortByName: 'Nach Namen sortieren',
  showAll: 'Routen in die Karte einpassen',
  added: '„%{name}“ wurde angelegt.',
  reverse: 'Route umkehren',
  reversedName: '%{name} (umgekehrt)',
  folder: {
    new: 'Neuer Ordner',
    rename: 'Ordner umbenennen',
    delete: 'Ordner löschen',
    deleted: 'Der Ordner „%{name}“ wurde gelöscht. Alle Routen bleiben erhalten.',
    none: 'Ohne Ordner',
    empty: 'Routen hierher verschieben',
  },
  move: {
    route: 'Route verschieben',
    folder: 'Ordner verschieben',
    up: 'Nach oben',
    down: 'Nach unten',
    place: 'Platz %{place} von %{places}',
    into: 'Ordner',
    done: '„%{name}“ wurde verschoben.',
  },
  join: {
    title: 'Routen verbinden',
    with: 'Mit anderer Route verbinden',
    chooseFirst: 'Wählen Sie die erste Route.',
    chooseSecond:
      'Wählen Sie die Route, die mit „%{name}“ verbunden wird. Die nächstgelegenen stehen oben.',
    needsTwo:
      'Zum Verbinden sind zwei Routen nötig. Legen Sie zuerst eine weitere an oder importieren Sie eine.',
    more: 'Weitere Routen finden Sie über die Suche.',
    ends: 'Von %{from} nach %{to}',
    turn: 'Richtung von %{name} umkehren',
    swap: 'Reihenfolge tauschen',
    shared: 'Die Routen treffen sich bei %{name}. Beide Originale bleiben erhalten.',
    linked:
      'Ein neuer Abschnitt von %{distance} führt von %{from} nach %{to}. Prüfen Sie ihn vor der Fahrt auf der Karte.',
    tooLong: 'Eine Route hat höchstens %{count} Wegpunkte. Kürzen Sie zuerst eine der beiden.',
    save: 'Als neue Route speichern',
  },
};
