export const units = {
  knots: {
    symbol: 'kn',
    spoken: { one: '%{count} knot', other: '%{count} knots' },
  },
  kilometresPerHour: {
    symbol: 'km/h',
    spoken: { one: '%{count} kilometre per hour', other: '%{count} kilometres per hour' },
  },
  nauticalMiles: {
    symbol: 'NM',
    spoken: { one: '%{count} nautical mile', other: '%{count} nautical miles' },
  },
  kilometres: {
    symbol: 'km',
    spoken: { one: '%{count} kilometre', other: '%{count} kilometres' },
  },
  metres: {
    symbol: 'm',
    spoken: { one: '%{count} metre', other: '%{count} metres' },
  },
  feet: {
    symbol: 'ft',
    spoken: { one: '%{count} foot', other: '%{count} feet' },
  },
  litres: {
    symbol: 'L',
    spoken: { one: '%{count} litre', other: '%{count} litres' },
  },
  gallons: {
    symbol: 'gal',
    spoken: { one: '%{count} US gallon', other: '%{count} US gallons' },
  },
  litresPerHour: {
    symbol: 'L/h',
    spoken: { one: '%{count} litre per hour', other: '%{count} litres per hour' },
  },
  gallonsPerHour: {
    symbol: 'gal/h',
    spoken: { one: '%{count} US gallon per hour', other: '%{count} US gallons per hour' },
  },
  days: {
    symbol: 'd',
    spoken: { one: '%{count} day', other: '%{count} days' },
  },
  hours: {
    symbol: 'h',
    spoken: { one: '%{count} hour', other: '%{count} hours' },
  },
  minutes: {
    symbol: 'min',
    spoken: { one: '%{count} minute', other: '%{count} minutes' },
  },
  seconds: {
    symbol: 's',
    spoken: { one: '%{count} second', other: '%{count} seconds' },
  },
  degrees: {
    symbol: '°',
    spoken: { one: '%{count} degree', other: '%{count} degrees' },
  },
  degreesTrue: {
    symbol: 'T',
    spoken: { one: '%{count} degree true', other: '%{count} degrees true' },
  },
  megabytes: {
    symbol: 'MB',
    spoken: { one: '%{count} megabyte', other: '%{count} megabytes' },
  },
  percent: {
    symbol: '%',
    spoken: { one: '%{count} per cent', other: '%{count} per cent' },
  },
  unknown: 'unknown',
  ago: '%{duration} ago',
} as const;
