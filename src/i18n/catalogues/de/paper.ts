import type { Translation } from '../../keys';

export const paper: Translation<'paper'> = {
  page: 'Seite %{page} von %{pages}',
  making: 'PDF wird erstellt…',
  failed: 'Das PDF ließ sich nicht erstellen. Versuchen Sie es erneut.',
  made: 'Erstellt mit Alidade am %{moment}.',
  plan: {
    tideTable: 'Gezeiten und Tidenfenster',
    departure: 'Abfahrt',
    noTide: 'Für diesen Ort und diese Zeit sind keine Gezeitendaten gespeichert.',
    number: 'Nr.',
    bearing: 'Kurs',
    leg: 'Abschnitt',
    light: 'Tag/Nacht',
    arrival: 'Ankunft',
    boat: 'Aktuelle Position',
    liveAt: 'Live-Plan, ab der aktuellen Position',
    window: 'Tidenfenster',
    coast:
      'Die Küste in der Skizze ist nur ein Umriss: Felsen und kleine Inseln fehlen. Küste: © OpenStreetMap-Mitwirkende, ODbL.',
    legend:
      'Die Kurse sind rechtweisend und gelten für den Abschnitt zum jeweiligen Wegpunkt. Ein Ring in der Skizze markiert eine gezeitenabhängige Passage.',
    tides:
      'Die Gezeiten sind vorausberechnet und keine amtliche Tafel. Wind und Luftdruck ändern Zeiten und Höhen.',
    disclaimer:
      'Dieser Plan ist eine Navigationshilfe. Die Route ist nicht auf Tiefen oder Gefahren geprüft, und die Karten sind nicht amtlich. Die Verantwortung bleibt beim Skipper.',
  },
  logbook: {
    export: 'Logbuch als PDF',
    start: 'Beginn',
    end: 'Ende',
    running: 'Aufzeichnung läuft',
    crew: 'Crew',
    columns: {
      run: 'Strecke (%{unit})',
      time: 'Zeit',
      entry: 'Eintrag',
      sog: 'SOG (%{unit})',
      cog: 'COG',
      wind: 'Wind (%{unit})',
    },
    corrected: '%{entry} (korrigiert)',
    addedLater: '%{entry} (nachgetragen)',
    empty: 'Es gibt keine Einträge.',
    legend:
      'SOG ist die Fahrt über Grund, COG der rechtweisende Kurs über Grund. Der Wind ist eine Vorhersage, keine Messung.',
  },
};
