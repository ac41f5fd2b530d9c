import type { Translation } from '../../keys';

export const library: Translation<'library'> = {
  search: 'Routen suchen',
  noMatch:
    'Keine Route gefunden. Prüfen Sie die Schreibweise oder suchen Sie nach einem Teil des Namens.',
  sortByName: 'Nach Namen sortieren',
  showAll: 'Alle Routen auf der Karte zeigen',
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
    place: 'Nummer %{place} von %{places} in der Liste',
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
    turn: 'Richtung der Route „%{name}“ umkehren',
    swap: 'Reihenfolge tauschen',
    shared: 'Die Routen treffen sich am Wegpunkt „%{name}“. Beide Originale bleiben erhalten.',
    linked:
      'Ein neuer Abschnitt (%{distance}) verbindet die Wegpunkte „%{from}“ und „%{to}“. Prüfen Sie ihn vor der Fahrt auf der Karte.',
    tooLong:
      'Eine Route kann höchstens %{count} Wegpunkte haben. Kürzen Sie zuerst eine der beiden.',
    save: 'Als neue Route speichern',
  },
};
