import Sqlite from 'better-sqlite3';

import { createMemorySyncBackend } from '../../dev/headless/syncBackend';
import { createBackend } from '../../src/device/backend';
import { aboard, breakingAfter, exchange, fleet, LEG, makeTrip } from '../fakes/fleet';
import { startServer } from '../startServer';

test('a kill after any single write loses neither a stored edit nor a pulled record', async () => {
  const {
    apps: [desk, helm],
    server,
  } = await fleet();
  desk.saveRoute(LEG, 'Theirs');
  const trip = makeTrip(desk);
  await exchange(desk);
  helm.saveRoute(LEG, 'Ours');
  await helm.disk.flush();

  const moments = [];
  const { files } = helm.device;
  for (const name of ['write', 'append', 'move']) {
    const operation = files[name];
    files[name] = async (...args) => {
      await operation(...args);
      moments.push({ texts: new Map(files.texts), restoreServer: server.backUp() });
    };
  }
  await exchange(helm);
  await helm.disk.flush();
  expect(moments.length).toBeGreaterThan(10);

  for (const { texts, restoreServer } of moments) {
    restoreServer();
    const app = await aboard(server, { texts, keychain: helm.device.secrets.keychain });
    const witness = await aboard(server);
    await witness.sync.join(helm.syncState().key);
    await exchange(app, witness);
    expect([app.routeNames(), witness.routeNames()]).toEqual(Array(2).fill(['Ours', 'Theirs']));
    expect(app.savedTrips()).toEqual([trip]);
    expect(await app.trips.readLine(trip)).toEqual(await desk.trips.readLine(trip));
    expect(app.logbook.state.getState().items).toHaveLength(1);
  }
});

test('on a full disk sync goes on, and the cursor stays behind what was not written', async () => {
  const {
    apps: [desk, helm],
  } = await fleet();
  await helm.disk.flush();
  const ledger = helm.device.files.texts.get('sync.jsonl');
  helm.storage.full = (path) => path.startsWith('routes');
  desk.saveRoute(LEG, 'Theirs');
  helm.saveRoute(LEG, 'Ours');
  await exchange(desk, helm);
  await helm.disk.flush();
  expect(helm.routeNames()).toEqual(['Ours', 'Theirs']);
  expect(helm.device.files.texts.get('sync.jsonl')).toBe(ledger);

  const restarted = await helm.kill();
  await restarted.idle(1);
  expect(restarted.routeNames()).toEqual(['Ours', 'Theirs']);
});

test('a full disk refuses to turn sync on', async () => {
  const app = await aboard(createMemorySyncBackend());
  app.storage.full = () => true;
  expect(await app.sync.createKey()).toBe('storage');
  expect(app.device.secrets.keychain.key).toBeNull();
});

test.each(['routes.jsonl', 'log.jsonl', 'tracks.jsonl', 'sync.jsonl', '/0.jsonl'])(
  'a damaged %s is healed from the server',
  async (name) => {
    const {
      apps: [helm],
    } = await fleet([0]);
    helm.saveRoute(LEG, 'Needles');
    const trip = makeTrip(helm);
    await exchange(helm);
    await helm.disk.flush();

    const app = await helm.kill((texts) => {
      const [path, text] = [...texts].find(([each]) => each.endsWith(name));
      texts.set(path, text.slice(0, -20));
    });
    await app.trips.readLine(trip);
    await app.idle(11);
    expect(app.disk.state.getState().troubles).toHaveLength(1);
    expect(app.routeNames()).toEqual(['Needles']);
    expect(app.savedTrips()).toEqual([trip]);
    expect(app.logbook.state.getState()).toEqual(helm.logbook.state.getState());
    expect(await app.trips.readLine(trip)).toEqual(await helm.trips.readLine(trip));
    expect(app.syncState()).toMatchObject({ status: { phase: 'inSync' }, waitingCount: 0 });
  },
);

describe('after a restore from an older backup', () => {
  const running = [];
  afterAll(() => running.forEach(({ stop }) => stop()));

  async function realServer() {
    const backend = {
      backUp() {
        const image = running[0].db.serialize();
        return () => serve({ db: new Sqlite(image) });
      },
    };
    async function serve(parts) {
      running.push(await startServer(parts));
      return Object.assign(backend, createBackend(running.at(-1).origin));
    }
    return serve();
  }

  test.each([
    ['the stand-in', createMemorySyncBackend],
    ['the real server', realServer],
  ])('the devices pause, and a retry brings back what %s lost', async (_, start) => {
    const {
      apps: [desk, helm],
      server,
      key,
    } = await fleet([0, 0], await start());
    const old = desk.saveRoute(LEG, 'Deleted since');
    await exchange(desk, helm);
    const restore = server.backUp();
    desk.routes.remove(old.id);
    helm.saveRoute(LEG, 'Added since');
    const trip = makeTrip(helm);
    await exchange(desk, helm);

    await restore();
    await exchange(desk, helm);
    for (const app of [desk, helm]) {
      expect(app.syncState().status).toEqual({ phase: 'paused', reason: 'unknownCursor' });
    }
    const phone = await aboard(server);
    await phone.sync.join(key);
    await exchange(desk, helm, desk, phone);
    for (const app of [desk, helm, phone]) {
      expect(app.routeNames()).toEqual(['Added since']);
      expect(app.savedTrips()).toEqual([trip]);
      expect(app.syncState().status.phase).toBe('inSync');
    }
  });

  test('a push that was confirmed but never pulled back is sent again', async () => {
    const {
      apps: [desk],
      server,
      onServer,
    } = await fleet([0]);
    const restore = server.backUp();
    desk.saveRoute(LEG);
    desk.link.carry = breakingAfter(2);
    await exchange(desk);
    expect(await onServer('route')).toHaveLength(1);

    restore();
    desk.link.carry = (send) => send();
    await exchange(desk, desk);
    expect(await onServer('route')).toHaveLength(1);
  });
});
