export const vessel = {
  title: 'Vessel and fuel',
  edit: 'Edit vessel',
  setUp: 'Set up vessel',
  callSign: 'Call sign',
  mmsi: 'MMSI',
  persons: 'Persons on board',
  fuelUse: 'Fuel use',
  atSpeed: 'at %{speed}',
  types: {
    sail: 'Sailing boat',
    motor: 'Motor boat',
  },
  none: {
    title: 'No vessel yet',
    text: 'Enter your boat and engine details to see fuel use, fuel left and range.',
  },
  noFuel: {
    title: 'Fuel is not being calculated',
    text: 'Enter the tank’s capacity and the fuel use at cruising speed.',
    setUp: 'Set up fuel',
  },
  displacement: {
    title: 'Displacement speed',
    hint: 'Your usual speed under engine without planing, and what the engine uses at that speed.',
  },
  planing: {
    title: 'Planing speed',
    hint: 'Your usual speed on the plane, and what the engine uses at that speed.',
  },
  form: {
    name: 'Vessel name',
    type: 'Type',
    radio: 'Radio and crew',
    radioHint: 'All optional. With your MMSI, your own boat never shows as an AIS target.',
    callSignPattern: 'Use 3 to 10 letters and digits.',
    mmsiPattern: 'An MMSI has 9 digits.',
    countFuel: 'Calculate fuel',
    countFuelHint: 'Works out fuel left and range from your speed',
    speed: 'Speed',
    planes: 'The boat planes',
    planesHint: 'Adds a fuel figure for planing speed',
    planingTooSlow: 'Must be faster than the displacement speed.',
    planingTooFrugal: 'Cannot be less than at displacement speed.',
    resetsFactor: 'Changing these speeds or fuel figures resets the calibration factor to 1.',
    capacity: 'Tank capacity',
    overCapacity: 'That is more than the tank holds.',
    fullNow: 'The tank is full now',
    fullNowHint: 'If not, enter what is in it',
  },
  tank: {
    title: 'Tank',
    remaining: 'Fuel left (calculated)',
    ofCapacity: 'of %{capacity}',
    range: 'Range',
    rangeBasis: 'The range assumes motoring at %{speed}, with no reserve.',
    rangeNeedsFix: 'The range shows once GPS gives a position and a speed.',
    low: 'Low fuel: less than %{share} is left. Refuel soon.',
    estimated: 'Estimated use while there was no GPS fix: %{volume}. Check the level on board.',
    beyondPoints:
      'The boat is going over twice as fast as any speed you gave a fuel figure for. Check those figures: actual consumption may be higher.',
  },
  engine: {
    title: 'Engine',
    on: 'On: fuel use is being calculated',
    off: 'Off: no fuel is being used',
    makingWay: 'A motor boat’s engine is taken to be on while it makes way',
  },
  level: {
    title: 'Correct the fuel level',
    when: 'If the fuel gauge shows something else',
    now: 'In the tank now',
    holds: 'The tank holds %{capacity}.',
    skipsCalibration: 'After this, your next fill-up will not change the calibration factor.',
  },
  curve: {
    title: 'Consumption curve',
    spoken: 'Curve of fuel use against speed',
    point: '%{rate} at %{speed}',
    now: 'Present speed',
    uncalibrated: 'Before calibration',
  },
  calibration: {
    factor: 'Calibration factor',
    lastRefuel: 'Last refuelled',
    how: 'Each time you fill up, this factor adjusts the calculation to what the engine really used.',
  },
  refuel: {
    title: 'Refuel',
    amount: 'Fuel taken on',
    toFull: 'Filled to full',
    hardlyFull:
      'By calculation the tank has room for %{volume}. If it is not full now, turn off ‘%{toFull}’.',
    levelAfter: 'Level afterwards',
    newFactor: 'New factor',
    basis:
      'Your fuel figures alone give %{volume} used since the tank was last full. The present factor is %{factor}.',
    partFills: 'Top-ups since then count too: %{volume}.',
    skipped: {
      partFill: 'The factor stays at %{factor}. This top-up counts when you next fill the tank.',
      tooLittleUsed:
        'The factor stays at %{factor}: too little has been used since the tank was last full.',
      handSet:
        'The factor stays at %{factor}: you have corrected the level since the tank was last full.',
      estimatedGap:
        'The factor stays at %{factor}: part of the use was estimated while there was no GPS fix.',
      curveChanged:
        'The factor stays at %{factor}: you have changed the fuel figures since the tank was last full.',
    },
    save: 'Record refuelling',
    recorded: 'Refuelling recorded: %{volume}',
  },
} as const;
