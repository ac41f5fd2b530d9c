import { groupSyncKey, makeSyncKey, SYNC_KEY_LENGTH } from '../../contract/sync';
import { HOUR_MS, isoTime } from '../../src/lib/measures';
import { launch } from '../fakes/app';
import { fakeDevice, START } from '../fakes/device';
import { aboard, exchange, fleet, LEG } from '../fakes/fleet';

const BOAT = {
  name: 'Tern',
  type: 'sail',
  callSign: null,
  mmsi: null,
  personsOnBoard: null,
  fuel: null,
};
const vesselOf = (app) => app.fuel.state.getState().vessel;

test('nothing is sent while sync is off, and a mistyped key does not turn it on', async () => {
  const app = await aboard((await fleet([0])).server);
  app.saveRoute(LEG);
  await app.idle(20);
  expect(app.link.calls).toEqual([]);

  const stranger = makeSyncKey(app.device.secrets.randomBytes(SYNC_KEY_LENGTH));
  expect(await app.sync.join('hello')).toBe('notAKey');
  expect(await app.sync.join(stranger)).toBe('unknownKey');
  expect(app.syncState()).toMatchObject({ status: { phase: 'off' }, key: null });
});

test('an edit leaves within a second, and is pulled within ten', async () => {
  const {
    apps: [desk, helm],
    onServer,
  } = await fleet();
  desk.saveRoute(LEG, 'Needles');
  await desk.idle(1);
  expect(await onServer('route')).toHaveLength(1);
  await helm.idle(10);
  expect(helm.routeNames()).toEqual(['Needles']);
  expect(helm.syncState()).toMatchObject({ status: { phase: 'inSync' }, syncedAt: START + 10_000 });
});

test.each([
  ['another name is replaced', 'My boat', null],
  ['the same name fills the blanks', 'tern', 'MABC7'],
])('joining merges, and a newer vessel of %s', async (_, name, callSign) => {
  const {
    apps: [helm],
    server,
    key,
  } = await fleet([0]);
  helm.ownVessel.save({ ...BOAT, mmsi: '235000001' });
  helm.saveRoute(LEG, 'Needles');
  await exchange(helm);
  const phone = await aboard(server, { now: START + HOUR_MS });
  phone.ownVessel.save({ ...BOAT, name, callSign: 'MABC7' });
  phone.saveRoute(LEG, 'Cowes');

  expect(await phone.sync.join(groupSyncKey(key).toLowerCase())).toBeNull();
  await exchange(phone, helm);
  for (const app of [helm, phone]) {
    expect(app.routeNames()).toEqual(['Cowes', 'Needles']);
    expect(vesselOf(app)).toMatchObject({ name: 'Tern', mmsi: '235000001', callSign });
  }
  phone.ownVessel.save({ ...BOAT, name: 'Petrel' });
  await exchange(phone, helm);
  expect(vesselOf(helm).name).toBe('Petrel');
});

test('joining does not hand the others a first run’s full tank', async () => {
  const {
    apps: [helm],
    server,
    key,
  } = await fleet([0]);
  const fuel = { tankL: 200, displacement: { speedKn: 6, lph: 3 }, planing: null };
  helm.ownVessel.save({ ...BOAT, fuel });
  helm.fuel.setFirstLevel(40);
  await exchange(helm);
  const phone = await aboard(server, { now: START + HOUR_MS });
  phone.ownVessel.save({ ...BOAT, fuel });
  await phone.sync.join(key);
  await exchange(phone);

  phone.ownVessel.save({ ...BOAT, fuel, name: 'Petrel' });
  await exchange(phone, helm);
  expect(helm.fuel.state.getState()).toMatchObject({
    vessel: { name: 'Petrel' },
    tank: { levelL: 40 },
  });
});

test('offline it backs off, and the queue outlives the app', async () => {
  const {
    apps: [desk, helm],
  } = await fleet();
  Object.assign(desk.link, { offline: true, calls: [] });
  desk.saveRoute(LEG, 'Needles');
  await desk.idle(190);
  expect(desk.link.calls.map(({ at }) => at / 1000)).toEqual([1, 3, 7, 15, 31, 63, 123, 183]);
  expect(desk.syncState()).toMatchObject({
    status: { phase: 'waiting', reason: 'unreachable' },
    waitingCount: 1,
  });

  await (await desk.kill()).idle(1);
  await exchange(helm);
  expect(helm.routeNames()).toEqual(['Needles']);
});

test('the app starts on a locked phone, and syncs once the key can be read', async () => {
  const {
    apps: [first],
    server,
    key,
    onServer,
  } = await fleet([0]);
  const device = { ...fakeDevice({ texts: new Map(first.device.files.texts) }), backend: server };
  device.secrets.readKey = () => new Promise(() => {});
  const app = await launch(device);
  app.saveRoute(LEG);
  expect(app.sync.state.getState().status.phase).toBe('starting');

  device.secrets.readKey = async () => key;
  app.wait(5);
  await device.clock.nextTurn();
  expect(await onServer('route')).toHaveLength(1);
});

test('an erased key pauses the other devices, which keep their data and can register again', async () => {
  const {
    apps: [desk, helm],
    onServer,
  } = await fleet();
  desk.saveRoute(LEG, 'Needles');
  await exchange(desk, helm);
  expect(await desk.sync.eraseServerCopy()).toBeNull();
  expect(desk.device.secrets.keychain.key).toBeNull();
  expect(desk.routeNames()).toEqual(['Needles']);

  await helm.idle(10);
  helm.link.calls = [];
  helm.saveRoute(LEG, 'Cowes');
  await helm.idle(90);
  expect(helm.link.calls).toEqual([]);
  expect(helm.syncState()).toMatchObject({
    status: { phase: 'paused', reason: 'unknownKey' },
    waitingCount: 1,
  });

  expect(await helm.sync.registerAgain()).toBeNull();
  await helm.idle(1);
  expect(await onServer('route')).toHaveLength(2);
});

test('an answer that arrives after stopping changes nothing', async () => {
  const {
    apps: [desk, helm],
  } = await fleet();
  desk.saveRoute(LEG);
  await exchange(desk);
  helm.link.carry = (send) => helm.sync.stopHere().then(send);
  await exchange(helm);
  expect(helm.routeNames()).toEqual([]);
  expect((await helm.kill()).syncState().status.phase).toBe('off');
});

test('bad and unknown records are set aside, and a later edit beats them', async () => {
  const {
    apps: [desk, helm],
    put,
  } = await fleet();
  const route = desk.saveRoute(LEG, 'Needles');
  await exchange(desk, helm);
  const later = { updatedAt: isoTime(START + HOUR_MS), deleted: false };
  await put(
    { ...later, kind: 'route', id: route.id, data: { name: 'No waypoints' } },
    { ...later, kind: 'sailPlan', id: 'a', data: {} },
    { ...later, kind: 'mark', id: 'b', data: 7 },
    { ...later, kind: 'trackPart', id: '../routes.0', data: { points: [] } },
    { ...later, kind: 'route', id: 'c', updatedAt: '9999-12-31T23:59:59.999Z', data: route },
  );
  desk.saveRoute(LEG, 'Cowes');
  await exchange(desk, helm);
  await helm.disk.flush();

  const restarted = await helm.kill();
  await restarted.idle(1);
  expect(restarted.routeNames()).toEqual(['Cowes', 'Needles']);
  expect(restarted.syncState().setAsideCount).toBe(5);
  restarted.routes.save({ ...route, name: 'Hurst' });
  await exchange(restarted, desk);
  expect(desk.routeNames()).toEqual(['Cowes', 'Hurst']);
  expect(desk.syncState()).toMatchObject({ status: { phase: 'inSync' }, setAsideCount: 4 });
});

test('a record that the server refuses blocks no other', async () => {
  const {
    apps: [desk, helm],
  } = await fleet();
  desk.link.carry = (send, name, [, records]) =>
    name === 'push' && records.some(({ data }) => data.name === 'B')
      ? { ok: false, problem: 'badRequest' }
      : send();
  const [, refused] = ['A', 'B', 'C', 'D'].map((name) => desk.saveRoute(LEG, name));
  await exchange(desk, helm);
  expect(helm.routeNames()).toEqual(['A', 'C', 'D']);
  expect(desk.syncState()).toMatchObject({ status: { reason: 'badRequest' }, waitingCount: 1 });

  desk.routes.save({ ...refused, name: 'E' });
  await desk.idle(1);
  expect(desk.syncState()).toMatchObject({ status: { phase: 'inSync' }, waitingCount: 0 });
});
