import { I18n } from 'i18n-js';
import { de, en, es, fr, pt, pt_PT } from 'make-plural/cardinals';

import type { Language } from '../lib/settings';
import { CATALOGUES } from './catalogues';
import type { Translate } from './keys';
import type { Locale } from './locale';
import type { Numerals } from './numerals';

type Values = Record<string, string | number>;

const PLURAL_RULES: Record<Language, (count: number) => string> = { en, de, es, pt: pt_PT, fr };

export function createTranslate({ language, tag }: Locale, numerals: Numerals): Translate {
  const i18n = new I18n({ [language]: CATALOGUES[language] }, { locale: language });

  const pluralRule = tag === 'pt-BR' ? pt : PLURAL_RULES[language];
  // The Romance languages have a form for whole millions, which reads as "other" in figures.
  i18n.pluralization.register(language, (_, count) => [pluralRule(count), 'other']);

  // In one pass: the library's own would expand a placeholder inside a ship's name.
  i18n.interpolate = (_, text, { values }) =>
    text.replace(i18n.placeholder, (_placeholder, name: string) => {
      const value = (values as Values)[name];
      if (typeof value !== 'number') return value;
      return name === 'count' ? numerals.grouped(value) : numerals.plain(value);
    });

  // Nested, so that a placeholder called "scope" or "locale" is not taken for an option.
  const translate = (key: string, values: Values): string =>
    i18n.t(key, { count: values.count as number | undefined, values });

  // Every figure asks for its unit, so a text without values is looked up only once.
  const fixed: Record<string, string> = {};
  return ((key: string, values?: Values) =>
    values ? translate(key, values) : (fixed[key] ??= translate(key, {}))) as Translate;
}
