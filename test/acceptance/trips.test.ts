import { tripOverlay } from '../../src/map/overlays/track';
import { launch, settle } from '../fakes/app';
import { fakeDevice } from '../fakes/device';
import { readGpx } from '../readGpx';

const saved = (app) => app.trips.state.getState().saved;
async function exported(app) {
  await app.gpxExport.send('Trip', { tracks: [saved(app)[0]] });
  return readGpx(app.device.share.sent.at(-1).content);
}
const MOTOR_BOAT = {
  name: 'Tern',
  type: 'motor',
  callSign: null,
  mmsi: null,
  personsOnBoard: null,
  fuel: null,
};

test('a saved trip carries its totals and outline', async () => {
  const app = await launch();
  app.fuel.setEngine(true);
  app.sail(600, { sogKn: 6, cogDeg: 0 });
  app.fuel.setEngine(false);
  app.sail(1200, { cogDeg: 90 });
  app.recorder.stop();
  const [{ summary }] = saved(await app.restart());
  expect(summary).toMatchObject({
    distanceNm: expect.closeTo(3, 1),
    durationMs: 1_800_000,
    engineMs: 600_000,
    pointCount: (await exported(app)).segments[0].length,
    partCount: 1,
  });
  expect(summary.outline[0].length).toBeLessThan(10);
});

describe('engine hours', () => {
  test('count a motor boat’s speed and its switch, but not twice', async () => {
    const app = await launch();
    app.ownVessel.save(MOTOR_BOAT);
    const track = app.recorder.start();
    app.sail(300, { sogKn: 1, cogDeg: 0 });
    app.sail(300, { sogKn: 12 });
    app.fuel.setEngine(true);
    app.sail(300);
    app.sail(300, { sogKn: 0 });
    expect(app.recorder.totals(track).engineMs / 60_000).toBeCloseTo(15, 1);
  });

  test('do not carry a speed across hours of sleep', async () => {
    const app = await launch();
    app.ownVessel.save(MOTOR_BOAT);
    const track = app.recorder.start();
    app.sail(60, { sogKn: 12, cogDeg: 0 });
    app.device.clock.skip(7_200_000);
    app.sail(60, { sogKn: 0 });
    expect(app.recorder.totals(track).engineMs / 60_000).toBeCloseTo(1, 1);
  });

  test('follow the switch through a restart, and begin anew with each track', async () => {
    const first = await launch();
    first.fuel.setEngine(true);
    first.wait(65);
    const app = await first.restart(35);
    app.recorder.stop();
    app.wait(500);
    app.recorder.start();
    app.wait(20);
    app.recorder.stop();
    expect(saved(app).map(({ summary }) => summary.engineMs)).toEqual([20_000, 100_000]);
  });
});

test('a save that a kill cuts short is finished at the next launch', async () => {
  let app = await launch();
  app.recorder.start();
  app.sail(600, { sogKn: 6, cogDeg: 0 });
  const boat = app.position.liveFix();
  app = await app.restart();
  app.sail(600, boat);
  await app.disk.flush();

  const slow = fakeDevice({ texts: app.device.files.texts, now: app.clock.now() });
  const { read } = slow.files;
  slow.files.read = (path) => (path.endsWith('/0.jsonl') ? new Promise(() => {}) : read(path));
  const killed = await launch(slow);
  killed.recorder.stop();
  await settle();
  expect(saved(killed)[0].summary.distanceNm).toBeNull();

  app = await launch(
    fakeDevice({ texts: new Map(slow.files.texts), now: app.clock.now() + 60_000 }),
  );
  await settle();
  expect(saved(app)[0].summary).toMatchObject({
    distanceNm: expect.closeTo(2, 1),
    durationMs: 1_201_000,
  });
});

test('GPX has UTC times, and a new segment only after a gap of over five minutes', async () => {
  let app = await launch();
  app.recorder.start();
  app.fix();
  app.wait(300);
  app.fix();
  app.wait(301);
  app.fix();
  app = await app.restart(59);
  app.fix();
  app = await app.restart(600);
  app.fix();
  app.recorder.stop();
  const { segments } = await exported(app);
  expect(segments.map((points) => points.map(({ time }) => time.slice(11)))).toEqual([
    ['10:15:00.000Z', '10:20:00.000Z'],
    ['10:25:01.000Z', '10:26:00.000Z'],
    ['10:36:00.000Z'],
  ]);
  expect(await app.trips.readLine(saved(app)[0])).toHaveLength(3);
});

test('a track across 180° is kept and drawn whole', async () => {
  const app = await launch();
  app.recorder.start();
  app.sail(1200, { lat: -17, lon: 179.98, sogKn: 6, cogDeg: 90 });
  app.recorder.stop();
  const [trip] = saved(app);
  expect(trip.summary.distanceNm).toBeCloseTo(2, 1);
  expect((await exported(app)).segments).toHaveLength(1);
  const [{ geometry }] = tripOverlay(await app.trips.readLine(trip), 'sailed').features;
  expect(geometry.coordinates[0][0]).toBe(179.98);
  expect(geometry.coordinates.at(-1)[0]).toBeCloseTo(180.015, 2);
});

test('a deleted trip can be restored whole; an hour later its points are erased', async () => {
  const app = await launch();
  const { id } = app.recorder.start();
  app.sail(60);
  app.recorder.stop();
  app.trips.remove(id);
  const soon = await app.restart(60);
  await settle();
  soon.trips.restore(id);
  expect((await exported(soon)).segments[0]).toHaveLength(7);

  app.device.files.texts.set(`tracks/${id}/0.jsonl.bak`, 'damaged');
  const later = await app.restart(3601);
  app.wait(7200);
  await settle();
  expect([later.filesIn('tracks'), app.filesIn('tracks')]).toEqual([[], []]);
});
