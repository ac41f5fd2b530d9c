import type { Translation } from '../../keys';

export const units: Translation<'units'> = {
  knots: {
    symbol: 'nós',
    spoken: { one: '%{count} nó', other: '%{count} nós' },
  },
  kilometresPerHour: {
    symbol: 'km/h',
    spoken: { one: '%{count} quilómetro por hora', other: '%{count} quilómetros por hora' },
  },
  nauticalMiles: {
    symbol: 'MN',
    spoken: { one: '%{count} milha náutica', other: '%{count} milhas náuticas' },
  },
  kilometres: {
    symbol: 'km',
    spoken: { one: '%{count} quilómetro', other: '%{count} quilómetros' },
  },
  metres: {
    symbol: 'm',
    spoken: { one: '%{count} metro', other: '%{count} metros' },
  },
  feet: {
    symbol: 'pés',
    spoken: { one: '%{count} pé', other: '%{count} pés' },
  },
  litres: {
    symbol: 'L',
    spoken: { one: '%{count} litro', other: '%{count} litros' },
  },
  gallons: {
    symbol: 'gal',
    spoken: { one: '%{count} galão americano', other: '%{count} galões americanos' },
  },
  litresPerHour: {
    symbol: 'L/h',
    spoken: { one: '%{count} litro por hora', other: '%{count} litros por hora' },
  },
  gallonsPerHour: {
    symbol: 'gal/h',
    spoken: {
      one: '%{count} galão americano por hora',
      other: '%{count} galões americanos por hora',
    },
  },
  days: {
    symbol: 'd',
    spoken: { one: '%{count} dia', other: '%{count} dias' },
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
    spoken: { one: '%{count} grau', other: '%{count} graus' },
  },
  degreesTrue: {
    symbol: 'v',
    spoken: { one: '%{count} grau verdadeiro', other: '%{count} graus verdadeiros' },
  },
  megabytes: {
    symbol: 'MB',
    spoken: { one: '%{count} megabyte', other: '%{count} megabytes' },
  },
  percent: {
    symbol: '%',
    spoken: { one: '%{count} por cento', other: '%{count} por cento' },
  },
  unknown: 'sem dados',
  ago: 'há %{duration}',
};
