import { FIRST_CURSOR } from '../../contract/sync';
import { createMemorySyncBackend } from '../../dev/headless/syncBackend';
import { launch } from './app';
import { fakeDevice, START } from './device';

const UNREACHABLE = { ok: false, problem: 'unreachable' };

export const LEG = [
  [50, -1],
  [50.1, -1],
];

/** The real services behind a link that the test can cut, or bend with `link.carry`. */
export async function aboard(server, options = {}) {
  const link = { offline: false, calls: [], carry: (send) => send() };
  const backend = { ...server };
  for (const name of ['register', 'push', 'pull', 'erase']) {
    backend[name] = async (...args) => {
      link.calls.push({ name, args, at: device.clock.monotonic() });
      return link.offline ? UNREACHABLE : link.carry(() => server[name](...args), name, args);
    };
  }
  const device = { ...fakeDevice(options), backend };
  /** Writes fail on the paths that `full` accepts. */
  const storage = { full: () => false };
  for (const name of ['write', 'append']) {
    const write = device.files[name];
    device.files[name] = (path, text) =>
      storage.full(path) ? Promise.reject(new Error('No space left')) : write(path, text);
  }
  const app = await launch(device);

  return {
    ...app,
    link,
    storage,
    syncState: app.sync.state.getState,
    routeNames: () =>
      app.routes.state
        .getState()
        .items.map(({ name }) => name)
        .sort(),
    savedTrips: () => app.trips.state.getState().saved,
    /** Time passes, and sync is left to itself. */
    async idle(seconds) {
      for (let second = 0; second < seconds; second++) {
        app.wait(1);
        for (let turn = 0; turn < 5; turn++) await device.clock.nextTurn();
      }
    },
    /** Dies this instant, and starts again with what had reached the disk. */
    kill(change = () => {}) {
      link.offline = true;
      const texts = new Map(device.files.texts);
      change(texts);
      const keychain = { ...device.secrets.keychain };
      return aboard(server, { texts, keychain, now: device.clock.now() });
    },
  };
}

/** Devices under one key, each with its clock that far off. */
export async function fleet(clockErrorsMs = [0, 0], server = createMemorySyncBackend()) {
  const apps = await Promise.all(clockErrorsMs.map((ms) => aboard(server, { now: START + ms })));
  await apps[0].sync.createKey();
  const { key } = apps[0].syncState();
  for (const app of apps.slice(1)) await app.sync.join(key);
  await exchange(...apps);

  return {
    apps,
    server,
    key,
    put: (...records) => server.push(key, records, FIRST_CURSOR),
    async onServer(kind) {
      const records = [];
      for (let page = { cursor: FIRST_CURSOR, more: true }; page.more;) {
        page = (await server.pull(key, page.cursor, FIRST_CURSOR)).value;
        records.push(...page.records);
      }
      return records.filter((record) => record.kind === kind);
    },
  };
}

export async function exchange(...apps) {
  for (const app of apps) await app.sync.retry();
}

/** A `link.carry` that delivers each push, but not its reply. */
export async function losingReplies(send, name) {
  const answer = await send();
  return name === 'push' ? UNREACHABLE : answer;
}

/** A `link.carry` that breaks after some calls. */
export function breakingAfter(calls) {
  return (send) => (calls-- > 0 ? send() : UNREACHABLE);
}

/** A short trip with one log entry. */
export function makeTrip(app) {
  const { id } = app.recorder.start();
  app.sail(20, { lat: 50, lon: -1, sogKn: 6, cogDeg: 90 });
  app.logbook.add({ type: 'custom' }, 'Dolphins');
  app.recorder.stop();
  return app.savedTrips().find((trip) => trip.id === id);
}
