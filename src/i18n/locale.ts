import { LANGUAGES, type Language } from '../lib/settings';

export type Locale = { language: Language; tag: string };

/** Each language under its own name, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  pt: 'Português',
  fr: 'Français',
};

/** The regions that the catalogues are written for. */
const HOME_REGIONS: Record<Language, string> = { en: 'GB', de: 'DE', es: 'ES', pt: 'PT', fr: 'FR' };

// Language, script, region. Extensions are dropped: they could ask for other digits or calendars.
const TAG = /^([a-z]+)(?:-[a-z]{4})?(?:-([a-z]{2}|\d{3})\b)?/;

/** The chosen language, else the device's best one that the app speaks, with the device's region. */
export function resolveLocale(chosen: Language | null, preferred: readonly string[]): Locale {
  const spoken = preferred.flatMap((tag) => {
    const [, code, region] = TAG.exec(tag.toLowerCase().replace(/_/g, '-')) ?? [];
    const language = LANGUAGES.find((each) => each === code);
    return language ? [{ language, region }] : [];
  });
  const language = chosen ?? spoken[0]?.language ?? 'en';
  const region = spoken.find((each) => each.language === language && each.region)?.region;
  return { language, tag: `${language}-${region?.toUpperCase() ?? HOME_REGIONS[language]}` };
}
