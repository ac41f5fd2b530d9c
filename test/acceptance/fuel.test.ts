import { DAY_MS, HOUR_MS } from '../../src/lib/measures';
import { launch, settle } from '../fakes/app';
import { fakeDevice, START } from '../fakes/device';

// 3,600 L/h would be a litre a second; this is a tenth of it at 6 kn.
const THIRSTY = { speedKn: 6, lph: 360 };
const UNDER_WAY = { sogKn: 6, cogDeg: 90 };

const tankOf = (app) => app.fuel.state.getState().tank;
const burn = (app, litres) => app.sail(Math.round(litres * 10), UNDER_WAY);

async function motoring({ tankL = 100, levelL, type = 'sail', engine = true } = {}) {
  const app = await launch();
  const fuel = { tankL, displacement: THIRSTY, planing: null };
  app.ownVessel.save({ name: 'Tern', type, callSign: null, mmsi: null, personsOnBoard: 2, fuel });
  if (levelL !== undefined) app.fuel.setFirstLevel(levelL);
  app.fuel.setEngine(engine);
  return app;
}

describe('the tank warning', () => {
  test('check 5: from 16 to 14 L of 100 it shows, and sounds once', async () => {
    const app = await motoring({ levelL: 16 });
    burn(app, 0.9);
    expect(app.shownAlarms()).toEqual([]);
    burn(app, 1.1);
    expect(app.shownAlarms()).toMatchObject([
      { cause: { kind: 'fuel', levelL: expect.closeTo(14) } },
    ]);
    expect(app.device.sound).toMatchObject({ started: ['warning'], repeating: null });
  });

  test('it re-arms only above 17 %, also across a restart', async () => {
    const first = await motoring({ levelL: 14 });
    const app = await first.restart();
    expect(app.shownAlarms()).toMatchObject([{ acknowledged: true }]);
    app.fuel.refuel({ litres: 2.5, toFull: false });
    burn(app, 2);
    expect(app.raised).toEqual([]);
    app.fuel.refuel({ litres: 3, toFull: false });
    burn(app, 3);
    expect(app.raised).toHaveLength(1);
  });
});

describe('refuelling', () => {
  test('check 6: 50 L calculated and 60 L taken give 1.2, trip after trip', async () => {
    const app = await motoring();
    for (const levelL of [50, 40]) {
      burn(app, 50);
      expect(tankOf(app).levelL).toBeCloseTo(levelL);
      app.fuel.refuel({ litres: 60, toFull: true });
      expect(tankOf(app)).toMatchObject({ levelL: 100, calibrationFactor: expect.closeTo(1.2, 6) });
    }
  });

  test('a part fill adds litres, and counts at the next full one', async () => {
    const app = await motoring({ tankL: 400 });
    burn(app, 240);
    app.fuel.refuel({ litres: 100, toFull: false });
    expect(tankOf(app)).toMatchObject({ levelL: expect.closeTo(260), calibrationFactor: 1 });
    app.fuel.refuel({ litres: 164, toFull: true });
    expect(tankOf(app).calibrationFactor).toBeCloseTo(1.1);
  });

  test.each([
    [1, 0.5],
    [99, 2],
  ])('%d L for 20 calculated is held to %d', async (litres, factor) => {
    const app = await motoring();
    burn(app, 20);
    app.fuel.refuel({ litres, toFull: true });
    expect(tankOf(app).calibrationFactor).toBe(factor);
  });

  test.each([
    ['too little use', (app) => burn(app, 9)],
    ['a level set by hand', (app) => (burn(app, 30), app.fuel.setLevel(60))],
    ['a long estimated gap', (app) => (burn(app, 30), app.wait(120), app.fix({ lon: 0.01 }))],
  ])('%s leaves the factor alone', async (_, history) => {
    const app = await motoring();
    history(app);
    app.fuel.refuel({ litres: 45, toFull: true });
    expect(tankOf(app)).toMatchObject({ levelL: 100, calibrationFactor: 1, flaw: null });
  });

  test('a gap of 40 s in a trip does not stop the calibration', async () => {
    const app = await motoring();
    burn(app, 46);
    app.wait(40);
    app.fix({ lon: 500 / 600 / 60.04 });
    expect(tankOf(app).estimatedL).toBeCloseTo(4, 1);
    app.fuel.refuel({ litres: 60, toFull: true });
    expect(tankOf(app).calibrationFactor).toBeCloseTo(1.2);
  });

  test('level and factor follow a refuel that is corrected, deleted and brought back', async () => {
    const app = await motoring();
    const figures = () =>
      [tankOf(app).levelL, tankOf(app).calibrationFactor].map((n) => n.toFixed(1));
    burn(app, 50);
    const id = app.fuel.refuel({ litres: 6, toFull: true });
    burn(app, 10);
    expect(figures()).toEqual(['95.0', '0.5']);
    expect(app.fuel.tankBefore(id).levelL).toBeCloseTo(50);
    app.fuel.correct(app.fuel.entries.getState().items.at(-1), { litres: 60, toFull: true });
    expect(figures()).toEqual(['88.0', '1.2']);
    app.fuel.remove(id);
    expect(figures()).toEqual(['40.0', '1.0']);
    app.fuel.restore(id);
    expect(figures()).toEqual(['88.0', '1.2']);
  });

  test('switching the calculation off keeps the figures, the level and the factor', async () => {
    const first = await motoring();
    const { vessel } = first.fuel.state.getState();
    burn(first, 20);
    first.fuel.refuel({ litres: 30, toFull: true });
    burn(first, 10);
    first.ownVessel.save({ ...vessel, fuel: null });
    first.ownVessel.save({ ...vessel, fuel: null, name: 'Skua' });
    const app = await first.restart();
    expect(app.fuel.state.getState()).toMatchObject({
      tank: null,
      vessel: { keptFuel: vessel.fuel },
    });
    app.ownVessel.save(vessel);
    expect(tankOf(app)).toMatchObject({
      levelL: expect.closeTo(85),
      calibrationFactor: expect.closeTo(1.5),
      flaw: 'paused',
    });
  });

  test.each([
    [undefined, 150, 150],
    [undefined, 80, 80],
    [60, 150, 60],
  ])('a tank set up at %s L whose size is corrected to %d holds %d', async (levelL, tankL, now) => {
    const app = await motoring({ levelL });
    const { vessel } = app.fuel.state.getState();
    app.ownVessel.save({ ...vessel, fuel: { ...vessel.fuel, tankL } });
    expect(tankOf(app).levelL).toBe(now);
  });

  test('renaming the boat keeps level and factor; new points drop the factor', async () => {
    const app = await motoring();
    burn(app, 20);
    app.fuel.refuel({ litres: 30, toFull: true });
    burn(app, 10);
    const { vessel } = app.fuel.state.getState();
    app.ownVessel.save({ ...vessel, name: 'Petrel' });
    expect(tankOf(app)).toMatchObject({
      levelL: expect.closeTo(85),
      calibrationFactor: expect.closeTo(1.5),
    });
    app.ownVessel.save({
      ...vessel,
      fuel: { ...vessel.fuel, displacement: { speedKn: 6, lph: 540 } },
    });
    expect(tankOf(app)).toMatchObject({ calibrationFactor: 1, flaw: 'curveChanged' });
  });
});

describe('counting', () => {
  test.each([
    ['sail', 6, 100],
    ['motor', 6, 90],
    ['motor', 1.9, 100],
  ])('with the switch off, a %s boat at %d kn keeps %d L', async (type, sogKn, levelL) => {
    const app = await motoring({ type, engine: false });
    app.sail(100, { sogKn, cogDeg: 0 });
    expect(tankOf(app).levelL).toBeCloseTo(levelL);
  });

  test('the gauges give the present rate, a cruising range, and nothing without a fix', async () => {
    const app = await motoring({ tankL: 600 });
    app.fix({ sogKn: 3 });
    expect(app.fuel.state.getState()).toMatchObject({ rateLph: 45, litresPerNm: 60, rangeNm: 10 });
    app.wait(10);
    expect(app.fuel.state.getState()).toMatchObject({ rateLph: null, rangeNm: null, share: 1 });
  });

  test('a receiver that gives no speed still burns fuel', async () => {
    const app = await motoring();
    for (let second = 0; second <= 100; second++) {
      app.fix({ lat: (second * 6) / 3600 / 60.04, sogKn: null });
      app.wait(1);
    }
    expect(tankOf(app).levelL).toBeCloseTo(90, 1);
  });

  test.each([
    ['the displacement speed', 3, 1200, 60],
    ['the last speed', 9, 1200, 135],
    ['the implied speed', 6, 300, 240],
  ])(
    'a mile without fixes, across a restart, is charged at %s',
    async (_, sogKn, seconds, litres) => {
      const first = await motoring({ tankL: 1000 });
      first.fix({ sogKn });
      first.wait(10);
      const app = await first.restart(seconds - 10);
      app.fix({ lat: 1 / 60.04 });
      expect(tankOf(app).levelL).toBeCloseTo(1000 - litres, 0);
      expect(app.announced).toEqual([{ kind: 'fuelEstimated', litres: expect.closeTo(litres, 0) }]);
    },
  );

  test('a gap is charged although its track was ended just before the fixes came back', async () => {
    const app = await motoring();
    app.fix(UNDER_WAY);
    app.wait(590);
    app.recorder.stop();
    app.wait(10);
    app.fix({ lat: 1 / 60.04 });
    expect(tankOf(app).levelL).toBeCloseTo(40, 0);
  });

  test('a gap with no track recording costs nothing', async () => {
    const app = await motoring();
    app.fix(UNDER_WAY);
    app.recorder.stop();
    app.wait(600);
    app.fix({ lat: 1 });
    expect(tankOf(app).levelL).toBe(100);
  });

  test('a quick restart loses no fuel and counts none twice', async () => {
    const first = await motoring();
    first.sail(27, UNDER_WAY);
    const app = await first.restart(3);
    app.fix({ ...first.position.liveFix() });
    expect(tankOf(app).levelL).toBeCloseTo(97);
  });
});

test('a motor boat found under way after a night without fixes is charged for the run', async () => {
  const atBerth = await motoring({ tankL: 1000, type: 'motor', engine: false });
  atBerth.recorder.start();
  atBerth.sail(11);
  const app = await atBerth.restart(10 * 3600);
  app.fix({ ...UNDER_WAY, lon: 0.1 });
  expect(tankOf(app).levelL).toBeCloseTo(640, 0);
  expect(app.announced).toMatchObject([{ kind: 'fuelEstimated' }]);
});

test.each([
  ['motor', 6, 640],
  ['motor', 0.1, 1000],
  ['sail', 6, 1000],
])('a %s boat found at rest %d NM away after a night keeps %d L', async (type, runNm, levelL) => {
  const atBerth = await motoring({ tankL: 1000, type, engine: false });
  atBerth.recorder.start();
  atBerth.sail(11);
  const app = await atBerth.restart(10 * 3600);
  app.fix({ lat: runNm / 60.04 });
  expect(tankOf(app).levelL).toBeCloseTo(levelL, 0);
});

test.each([
  ['the journey from home', 'sail', 60, 20, 1000],
  ['the journey from home', 'motor', 60, 20, 1000],
  ['a run from the berth', 'motor', 6, 3600, 640],
])(
  'a track begun before the first fix: after %s a %s boat has the right level',
  async (_, type, runNm, seconds, levelL) => {
    const yesterday = await motoring({ tankL: 1000, type, engine: false });
    yesterday.sail(11);
    const app = await yesterday.restart(10 * 3600);
    app.fuel.setEngine(true);
    app.wait(seconds);
    app.fix({ lat: runNm / 60.04 });
    expect(tankOf(app).levelL).toBeCloseTo(levelL, 0);
  },
);

describe('a motor boat with no track', () => {
  const stateOf = (app) => app.fuel.state.getState();
  const afloat = () => motoring({ tankL: 1000, type: 'motor', engine: false });

  async function reopened(sogKn, seconds, runNm) {
    const before = await afloat();
    before.fix({ sogKn, cogDeg: 0 });
    before.wait(10);
    const app = await before.restart(seconds - 10);
    app.fix({ lat: runNm / 60.04 });
    return app;
  }

  test('keeps the watch running under way and through a stop, but not all night', async () => {
    const app = await afloat();
    const { background } = app.device.position;
    app.sail(5);
    expect(background.text).toBeNull();
    app.sail(20, UNDER_WAY);
    app.sail(60, { sogKn: 0 });
    expect(background.text).not.toBeNull();
    app.wait(1800);
    expect(background.text).toBeNull();
  });

  test('is charged for a cruise that went on while the app was closed', async () => {
    const app = await reopened(6, 3600, 6);
    expect(stateOf(app)).toMatchObject({ tank: { levelL: expect.closeTo(640, 0) }, offers: [] });
  });

  test.each([
    [true, 640],
    [false, 1000],
  ])(
    'is offered a trip between berths, and the answer %s leaves %d L',
    async (accepted, levelL) => {
      const app = await (await reopened(0, 10 * 3600, 6)).restart();
      const [offer] = stateOf(app).offers;
      expect(tankOf(app).levelL).toBe(1000);
      app.fuel.answer(offer, accepted);
      app.fuel.answer(offer, accepted);
      for (const each of [app, await app.restart()])
        expect(stateOf(each)).toMatchObject({
          tank: { levelL: expect.closeTo(levelL, 0) },
          offers: [],
        });
    },
  );

  test.each([
    ['faster than any boat', 600, 10],
    ['farther than the tank lasts', 10 * 3600, 60],
  ])('is neither charged nor offered a journey %s', async (_, seconds, runNm) => {
    const app = await reopened(0, seconds, runNm);
    expect(stateOf(app)).toMatchObject({ tank: { levelL: 1000 }, offers: [] });
  });

  test.each([
    ['to full', true, 2, { levelL: 1000, calibrationFactor: 1 }],
    ['in part', false, 2, { levelL: expect.closeTo(940, 0) }],
    [
      'to full, half way through a gap',
      true,
      3600,
      { levelL: expect.closeTo(820, 0), calibrationFactor: 1 },
    ],
  ])('a fill %s before the first fix follows the unseen trip', async (_, toFull, laterS, tank) => {
    const before = await afloat();
    burn(before, 30);
    before.sail(20, { sogKn: 0 });
    const atPump = await before.restart(3600);
    atPump.fuel.refuel({ litres: toFull ? 390 : 330, toFull });
    const app = await atPump.restart(laterS);
    app.fix({ lat: 6 / 60.04, lon: 0.5 / 60.04 });
    for (const offer of stateOf(app).offers) app.fuel.answer(offer, true);
    expect([tankOf(app), tankOf(await app.restart())]).toMatchObject([tank, tank]);
  });

  test.each([
    [20, [expect.closeTo(1, 1)]],
    [50, []],
  ])('with no planing point, a run at up to %d kn is offered as %j NM', async (topKn, offered) => {
    const app = await afloat();
    for (const sogKn of [6, 20, topKn]) app.sail(sogKn === 6 ? 5 : 90, { sogKn, cogDeg: 0 });
    app.sail(310, { sogKn: 0 });
    expect(tankOf(app).levelL).toBe(1000);
    expect(stateOf(app).offers.map((offer) => offer[3])).toEqual(offered);
  });

  test('burns nothing while the phone is in a car, unless the switch is on', async () => {
    const app = await afloat();
    for (const sogKn of [5, 10, 15, 25, 15, 8]) app.sail(20, { sogKn, cogDeg: 0 });
    expect(stateOf(app)).toMatchObject({ tank: { levelL: 1000 }, ashore: true, motoring: false });
    app.fuel.setEngine(true);
    app.sail(20);
    expect(tankOf(app).levelL).toBeLessThan(996);
  });
});

test.each([-3 * HOUR_MS, 3 * HOUR_MS])('setting the clock by %d ms moves no litre', async (ms) => {
  const first = await motoring();
  burn(first, 20);
  first.device.clock.setNow(first.clock.now() + ms);
  burn(first, 10);
  first.fuel.refuel({ litres: 36, toFull: true });
  first.device.clock.setNow(first.clock.now() - ms);
  burn(first, 10);
  first.wait(10);
  expect(tankOf(await first.restart())).toMatchObject({
    levelL: expect.closeTo(88),
    calibrationFactor: expect.closeTo(1.2),
  });
});

test.each(['fuel.jsonl', 'fuel-use.jsonl'])(
  'a crash that loses the last write of %s neither loses use nor doubles it',
  async (path) => {
    const app = await motoring();
    const { texts } = app.device.files;
    burn(app, 20);
    app.wait(10);
    await app.disk.flush();
    const before = texts.get(path) ?? '{"format":2}';
    app.fuel.setEngine(false);
    await app.disk.flush();
    const after = await launch(
      fakeDevice({ texts: new Map(texts).set(path, before), now: app.clock.now() }),
    );
    after.wait(20);
    expect(tankOf(after).levelL).toBeCloseTo(80);
  },
);

test('the gauge is right while a long fuel log is still being read', async () => {
  const first = await motoring({ levelL: 40 });
  await first.disk.flush();
  const trips = Array.from({ length: 2000 }, (_, day) => ({
    id: `use-${day}`,
    updatedAt: new Date(START).toISOString(),
    deleted: false,
    runs: [[START + day * DAY_MS, HOUR_MS, 0.01, 1, false]],
  }));
  const lines = [{ format: 2 }, ...trips].map((line) => JSON.stringify(line));
  first.device.files.texts.set('fuel-use.jsonl', lines.join('\n'));
  const untilFolded = async () => {
    for (let turn = 0; turn < 100; turn++) await settle();
  };
  const second = await first.restart(2001 * 24 * 3600);
  await untilFolded();
  await second.disk.flush();

  const app = await launch(
    fakeDevice({ texts: new Map(second.device.files.texts), now: second.clock.now() }),
  );
  const shown = new Set([tankOf(app).levelL.toFixed(1)]);
  app.fuel.state.subscribe(({ tank }) => shown.add(tank.levelL.toFixed(1)));
  const id = app.fuel.refuel({ litres: 5, toFull: false });
  expect(app.fuel.tankBefore(id)).toBeNull();
  await untilFolded();
  expect(app.fuel.tankBefore(id).levelL).toBeCloseTo(20);
  expect([...shown]).toEqual(['20.0', '25.0']);
});
