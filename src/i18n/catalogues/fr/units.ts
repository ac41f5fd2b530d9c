import type { Translation } from '../../keys';

export const units: Translation<'units'> = {
  knots: {
    symbol: 'nd',
    spoken: { one: '%{count} nœud', other: '%{count} nœuds' },
  },
  kilometresPerHour: {
    symbol: 'km/h',
    spoken: { one: '%{count} kilomètre par heure', other: '%{count} kilomètres par heure' },
  },
  nauticalMiles: {
    symbol: 'MN',
    spoken: { one: '%{count} mille marin', other: '%{count} milles marins' },
  },
  kilometres: {
    symbol: 'km',
    spoken: { one: '%{count} kilomètre', other: '%{count} kilomètres' },
  },
  metres: {
    symbol: 'm',
    spoken: { one: '%{count} mètre', other: '%{count} mètres' },
  },
  feet: {
    symbol: 'ft',
    spoken: { one: '%{count} pied', other: '%{count} pieds' },
  },
  litres: {
    symbol: 'L',
    spoken: { one: '%{count} litre', other: '%{count} litres' },
  },
  gallons: {
    symbol: 'gal',
    spoken: { one: '%{count} gallon américain', other: '%{count} gallons américains' },
  },
  litresPerHour: {
    symbol: 'L/h',
    spoken: { one: '%{count} litre par heure', other: '%{count} litres par heure' },
  },
  gallonsPerHour: {
    symbol: 'gal/h',
    spoken: {
      one: '%{count} gallon américain par heure',
      other: '%{count} gallons américains par heure',
    },
  },
  days: {
    symbol: 'j',
    spoken: { one: '%{count} jour', other: '%{count} jours' },
  },
  hours: {
    symbol: 'h',
    spoken: { one: '%{count} heure', other: '%{count} heures' },
  },
  minutes: {
    symbol: 'min',
    spoken: { one: '%{count} minute', other: '%{count} minutes' },
  },
  seconds: {
    symbol: 's',
    spoken: { one: '%{count} seconde', other: '%{count} secondes' },
  },
  degrees: {
    symbol: '°',
    spoken: { one: '%{count} degré', other: '%{count} degrés' },
  },
  degreesTrue: {
    symbol: 'v',
    spoken: { one: '%{count} degré vrai', other: '%{count} degrés vrais' },
  },
  megabytes: {
    symbol: 'Mo',
    spoken: { one: '%{count} mégaoctet', other: '%{count} mégaoctets' },
  },
  percent: {
    symbol: '%',
    spoken: { one: '%{count} pour cent', other: '%{count} pour cent' },
  },
  unknown: 'non disponible',
  ago: 'il y a %{duration}',
};
