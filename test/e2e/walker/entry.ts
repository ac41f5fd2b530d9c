import type { Page } from '@playwright/test';

import type { GpsReport } from '../../../dev/simulator/sentences';
import { CATALOGUES } from '../../../src/i18n/catalogues';
import type { Language } from '../../../src/lib/settings';
import type { TestGateway } from '../fixtures/gateway';

/** `#test-id`, or a translation key whose placeholders match anything. */
type Target = string;

type Tools = {
  page: Page;
  gateway: TestGateway;
  openExternal: (path: string) => Promise<void>;
};

/** A tap, a field with the text to type into it, or anything else. */
type Step = Target | [field: Target, text: string] | ((tools: Tools) => unknown);

export type Entry = {
  name: string;
  path: string;
  /** With nothing stored, in the first run or past it. Otherwise the demo data is there. */
  start?: 'firstRun' | 'empty';
  /** What the gateway sends. Null is no fix. */
  boat?: GpsReport | null;
  traffic?: string[];
  steps?: Step[];
  /** Proves that the steps arrived, and that no change of size or language has led away. */
  shows: Target;
  /** It shows a state of the rail or the menu bar, so every size is walked in every language. */
  changesFrame?: boolean;
  /** The errors that the page is meant to log. Any other fails the entry. */
  provokes?: RegExp;
};

/** On the second leg of the demo route. */
export const BOAT = { lat: 50.76, lon: -1.379, sogKn: 6, cogDeg: 225 };

export const THROUGH_FIRST_RUN = [
  'common.next',
  'firstRun.disclaimer.accept',
  'firstRun.location.notNow',
  'common.skip',
];

function patternOf(key: string, language: Language) {
  const text = key.split('.').reduce((node, name) => node?.[name], CATALOGUES[language]);
  const forms = typeof text === 'string' ? [text] : [text?.one, text?.other];
  if (!forms.every(Boolean)) throw new Error(`${key} is not a translation key.`);
  const patterns = forms.map((form) =>
    form
      .split(/%\{\w+\}/)
      .map((part) => part.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&').replace(/\s/g, '\\s'))
      .join('.+'),
  );
  return new RegExp(`^(${patterns.join('|')})$`);
}

/** The last match that is shown and not under a sheet, so a button wins over a title. */
export function locate(page: Page, target: Target, language: Language = 'en') {
  const pattern = target.startsWith('#') ? null : patternOf(target, language);
  const matches = pattern
    ? page.getByLabel(pattern).or(page.getByText(pattern))
    : page.getByTestId(target.slice(1));
  return matches
    .locator('xpath=self::*[not(ancestor::*[@inert])]')
    .filter({ visible: true })
    .last();
}

function locateField(page: Page, target: Target) {
  if (target.startsWith('#')) return locate(page, target);
  // A field's name may end in its unit.
  const name = new RegExp(patternOf(target, 'en').source.replace(/\$$/, '( \\(.+\\))?$'));
  return page.getByRole('textbox', { name }).or(page.getByRole('searchbox', { name })).last();
}

export async function openEntry(entry: Entry, tools: Tools) {
  const { path, start, boat = BOAT, traffic = [], steps = [] } = entry;
  const { page, gateway, openExternal } = tools;
  if (start) await page.goto(`${path}${path.includes('?') ? '&' : '?'}scenario=empty`);
  else await openExternal(path);
  gateway.setBoat(boat);
  gateway.setTraffic(...traffic);

  for (const step of [...(start === 'empty' ? THROUGH_FIRST_RUN : []), ...steps]) {
    if (typeof step === 'function') await step(tools);
    else if (typeof step === 'string') await locate(page, step).click();
    else await locateField(page, step[0]).fill(step[1]);
  }
}
