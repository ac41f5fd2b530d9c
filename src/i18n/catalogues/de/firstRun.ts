import type { Translation } from '../../keys';

export const firstRun: Translation<'firstRun'> = {
  appName: 'Alidade',
  tagline: 'Seekarte, Kurs und Ausguck für Ihre Yacht. Ohne Konto, Werbung und Tracking.',
  progress: 'Schritt %{step} von %{steps}',
  language: {
    title: 'Willkommen an Bord',
  },
  disclaimer: {
    title: 'Vor dem Ablegen',
    charts: {
      title: 'Die Seekarten sind nicht amtlich',
      text: 'Sie stammen aus freien Community-Daten und zeigen keine verlässlichen Tiefen. Führen Sie berichtigte amtliche Seekarten mit.',
    },
    aid: {
      title: 'Elektronik kann ausfallen',
      text: 'GPS kann ungenau sein, nicht jedes Schiff sendet AIS, und die Kraftstoffwerte sind berechnet, nicht gemessen.',
    },
    skipper: {
      title: 'Der Skipper bleibt verantwortlich',
      text: 'Halten Sie gehörig Ausguck und prüfen Sie Ihre Position auch mit anderen Mitteln.',
    },
    accept: 'Verstanden',
  },
  location: {
    title: 'Ihre Position',
    why: {
      title: 'Die Navigation braucht den Standort',
      text: 'Damit sehen Sie Ihr Schiff auf der Seekarte und erhalten Fahrt, Kurs, Steueranzeige und Kollisionswarnungen.',
    },
    alarms: {
      title: 'Für Alarme sind Mitteilungen nötig',
      text: 'Sie dienen nur dazu, Alarme zu melden, während Alidade im Hintergrund ist.',
    },
    privacy: {
      title: 'Kein Tracking',
      text: 'Ihre Position wird auf diesem Gerät gespeichert. Kartenserver sehen nur, welches Gebiet Sie ansehen.',
    },
    allow: 'Standort freigeben',
    notNow: 'Jetzt nicht',
    granted: 'Der Standort ist freigegeben.',
    denied:
      'Der Standort ist nicht freigegeben. Seekarte und Routenplanung funktionieren trotzdem. Sie können ihn später in den Einstellungen des Geräts oder Browsers freigeben.',
  },
  vessel: {
    title: 'Ihr Schiff',
    later: 'Das geht auch später unter „Törn“.',
  },
};
