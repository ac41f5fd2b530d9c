import type { Translation } from '../../keys';

export const gpx: Translation<'gpx'> = {
  import: 'GPX-Datei importieren',
  reading: 'GPX-Datei wird gelesen…',
  storing: 'Import läuft…',
  writing: 'GPX-Datei wird erstellt…',
  count: {
    routes: {
      one: '%{count} Route',
      other: '%{count} Routen',
    },
    tracks: {
      one: '%{count} Track fürs Logbuch',
      other: '%{count} Tracks fürs Logbuch',
    },
    marks: {
      one: '%{count} Markierung',
      other: '%{count} Markierungen',
    },
  },
  numbered: {
    routes: 'Route %{number}',
    tracks: 'Track %{number}',
    marks: 'Markierung %{number}',
  },
  pointCount: {
    one: '%{count} Punkt',
    other: '%{count} Punkte',
  },
  more: 'Und %{count} mehr',
  skipKnown: 'Duplikate auslassen',
  known: {
    one: '%{count} Objekt ist schon auf diesem Gerät.',
    other: '%{count} Objekte sind schon auf diesem Gerät.',
  },
  nothingNew: 'Diese Datei enthält nichts Neues.',
  nothing: 'Diese Datei enthält keine Routen, Tracks oder Markierungen.',
  add: {
    one: '%{count} Objekt hinzufügen',
    other: '%{count} Objekte hinzufügen',
  },
  addDone: {
    one: '%{count} Objekt wurde hinzugefügt.',
    other: '%{count} Objekte wurden hinzugefügt.',
  },
  updateOnly: {
    one: '%{count} Objekt aktualisieren',
    other: '%{count} Objekte aktualisieren',
  },
  updateOnlyDone: {
    one: '%{count} Objekt wurde aktualisiert.',
    other: '%{count} Objekte wurden aktualisiert.',
  },
  addAndUpdate: 'Hinzufügen und aktualisieren',
  addAndUpdateDone: 'Die Auswahl wurde importiert.',
  update: {
    title: 'In dieser Datei anders',
    all: 'Alle aktualisieren',
    choose: 'Änderungen auswählen',
    renames: 'Neuer Name: „%{name}“',
    changes: 'Ändert: %{details}',
    removes: 'Entfernt: %{details}',
    detail: {
      waypointNames: 'Wegpunktnamen',
      notes: 'Notizen',
      gates: 'Tidenfenster',
      stops: 'Aufenthalte',
      speeds: 'Geschwindigkeiten',
      symbol: 'Symbol',
    },
  },
  notImported: 'Nichts importiert',
  notExported: 'Nichts exportiert',
  pickAnother: 'Andere Datei wählen',
  refused: {
    notLoaded:
      'Der GPX-Import ließ sich nicht laden. Prüfen Sie die Internetverbindung und versuchen Sie es erneut.',
    unreadable:
      'Die Datei ließ sich nicht lesen. Kopieren Sie sie auf dieses Gerät und versuchen Sie es erneut.',
    empty: 'Die Datei ist leer. Exportieren Sie sie erneut.',
    notGpx:
      'Das ist keine GPX-Datei. Entpacken Sie sie, falls sie gezippt ist, oder exportieren Sie sie erneut als GPX.',
    notGpxOrGrib:
      'Das ist weder eine GPX- noch eine GRIB-Datei. Falls es ein ZIP-Archiv ist, entpacken Sie es zuerst.',
    tooLarge:
      'Die Datei überschreitet die Grenze von %{count}\u00a0MB. Exportieren Sie sie in kleineren Teilen.',
    tooManyPoints:
      'Die Datei überschreitet die Grenze von %{count} Punkten. Exportieren Sie sie in kleineren Teilen.',
    tooDeep:
      'Das XML der Datei ist tiefer als die erlaubten %{count} Ebenen verschachtelt. Exportieren Sie sie erneut.',
    invalidXml:
      'Das XML ist in Zeile %{line} ungültig. Korrigieren Sie es oder exportieren Sie die Datei erneut.',
    bareAmpersand:
      'Das XML ist in Zeile %{line} ungültig: „&“ muss als „&amp;“ geschrieben werden.',
    cutOff: 'Die Datei bricht in Zeile %{line} ab. Kopieren oder exportieren Sie sie erneut.',
  },
  problem: {
    shortRoute: 'Die Route „%{name}“ wird ausgelassen: Sie hat weniger als zwei Wegpunkte.',
    longRoute:
      'Die Route „%{name}“ wird ausgelassen: Sie überschreitet die Grenze von %{count} Wegpunkten.',
    thinnedRoute:
      'Die Route „%{name}“ wird auf höchstens %{count} Wegpunkte ausgedünnt und kann bis zu %{distance} vom Original abweichen. Prüfen Sie ihre Abschnitte auf der Karte.',
    faultyRoute:
      'Die Route „%{name}“ wird ausgelassen: Der Wegpunkt in Zeile %{line} hat keine gültige Position.',
    emptyTrack: 'Der Track „%{name}“ wird ausgelassen: Er hat keine Punkte.',
    faultyPoints: {
      one: 'Ein Punkt von „%{name}“ in Zeile %{line} hat keine gültige Position und wird ausgelassen.',
      other:
        '%{count} Punkte von „%{name}“ haben keine gültige Position und werden ausgelassen. Der erste steht in Zeile %{line}.',
    },
    faultyMarks: {
      one: 'Die Markierung in Zeile %{line} hat keine gültige Position und wird ausgelassen.',
      other:
        '%{count} Markierungen haben keine gültige Position und werden ausgelassen. Die erste steht in Zeile %{line}.',
    },
    garbled:
      'Einige Buchstaben waren nicht lesbar, etwa in „%{name}“. Speichern Sie die Datei mit der Kodierung UTF-8, damit sie erhalten bleiben.',
  },
  export: {
    route: 'Route als GPX exportieren',
    folder: 'Ordner als GPX exportieren',
    marks: 'Markierungen als GPX exportieren',
    all: 'Alles als GPX exportieren',
  },
  marksFile: 'Markierungen',
  untimed: 'Importiert am %{date}, ohne Zeitangaben',
  toRoute: {
    title: 'Route aus dem Track erstellen',
    text: 'Die Route folgt dem Track mit weniger Punkten. Sie schneidet Kurven und überbrückt Lücken geradlinig. Prüfen Sie daher jeden Abschnitt auf der Karte. Der Track bleibt unverändert.',
    confirm: 'Route erstellen',
    tooShort: 'Dieser Track ist zu kurz für eine Route.',
  },
};
