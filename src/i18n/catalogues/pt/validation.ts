import type { Translation } from '../../keys';

export const validation: Translation<'validation'> = {
  required: 'Preencha este campo.',
  invalid: 'Verifique este valor.',
  tooLong: { one: 'Use no máximo %{count} carácter.', other: 'Use no máximo %{count} caracteres.' },
  atLeast: 'Introduza no mínimo %{least}.',
  atMost: 'Introduza no máximo %{most}.',
  wholeNumber: 'Introduza um número inteiro.',
  notANumber: 'Introduza um número, como 12 ou 6,5.',
  ambiguousNumber: 'Milhares ou decimais? Escreva como 1200 ou como 1,2.',
  wrongUnit: 'Introduza o valor na unidade indicada no campo.',
  notATime: 'Introduza uma hora entre 00:00 e 24:00, como 8 ou 0830.',
  notAPosition:
    'Escreva a posição como 50°\u00a045,6′\u00a0N 001°\u00a023,1′\u00a0W ou como 50,76 -1,385.',
  shortLink:
    'Uma ligação curta não contém a posição. Abra-a e copie o endereço completo ou as coordenadas.',
  linkWithoutPosition: 'Não é possível ler uma posição nesta ligação. Copie antes as coordenadas.',
  otherDatum: 'Esta posição não está em WGS 84. Converta-a primeiro, segundo a nota da carta.',
  halfAPosition: 'Introduza a latitude e a longitude.',
  hemispheres: 'Indique a latitude com N ou S e a longitude com E ou W.',
  signAndLetter: 'Use o sinal ou a letra do hemisfério, mas não ambos.',
  latitudeRange: 'A latitude não pode exceder 90°.',
  longitudeRange: 'A longitude não pode exceder 180°.',
  minutesRange: 'Os minutos e os segundos têm de ser inferiores a 60.',
  secondsOrDecimals: 'Segundos ou decimais de minuto? Escreva como 45′\u00a030″ ou como 45,30′.',
  eastOrWest: '«O» é leste ou oeste, consoante a língua. Qual pretende?',
};
