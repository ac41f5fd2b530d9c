import { burn, motoring, tankOf, UNDER_WAY } from '../fakes/thirstyBoat';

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
