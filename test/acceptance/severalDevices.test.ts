import { createMemorySyncBackend } from '../../dev/headless/syncBackend';
import { launch } from '../fakes/app';
import { fakeDevice } from '../fakes/device';

async function exchange(...apps) {
  for (const app of [...apps, ...apps]) await app.sync.retry();
}

/** Two devices with one key. Nothing passes between them until the test awaits something. */
async function pair(prepare) {
  const backend = createMemorySyncBackend();
  const tablet = await launch({ ...fakeDevice(), backend });
  const phone = await launch({ ...fakeDevice(), backend });
  prepare(tablet);
  await tablet.sync.createKey();
  await phone.sync.join(tablet.sync.state.getState().key);
  await exchange(tablet, phone);
  return { tablet, phone, backend };
}

describe('fuel', () => {
  // A tenth of a litre each second at 6 kn.
  const fuel = { tankL: 100, displacement: { speedKn: 6, lph: 360 }, planing: null };
  const VESSEL = {
    name: 'Tern',
    type: 'motor',
    callSign: null,
    mmsi: null,
    personsOnBoard: 2,
    fuel,
  };
  const UNDER_WAY = { sogKn: 6, cogDeg: 90 };
  const aboard = () => pair((app) => app.ownVessel.save(VESSEL));
  const levels = (...apps) => apps.map((app) => Math.round(app.fuel.state.getState().tank.levelL));

  function motor(litres, counting, idle = []) {
    counting.forEach((app) => app.sail(litres * 10, UNDER_WAY));
    idle.forEach((app) => app.wait(litres * 10));
  }

  async function lieStill(...apps) {
    apps.forEach((app) => app.wait(80));
    await exchange(...apps);
  }

  test('two devices aboard charge each mile once, and each warns once', async () => {
    const { tablet, phone } = await aboard();
    motor(70, [tablet, phone]);
    await exchange(tablet, phone);
    expect(levels(tablet, phone)).toEqual([30, 30]);
    motor(16, [tablet, phone]);
    expect(phone.raised).toMatchObject([{ kind: 'fuel' }]);
    await lieStill(tablet, phone);
    expect(levels(tablet, phone, await phone.restart())).toEqual([14, 14, 14]);
    expect([tablet.raised.length, phone.raised.length]).toEqual([1, 1]);
  });

  test.each(['with', 'without'])('two devices’ trips add up, %s a sync between', async (sync) => {
    const { tablet, phone } = await aboard();
    phone.recorder.start();
    motor(30, [phone], [tablet]);
    [tablet, phone].forEach((app) => app.wait(80));
    if (sync === 'with') await exchange(tablet, phone);
    tablet.recorder.start();
    motor(40, [tablet], [phone]);
    await lieStill(tablet, phone);
    expect(levels(tablet)).toEqual([30]);
    await lieStill(tablet, phone);
    expect(levels(tablet, phone)).toEqual([30, 30]);
  });

  test('trips add up however often the devices took turns while offline', async () => {
    const { tablet, phone } = await aboard();
    for (const [atHelm, ashore] of [
      [tablet, phone],
      [phone, tablet],
      [tablet, phone],
      [phone, tablet],
    ]) {
      atHelm.fuel.setEngine(true);
      motor(15, [atHelm], [ashore]);
      atHelm.fuel.setEngine(false);
      atHelm.fix({ sogKn: 0 });
      [tablet, phone].forEach((app) => app.wait(600));
    }
    for (let round = 0; round < 3; round++) {
      await lieStill(tablet, phone);
      expect(levels(tablet, phone)).toEqual([40, 40]);
    }
  });

  test('a phone that moves with no track or gateway changes no other gauge', async () => {
    const { tablet, phone } = await aboard();
    motor(30, [phone], [tablet]);
    await lieStill(tablet, phone);
    expect(levels(tablet)).toEqual([100]);
  });

  test('a device with no fix is warned by a report', async () => {
    const { tablet, phone } = await aboard();
    motor(90, [tablet], [phone]);
    await lieStill(tablet, phone);
    expect(phone.raised).toMatchObject([{ kind: 'fuel', levelL: expect.closeTo(10) }]);
  });

  test.each([
    ['renames the boat', (app) => app.ownVessel.save({ ...VESSEL, name: 'Skua' })],
    ['starts the engine', (app) => app.fuel.setEngine(true)],
  ])('a phone left at home that %s brings back no old level', async (_, act) => {
    const { tablet, phone } = await aboard();
    motor(40, [tablet], [phone]);
    act(phone);
    await lieStill(tablet, phone);
    expect(levels(tablet, phone)).toEqual([60, 60]);
  });

  test.each([
    [
      'activates a route',
      (app) =>
        app.helm.activate(
          app.saveRoute([
            [0, 0],
            [0, 1],
          ]),
        ),
    ],
    ['starts the engine', (app) => app.fuel.setEngine(true)],
    ['refuels', (app) => app.fuel.refuel({ litres: 5, toFull: true })],
    ['sets the level', (app) => app.fuel.setLevel(100)],
  ])('only the device that last %s publishes', async (_, claim) => {
    const { tablet, phone } = await aboard();
    claim(phone);
    await exchange(tablet, phone);
    motor(10, [phone, tablet]);
    motor(20, [tablet], [phone]);
    await lieStill(tablet, phone);
    expect(levels(tablet, phone)).toEqual([70, 90]);
    motor(40, [phone], [tablet]);
    await lieStill(tablet, phone);
    expect(levels(tablet, phone)).toEqual([50, 50]);
  });

  test.each([
    [{ litres: 50, toFull: true }, 90],
    [{ litres: 20, toFull: false }, 60],
  ])('a refuel of %j outlives reports that knew nothing of it', async (taken, levelL) => {
    const { tablet, phone } = await aboard();
    motor(50, [tablet], [phone]);
    phone.fuel.refuel(taken);
    motor(10, [tablet], [phone]);
    await lieStill(tablet, phone);
    expect(levels(tablet)).toEqual([levelL]);
  });

  test.each(['before', 'after'])('a gap estimated %s its report counts once', async (order) => {
    const { tablet, phone } = await aboard();
    phone.recorder.start();
    motor(10, [tablet, phone]);
    motor(30, [tablet], [phone]);
    [tablet, phone].forEach((app) => app.wait(600));
    if (order === 'after') await exchange(tablet, phone);
    phone.fix({ lon: 400 / 600 / 60, sogKn: 0 });
    await exchange(tablet, phone);
    expect(levels(tablet, phone)).toEqual([60, 60]);
  });

  test('under power the level is published every ten minutes, and at rest never', async () => {
    const { tablet, backend } = await aboard();
    const push = jest.spyOn(backend, 'push');
    for (let minute = 0; minute < 40; minute++) {
      tablet.sail(60, { ...UNDER_WAY, sogKn: minute < 15 ? 6 : 0 });
      await tablet.sync.retry();
    }
    expect(push.mock.calls.flatMap(([, records]) => records)).toHaveLength(2);
  });

  test.each(['creates', 'enters'])('a new device that %s the key fills no tank', async (role) => {
    const backend = createMemorySyncBackend();
    const tablet = await launch({ ...fakeDevice(), backend });
    tablet.ownVessel.save(VESSEL);
    motor(70, [tablet]);
    tablet.wait(80);
    const desktop = await launch({ ...fakeDevice({ now: tablet.clock.now() }), backend });
    desktop.ownVessel.save(VESSEL);
    const [first, second] = role === 'creates' ? [desktop, tablet] : [tablet, desktop];
    await first.sync.createKey();
    await exchange(first);
    await second.sync.join(first.sync.state.getState().key);
    await exchange(second, first);
    desktop.fuel.setEngine(true);
    await exchange(desktop, tablet);
    expect(levels(tablet, desktop)).toEqual([30, 30]);
  });

  test('a pulled vessel changes the gauges', async () => {
    const { tablet, phone } = await aboard();
    phone.ownVessel.save({ ...VESSEL, name: 'Skua', fuel: { ...fuel, tankL: 200 } });
    await exchange(tablet, phone);
    expect(tablet.fuel.state.getState()).toMatchObject({ vessel: { name: 'Skua' }, share: 0.5 });
  });
});

describe('the active route', () => {
  const helm = (app) => app.helm.state.getState();
  const routeOn = (app) => app.routes.state.getState().items[0];
  const endLat = (app) => helm(app).passage.waypoints[1].lat;

  async function redrawn() {
    const { tablet, phone } = await pair((app) => {
      app.fix({ lon: 0.1 });
      app.helm.activate(
        app.saveRoute([
          [0, 0],
          [0, 1],
        ]),
      );
    });
    async function moveEnd(lat) {
      const [start, end] = routeOn(phone).waypoints;
      phone.routes.save({ ...routeOn(phone), waypoints: [start, { ...end, lat }] });
      await exchange(phone, tablet);
    }
    await moveEnd(0.5);
    return { tablet, phone, moveEnd };
  }

  test('a new path is only offered, also after a restart, and joined when taken', async () => {
    const { tablet } = await redrawn();
    const app = await tablet.restart();
    app.fix({ lon: 0.1 });
    for (const each of [tablet, app]) {
      expect(endLat(each)).toBe(0);
      expect(helm(each).redrawn).toEqual(routeOn(each));
    }
    app.helm.followRedrawn();
    expect(endLat(app)).toBe(0.5);
    expect(helm(app)).toMatchObject({ redrawn: null, passage: { stage: 'steering' } });
  });

  test('a declined path is not offered again, but another is', async () => {
    const { tablet, moveEnd } = await redrawn();
    tablet.helm.declineRedrawn();
    await moveEnd(0.5);
    expect([helm(tablet).redrawn, helm(await tablet.restart()).redrawn]).toEqual([null, null]);
    await moveEnd(0.6);
    expect(helm(tablet).redrawn).not.toBeNull();
  });

  test('renaming the route here does not take the new path', async () => {
    const { tablet } = await redrawn();
    tablet.routes.save({ ...routeOn(tablet), name: 'Home' });
    expect([helm(tablet).passage.name, endLat(tablet)]).toEqual(['Home', 0]);
  });

  test('a deletion withdraws the offer and never ends steering', async () => {
    const { tablet, phone } = await redrawn();
    phone.routes.remove(routeOn(phone).id);
    await exchange(phone, tablet);
    expect(routeOn(tablet)).toBeUndefined();
    expect(helm(tablet)).toMatchObject({ redrawn: null, passage: { stage: 'steering' } });
  });
});
