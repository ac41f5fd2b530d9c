import type { Translation } from '../../keys';

export const watch: Translation<'watch'> = {
  running: {
    title: 'Alidade hält Wache',
    body: 'Position und Alarme laufen auch bei gesperrtem Bildschirm weiter.',
  },
  stopped: {
    title: 'Alarmüberwachung ausgefallen',
    body: 'Alidade hat keine Position oder läuft nicht mehr. Öffnen Sie die App und prüfen Sie, wo das Schiff ist.',
  },
  channels: {
    distress: 'Mensch über Bord und Seenot',
    collision: 'Kollisionsgefahr',
    anchor: 'Ankerwache',
    warning: 'Position, Gateway und Kraftstoff',
  },
  limits: {
    location: {
      title: 'Keine Überwachung bei Bildschirmsperre',
      text: 'Erlauben Sie den Standortzugriff.',
    },
    precision: {
      title: 'Position dieses Geräts nur ungefähr',
      text: 'Erlauben Sie den genauen Standort.',
    },
    refused: {
      title: 'System blockiert Überwachung im Hintergrund',
      text: 'Lassen Sie den Bildschirm an und prüfen Sie die App-Einstellungen.',
    },
    noGps: {
      title: 'Bildschirm anlassen',
      text: 'Dieses iPad hat keine eigene GPS-Position. Ist es gesperrt, können Alarme ausfallen.',
    },
    notifications: {
      title: 'Alarme können unbemerkt bleiben',
      text: 'Erlauben Sie Mitteilungen mit Ton.',
    },
  },
  fault: {
    title: 'Ausfall: %{job}',
    text: 'Starten Sie die App neu.',
    how: 'Alidade ganz schließen und neu öffnen. Route, Track und Ankerwache laufen danach weiter.',
    jobs: {
      position: 'Positionsbestimmung',
      steering: 'Steueranzeige',
      ais: 'AIS-Alarme',
      anchor: 'Ankerwache',
      mob: 'MOB-Funktion',
      fuel: 'Kraftstoffberechnung',
      log: 'Track und Logbuch',
      depth: 'Tiefenanzeige',
      lockedScreen: 'Alarme bei Bildschirmsperre',
      downloads: 'Wind- und Kartendownload',
      storage: 'Datenspeicherung',
      sync: 'Geräteabgleich',
    },
  },
  browser:
    'Im Browser funktionieren Alarme nur, solange dieser Tab im Vordergrund und der Bildschirm an ist. Nutzen Sie für die Nacht die App auf Smartphone oder Tablet.',
};
