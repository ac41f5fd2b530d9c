import { matches } from '../../contract/search';
import type { Language, Units } from '../lib/settings';
import { createFormat, type Format } from './format';
import type { Translate } from './keys';
import { resolveLocale } from './locale';
import { createNumerals } from './numerals';
import { parseNumber, type ParsedNumber } from './parse/number';
import { parsePosition, type ParsedPosition } from './parse/position';
import { parseTimeOfDay, type ParsedTimeOfDay } from './parse/timeOfDay';
import { createTranslate } from './translate';
import { shownUnits, UNITS, type Measure } from './units';

/** All that depends on language, region and units. A change of any of them makes a new one. */
export type Wording = {
  language: Language;
  t: Translate;
  format: Format;
  /** A refusal's problem is worded by the key `validation.<problem>`. */
  parse: {
    /** With a measure, takes the skipper's unit and gives the stored one. */
    number(text: string, measure?: Measure): ParsedNumber;
    position(text: string): ParsedPosition;
    timeOfDay(text: string): ParsedTimeOfDay;
  };
  /** Orders names by the language's rules, with "Leg 2" before "Leg 10". */
  compare(a: string, b: string): number;
  matches(text: string, query: string): boolean;
};

type Choice = {
  /** Null follows the device. */
  language: Language | null;
  /** The device's language tags, best first. */
  preferred: string[];
  units: Units;
};

export function createWording(choice: Choice): Wording {
  const locale = resolveLocale(choice.language, choice.preferred);
  const numerals = createNumerals(locale);
  const units = shownUnits(choice.units);
  const t = createTranslate(locale, numerals);
  return {
    language: locale.language,
    t,
    format: createFormat(t, locale, numerals, units),
    parse: {
      number: (text, measure) => parseNumber(text, measure && UNITS[units[measure]]),
      position: parsePosition,
      timeOfDay: parseTimeOfDay,
    },
    compare: new Intl.Collator(locale.tag, { numeric: true }).compare,
    matches,
  };
}
