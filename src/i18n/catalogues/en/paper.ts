export const paper = {
  page: 'Page %{page} of %{pages}',
  making: 'Making the PDF…',
  failed: 'The PDF could not be made. Try again.',
  made: 'Made with Alidade on %{moment}.',
  plan: {
    tideTable: 'Tides and tidal gates',
    departure: 'Departure',
    noTide: 'No tide data is stored for that place and time.',
    number: 'No.',
    bearing: 'Course',
    leg: 'Leg',
    light: 'Daylight',
    arrival: 'Arrival',
    boat: 'Present position',
    liveAt: 'Live plan, from the present position',
    window: 'Passage window',
    coast:
      'The coast in the sketch is an outline only: rocks and small islands are missing. Coast: © OpenStreetMap contributors, ODbL.',
    legend: 'Courses are true, for the leg to that waypoint. A ring in the sketch is a tidal gate.',
    tides:
      'The tides are a prediction, not an official table. Wind and air pressure change times and heights.',
    disclaimer:
      'This plan is an aid to navigation. The route is not checked for depths or dangers, and the charts are not official. The skipper remains responsible.',
  },
  logbook: {
    export: 'Logbook as PDF',
    start: 'Start',
    end: 'End',
    running: 'Still recording',
    crew: 'Crew',
    columns: {
      run: 'Run (%{unit})',
      time: 'Time',
      entry: 'Entry',
      sog: 'SOG (%{unit})',
      cog: 'COG',
      wind: 'Wind (%{unit})',
    },
    corrected: '%{entry} (corrected)',
    addedLater: '%{entry} (added later)',
    empty: 'There are no log entries.',
    legend:
      'SOG is the speed over ground, and COG the true course over ground. The wind is a forecast, not a measurement.',
  },
} as const;
