export const paper = {
  page: 'Page %{page} of %{pages}',
  making: 'Making the PDF…',
  failed: 'The PDF could not be made. Try again.',
  made: 'Made with Alidade on %{moment}.',
  plan: {
    number: 'No.',
    bearing: 'BRG',
    leg: 'Leg',
    light: 'Light',
    arrival: 'Arrival',
    boat: 'Own boat',
    liveAt: 'Live plan, from the boat',
    window: 'Passage window',
    legend:
      'BRG is the true bearing of the leg to that waypoint. Fuel counts from the departure. A ring in the sketch is a tidal gate.',
    tides:
      'The tides are a prediction, not an official table. Wind and air pressure change times and heights.',
    disclaimer:
      'This plan is an aid to navigation. The route is not checked for depths or dangers, and the charts are not official. The skipper stays responsible.',
  },
  logbook: {
    export: 'Logbook as PDF',
    start: 'Start',
    end: 'End',
    running: 'Still recording',
    crew: 'Crew',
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
