import { FIRST_CURSOR } from '../../contract/sync';
import { createMemorySyncBackend } from '../../dev/headless/syncBackend';
import { failingBackend } from '../../src/lib/backend';
import { launch, settle } from '../fakes/app';
import { fakeDevice } from '../fakes/device';
import { LEG, makeTrip } from '../fakes/fleet';

const [OLD, NEW] = ['https://old.example', 'https://new.example'];
const PAUSED = { phase: 'paused', reason: 'otherServer' };
let servers;

function serverAt(address) {
  const server = { ...createMemorySyncBackend(), address };
  const calls = ['register', 'push', 'pull', 'erase'].map((name) => jest.spyOn(server, name));
  return Object.assign(server, { keyedCalls: () => calls.flatMap(({ mock }) => mock.calls) });
}

beforeEach(() => {
  servers = { '': failingBackend('noServer'), [OLD]: serverAt(OLD), [NEW]: serverAt(NEW) };
});

/** A build with that address, installed over an earlier one if there is one. */
async function build(address, earlier) {
  await earlier?.disk.flush();
  const { files, secrets } = earlier?.device ?? fakeDevice();
  const app = await launch({
    ...fakeDevice({ texts: new Map(files.texts), keychain: { ...secrets.keychain } }),
    backend: servers[address],
    servers: { at: (chosen) => servers[chosen], plainHttp: 'any' },
  });
  await app.sync.retry();
  return { ...app, status: () => app.sync.state.getState().status };
}

async function syncing() {
  const app = await build(OLD);
  app.saveRoute(LEG, 'Before');
  await app.sync.createKey();
  await app.sync.retry();
  return { ...app, key: app.sync.state.getState().key };
}

const routeNames = (app) =>
  app.routes.state
    .getState()
    .items.map(({ name }) => name)
    .sort();

test('an entered address is asked at once for tides, wind and charts, and is kept', async () => {
  const place = { lat: 50, lon: -1 };
  const charts = { version: '7', charts: [] };
  servers[NEW].charts = async () => ({ ok: true, value: charts });
  servers[NEW].tides = async () => ({ ok: false, problem: 'noStation' });
  servers[NEW].wind = async () => ({ ok: false, problem: 'noForecast' });
  const app = await build('');
  async function problems() {
    app.tides.want(place);
    const wind = await app.wind.ensure([-2, 49, 0, 51]);
    return [Object.values(app.tides.attempts.getState())[0].problem, wind];
  }
  expect(await problems()).toEqual(['noServer', 'noServer']);

  app.server.choose(NEW);
  expect(await problems()).toEqual(['noStation', 'noForecast']);
  expect(app.serverCharts.state.getState()).toEqual(charts);
  expect(app.serverCharts.template('base', '7')).toBe(`${NEW}/charts/base/{z}/{x}/{y}?v=7`);
  expect((await build(OLD, app)).server.current().address).toBe(NEW);
});

test('a late answer from the old server does not stand for the new one', async () => {
  const app = await build(OLD);
  const late = settle();
  servers[OLD].charts = () =>
    late.then(() => ({ ok: true, value: { version: 'old', charts: [] } }));
  servers[OLD].tides = () => late.then(() => ({ ok: false, problem: 'down' }));
  void app.serverCharts.refresh();
  app.tides.want({ lat: 50, lon: -1 });
  app.server.choose(NEW);
  await late;
  await settle();
  expect(app.serverCharts.state.getState().version).toBe('');
  expect(app.tides.attempts.getState()).toEqual({});
});

test('no edit, retry or restart sends the key to a changed address, and going back resumes', async () => {
  const app = await syncing();
  app.server.choose(NEW);
  app.saveRoute(LEG, 'Meanwhile');
  app.wait(120);
  await app.sync.retry();
  await app.sync.registerAgain();
  const restarted = await build(OLD, app);
  expect([app.status(), restarted.status()]).toEqual([PAUSED, PAUSED]);

  restarted.server.choose(OLD);
  await settle();
  expect(restarted.sync.state.getState()).toMatchObject({
    status: { phase: 'inSync' },
    waitingCount: 0,
  });
  expect(restarted.settings.state.getState().serverAddress).toBeNull();
  expect(servers[NEW].keyedCalls()).toEqual([]);
});

test.each([
  ['an exchange', 'pull', ({ sync }) => sync.retry()],
  ['creating a key', 'register', ({ sync }) => sync.createKey()],
  ['entering a key', 'push', ({ sync, key }) => sync.join(key)],
])('%s that is under way stays with its server', async (_, call, act) => {
  const app = await syncing();
  servers[OLD][call].mockImplementationOnce(async () => {
    app.saveRoute(LEG);
    app.server.choose(NEW);
    return { ok: true, value: { cursor: FIRST_CURSOR, records: [], more: true } };
  });
  await act(app);
  await settle();
  expect(app.status()).toEqual(PAUSED);
  expect(servers[NEW].keyedCalls()).toEqual([]);
});

test('a key of release 1.0 goes on syncing, but not with the default of a later build', async () => {
  const released = await syncing();
  released.device.secrets.keychain.key = released.key;
  const upgraded = await build(OLD, released);
  expect(upgraded.status()).toEqual({ phase: 'inSync' });

  expect((await build(NEW, upgraded)).status()).toEqual(PAUSED);
  expect(servers[NEW].keyedCalls()).toEqual([]);
});

test('erasing reaches the server that has the copy', async () => {
  const app = await syncing();
  app.server.choose(NEW);
  expect(await app.sync.eraseServerCopy()).toBeNull();
  expect(servers[OLD].erase).toHaveBeenCalledWith(app.key);
  expect(servers[NEW].keyedCalls()).toEqual([]);
});

test('once the skipper agrees, the new server and both devices get everything', async () => {
  const tablet = await syncing();
  const trip = makeTrip({ ...tablet, savedTrips: () => tablet.trips.state.getState().saved });
  await tablet.sync.retry();
  const phone = await build(NEW);
  await servers[NEW].register(tablet.key);
  await phone.sync.join(tablet.key);
  phone.saveRoute(LEG, 'Elsewhere');
  await phone.sync.retry();

  tablet.server.choose(NEW);
  const oldCalls = servers[OLD].keyedCalls().length;
  expect(await tablet.sync.moveKey()).toBeNull();
  const restarted = await build(OLD, tablet);
  await phone.sync.retry();

  for (const app of [restarted, phone]) expect(routeNames(app)).toEqual(['Before', 'Elsewhere']);
  expect(await phone.trips.readLine(trip)).toEqual(await tablet.trips.readLine(trip));
  expect(phone.logbook.state.getState().items).toHaveLength(
    tablet.logbook.state.getState().items.length,
  );
  expect(servers[OLD].keyedCalls()).toHaveLength(oldCalls);
});

test.each([
  [
    'unreachable',
    () => servers[NEW].register.mockResolvedValue({ ok: false, problem: 'unreachable' }),
  ],
  [
    'storage',
    ({ secrets }) => jest.spyOn(secrets, 'writeKey').mockRejectedValue(new Error('Full')),
  ],
])('a move that fails as %s leaves the key with its server', async (problem, spoil) => {
  const app = await syncing();
  app.server.choose(NEW);
  spoil(app.device);
  expect(await app.sync.moveKey()).toBe(problem);
  expect(app.status()).toEqual(PAUSED);
  app.server.choose(OLD);
  await app.sync.retry();
  expect(app.sync.state.getState()).toMatchObject({ key: app.key, status: { phase: 'inSync' } });
});
