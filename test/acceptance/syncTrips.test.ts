import { MAX_SYNC_REQUEST_BYTES } from '../../contract/sync';
import { createMemorySyncBackend } from '../../dev/headless/syncBackend';
import { HOUR_MS, isoTime } from '../../src/lib/measures';
import { openStores } from '../../src/store/openStores';
import { createPointWriter } from '../../src/store/trackPoints';
import { fakeDevice, START } from '../fakes/device';
import { aboard, breakingAfter, exchange, fleet, LEG, makeTrip } from '../fakes/fleet';

const pointsOf = (app) =>
  [...app.device.files.texts]
    .filter(([path]) => path.startsWith('tracks/'))
    .map(([path, text]) => path + text.slice(text.indexOf('\n')))
    .sort();

async function afterPassage(server, pointCount) {
  const device = fakeDevice();
  const { disk, tracks } = await openStores(device);
  const writer = createPointWriter(disk, 'ocean', 0);
  for (let n = 0; n < pointCount; n++) {
    writer.write([START + n * 5000, 40 + n / 70_001, -9 - n / 30_001, Math.PI, Math.E, 0]);
  }
  const totals = { distanceNm: 900, durationMs: null, engineMs: null, outline: [] };
  tracks.save({
    id: 'ocean',
    name: 'Ocean',
    status: 'saved',
    startedAt: isoTime(START),
    endedAt: isoTime(START),
    summary: { ...totals, pointCount, partCount: writer.partCount() },
  });
  await disk.flush();
  return aboard(server, { texts: device.files.texts });
}

test('a running track stays on its device, and leaves with its log once it is saved', async () => {
  const {
    apps: [helm, desk],
  } = await fleet();
  helm.logbook.add({ type: 'custom' }, 'Cast off');
  helm.sail(30, { sogKn: 6, cogDeg: 90 });
  await exchange(helm);
  expect(helm.link.calls.filter(({ name }) => name === 'push')).toEqual([]);

  helm.recorder.stop();
  await exchange(helm, desk);
  expect(desk.savedTrips()).toEqual(helm.savedTrips());
  expect(desk.logbook.state.getState().items).toMatchObject([{ text: 'Cast off' }]);
  expect(pointsOf(desk)).toEqual(pointsOf(helm));
});

test('a long track travels in parts, shows only when whole, and is not sent again', async () => {
  const {
    apps: [desk],
    server,
    key,
    onServer,
  } = await fleet([0]);
  const helm = await afterPassage(server, 60_000);
  expect(pointsOf(helm).join().length).toBeGreaterThan(MAX_SYNC_REQUEST_BYTES);
  helm.link.carry = breakingAfter(8);
  await helm.sync.join(key);
  await exchange(helm, desk);
  expect(await onServer('trackPart')).not.toEqual([]);
  expect(desk.savedTrips()).toEqual([]);
  expect(desk.syncState().setAsideCount).toBe(0);
  expect(helm.syncState().waitingCount).toBe(1);

  helm.link.carry = (send) => send();
  const restarted = await desk.kill();
  await exchange(helm, restarted);
  expect(restarted.savedTrips()).toHaveLength(1);
  expect(pointsOf(restarted)).toEqual(pointsOf(helm));

  helm.trips.rename('ocean', 'Biscay');
  await exchange(helm);
  const sent = helm.link.calls.filter(({ name }) => name === 'push').flatMap(({ args }) => args[1]);
  expect(sent.filter(({ kind }) => kind === 'trackPart')).toHaveLength(30);
});

test('a trip that overfills the quota holds up nothing else, and deleting it ends the wait', async () => {
  const {
    apps: [desk],
    server,
    key,
  } = await fleet([0], createMemorySyncBackend(300_000));
  const helm = await afterPassage(server, 8000);
  await helm.sync.join(key);
  await exchange(helm);
  expect(helm.syncState().status).toEqual({ phase: 'waiting', reason: 'quotaFull' });
  helm.saveRoute(LEG, 'Needles');
  await helm.idle(1);
  await exchange(desk);
  expect(desk.routeNames()).toEqual(['Needles']);

  helm.trips.remove('ocean');
  await helm.idle(2);
  expect(helm.syncState()).toMatchObject({ status: { phase: 'inSync' }, waitingCount: 0 });
});

describe('a deleted trip', () => {
  let helm, desk, onServer, trip, points;

  async function hoursLater(app) {
    app.device.clock.skip(2 * HOUR_MS);
    await app.idle(1);
  }

  beforeEach(async () => {
    ({
      apps: [helm, desk],
      onServer,
    } = await fleet([0, HOUR_MS]));
    trip = makeTrip(helm);
    await exchange(helm, desk);
    points = pointsOf(helm);
    helm.trips.remove(trip.id);
  });

  test('is freed on the server, and an undo fills it again everywhere', async () => {
    await exchange(helm, desk);
    expect(await onServer('trackPart')).toMatchObject([{ deleted: true, data: null }]);
    await hoursLater(desk);
    expect(pointsOf(desk)).toEqual([]);

    helm.trips.restore(trip.id);
    await exchange(helm, desk);
    expect(desk.savedTrips()).toHaveLength(1);
    expect(pointsOf(desk)).toEqual(points);
  });

  test.each([
    ['online', false],
    ['offline', true],
  ])('that was erased %s comes back whole with a later edit elsewhere', async (_, offline) => {
    helm.link.offline = offline;
    await hoursLater(helm);
    expect(pointsOf(helm)).toEqual([]);

    helm.link.offline = false;
    desk.trips.rename(trip.id, 'Keep this');
    await exchange(desk, helm);
    expect(helm.savedTrips()).toMatchObject([{ name: 'Keep this' }]);
    expect(pointsOf(helm)).toEqual(points);
  });
});
