import type { Translation } from '../../keys';

export const shell: Translation<'shell'> = {
  areas: {
    chart: 'Karte',
    voyage: 'Törn',
    logbook: 'Logbuch',
    safety: 'Sicherheit',
  },
  otherTab: {
    title: 'Alidade ist schon in einem anderen Tab geöffnet',
    text: 'Machen Sie dort weiter oder schließen Sie den anderen Tab. Dieser startet dann von selbst.',
  },
  failed: {
    title: 'Alidade konnte nicht starten',
    text: 'Die Alarme funktionieren nicht. Prüfen Sie, ob die App Daten speichern darf und Speicherplatz frei ist, und öffnen Sie sie erneut.',
  },
  crashed: {
    title: 'Diese Ansicht funktioniert nicht mehr',
    text: 'Alarme, Routenführung und Trackaufzeichnung laufen weiter.',
  },
  acknowledge: 'Bestätigen',
  moreAlarms: {
    one: '%{count} weiterer Alarm',
    other: '%{count} weitere Alarme',
  },
  news: {
    waypoint: 'Nächster Wegpunkt: %{name}',
    arrived: 'Ziel erreicht: %{name}',
    harbourModeEnded: 'Der Hafenmodus ist beendet. Stillliegende Schiffe lösen wieder Alarm aus.',
    gatewayBack: 'Das Gateway ist wieder verbunden.',
    fuelEstimated: 'Der Verbrauch in der Zeit ohne Position wurde auf %{volume} geschätzt.',
  },
  moreNotices: {
    one: '%{count} weiteren Hinweis anzeigen',
    other: '%{count} weitere Hinweise anzeigen',
  },
  soundBlocked: {
    title: 'Alarmton ist blockiert',
    text: 'Zum Einschalten hier tippen.',
  },
  loading: { title: 'Ihre Daten werden geladen…', text: 'Karte und Alarme arbeiten bereits.' },
  storage: {
    navigation: 'Navigation und Alarme',
    writeFailed: {
      title: 'Änderungen werden nicht gespeichert',
      text: 'Speicherplatz freigeben. Alarme funktionieren weiter.',
    },
    damaged: {
      title: 'Eine beschädigte Datei wurde gesichert',
      text: 'Der lesbare Teil bleibt erhalten. Prüfen Sie Ihre Daten.',
    },
    newer: {
      title: 'Einige Daten stammen aus einer neueren Version',
      text: 'Zum Lesen und Ändern Alidade aktualisieren.',
    },
    unreadable: {
      title: 'Einige Daten konnten nicht gelesen werden',
      text: 'Sie blieben unverändert. Starten Sie Alidade neu.',
    },
  },
  hub: {
    routeCount: {
      one: '%{count} Route',
      other: '%{count} Routen',
    },
    activeRoute: 'Aktiv: %{name}',
    fuelLeft: 'Noch etwa %{volume} im Tank',
  },
};
