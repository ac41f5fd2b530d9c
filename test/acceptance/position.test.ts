import { gga, rmc } from '../../dev/simulator/sentences';
import { readPart } from '../../src/store/trackPoints';
import { launch } from '../fakes/app';
import { launchWithGateway } from '../fakes/watch';

const SOLENT = { lat: 50.75, lon: -1.4, sogKn: 6, cogDeg: 240 };
const positionOf = (app) => app.position.state.getState();

test('a void fix changes nothing and writes no track point', async () => {
  const app = await launchWithGateway();
  const track = app.recorder.start();
  app.send(rmc(SOLENT));
  app.wait(12);
  app.send(rmc({ lat: 0, lon: 0, sogKn: 0, cogDeg: 0, valid: false }));
  expect(positionOf(app).fix).toMatchObject(SOLENT);
  expect(await readPart(app.disk, track.id, 0)).toHaveLength(1);
});

test('a gateway fix has the device’s time, and an accuracy of five times its HDOP', async () => {
  const app = await launchWithGateway();
  app.send(gga({ ...SOLENT, hdop: 1.2 }) + rmc(SOLENT));
  expect(positionOf(app).fix).toMatchObject({
    t: app.clock.now(),
    accuracyM: 6,
    source: 'gateway',
  });
});

test('the gateway leads while it is fresh, and the device takes over without a blank', async () => {
  const app = await launchWithGateway();
  const stale = jest.fn();
  app.position.onStale(stale);
  app.send(rmc({ ...SOLENT, t: app.clock.now() }));
  app.sail(9, SOLENT);
  expect(positionOf(app).fix.source).toBe('gateway');
  app.sail(1);
  expect(positionOf(app).fix).toMatchObject({ source: 'device', t: app.clock.now() });
  app.send(rmc({ ...SOLENT, t: app.clock.now() }));
  expect(positionOf(app).fix.source).toBe('gateway');
  expect(stale).not.toHaveBeenCalled();
});

test('after 10 s the figures go, and after 30 s an alarm repeats until acknowledged', async () => {
  const app = await launch();
  app.fix();
  app.helm.activate(
    app.saveRoute([
      [0, 0],
      [0, 1],
    ]),
  );
  app.wait(9);
  expect(app.helm.state.getState().guidance).not.toBeNull();
  app.wait(1);
  expect(positionOf(app)).toMatchObject({ live: false, fix: { lat: 0 } });
  expect(app.helm.state.getState().guidance).toBeNull();
  app.wait(19);
  expect(app.raised).toEqual([]);
  app.wait(300);
  app.fix();
  expect(app.raised).toEqual([{ kind: 'positionLost' }]);
  expect(app.device.sound.repeating).toBe('warning');
  app.acknowledgeAll();
  expect(app.shownAlarms()).toEqual([]);
});

test('no alarm sounds if nothing depends on the fixes, or none had come', async () => {
  const app = await launch();
  app.fix();
  app.wait(60);
  app.helm.activate(
    app.saveRoute([
      [0, 0],
      [0, 1],
    ]),
  );
  app.wait(60);
  expect(app.raised).toEqual([]);
});

test('fixes that do not come back after a restart count as lost', async () => {
  const first = await launch();
  first.helm.activate(
    first.saveRoute([
      [0, 0],
      [0, 1],
    ]),
  );
  first.sail(40, SOLENT);
  const app = await first.restart();
  expect(positionOf(app)).toMatchObject({ live: false, fix: { sogKn: 6 } });
  app.wait(30);
  expect(app.raised).toEqual([{ kind: 'positionLost' }]);
});

test('a cached reading is the last known position, not a live one', async () => {
  const app = await launch();
  app.device.position.deliver({ ...SOLENT, accuracyM: 5 }, 60_000);
  expect(positionOf(app)).toMatchObject({ live: false, fix: { t: app.clock.now() - 60_000 } });
});
