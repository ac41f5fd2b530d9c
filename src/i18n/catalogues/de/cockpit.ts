import type { Translation } from '../../keys';

export const cockpit: Translation<'cockpit'> = {
  fuel: 'Verbrauch',
  fuelDoubtful: 'Verbrauch?',
  rest: 'Restmenge',
  fuelShort: '%{volume} fehlen',
  onArrival: 'am Ziel',
  gpsAge: 'Ohne GPS',
  distance: 'Distanz',
  daysLater: '+%{days}\u00a0d',
  about: 'etwa %{length}',
  terms: {
    gpsAge: 'Zeit seit der letzten GPS-Position',
    gpsPoor: 'GPS ungenau',
    fuelDoubtful: 'Verbrauch, bei dieser Geschwindigkeit ungenau',
    fuelNeeded: 'Kraftstoffbedarf',
  },
  steer: {
    port: 'Backbord',
    starboard: 'Steuerbord',
    onCourse: 'Auf Kurs',
    idle: 'Kurskorrektur',
  },
  steerSpoken: {
    port: '%{angle} nach Backbord',
    starboard: '%{angle} nach Steuerbord',
  },
  offLeg: {
    port: { brief: 'Bb', full: 'Bb versetzt', spoken: 'Schiff nach Backbord versetzt' },
    starboard: { brief: 'Stb', full: 'Stb versetzt', spoken: 'Schiff nach Steuerbord versetzt' },
  },
  nextCourse: 'dann',
  depthBelow: {
    surface: 'ab Wasserlinie',
    keel: 'unter Kiel',
    transducer: 'unter Geber',
  },
  chooseRoute: 'Route wählen',
  routeDetails: 'Routendetails: %{name}',
  progress: {
    leg: 'Abschnitt %{leg} von %{legs}',
    direct: 'Direkt zum Wegpunkt',
    joining: 'Warten auf eine Position',
  },
  passage: {
    toWaypoint: 'Bis zum Wegpunkt: %{name}',
    toDestination: 'Bis zum Ziel: %{name}',
    offToPort: 'XTE\u00a0%{distance}, nach Backbord versetzt',
    offToStarboard: 'XTE\u00a0%{distance}, nach Steuerbord versetzt',
    basis:
      'Die Zeiten gelten bei gleichbleibender Fahrt, der Verbrauch für die ganze Strecke unter Motor.',
    runsDry:
      'Unter Motor reicht der Kraftstoff nicht bis zum Ziel. Berechnete Fehlmenge: %{volume}.',
    runsLow: 'Danach sind weniger als %{share} im Tank.',
    previous: 'Voriger Wegpunkt',
    next: 'Nächster Wegpunkt',
    rejoin: 'Zurück zur Route',
    stop: 'Navigation beenden',
    stopped: 'Navigation beendet',
  },
  offer: {
    title: 'Zu „%{name}“ wechseln?',
    text: 'Sie haben abgekürzt und sind auf dem nächsten Abschnitt.',
    accept: 'Wechseln',
    decline: 'Beibehalten',
  },
  arrived: 'Ziel erreicht',
  track: {
    pill: 'Track %{distance}',
    duration: 'Dauer',
    goesOn: 'Der Track wird weiter aufgezeichnet, bis Sie ihn beenden.',
    keep: 'Weiter aufzeichnen',
    end: 'Track beenden',
    ended: 'Track beendet',
  },
  ais: {
    off: 'AIS aus',
    connecting: 'AIS…',
    lost: 'Kein AIS',
  },
  engineOn: {
    full: 'Motor an',
    brief: 'an',
  },
  engineOff: {
    full: 'Motor aus',
    brief: 'aus',
  },
  position: {
    none: 'Keine Position',
    present: 'Aktuelle Position',
    lastKnown: 'Letzte bekannte Position',
    age: 'Erfasst vor',
    poor: 'GPS ungenau: Das Schiff kann %{distance} von dieser Position entfernt sein. Prüfen Sie sie mit anderen Mitteln.',
    source: 'Quelle',
    gateway: {
      name: 'Gateway an Bord',
      note: 'Die Genauigkeit ist geschätzt (≈) oder unbekannt (±?), wenn der Empfänger sie nicht meldet.',
    },
    device: {
      name: 'GPS dieses Geräts',
      note: 'Eine Position vom Gateway an Bord hat Vorrang, sobald es eine gibt.',
    },
    searching:
      'Warten auf eine GPS-Position. Prüfen Sie, ob die Ortung eingeschaltet ist und das Gerät freie Sicht zum Himmel hat.',
    unasked:
      'Mit Zugriff auf den Standort liefert das GPS dieses Geräts die Position, wenn vom Gateway keine kommt.',
    deniedOnDevice:
      'Alidade darf das GPS dieses Geräts nicht nutzen. Erlauben Sie den Standortzugriff in den Systemeinstellungen.',
    deniedInBrowser:
      'Der Browser blockiert den Standort. Erlauben Sie ihn in den Website-Einstellungen neben der Adressleiste.',
    openSettings: 'Systemeinstellungen öffnen',
  },
};
