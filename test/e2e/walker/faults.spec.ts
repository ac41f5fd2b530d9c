import { expect, test } from '../fixtures';
import { enlargeText } from './browser';
import { findFaults } from './faults';

const LINE = 'white-space: nowrap; width: 40px';

const INJECTED = [
  ['Clipped text', `<div style="${LINE}; overflow: hidden">Cut at the side</div>`],
  [
    'Clipped text',
    `<div style="${LINE}; overflow: hidden; text-overflow: ellipsis">Ends in dots</div>`,
  ],
  ['Clipped text', '<div style="height: 8px; overflow: hidden">Cut at the foot</div>'],
  ['Clipped text', `<div style="${LINE}; border: 1px solid">Leaves its card</div>`],
  ['Clipped text', '<div style="margin-left: -20px">Leaves the screen</div>'],
  ['Clipped text', '<input style="width: 60px; height: 48px" value="Longer than its field">'],
  ['Broken word', '<div style="width: 80px; overflow-wrap: anywhere">Kollisionsgefahr</div>'],
  ['Overlapping text', '<div>Port</div><div style="margin-top: -14px">Starboard</div>'],
  ['Touching figures', '<div style="display: flex; gap: 4px"><p>067°</p><p>1076</p></div>'],
  [
    'Sideways scrolling',
    '<div style="overflow-x: auto"><div style="width: 900px">Wide</div></div>',
  ],
  ['Raw text', 'routes.editor.save'],
  ['Raw text', '[missing "de.gone" translation]'],
  ['Raw text', 'Leg %{leg} of 5'],
  ['Raw text', 'Arrived at undefined'],
  ['Raw text', '<button style="width: 48px; height: 48px" aria-label="common.close"></button>'],
  ['Small target', '<button style="width: 48px; height: 47px"></button>'],
  ['Small target', '<div role="switch" style="width: 47px; height: 48px"></div>'],
];

/** Puts the markup on a part of the screen that the app leaves blank. */
function inject(page, markup) {
  return page.evaluate((html) => {
    document.getElementById('injected')?.remove();
    document.body.insertAdjacentHTML(
      'beforeend',
      `<div id="injected" style="position: fixed; inset: auto 0 90px">${html}</div>`,
    );
  }, markup);
}

test('the walk finds each kind of fault that is put into a sound screen', async ({
  page,
  openExternal,
}) => {
  const kindsFound = async () => (await findFaults(page)).map((fault) => fault.split(':')[0]);
  await openExternal('/voyage/routes/gone');
  await expect(page.getByRole('button', { name: 'Show all routes' })).toBeVisible();
  expect(await kindsFound()).toEqual([]);

  for (const [kind, markup] of INJECTED) {
    await inject(page, markup);
    expect.soft(await kindsFound(), markup).toEqual([kind]);
  }

  await inject(page, '<div style="width: 4ch; overflow: hidden"><div dir="auto">0000</div></div>');
  expect(await kindsFound()).toEqual([]);
  await enlargeText(page, 1.3);
  expect(await findFaults(page)).toContain('Clipped text: 0000');
});
