import { type Language, LANGUAGES } from '../../../src/lib/settings';

const lengthOfAll = (words: string[]) => words.join('').length;
const lengthOfLongest = (words: string[]) => Math.max(...words.map(({ length }) => length));

/**
 * Chooses an entry's languages, size by size. A size needs them all if it shows a word that no
 * smaller one did. Otherwise it needs the one with the most text and the one with the longest word.
 */
export function createLanguageChoice() {
  const seen = new Map<Language, string[]>(LANGUAGES.map((language) => [language, []]));
  let latest: Language = LANGUAGES[0];

  const greatest = (measure: (words: string[]) => number) =>
    LANGUAGES.reduce((a, b) => (measure(seen.get(b)) > measure(seen.get(a)) ? b : a));

  /** `look` checks the present size in one language, and gives the words that it showed. */
  return async function walkLanguages(
    look: (language: Language) => Promise<string[]>,
    all = false,
  ) {
    const longest = [lengthOfAll, lengthOfLongest].map(greatest);
    // Beginning with the language that is set saves a change.
    const needed = new Set(longest.includes(latest) ? [latest, ...longest] : longest);
    for (const language of needed) {
      latest = language;
      const words = await look(language);
      const fresh = [...new Set(words)].filter((word) => !seen.get(language).includes(word));
      seen.get(language).push(...fresh);
      if (all || fresh.length > 0) LANGUAGES.forEach((other) => needed.add(other));
    }
    return latest;
  };
}
