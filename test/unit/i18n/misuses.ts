// Type-checked and never run. The compiler objects to any of these that it accepts.
import type { Translate, Translation } from '../../../src/i18n/keys';

declare const t: Translate;

t('units.ago', { duration: '5 s' });
// @ts-expect-error: no such key
t('units.furlongs');
// @ts-expect-error: a group, not a text
t('units.knots');
// @ts-expect-error: the placeholder is missing
t('units.ago');
// @ts-expect-error: the placeholder has another name
t('units.ago', { age: '5 s' });
// @ts-expect-error: the text has no placeholder
t('units.unknown', { age: '5 s' });
// @ts-expect-error: a plural needs a number
t('units.knots.spoken', { count: '5' });
// @ts-expect-error: a translation lacks keys
export const partial: Translation<'units'> = { unknown: 'unbekannt' };
