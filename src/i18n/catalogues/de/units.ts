import type { Translation } from '../../keys';

export const units: Translation<'units'> = {
  knots: {
    symbol: 'kn',
    spoken: { one: '%{count} Knoten', other: '%{count} Knoten' },
  },
  kilometresPerHour: {
    symbol: 'km/h',
    spoken: { one: '%{count} Kilometer pro Stunde', other: '%{count} Kilometer pro Stunde' },
  },
  nauticalMiles: {
    symbol: 'sm',
    spoken: { one: '%{count} Seemeile', other: '%{count} Seemeilen' },
  },
  kilometres: {
    symbol: 'km',
    spoken: { one: '%{count} Kilometer', other: '%{count} Kilometer' },
  },
  metres: {
    symbol: 'm',
    spoken: { one: '%{count} Meter', other: '%{count} Meter' },
  },
  feet: {
    symbol: 'ft',
    spoken: { one: '%{count} Fuß', other: '%{count} Fuß' },
  },
  litres: {
    symbol: 'L',
    spoken: { one: '%{count} Liter', other: '%{count} Liter' },
  },
  gallons: {
    symbol: 'gal',
    spoken: { one: '%{count} US-Gallone', other: '%{count} US-Gallonen' },
  },
  litresPerHour: {
    symbol: 'L/h',
    spoken: { one: '%{count} Liter pro Stunde', other: '%{count} Liter pro Stunde' },
  },
  gallonsPerHour: {
    symbol: 'gal/h',
    spoken: { one: '%{count} US-Gallone pro Stunde', other: '%{count} US-Gallonen pro Stunde' },
  },
  days: {
    symbol: 'd',
    spoken: { one: '%{count} Tag', other: '%{count} Tage' },
  },
  hours: {
    symbol: 'h',
    spoken: { one: '%{count} Stunde', other: '%{count} Stunden' },
  },
  minutes: {
    symbol: 'min',
    spoken: { one: '%{count} Minute', other: '%{count} Minuten' },
  },
  seconds: {
    symbol: 's',
    spoken: { one: '%{count} Sekunde', other: '%{count} Sekunden' },
  },
  degrees: {
    symbol: '°',
    spoken: { one: '%{count} Grad', other: '%{count} Grad' },
  },
  degreesTrue: {
    symbol: 'rw',
    spoken: { one: '%{count} Grad rechtweisend', other: '%{count} Grad rechtweisend' },
  },
  megabytes: {
    symbol: 'MB',
    spoken: { one: '%{count} Megabyte', other: '%{count} Megabyte' },
  },
  percent: {
    symbol: '%',
    spoken: { one: '%{count} Prozent', other: '%{count} Prozent' },
  },
  unknown: 'unbekannt',
  ago: 'vor %{duration}',
};
