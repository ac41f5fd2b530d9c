import type { Translation } from '../../keys';

export const settings: Translation<'settings'> = {
  title: 'Einstellungen',
  language: {
    title: 'Sprache',
    device: 'Sprache des Geräts',
  },
  units: {
    title: 'Einheiten',
    distance: 'Fahrt und Distanz',
    nautical: 'Nautisch',
    metric: 'Metrisch',
    volume: 'Kraftstoff',
    litres: 'Liter',
    gallons: 'US-Gallonen',
    length: 'Kurze Distanzen',
    metres: 'Meter',
    feet: 'Fuß',
    example: 'So erscheinen die Werte',
    unchanged: 'Nur die Anzeige ändert sich. Routen, Alarmgrenzen und Tankinhalt bleiben gleich.',
  },
  appearance: {
    title: 'Darstellung',
    colours: 'Farben',
    system: 'Automatisch',
    day: 'Tag',
    dark: 'Dunkel',
    hint: '„Automatisch“ folgt dem Gerät. Solange der Nachtmodus an ist, ersetzt er diese Farben.',
  },
  night: {
    title: 'Nachtmodus',
    hint: 'Bernstein auf Schwarz schont die Nachtsicht',
    brightness: 'Helligkeit bei Nacht',
  },
  server: { title: 'Server' },
  sync: { title: 'Geräteabgleich' },
  charts: {
    title: 'Karten',
    summary: 'Quellen und gespeicherte Karten',
  },
  alarms: {
    title: 'Alarmtest',
    summary: 'Alle Töne anhören',
    hint: 'Stellen Sie die Lautstärke vor dem Ablegen so ein, dass Sie jeden Ton trotz Motor und Wind hören.',
    androidVolume:
      'Für die Töne gilt die Weckerlautstärke in den Android-Einstellungen, nicht die Medienlautstärke.',
    tones: {
      distress: {
        name: 'Seenot',
        meaning: 'Ein Seenotsender wird empfangen',
      },
      collision: {
        name: 'Kollisionsgefahr',
        meaning: 'Ein AIS-Ziel wird zu nah passieren',
      },
      anchor: {
        name: 'Ankeralarm',
        meaning: 'Das Boot hat den Schwojkreis verlassen',
      },
      warning: {
        name: 'Warnung',
        meaning: 'Position verloren, Gateway getrennt oder Kraftstoff knapp',
      },
      waypoint: {
        name: 'Wegpunkt',
        meaning: 'Der nächste Wegpunkt wird aktiv',
      },
    },
  },
  help: {
    title: 'Instrumentenhilfe',
    summary: 'SOG, BRG, CPA und weitere',
    groups: {
      boat: 'Eigenes Schiff',
      route: 'Route',
      fuel: 'Kraftstoff',
      traffic: 'AIS-Ziele',
    },
    trueNorth:
      'Kurse und Peilungen sind rechtweisend, nie missweisend, und erscheinen als %{example}. Berücksichtigen Sie Missweisung und Ablenkung, wenn Sie nach Kompass steuern.',
    terms: {
      sog: {
        name: 'Fahrt über Grund',
        meaning: 'Ihre Fahrt laut GPS, einschließlich Strom. Im Lehrbuch: FüG.',
      },
      cog: {
        name: 'Kurs über Grund',
        meaning:
          'Die Richtung, in die sich das Schiff bewegt. Durch Strom und Abdrift weicht sie vom Steuerkurs ab. Im Lehrbuch: KüG.',
      },
      gps: {
        name: 'GPS-Genauigkeit',
        meaning:
          'So weit kann die Position abweichen. Das Zeichen ≈ kennzeichnet eine Schätzung; bei einem Fragezeichen liefert der Empfänger keinen Wert. Ein gelber Wert mit Warndreieck bedeutet eine ungenaue Position.',
      },
      depth: {
        name: 'Tiefe',
        meaning:
          'Vom Echolot über das Gateway, nur solange Werte ankommen. Je nach Einstellung des Echolots gilt sie ab Wasserlinie, unter dem Kiel oder unter dem Geber.',
      },
      track: {
        name: 'Track',
        meaning: 'Die zurückgelegte Distanz seit Beginn der Aufzeichnung.',
      },
      steer: {
        name: 'Kurskorrektur',
        meaning: 'So weit müssen Sie zum Wegpunkt drehen: rot nach Backbord, grün nach Steuerbord.',
      },
      brg: {
        name: 'Peilung',
        meaning: 'Die Richtung vom Schiff zum nächsten Wegpunkt. Im Lehrbuch: rwP.',
      },
      dtw: {
        name: 'Distanz zum Wegpunkt',
        meaning: 'Auf direktem Weg entlang des Großkreises gemessen.',
      },
      ttg: {
        name: 'Restfahrzeit',
        meaning: 'So lange dauert es bei der aktuellen Geschwindigkeit bis zum nächsten Wegpunkt.',
      },
      eta: {
        name: 'Voraussichtliche Ankunftszeit',
        meaning: 'Die Ankunft am nächsten Wegpunkt, in der Zeitzone dieses Geräts.',
      },
      xte: {
        name: 'Kursversatz',
        meaning:
          'Der seitliche Abstand zum aktiven Abschnitt. Skizze und Kürzel zeigen, auf welcher Seite das Schiff steht, nicht, wohin zu steuern ist: Bb ist Backbord, Stb Steuerbord.',
      },
      next: {
        name: 'Nächster Kurs',
        meaning: 'Neben dem Namen des Wegpunkts: der Kurs des Abschnitts, der dort beginnt.',
      },
      fuel: {
        name: 'Verbrauch',
        meaning:
          'Pro Stunde bei der aktuellen Geschwindigkeit, berechnet aus den Verbrauchswerten, die Sie für das Schiff eingegeben haben.',
      },
      rest: {
        name: 'Restmenge',
        meaning:
          'Berechnet, nicht gemessen. Vergleichen Sie den Wert daher mit der Tankanzeige. Er wird gelb, wenn am Ziel weniger als 15\u00a0% bleiben, und zeigt in Rot die Fehlmenge, wenn der Kraftstoff nicht reicht. Ein Segelboot erhält diese Warnungen nur bei laufendem Motor.',
      },
      range: {
        name: 'Reichweite',
        meaning:
          'So weit kommen Sie unter Motor bei der aktuellen Geschwindigkeit, ohne Reserve. Unter Segeln oder unterhalb der Verdrängerfahrt wird mit Verdrängerfahrt gerechnet.',
      },
      cpa: {
        name: 'Kleinster Passierabstand',
        meaning: 'So nah passiert ein AIS-Ziel, wenn beide Kurs und Fahrt beibehalten.',
      },
      tcpa: {
        name: 'Zeit bis zum CPA',
        meaning: 'Die Zeit, bis das AIS-Ziel am nächsten ist.',
      },
    },
  },
  about: {
    title: 'Über Alidade',
    version: 'Alidade %{version}',
    summary: 'Version, Haftungshinweis und Quellen',
    outline: 'Mitgelieferte Küstenlinie',
    tideStations: 'Pegelstationen',
    translations: 'Übersetzungen',
    modelMade:
      'Die Übersetzungen stammen von einem Sprachmodell und wurden noch nicht muttersprachlich geprüft.',
  },
};
