export const paper = {
  page: 'Page %{page} of %{pages}',
  making: 'Making the PDF…',
  failed: 'The PDF could not be made. Try again.',
  made: 'Made with Alidade on %{moment}.',
  logbook: {
    export: 'Logbook as PDF',
    start: 'Start',
    end: 'End',
    running: 'Still recording',
    crew: 'Crew',
    crewOn: 'Crew, as listed on %{date}',
    columns: {
      time: 'Time',
      entry: 'Entry',
      sog: 'SOG (%{unit})',
      cog: 'COG',
      wind: 'Wind (%{unit})',
    },
    corrected: '%{entry} (corrected)',
    empty: 'There are no log entries.',
    legend:
      'SOG is the speed over ground, and COG the true course over ground. The wind is a forecast, not a measurement.',
  },
} as const;
