import type { Translation } from '../../keys';

export const validation: Translation<'validation'> = {
  required: 'Rellena este campo.',
  invalid: 'Revisa este dato.',
  tooLong: {
    one: 'Usa %{count} carácter como máximo.',
    other: 'Usa %{count} caracteres como máximo.',
  },
  atLeast: 'Introduce %{least} como mínimo.',
  atMost: 'Introduce %{most} como máximo.',
  wholeNumber: 'Introduce un número entero.',
  notANumber: 'Introduce un número, como 12 o 6,5.',
  ambiguousNumber: '¿Miles o decimales? Escríbelo como 1200 o como 1,2.',
  wrongUnit: 'Introduce el valor en la unidad que indica el campo.',
  notATime: 'Escribe una hora entre 00:00 y 24:00, como 8 o 0830.',
  notAPosition:
    'Escribe la posición como 50°\u00a045,6′\u00a0N 001°\u00a023,1′\u00a0W o como 50,76 -1,385.',
  shortLink:
    'Un enlace corto no contiene la posición. Ábrelo y copia la dirección completa o las coordenadas.',
  linkWithoutPosition: 'No se puede leer ninguna posición en este enlace. Copia las coordenadas.',
  otherDatum: 'Esta posición no está en WGS 84. Conviértela primero según la nota de la carta.',
  halfAPosition: 'Introduce la latitud y la longitud.',
  hemispheres: 'Indica la latitud con N o S y la longitud con E o W.',
  signAndLetter: 'Usa el signo o la letra del hemisferio, pero no ambos.',
  latitudeRange: 'La latitud no puede superar los 90°.',
  longitudeRange: 'La longitud no puede superar los 180°.',
  minutesRange: 'Los minutos y los segundos deben ser menores que 60.',
  secondsOrDecimals: '¿Segundos o decimales de minuto? Escríbelo como 45′\u00a030″ o como 45,30′.',
  eastOrWest: '«O» es este u oeste según el idioma. ¿Cuál quieres decir?',
};
