import type { Translation } from '../../keys';

export const paper: Translation<'paper'> = {
  page: 'Seite %{page} von %{pages}',
  making: 'PDF wird erstellt…',
  failed: 'Das PDF ließ sich nicht erstellen. Versuchen Sie es erneut.',
  made: 'Erstellt mit Alidade am %{moment}.',
  logbook: {
    export: 'Logbuch als PDF',
    start: 'Beginn',
    end: 'Ende',
    running: 'Aufzeichnung läuft',
    crew: 'Crew',
    crewOn: 'Crew laut Liste vom %{date}',
    columns: {
      time: 'Zeit',
      entry: 'Eintrag',
      sog: 'SOG (%{unit})',
      cog: 'COG',
      wind: 'Wind (%{unit})',
    },
    corrected: '%{entry} (korrigiert)',
    empty: 'Es gibt keine Einträge.',
    legend:
      'SOG ist die Fahrt über Grund, COG der rechtweisende Kurs über Grund. Der Wind ist eine Vorhersage, keine Messung.',
  },
};
