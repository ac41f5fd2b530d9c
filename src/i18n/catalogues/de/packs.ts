import type { Translation } from '../../keys';

export const packs: Translation<'packs'> = {
  title: 'Karten entlang der Route speichern',
  store: 'Karten speichern',
  storeUpTo: 'Bis Zoom %{zoom} speichern',
  cancel: 'Download abbrechen',
  resume: 'Download fortsetzen',
  openSettings: 'Kartenquelle ändern',
  update: 'Karten aktualisieren',
  fetchAgain: 'Erneut abrufen',
  dated: 'Gespeichert am %{date}',
  undated: 'Speicherdatum unbekannt',
  noSatellite: 'Die Satellitenansicht wird nicht gespeichert.',
  holds: {
    both: 'Umfasst Grundkarte und Seezeichen bis %{distance} beiderseits der Route.',
    base: 'Umfasst die Grundkarte bis %{distance} beiderseits der Route.',
    seamarks: 'Umfasst die Seezeichen bis %{distance} beiderseits der Route.',
    charts: 'Enthält diese Karten, so weit sie reichen: %{names}.',
    outline:
      'Offline erscheinen sie über dem eingebauten Küstenumriss, in dem Felsen und kleine Inseln fehlen.',
    outlineBeyond:
      'Außerhalb davon erscheint der eingebaute Küstenumriss, in dem Felsen und kleine Inseln fehlen.',
  },
  goesOn:
    'Sie können dieses Fenster schließen. Der Download läuft weiter, solange die App geöffnet ist.',
  capped:
    'Mit allen Details braucht diese Route mehr als die erlaubten %{most} Kacheln, daher enden ihre Karten bei Zoom %{zoom}. Speichern Sie für mehr Details an der Küste zusätzlich kürzere Routen.',
  tooLong:
    'Diese Route überschreitet die Grenze von %{most} Kacheln oder %{distance}. Teilen Sie sie in kürzere Routen auf.',
  outgrown:
    'Die Route wurde geändert und reicht nun über ihre gespeicherten Karten hinaus. Speichern Sie die Karten erneut, um das Fehlende zu ergänzen.',
  figures: {
    estimate: 'Größe, ca.',
    size: 'Größe',
    tiles: 'Kacheln',
    zoom: 'Zoom',
  },
  standing: {
    none: 'Keine Karten gespeichert',
    downloading: 'Karten werden gespeichert: %{percent}',
    failed: 'Karten unvollständig: %{percent}',
    done: 'Karten offline verfügbar',
    seamarksDone: 'Seezeichen offline verfügbar',
    noSeamarks: 'Nicht bereit: keine Seezeichen erhalten',
    updating: 'Karten werden aktualisiert: %{percent}',
    updateFailed: 'Aktualisierung unvollständig, ältere Karten bleiben erhalten',
    outgrown: 'Karten nur für einen Teil der Route',
  },
  failure: {
    cancelled: 'Der Download wurde abgebrochen. Das bisher Gespeicherte bleibt erhalten.',
    unreachable:
      'Der Kartenserver ist nicht erreichbar. Prüfen Sie die Internetverbindung und setzen Sie den Download fort.',
    busy: 'Der Kartenserver erhält zu viele Anfragen. Setzen Sie den Download später fort.',
    refused:
      'Der Kartenserver hat den Download abgelehnt oder umgeleitet. Prüfen Sie Adresse und Zugangsschlüssel in den Karteneinstellungen.',
    notATile:
      'Statt einer Karte kam etwas anderes zurück. Falls dieses WLAN eine Anmeldeseite hat, melden Sie sich an und setzen Sie den Download fort.',
    missing:
      'Dem Server fehlt ein Teil der Grundkarte entlang dieser Route. Setzen Sie den Download später fort oder prüfen Sie die Adresse in den Karteneinstellungen.',
    noSeamarks:
      'Der Server hat für diese Route keine Seezeichen geliefert. Vielleicht ist er gestört, oder es gibt in diesem Revier keine. Rufen Sie sie später erneut ab.',
    barred:
      'Diese Karten wurden mit einer Quelle begonnen, die nicht mehr eingestellt ist. Tragen Sie sie in den Karteneinstellungen wieder ein, oder löschen Sie die Karten und speichern Sie sie neu.',
    diskFull:
      'Auf diesem Gerät ist kein Platz für weitere Karten. Geben Sie Speicher frei oder löschen Sie andere Karten und setzen Sie den Download fort.',
  },
  barred: {
    openStreetMap:
      '%{name}: Der öffentliche OpenStreetMap-Server erlaubt keine Downloads für die Offline-Nutzung.',
    mapbox: '%{name}: Mapbox erlaubt keine Downloads für die Offline-Nutzung.',
    invalid: '%{name}: Die Adresse ist ungültig, daher lässt sich von dort nichts speichern.',
  },
  list: {
    title: 'Gespeicherte Karten',
    extent: '%{size} · Zoom %{from}–%{to}',
    hint: 'Wo sich Routen überschneiden, teilen sie sich die Karten. Löschen Sie die Karten einer Route, bleiben die der anderen vollständig.',
    emptyHint:
      'Öffnen Sie vor dem Ablegen eine Route und speichern Sie ihre Karten. Sie erscheinen dann auch ohne Internet.',
    delete: 'Gespeicherte Karten löschen',
    deleted: 'Karten für „%{name}“ gelöscht',
  },
  source: {
    address: 'Kacheladresse',
    addressHint: 'Zum Beispiel %{example}. Smartphones und Tablets brauchen https.',
    addressError:
      'Geben Sie eine Webadresse mit z, x und y in geschweiften Klammern ein, ohne Leerzeichen und Benutzernamen.',
    credit: 'Quellenangabe',
    creditHint: 'Erscheint auf der Karte. Verwenden Sie den Wortlaut, den der Anbieter verlangt.',
    reset: 'Auf Standardquelle zurücksetzen',
    wasReset: 'Standardquelle wiederhergestellt',
  },
};
