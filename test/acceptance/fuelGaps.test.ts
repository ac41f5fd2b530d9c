import { DAY_MS, HOUR_MS } from '../../src/lib/measures';
import { launch, settle } from '../fakes/app';
import { fakeDevice, START } from '../fakes/device';
import { burn, motoring, tankOf, UNDER_WAY } from '../fakes/thirstyBoat';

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
