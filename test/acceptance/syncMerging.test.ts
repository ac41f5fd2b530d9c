import { DAY_MS, HOUR_MS, isoTime } from '../../src/lib/measures';
import { START } from '../fakes/device';
import { aboard, exchange, fleet, LEG, makeTrip } from '../fakes/fleet';

const TEN_YEARS_MS = 3653 * DAY_MS;
const BOAT = {
  name: 'Tern',
  type: 'sail',
  callSign: null,
  mmsi: null,
  personsOnBoard: 2,
  fuel: null,
};
const ADDED = { id: 'added', name: 'Bridge', lat: 50.2, lon: -1 };

const routeOf = (app) => app.routes.state.getState().items[0];
const vesselOf = (app) => app.ownVessel.state.getState().vessel;
const edit = (app, change) => app.routes.save({ ...routeOf(app), ...change });
const addWaypoint = (app) => edit(app, { waypoints: [...routeOf(app).waypoints, ADDED] });
const allText = (app) => [...app.device.files.texts.values()].join();

async function sharing(clockErrorsMs = [0, 0]) {
  const shared = await fleet(clockErrorsMs);
  shared.apps[0].saveRoute(LEG, 'Needles');
  shared.apps[0].ownVessel.save(BOAT);
  await exchange(...shared.apps);
  /** Time passes with no network. */
  const apart = (seconds = 60) => shared.apps.forEach((app) => app.clock.skip(seconds * 1000));
  apart();
  return { ...shared, apart };
}

/** Gives the server the clock of this device. */
function tellTime(server, { clock }) {
  const { pull } = server;
  server.pull = async (...asked) => {
    const answer = await pull(...asked);
    return { ...answer, value: answer.value && { ...answer.value, now: isoTime(clock.now()) } };
  };
}

describe.each([
  ['the earlier', (apps) => apps],
  ['the later', (apps) => [...apps].reverse()],
])('when the device with %s edit syncs first', (_, inOrder) => {
  const meet = (apps) => exchange(...inOrder(apps), ...inOrder(apps));

  test.each([{ name: 'Hurst' }, { plannedSpeedKn: 7 }, { folderId: 'solent' }, { sortIndex: 3 }])(
    'a change of %j keeps the waypoints added elsewhere',
    async (change) => {
      const { apps, apart } = await sharing();
      addWaypoint(apps[0]);
      apart();
      edit(apps[1], change);
      await meet(apps);
      expect(routeOf(apps[0])).toMatchObject({ ...change, waypoints: [{}, {}, ADDED] });
      expect(routeOf(apps[1])).toEqual(routeOf(apps[0]));
    },
  );

  test('the later edit of each field wins, whichever record was saved last', async () => {
    const { apps, apart } = await sharing();
    const save = (app, change) => app.ownVessel.save({ ...vesselOf(app), ...change });
    save(apps[0], { personsOnBoard: 3 });
    apart();
    save(apps[1], { personsOnBoard: 5 });
    apart();
    save(apps[0], { callSign: 'MABC7' });
    await meet(apps);
    for (const app of apps)
      expect(vesselOf(app)).toMatchObject({ personsOnBoard: 5, callSign: 'MABC7' });
  });

  test('a trip that is renamed after it was deleted elsewhere keeps its log and points', async () => {
    const { apps, apart } = await sharing();
    const trip = makeTrip(apps[0]);
    const line = await apps[0].trips.readLine(trip);
    await exchange(...apps);
    apart();
    for (const app of apps) app.link.offline = true;
    apps[0].trips.remove(trip.id);
    apart(30);
    apps[1].trips.rename(trip.id, 'Regatta');
    await apps[0].idle(80);
    expect(apps[0].logbook.state.getState().items).toEqual([]);

    for (const app of apps) app.link.offline = false;
    await meet(apps);
    for (const app of apps) {
      expect(app.savedTrips()).toMatchObject([{ name: 'Regatta' }]);
      expect(app.logbook.state.getState().items).toMatchObject([{ text: 'Dolphins' }]);
      expect(await app.trips.readLine(trip)).toEqual(line);
    }
  });

  test('a mark that both have moved is at one of the two places', async () => {
    const { apps, apart } = await sharing();
    const fields = {
      kind: 'free',
      name: 'Pots',
      symbol: 'pin',
      note: '',
      receivedAt: null,
      beacon: null,
    };
    const mark = apps[0].marks.save({ ...fields, lat: 50, lon: -1 });
    await exchange(...apps);
    apps[0].marks.save({ ...mark, lat: 51 });
    apart();
    apps[1].marks.save({ ...mark, lon: -2 });
    await meet(apps);
    for (const app of apps) expect(app.marks.get(mark.id)).toMatchObject({ lat: 50, lon: -2 });
  });

  test.each([TEN_YEARS_MS, -TEN_YEARS_MS])(
    'with a clock %d ms out, edits outlast a server that is restored from a backup',
    async (errorMs) => {
      const { apps, apart, server } = await sharing([errorMs, 0]);
      tellTime(server, apps[1]);
      const restore = server.backUp();
      edit(apps[1], { name: 'Hurst' });
      await exchange(apps[1], apps[0]);
      apart();
      restore();
      for (const name of ['Shingles', 'Bridge']) edit(apps[0], { name });
      edit(apps[1], { plannedSpeedKn: 7 });
      await meet(apps);
      await meet(apps);
      for (const app of apps)
        expect(routeOf(app)).toMatchObject({ name: 'Bridge', plannedSpeedKn: 7 });
    },
  );

  test('an edit on a clock that is ten years fast loses to a later one, and later ones keep their order', async () => {
    const { apps, apart, server } = await sharing();
    tellTime(server, apps[1]);
    apps[0].clock.setNow(START + TEN_YEARS_MS);
    edit(apps[0], { name: 'From the future', plannedSpeedKn: 7 });
    apart();
    edit(apps[1], { name: 'Later' });
    await meet(apps);
    for (const app of apps)
      expect(routeOf(app)).toMatchObject({ name: 'Later', plannedSpeedKn: 7 });

    apps[0].clock.setNow(apps[1].clock.now());
    for (const name of ['Z1', 'Z2', 'Z3']) edit(apps[0], { name });
    apart();
    edit(apps[1], { name: 'Last' });
    await meet(apps);
    expect(apps.map((app) => routeOf(app).name)).toEqual(['Last', 'Last']);
  });
});

test('an edit that another overwrote on the server in the same moment is sent again', async () => {
  const { apps, apart } = await sharing();
  const [desk, helm] = apps;
  addWaypoint(desk);
  apart();
  edit(helm, { name: 'Hurst' });
  helm.link.carry = async (send, name) => (name === 'push' ? exchange(desk).then(send) : send());
  await exchange(helm, desk, helm);
  for (const app of apps)
    expect(routeOf(app)).toMatchObject({ name: 'Hurst', waypoints: [{}, {}, ADDED] });
});

test('a correction begun before another arrived keeps both', async () => {
  const { apps } = await sharing();
  makeTrip(apps[0]);
  await exchange(...apps);
  const [opened] = apps[0].logbook.state.getState().items;
  apps[1].logbook.correct(opened, { ...opened, text: 'Porpoises' });
  await exchange(apps[1], apps[0]);
  apps[0].logbook.correct(opened, { ...opened, sogKn: 4 });
  expect(apps[0].logbook.state.getState().items).toMatchObject([{ text: 'Porpoises', sogKn: 4 }]);
});

test("a stamp at the calendar's end freezes nothing", async () => {
  const { apps, put, onServer } = await sharing();
  const [stored] = await onServer('route');
  await put({
    ...stored,
    updatedAt: '9999-12-31T23:59:59.999Z',
    data: { ...stored.data, name: 'Frozen' },
  });
  await exchange(...apps);
  edit(apps[0], { name: 'Hurst' });
  await exchange(...apps);
  expect(apps[1].routeNames()).toEqual(['Hurst']);
});

test('entering the same key again keeps the later edits of the vessel', async () => {
  const { apps, key, apart } = await sharing();
  const [desk, helm] = apps;
  await helm.sync.stopHere();
  helm.ownVessel.save({ ...vesselOf(helm), name: 'Petrel', personsOnBoard: 4 });
  apart();
  desk.ownVessel.save({ ...vesselOf(desk), callSign: 'MABC7' });
  await exchange(desk);
  await helm.sync.join(key);
  await exchange(helm, desk);
  for (const app of apps) {
    expect(vesselOf(app)).toMatchObject({ name: 'Petrel', personsOnBoard: 4, callSign: 'MABC7' });
  }
});

test("a newer app's fields outlast a restart and an edit, also inside a waypoint", async () => {
  const { apps, put, onServer } = await sharing([0]);
  const [{ data, ...stamp }] = await onServer('route');
  const waypoints = [data.waypoints[0], { ...data.waypoints[1], draughtM: 2 }];
  await put({
    ...stamp,
    updatedAt: isoTime(START + 1000),
    data: { ...data, waypoints, colour: 'red' },
  });
  await exchange(apps[0]);
  await apps[0].disk.flush();

  const app = await apps[0].kill();
  const known = routeOf(app).waypoints.map(({ id, name, lat, lon }) => ({ id, name, lat, lon }));
  app.routes.save({ id: stamp.id, name: 'Hurst', waypoints: [ADDED, ...known] });
  await exchange(app);
  expect((await onServer('route'))[0].data).toMatchObject({ name: 'Hurst', colour: 'red' });
  expect((await onServer('route'))[0].data.waypoints).toEqual([ADDED, ...waypoints]);
});

describe('a deleted record', () => {
  test('can be restored for a moment, on all devices', async () => {
    const { apps } = await sharing();
    const { id } = routeOf(apps[0]);
    apps[0].routes.remove(id);
    await exchange(...apps);
    await apps[0].idle(10);
    apps[0].routes.restore(id);
    await exchange(...apps);
    expect(apps[1].routeNames()).toEqual(['Needles']);
  });

  test('then loses its contents everywhere, and a trip takes its log with it', async () => {
    const { apps, onServer } = await sharing();
    const trip = makeTrip(apps[0]);
    await exchange(...apps);
    expect(allText(apps[1])).toMatch(/Needles[^]*Dolphins|Dolphins[^]*Needles/);
    apps[0].routes.remove(routeOf(apps[0]).id);
    apps[0].trips.remove(trip.id);
    await apps[0].disk.flush();

    apps[0] = await apps[0].kill();
    for (const app of apps) await app.idle(160);
    for (const app of apps) {
      expect(allText(app)).not.toMatch(/Needles|Dolphins/);
      expect(app.logbook.state.getState().items).toEqual([]);
      expect(app.syncState()).toMatchObject({ waitingCount: 0, setAsideCount: 0 });
    }
    for (const kind of ['route', 'track', 'trackPart', 'logEntry']) {
      expect(await onServer(kind)).toMatchObject([{ deleted: true, data: null }]);
    }
  });
});

test('a join that was discarded does not turn sync on when the server answers', async () => {
  const { server, key } = await sharing([0]);
  const phone = await aboard(server, { now: START + HOUR_MS });
  const discard = new AbortController();
  phone.link.carry = (send) => send().finally(() => discard.abort());
  expect(await phone.sync.join(key, discard.signal)).toBe('cancelled');
  expect([phone.syncState().status.phase, phone.routeNames()]).toEqual(['off', []]);
});

test('a server that hangs is not "Up to date"', async () => {
  const [app] = (await sharing([0])).apps;
  app.link.carry = () => new Promise(() => {});
  await app.idle(21);
  expect(app.syncState().status).toEqual({ phase: 'waiting', reason: 'unreachable' });
});
