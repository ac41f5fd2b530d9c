import type { Translation } from '../../keys';

export const units: Translation<'units'> = {
  knots: {
    symbol: 'kn',
    spoken: { one: '%{count} nudo', other: '%{count} nudos' },
  },
  kilometresPerHour: {
    symbol: 'km/h',
    spoken: { one: '%{count} kilómetro por hora', other: '%{count} kilómetros por hora' },
  },
  nauticalMiles: {
    symbol: 'MN',
    spoken: { one: '%{count} milla náutica', other: '%{count} millas náuticas' },
  },
  kilometres: {
    symbol: 'km',
    spoken: { one: '%{count} kilómetro', other: '%{count} kilómetros' },
  },
  metres: {
    symbol: 'm',
    spoken: { one: '%{count} metro', other: '%{count} metros' },
  },
  feet: {
    symbol: 'ft',
    spoken: { one: '%{count} pie', other: '%{count} pies' },
  },
  litres: {
    symbol: 'L',
    spoken: { one: '%{count} litro', other: '%{count} litros' },
  },
  gallons: {
    symbol: 'gal',
    spoken: { one: '%{count} galón estadounidense', other: '%{count} galones estadounidenses' },
  },
  litresPerHour: {
    symbol: 'L/h',
    spoken: { one: '%{count} litro por hora', other: '%{count} litros por hora' },
  },
  gallonsPerHour: {
    symbol: 'gal/h',
    spoken: {
      one: '%{count} galón estadounidense por hora',
      other: '%{count} galones estadounidenses por hora',
    },
  },
  days: {
    symbol: 'd',
    spoken: { one: '%{count} día', other: '%{count} días' },
  },
  hours: {
    symbol: 'h',
    spoken: { one: '%{count} hora', other: '%{count} horas' },
  },
  minutes: {
    symbol: 'min',
    spoken: { one: '%{count} minuto', other: '%{count} minutos' },
  },
  seconds: {
    symbol: 's',
    spoken: { one: '%{count} segundo', other: '%{count} segundos' },
  },
  degrees: {
    symbol: '°',
    spoken: { one: '%{count} grado', other: '%{count} grados' },
  },
  degreesTrue: {
    symbol: 'v',
    spoken: { one: '%{count} grado verdadero', other: '%{count} grados verdaderos' },
  },
  megabytes: {
    symbol: 'MB',
    spoken: { one: '%{count} megabyte', other: '%{count} megabytes' },
  },
  percent: {
    symbol: '%',
    spoken: { one: '%{count} por ciento', other: '%{count} por ciento' },
  },
  unknown: 'sin datos',
  ago: 'hace %{duration}',
};
