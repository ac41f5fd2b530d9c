import { outlookColor, restReadout } from '../../src/features/cockpit/fuelReadouts';
import { fuelOutlook } from '../../src/lib/fuel/needed';
import { launch } from '../fakes/app';
import { visible, wordingFor } from '../unit/i18n/support';

// A litre to the mile at 6 kn, and four at 12.
const FUEL = { tankL: 100, displacement: { speedKn: 6, lph: 6 }, planing: null };

const figuresOf = (app) => app.fuel.state.getState();

async function halfFull(type, engine, sogKn) {
  const app = await launch();
  app.ownVessel.save({
    name: 'Tern',
    type,
    callSign: null,
    mmsi: null,
    personsOnBoard: 2,
    fuel: FUEL,
  });
  app.fuel.setEngine(engine);
  app.sail(12, { sogKn, cogDeg: 90 });
  app.fuel.setLevel(50);
  return app;
}

function cell(app, toGoNm, roomy = false) {
  const outlook = fuelOutlook(toGoNm, figuresOf(app));
  const reading = restReadout(figuresOf(app), outlook, roomy, wordingFor('en-GB'));
  const words = (reading.parts ?? [reading]).flatMap(({ value, unit }) => [value, unit]);
  return [visible(words.join(' ')).replaceAll('_', ' ').trim(), outlookColor(outlook)];
}

test.each([
  ['motor', false, 0, '50.0 NM at 6.0 kn'],
  ['motor', false, 12, '12.5 NM at 12.0 kn'],
  ['sail', true, 1.5, '50.0 NM at 6.0 kn'],
  ['sail', true, 12, '12.5 NM at 12.0 kn'],
  ['sail', false, 12, '50.0 NM at 6.0 kn'],
])('a %s boat, switched on: %s, at %d kn has a range of %s', async (type, engine, sogKn, range) => {
  const app = await halfFull(type, engine, sogKn);
  expect(cell(app, null, true)).toEqual([`50 L · 50% · ${range}`, undefined]);
});

test.each([
  [34.9, '50 L · 50% · 50.0 NM', undefined],
  [35.1, '50 L · 14% on arrival', 'warning'],
  [50.01, '50 L · 0.1 L short', 'port'],
  [67, '50 L · 17 L short', 'port'],
])('motoring at a crawl with %d NM to go reads "%s"', async (toGoNm, text, color) => {
  expect(cell(await halfFull('sail', true, 1.5), toGoNm)).toEqual([text, color]);
});

test('a motor boat is warned at its berth, a sailing boat only once its engine is on', async () => {
  expect(cell(await halfFull('motor', false, 0), 67)).toEqual(['50 L · 17 L short', 'port']);
  const app = await halfFull('sail', false, 5);
  expect(cell(app, 67)).toEqual(['50 L · 50% · 50.0 NM', undefined]);
  app.fuel.setEngine(true);
  expect(cell(app, 67)).toEqual(['50 L · 17 L short', 'port']);
  app.wait(15);
  expect(cell(app, 67)).toEqual(['50 L · 50%', undefined]);
});

describe('when the fixes stop', () => {
  test.each([
    ['motor', 6, true],
    ['motor', 0, false],
    ['sail', 6, false],
  ])('the engine of a %s boat at %d kn stays as it was', async (type, sogKn, engineRunning) => {
    const app = await halfFull(type, false, sogKn);
    app.wait(60);
    expect(figuresOf(app)).toMatchObject({ engineRunning, rateLph: null });
    expect(figuresOf(await app.restart()).engineRunning).toBe(engineRunning);
  });

  test.each([
    ['the skipper says so', (app) => (app.fuel.setEngine(false), app)],
    ['it is found at rest', (app) => (app.sail(12, { sogKn: 0 }), app)],
    ['the app is opened next day', (app) => app.restart(24 * 3600)],
  ])('a motor boat’s engine is off once %s', async (_, then) => {
    const app = await halfFull('motor', false, 6);
    app.wait(60);
    expect(figuresOf(await then(app)).engineRunning).toBe(false);
  });
});
