import { createLanguageChoice } from '../e2e/walker/languages';

const PHONE = {
  en: ['Anchor', 'watch'],
  de: ['Ankerwache'],
  es: ['Guardia', 'de', 'fondeo'],
  pt: ['Vigia', 'de', 'fundeio'],
  fr: ['Veille', 'au', 'mouillage'],
};
const ALL = ['de', 'en', 'es', 'fr', 'pt'];

async function walked(walkLanguages, { more = [], all = false } = {}) {
  const languages = [];
  await walkLanguages(async (language) => {
    languages.push(language);
    return [...PHONE[language], ...more];
  }, all);
  return languages.sort();
}

test('after the first size, the most text and the longest word stand for all', async () => {
  const choice = createLanguageChoice();
  expect(await walked(choice)).toEqual(ALL);
  expect(await walked(choice)).toEqual(['de', 'fr']);
});

test('a size that shows a new word is walked in every language, and the next is not', async () => {
  const choice = createLanguageChoice();
  await walked(choice);
  expect(await walked(choice, { more: ['ETA'] })).toEqual(ALL);
  expect(await walked(choice, { more: ['ETA'] })).toEqual(['de', 'fr']);
});

test('an area can ask for every language', async () => {
  const choice = createLanguageChoice();
  await walked(choice);
  expect(await walked(choice, { all: true })).toEqual(ALL);
});
