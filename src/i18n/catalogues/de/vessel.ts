import type { Translation } from '../../keys';

export const vessel: Translation<'vessel'> = {
  title: 'Schiff und Kraftstoff',
  edit: 'Schiff bearbeiten',
  setUp: 'Schiff einrichten',
  callSign: 'Rufzeichen',
  mmsi: 'MMSI',
  persons: 'Personen an Bord',
  fuelUse: 'Verbrauch',
  atSpeed: 'bei %{speed}',
  types: {
    sail: 'Segelboot',
    motor: 'Motorboot',
  },
  none: {
    title: 'Noch kein Schiff',
    text: 'Geben Sie die Daten von Schiff und Motor ein, um Verbrauch, Restmenge und Reichweite zu sehen.',
  },
  noFuel: {
    title: 'Kraftstoff wird nicht berechnet',
    text: 'Geben Sie die Tankgröße und den Verbrauch bei Marschfahrt an.',
    setUp: 'Kraftstoff einrichten',
  },
  displacement: {
    title: 'Verdrängerfahrt',
    hint: 'Die übliche Fahrt unter Motor ohne Gleiten und der Verbrauch dabei.',
  },
  planing: {
    title: 'Gleitfahrt',
    hint: 'Die übliche Fahrt beim Gleiten und der Verbrauch dabei.',
  },
  form: {
    name: 'Schiffsname',
    type: 'Schiffstyp',
    radio: 'Funk und Crew',
    radioHint:
      'Alle Angaben sind freiwillig. Mit Ihrer MMSI erscheint das eigene Schiff nie als AIS-Ziel.',
    callSignPattern: 'Verwenden Sie 3 bis 10 Buchstaben und Ziffern.',
    mmsiPattern: 'Eine MMSI hat 9 Ziffern.',
    countFuel: 'Kraftstoff berechnen',
    countFuelHint: 'Restmenge und Reichweite anhand der Geschwindigkeit',
    speed: 'Fahrt',
    planes: 'Gleitfahrt möglich',
    planesHint: 'Ergänzt einen Verbrauchswert für Gleitfahrt',
    planingTooSlow: 'Muss über der Verdrängerfahrt liegen.',
    planingTooFrugal: 'Darf nicht kleiner sein als bei Verdrängerfahrt.',
    resetsFactor:
      'Wenn Sie diese Geschwindigkeiten oder Verbrauchswerte ändern, wird der Kalibrierfaktor auf 1 zurückgesetzt.',
    capacity: 'Tankgröße',
    overCapacity: 'So viel fasst der Tank nicht.',
    fullNow: 'Der Tank ist jetzt voll',
    fullNowHint: 'Sonst den Inhalt angeben',
  },
  tank: {
    title: 'Tank',
    remaining: 'Restmenge (berechnet)',
    ofCapacity: 'von %{capacity}',
    range: 'Reichweite',
    rangeBasis: 'Die Reichweite gilt unter Motor bei %{speed}, ohne Abzug einer Reserve.',
    rangeNeedsFix: 'Die Reichweite erscheint, sobald das GPS Position und Fahrt liefert.',
    low: 'Kraftstoff knapp: weniger als %{share} im Tank. Bald tanken.',
    estimated:
      'Geschätzter Verbrauch ohne GPS-Position: %{volume}. Prüfen Sie den Tankinhalt an Bord.',
    beyondPoints:
      'Das Schiff läuft mehr als doppelt so schnell wie die höchste Fahrt in Ihren Verbrauchswerten. Prüfen Sie die Werte: Der tatsächliche Verbrauch kann höher sein.',
  },
  engine: {
    title: 'Motor',
    on: 'An: Verbrauch wird berechnet',
    off: 'Aus: kein Verbrauch',
    ashore:
      'Zu schnell für dieses Schiff, daher kein Verbrauch. Schalten Sie ein, wenn Sie an Bord sind.',
    makingWay: 'Solange ein Motorboot Fahrt macht, gilt der Motor als eingeschaltet',
  },
  level: {
    title: 'Tankinhalt korrigieren',
    when: 'Wenn die Tankanzeige etwas anderes zeigt',
    now: 'Jetzt im Tank',
    holds: 'Der Tank fasst %{capacity}.',
    skipsCalibration: 'Das nächste Volltanken ändert danach den Kalibrierfaktor nicht.',
  },
  curve: {
    title: 'Verbrauchskurve',
    spoken: 'Kurve des Verbrauchs je nach Geschwindigkeit',
    point: '%{rate} bei %{speed}',
    now: 'Aktuelle Fahrt',
    uncalibrated: 'Vor der Kalibrierung',
  },
  calibration: {
    factor: 'Kalibrierfaktor',
    lastRefuel: 'Zuletzt getankt',
    how: 'Bei jedem Volltanken passt dieser Faktor die Berechnung an den tatsächlichen Verbrauch an.',
  },
  offer: {
    title: 'War das eine Fahrt mit dem Schiff?',
    notice: 'Der Tankinhalt ist vielleicht zu hoch.',
    text: 'Dieses Gerät hat ohne GPS-Position %{distance} zurückgelegt (bis %{date}). Unter Motor sind das etwa %{volume}.',
    accept: 'Ja, abziehen',
    decline: 'Nein',
  },
  refuels: {
    title: 'Tankbuch',
    full: 'Vollgetankt: %{volume}',
    part: 'Nachgetankt: %{volume}',
    level: 'Inhalt auf %{volume} gesetzt',
    earlier: 'Frühere Einträge zeigen',
    correct: 'Betankung korrigieren',
    corrected: 'Betankung korrigiert',
    deleted: 'Eintrag gelöscht',
  },
  refuel: {
    title: 'Tanken',
    amount: 'Getankte Menge',
    toFull: 'Vollgetankt',
    hardlyFull:
      'Rechnerisch ist im Tank Platz für %{volume}. Ist er jetzt nicht voll, schalten Sie „%{toFull}“ aus.',
    levelAfter: 'Inhalt danach',
    newFactor: 'Neuer Faktor',
    basis:
      'Ihre Verbrauchswerte allein ergeben %{volume} seit dem letzten Volltanken. Der bisherige Faktor ist %{factor}.',
    partFills: 'Seitdem Nachgetanktes zählt mit: %{volume}.',
    skipped: {
      partFill:
        'Der Faktor bleibt bei %{factor}. Die nachgetankte Menge zählt beim nächsten Volltanken mit.',
      tooLittleUsed:
        'Der Faktor bleibt bei %{factor}: Seit dem letzten Volltanken wurde zu wenig verbraucht.',
      handSet:
        'Der Faktor bleibt bei %{factor}: Sie haben den Tankinhalt seit dem letzten Volltanken korrigiert.',
      estimatedGap:
        'Der Faktor bleibt bei %{factor}: Mehr als ein Zehntel des Verbrauchs wurde ohne GPS-Position geschätzt.',
      paused:
        'Der Faktor bleibt bei %{factor}: Die Kraftstoffberechnung war seit dem letzten Volltanken zeitweise aus.',
      curveChanged:
        'Der Faktor bleibt bei %{factor}: Sie haben die Verbrauchswerte seit dem letzten Volltanken geändert.',
    },
    save: 'Betankung eintragen',
    recorded: 'Betankung eingetragen: %{volume}',
  },
};
