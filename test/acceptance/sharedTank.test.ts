import { createMemorySyncBackend } from '../../dev/headless/syncBackend';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/lib/measures';
import { START } from '../fakes/device';
import { aboard, exchange, fleet, LEG } from '../fakes/fleet';

// A tenth of a litre each second at 6 kn.
const fuel = { tankL: 200, displacement: { speedKn: 6, lph: 360 }, planing: null };
const VESSEL = { name: 'Tern', type: 'motor', callSign: null, mmsi: null, personsOnBoard: 2, fuel };

const tankOf = (app) => app.fuel.state.getState().tank;
const levels = (...apps) => apps.map((app) => Math.round(tankOf(app).levelL));
const sync = (...apps) => exchange(...apps, ...apps);

/** Nothing passes between them until the test awaits something. */
async function pair(phoneFastMs = 0, server = createMemorySyncBackend()) {
  const { apps } = await fleet([0, phoneFastMs], server);
  apps[0].ownVessel.save(VESSEL);
  await sync(...apps);
  return apps;
}

/** With a server that tells the time, which is the tablet's. */
async function pairWithTime(phoneFastMs) {
  const server = createMemorySyncBackend();
  let apps;
  async function pull(...args) {
    const { value } = await server.pull(...args);
    const now = new Date(apps?.[0].clock.now() ?? START).toISOString();
    return { ok: true, value: { ...value, now } };
  }
  return (apps = await pair(phoneFastMs, { ...server, pull }));
}

/** Ends with the boat at rest for long enough that its use is sent. */
function motor(litres, counting, idle = []) {
  for (const app of counting) {
    app.sail(litres * 10, { sogKn: 6, cogDeg: 90 });
    app.wait(1);
    app.sail(89, { sogKn: 0 });
  }
  for (const app of idle) app.wait(litres * 10 + 90);
}

test('use counted apart adds up once, whatever is done afterwards', async () => {
  const [b, a] = await pair();
  motor(18, [b], [a]);
  motor(12, [a], [b]);
  await exchange(b, a);
  for (const app of [a, b, a, b]) {
    app.helm.activate(app.saveRoute(LEG));
    await sync(app, app === a ? b : a);
  }
  expect(levels(a, b)).toEqual([170, 170]);
  a.fuel.refuel({ litres: 30, toFull: true });
  await sync(a, b);
  expect(tankOf(b).calibrationFactor).toBeCloseTo(1, 1);
});

test.each([10 * MINUTE_MS, 400 * DAY_MS])(
  'after a refuel on a clock that is %d ms fast, only real use counts',
  async (fastMs) => {
    const [tablet, phone] = await pair(fastMs);
    phone.fuel.refuel({ litres: 5, toFull: true });
    await sync(phone, tablet);
    tablet.fuel.setEngine(true);
    motor(20, [tablet], [phone]);
    tablet.fuel.setEngine(false);
    for (let minute = 0; minute < 2; minute++) {
      for (const app of [phone, tablet]) {
        app.helm.activate(app.saveRoute(LEG));
        app.wait(60);
      }
      await sync(tablet, phone);
      expect(levels(tablet, phone)).toEqual([180, 180]);
    }
  },
);

test('after a refuel between unequal clocks, the gauges stand with the engine off', async () => {
  const [tablet, phone] = await pairWithTime(-10 * MINUTE_MS);
  phone.fuel.refuel({ litres: 10, toFull: true });
  tablet.fuel.setEngine(true);
  motor(10, [tablet, phone]);
  tablet.fuel.setEngine(false);
  for (let poll = 0; poll < 48; poll++) {
    for (const app of [tablet, phone]) app.wait(10);
    await exchange(tablet, phone);
  }
  expect(levels(tablet, phone)).toEqual([190, 190]);
});

test('part fills on two devices add up', async () => {
  const [tablet, phone] = await pair();
  tablet.fuel.setLevel(30);
  await sync(tablet, phone);
  tablet.fuel.refuel({ litres: 20, toFull: false });
  phone.fuel.refuel({ litres: 30, toFull: false });
  await sync(tablet, phone);
  expect(levels(tablet, phone)).toEqual([80, 80]);
});

test('whichever device motors moves every gauge, and warns a device with no fix', async () => {
  const [tablet, phone] = await pair();
  tablet.fuel.setLevel(100);
  await sync(tablet, phone);
  motor(90, [phone], [tablet]);
  await sync(phone, tablet);
  expect(levels(tablet, phone)).toEqual([10, 10]);
  expect(tablet.raised).toMatchObject([{ kind: 'fuel', levelL: expect.closeTo(10, 0) }]);
});

test.each([0, 10 * MINUTE_MS, -5 * HOUR_MS])(
  'two devices aboard, their clocks %d ms apart, charge each mile once and each warn once',
  async (fastMs) => {
    const [tablet, phone] = await pairWithTime(fastMs);
    motor(100, [tablet, phone]);
    await sync(tablet, phone);
    expect(levels(tablet, phone)).toEqual([100, 100]);
    motor(86, [tablet, phone]);
    await sync(tablet, phone);
    expect(levels(tablet, phone, await phone.restart())).toEqual([14, 14, 14]);
    expect([tablet.raised.length, phone.raised.length]).toEqual([1, 1]);
  },
);

test.each([
  [{ litres: 50, toFull: true }, 190],
  [{ litres: 20, toFull: false }, 160],
])('use falls on the right side of %j, entered unheard on a fast clock', async (taken, levelL) => {
  const [tablet, phone] = await pairWithTime(HOUR_MS);
  motor(50, [tablet], [phone]);
  phone.fuel.refuel(taken);
  motor(10, [tablet], [phone]);
  await sync(tablet, phone);
  expect(levels(tablet, phone)).toEqual([levelL, levelL]);
  expect(tankOf(phone).calibrationFactor).toBeCloseTo(1, 1);
});

test.each([
  ['before it hears of the trip', false],
  ['after it has heard of the trip', true],
])('a measured trip beats the estimate that a device makes %s', async (_, heard) => {
  const [tablet, phone] = await pair();
  phone.recorder.start();
  motor(10, [tablet, phone]);
  // Slower than the estimate assumes.
  tablet.sail(600, { sogKn: 3 });
  tablet.wait(3000);
  phone.wait(3600);
  if (heard) await sync(tablet, phone);
  phone.jump({ lon: tablet.position.state.getState().fix.lon });
  expect(phone.announced).toHaveLength(heard ? 0 : 1);
  phone.wait(80);
  await sync(tablet, phone);
  for (const app of [tablet, phone]) {
    expect(tankOf(app)).toMatchObject({ levelL: expect.closeTo(182.5, 0), estimatedL: 0 });
  }
});

test('two devices that both missed a trip charge it once', async () => {
  const [tablet, phone] = await pair();
  for (const [app, late] of [
    [tablet, 1],
    [phone, 600],
  ]) {
    app.recorder.start();
    app.sail(late);
    app.wait(3600);
    app.jump({ lat: 1 / 60.04 });
  }
  expect(levels(tablet, phone)).toEqual([140, 140]);
  await sync(tablet, phone);
  expect(levels(tablet, phone)).toEqual([140, 140]);
});

test('under power the use is sent every ten minutes, and at rest never', async () => {
  const [tablet] = await pair();
  tablet.link.calls.length = 0;
  for (let minute = 0; minute < 30; minute++) {
    tablet.sail(60, { cogDeg: 90, sogKn: minute < 15 ? 3 : 0 });
    await exchange(tablet);
  }
  expect(tablet.link.calls.filter(({ name }) => name === 'push')).toHaveLength(2);
});

test.each(['creates', 'enters'])('a new device that %s the key fills no tank', async (role) => {
  const server = createMemorySyncBackend();
  const tablet = await aboard(server);
  tablet.ownVessel.save(VESSEL);
  motor(70, [tablet]);
  const desktop = await aboard(server, { now: tablet.clock.now() });
  desktop.ownVessel.save(VESSEL);
  const [first, second] = role === 'creates' ? [desktop, tablet] : [tablet, desktop];
  await first.sync.createKey();
  await exchange(first);
  await second.sync.join(first.syncState().key);
  await sync(second, first);
  expect(levels(tablet, desktop)).toEqual([130, 130]);
});

test('the level that a joining device guessed at its first run is withdrawn', async () => {
  const server = createMemorySyncBackend();
  const { apps, key } = await fleet([0], server);
  apps[0].ownVessel.save(VESSEL);
  await exchange(apps[0]);
  const phone = await aboard(server, { now: START + HOUR_MS });
  phone.ownVessel.save(VESSEL);
  phone.fuel.setFirstLevel(50);
  await phone.sync.join(key);
  await sync(phone, apps[0]);
  expect(levels(apps[0], phone)).toEqual([200, 200]);
});

test('a pulled vessel changes the gauges', async () => {
  const [tablet, phone] = await pair();
  motor(40, [tablet], [phone]);
  phone.ownVessel.save({ ...VESSEL, name: 'Skua', fuel: { ...fuel, tankL: 400 } });
  await sync(tablet, phone);
  expect(levels(tablet, phone)).toEqual([360, 360]);
});

test.each([
  ['the tank was set up on a clock 1,000 days fast', 1000 * DAY_MS, 0],
  ["the server's clock is 90 days slow", 0, -90 * DAY_MS],
])('trips add up, and count once, although %s', async (_, phoneFastMs, serverFastMs) => {
  const memory = createMemorySyncBackend();
  async function pull(...args) {
    const { value } = await memory.pull(...args);
    const now = new Date(tablet.clock.now() + serverFastMs).toISOString();
    return { ok: true, value: { ...value, now } };
  }
  const tablet = await aboard({ ...memory, pull });
  const phone = await aboard({ ...memory, pull }, { now: START + phoneFastMs });
  phone.ownVessel.save(VESSEL);
  await phone.sync.createKey();
  await exchange(phone);
  for (const app of [phone, tablet]) app.wait(200);
  await tablet.sync.join(phone.syncState().key);
  await sync(phone, tablet);

  motor(18, [tablet], [phone]);
  motor(12, [phone], [tablet]);
  await sync(phone, tablet);
  expect(levels(tablet, phone)).toEqual([170, 170]);
  motor(20, [phone, tablet]);
  await sync(phone, tablet);
  // Each of the three stops costs 0.18 L, while the damped speed falls.
  for (const app of [tablet, phone]) expect(tankOf(app).levelL).toBeCloseTo(149.46, 1);
});

test.each(['fuel-use.jsonl', 'fuel-entries.jsonl'])(
  'a damaged %s keeps the level',
  async (path) => {
    const first = await aboard(createMemorySyncBackend());
    first.ownVessel.save(VESSEL);
    motor(29, [first]);
    await first.disk.flush();
    first.wait(10);
    await first.disk.flush();

    const app = await first.kill((texts) =>
      texts.set(path, texts.get(path).replaceAll('"id"', '\0')),
    );
    await app.idle(1);
    expect(levels(app)).toEqual([171]);
    const { lat, lon } = first.position.state.getState().fix;
    app.fix({ lat, lon });
    motor(10, [app]);
    expect(levels(await app.restart())).toEqual([161]);
  },
);
