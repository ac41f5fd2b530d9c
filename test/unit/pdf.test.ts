import { nodePdf } from '../../dev/headless/pdf';
import { readPdf } from '../readPdf';

const tableOf = (texts, caption = 'Monday') => ({
  caption,
  columns: [
    { head: 'Row', share: 1, align: 'right' },
    { head: 'Remark', share: 2, align: 'left' },
  ],
  rows: texts.map((text, index) => ({ cells: [`#${index}`, text], strong: index % 2 === 1 })),
});

const print = async (...tables) =>
  readPdf(
    await nodePdf.render({
      language: 'en',
      kind: 'Logbook',
      title: 'Biscay',
      facts: [[{ label: 'Boat', value: 'Tern' }]],
      tables,
      notes: ['The end.'],
      pageNumber: (page, pages) => `Page ${page} of ${pages}`,
    }),
  );

const numbered = (count) => Array.from({ length: count }, (_, index) => `word${index}`);
const wordsOn = (pages) => pages.flatMap(({ text }) => text.match(/word\d+/g) ?? []);

test('a long table keeps every row, with its heads and a number on each A4 page', async () => {
  const pages = await print(tableOf(numbered(100)));

  expect(pages).toHaveLength(3);
  expect(wordsOn(pages)).toEqual(numbered(100));
  pages.forEach(({ sizeMm, text }, index) => {
    expect(sizeMm).toEqual([210, 297]);
    expect(text).toContain('Monday Row Remark');
    expect(text).toContain(`Logbook · Biscay Page ${index + 1} of 3`);
  });
});

test('a head never stands at the foot of a page without a row', async () => {
  const pages = await print(
    ...numbered(60).map((day, index) => tableOf([numbered(1 + (index % 7)).join('\n')], day)),
  );

  for (const { text } of pages) expect(text).not.toMatch(/Row Remark (?!#0)/);
});

test('the closing notes never stand alone on a page', async () => {
  for (const count of [33, 34, 35, 36, 37]) {
    const pages = await print(tableOf(numbered(count)));
    expect(pages.at(-1).text).toMatch(/word\d+ The end\./);
  }
}, 30_000);

test('a remark that is taller than a page runs on to the next', async () => {
  expect(wordsOn(await print(tableOf([numbered(200).join('\n')])))).toEqual(numbered(200));
});

test.each(
  [
    ['accents and signs', 'Größe, « cœur », São João, 50° 12,30′ N − 1'],
    ['Polish, Greek and Cyrillic', 'Łukasz Żółć, Νίκος Ψαράς, Фёдор Щукин'],
    ['what a PDF would take for commands', '\\) Tj ET <b>%{name}</b> (('],
    ['accents typed apart from their letter', 'Zoe\u0308 Rene\u0301e', 'Zoë Renée'],
    ['pasted tabs, soft hyphens and thin spaces', 'a\tb\u00adc\u202f!\r\nd\0e', 'a bc ! de'],
    ['a box for what the font lacks', 'Dolphins 🐬 off 海 rock', 'Dolphins □ off □ rock'],
  ].map(([name, typed, printed = typed]) => [name, typed, printed]),
)('prints %s, in both weights', async (_, typed, printed) => {
  const [{ text }] = await print(tableOf([typed, typed]));

  expect(text).toContain(`#0 ${printed} #1 ${printed} The end.`);
});
