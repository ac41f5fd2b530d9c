import type { LatLon } from '../../contract/records';
import { coordinatesOf } from '../i18n/format/directions';
import type { Translate } from '../i18n/keys';

/** A tenth of a minute is 185 m, which is near enough by voice. */
export const RADIO_DECIMALS = 1;

const DIGITS = [
  'zero',
  'one',
  'two',
  'three',
  'four',
  'five',
  'six',
  'seven',
  'eight',
  'nine',
] as const;
/** The same in every language. */
const SPELLING_ALPHABET =
  `Alfa Bravo Charlie Delta Echo Foxtrot Golf Hotel India Juliett Kilo Lima Mike
  November Oscar Papa Quebec Romeo Sierra Tango Uniform Victor Whiskey X-ray Yankee Zulu`.split(
    /\s+/,
  );

/** Capitals and digits, one word for each. */
export function spelled(characters: string, t: Translate): string {
  return [...characters]
    .map(
      (each) =>
        SPELLING_ALPHABET.find((word) => word.startsWith(each)) ??
        t(`emergency.digit.${DIGITS[Number(each)]}`),
    )
    .join(' ');
}

/** Latitude and longitude each begin a line, so that the reader pauses between them. */
export function positionInWords(position: LatLon, t: Translate): string {
  const halves = coordinatesOf(position, RADIO_DECIMALS).map((half) => {
    const [minutes, tenths] = half.minutes.toFixed(RADIO_DECIMALS).split('.');
    return t('emergency.coordinate', {
      degrees: spelled(half.degrees, t),
      minutes: spelled(minutes.padStart(2, '0'), t),
      tenths: spelled(tenths, t),
      hemisphere: t(`emergency.hemisphere.${half.hemisphere}`),
    });
  });
  return halves.join('\n');
}
