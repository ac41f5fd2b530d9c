import type { Page } from '@playwright/test';

import { CATALOGUES } from '../../../src/i18n/catalogues';

const LIMITS = {
  touchPx: 48,
  /** For rounding. */
  slackPx: 1,
  /** Two figures that are closer read as one. */
  figureGapPx: 6,
  /** No word is longer. What is, such as a key or a typed name, may break anywhere. */
  wordLetters: 32,
  unworded: [
    `(?<![\\w./])(${Object.keys(CATALOGUES.en).join('|')})\\.[a-z]\\w+`,
    '%\\{|\\[missing|\\[object |\\bundefined\\b|\\bNaN',
  ].join('|'),
};

/** Runs in the page, so it holds all that it needs. */
async function inspect({ touchPx, slackPx, figureGapPx, wordLetters, unworded }) {
  const CONTROLS = `button, a[href], input, textarea, select, [role=button], [role=link], [role=tab],
    [role=switch], [role=radio], [role=checkbox], [role=slider], [role=menuitem]`;
  const AXES = [
    { from: 'left', to: 'right', overflow: 'overflowX' },
    { from: 'top', to: 'bottom', overflow: 'overflowY' },
  ];
  const faults = new Set();
  const report = (kind, what) => faults.add(`${kind}: ${what.slice(0, 120)}`);
  const scrolls = (overflow) => overflow === 'auto' || overflow === 'scroll';
  const nameOf = (element) => element.ariaLabel ?? element.textContent;
  const meet = (a, b) =>
    AXES.every(({ from, to }) => Math.min(a[to], b[to]) - Math.max(a[from], b[from]) > slackPx);

  /** A box for each word, without the blank that a font keeps above and below its letters. */
  function measureWords(node) {
    const range = document.createRange();
    return [...node.data.matchAll(/[\p{L}\p{N}]+|\S/gu)].flatMap(({ 0: word, index }) => {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const parts = [...range.getClientRects()].filter(({ width }) => width > 0);
      const broken = parts.some(({ top }) => top - parts[0].top > slackPx);
      if (broken && word.length <= wordLetters) report('Broken word', word);
      return parts.map(
        ({ x, y, width, height }) => new DOMRect(x, y + height * 0.2, width, height * 0.65),
      );
    });
  }

  function boundsOf(boxes) {
    return Object.fromEntries(
      AXES.flatMap(({ from, to }) => [
        [from, Math.min(...boxes.map((box) => box[from]))],
        [to, Math.max(...boxes.map((box) => box[to]))],
      ]),
    );
  }

  /** Texts share most of their ancestors, and reading a style is slow. */
  const frames = new Map();
  function frameOf(element) {
    if (!frames.has(element)) {
      const { overflowX, overflowY, position, borderWidth } = getComputedStyle(element);
      const encloses = element.matches(CONTROLS) || borderWidth !== '0px';
      const rect = element.getBoundingClientRect();
      frames.set(element, { overflowX, overflowY, position, encloses, rect });
    }
    return frames.get(element);
  }

  /** Cut off where no scrolling brings it back, or running out of its control or card. */
  function isClipped({ element, bounds }, { from, to, overflow }) {
    let box = bounds;
    let inFlow = true;
    const leaves = (frame) => box[from] < frame[from] - slackPx || box[to] > frame[to] + slackPx;
    for (let outer = element; outer !== document.body; outer = outer.parentElement) {
      const frame = frameOf(outer);
      const limits = (inFlow && frame.encloses) || frame[overflow] !== 'visible';
      if (scrolls(frame[overflow])) box = frame.rect;
      else if (limits && leaves(frame.rect)) return true;
      inFlow &&= frame.position !== 'absolute';
    }
    return leaves(new DOMRect(0, 0, innerWidth, innerHeight));
  }

  /** What scrolls may pass under what does not, and a toast floats over everything. */
  function planeOf(element) {
    const isPlane = element.matches('body, [role=status]') || scrolls(frameOf(element).overflowY);
    return isPlane ? element : planeOf(element.parentElement);
  }

  function textsOf(element) {
    const nodes = [...element.childNodes].filter((node) => node instanceof Text);
    const words = nodes.flatMap(measureWords);
    if (words.length === 0) return [];
    const content = nodes.map(({ data }) => data).join('');
    return [{ element, content, words, bounds: boundsOf(words), plane: planeOf(element) }];
  }

  /** Drawn lettering is outlined by a copy under it. */
  const isHalo = (a, b) => a.content === b.content && a.element.closest('text[stroke]');

  const overlap = (a, b) =>
    a.plane === b.plane &&
    !isHalo(a, b) &&
    meet(a.bounds, b.bounds) &&
    a.words.some((word) => b.words.some((other) => meet(word, other)));

  const runsInto = (a, b) =>
    a.plane === b.plane &&
    /[\d°]$/.test(a.content) &&
    /^\d/.test(b.content) &&
    !isHalo(a, b) &&
    meet({ ...a.bounds, left: a.bounds.right, right: a.bounds.right + figureGapPx }, b.bounds);

  // Views that measure themselves take a frame to do so, and another to follow.
  await document.fonts.ready;
  await new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)));

  const shown = [...document.querySelectorAll('html, body, body :not([inert], [inert] *)')].filter(
    (element) => element.checkVisibility({ visibilityProperty: true, opacityProperty: true }),
  );
  const texts = shown.flatMap(textsOf);

  texts.forEach((text, place) => {
    if (AXES.some((axis) => isClipped(text, axis))) report('Clipped text', text.content);
    for (const other of texts.slice(place + 1)) {
      const both = `${text.content} / ${other.content}`;
      if (overlap(text, other)) report('Overlapping text', both);
      else if (runsInto(text, other)) report('Touching figures', both);
    }
  });

  for (const element of shown) {
    if (element.scrollWidth > element.clientWidth + slackPx) {
      if (element.matches('input')) report('Clipped text', element.value);
      else if (element.matches('html') || scrolls(getComputedStyle(element).overflowX))
        report('Sideways scrolling', element.innerText);
    }
    if (element.matches(CONTROLS)) {
      const { width, height } = element.getBoundingClientRect();
      const size = [width, height].map(Math.round);
      if (Math.min(...size) < touchPx)
        report('Small target', `${size.join(' × ')} ${nameOf(element)}`);
    }
  }

  const wordings = [
    document.title,
    ...texts.map(({ content }) => content),
    ...shown.flatMap((element) => [element.ariaLabel, element.ariaValueText, element.placeholder]),
  ];
  const raw = new RegExp(unworded);
  for (const wording of wordings) if (wording && raw.test(wording)) report('Raw text', wording);

  // The rail and the menu bar stand around every screen, and have entries of their own.
  const own = texts.filter(({ element }) => !element.closest('[role=navigation], [role=banner]'));
  const words = own.flatMap(({ content }) => content.match(/\p{L}+/gu) ?? []);
  return { faults: [...faults], words };
}

const LOOKS = 4;

/** The page's words and faults. A fault counts once it has outlasted several frames. */
export async function inspectPage(page: Page): Promise<{ faults: string[]; words: string[] }> {
  let found = await page.evaluate(inspect, LIMITS);
  for (let look = 1; look < LOOKS && found.faults.length > 0; look++)
    found = await page.evaluate(inspect, LIMITS);
  return found;
}

export const findFaults = async (page: Page) => (await inspectPage(page)).faults;
