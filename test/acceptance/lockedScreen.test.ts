import { sentence } from '../../dev/simulator/sentences';
import { launch, settle } from '../fakes/app';
import { fakeDevice } from '../fakes/device';
import { launchWithGateway, MILE } from '../fakes/watch';

const DEPTH = sentence('$SDDPT,12.0,0.0');

/** A fix each second, and no timer. */
function lieLocked(app, seconds, change = {}) {
  for (let second = 0; second < seconds; second++) {
    app.device.clock.skip(1000);
    app.fix(change);
  }
}

const warning = (app) => app.device.notifications.coming.get('watchStopped');

describe('with no view mounted and no timer firing, fixes alone raise', () => {
  async function locked(launchApp) {
    const app = await launchApp();
    const show = jest.spyOn(app.device.notifications, 'show');
    app.fix();
    return { app, notified: () => show.mock.calls.map(([id, , tone]) => [id, tone]) };
  }

  test('the anchor alarm, which notifies again until it is acknowledged', async () => {
    const { app, notified } = await locked(launch);
    app.anchor.start();
    lieLocked(app, 60);
    expect(notified()).toEqual([]);
    lieLocked(app, 2, { lat: 0.05 * MILE });
    expect(app.device.sound.repeating).toBe('anchor');
    expect(notified()).toEqual([['anchor', 'anchor']]);
    lieLocked(app, 30);
    app.acknowledgeAll();
    lieLocked(app, 60);
    expect(notified()).toHaveLength(3);
  });

  test('the collision alarm, as the boat gathers way towards a ship', async () => {
    const { app, notified } = await locked(launchWithGateway);
    app.hear({ mmsi: '235000002', lat: MILE, lon: 0, sogKn: 0, cogDeg: null });
    lieLocked(app, 2);
    expect(notified()).toEqual([]);
    lieLocked(app, 6, { sogKn: 6, cogDeg: 0 });
    expect(app.device.sound.repeating).toBe('collision');
    expect(notified()).toEqual([['collision-235000002', 'collision']]);
  });

  test('the gateway alarm, and the next attempt to connect', async () => {
    const { app, notified } = await locked(launchWithGateway);
    app.send(DEPTH);
    lieLocked(app, 10);
    expect(app.device.sound.started).toEqual(['warning']);
    expect(notified()).toEqual([['gatewayLost', 'warning']]);
    expect(app.device.gateway.sockets.map(({ open }) => open)).toEqual([false, true]);
  });
});

const DUTIES = {
  route: [
    (app) =>
      app.helm.activate(
        app.saveRoute([
          [0, 0],
          [1, 0],
        ]),
      ),
    (app) => app.helm.stop(),
  ],
  track: [(app) => app.recorder.start(), (app) => app.recorder.stop()],
  'anchor watch': [(app) => app.anchor.start(), (app) => app.anchor.end()],
  MOB: [(app) => app.mob.start(app.mob.pinpoint()), (app) => app.mob.end()],
  gateway: [true, false].map((gatewayOn) => (app) => app.settings.update({ gatewayOn })),
};

test.each(Object.keys(DUTIES))('the %s alone keeps the watch, across a restart', async (name) => {
  const [begin, end] = DUTIES[name];
  const isTrack = name === 'track';
  const first = await launch();
  first.fix();
  expect([first.device.position.background.text, warning(first)]).toEqual([null, undefined]);
  begin(first);
  if (!isTrack) first.recorder.stop();
  expect(warning(first).title).toBe('Alarm monitoring has stopped');

  const app = await first.restart();
  expect(app.device.position.background.text.title).toBe('Alidade is keeping watch');
  app.fix();
  expect(warning(app)).toBeDefined();
  app.wait(30);
  expect(app.raised.some(({ kind }) => kind === 'positionLost')).toBe(!isTrack);

  end(app);
  app.recorder.stop();
  expect([app.device.position.background.text, warning(app)]).toEqual([null, undefined]);
});

test('fixes keep the warning about a minute ahead, with a few calls a minute', async () => {
  const app = await launch();
  const warnAfter = jest.spyOn(app.device.notifications, 'warnAfter');
  const secondsAhead = () => (warning(app).dueAt - app.clock.now()) / 1000;
  app.recorder.start();
  const ahead = Array.from({ length: 120 }, () => {
    lieLocked(app, 1);
    return secondsAhead();
  });
  expect([Math.min(...ahead), Math.max(...ahead)]).toEqual([56, 70]);
  expect(warnAfter).toHaveBeenCalledTimes(8);
  app.wait(70);
  expect(secondsAhead()).toBeLessThanOrEqual(0);
});

test('both texts follow a change of language', async () => {
  const app = await launch();
  app.fix();
  app.anchor.start();
  app.settings.update({ language: 'fr' });
  expect(app.device.position.background.text.title).toBe('Alidade assure la veille');
  expect(warning(app).title).toBe('Surveillance interrompue');
});

test('a permission is asked for when first needed, and after a refusal the settings open', async () => {
  const device = fakeDevice();
  const { position, notifications } = device;
  position.request = jest.fn(async () => position.setAccess('denied'));
  position.openSettings = jest.fn();
  notifications.request = jest.fn(async () => notifications.setAccess('granted'));
  const { backgroundMode, recorder } = await launch(device);
  const limits = () => backgroundMode.state.getState().limits;
  position.setAccess('unasked');
  position.background.setLimit('location');
  notifications.setAccess('unasked');
  await settle();
  expect(limits()).toEqual([]);
  expect(position.request).not.toHaveBeenCalled();

  recorder.start();
  expect(limits()).toEqual(['location', 'notifications']);
  await settle();
  expect(limits()).toEqual(['location']);

  backgroundMode.lift('location');
  await settle();
  expect(position.request).toHaveBeenCalledTimes(1);
  expect(position.openSettings).toHaveBeenCalledTimes(1);
  position.background.setLimit(null);
  expect(limits()).toEqual([]);
});

test('a browser shows no banner, as no permission would help it', async () => {
  const device = fakeDevice();
  device.position.background = null;
  const { backgroundMode, recorder } = await launch(device);
  device.notifications.setAccess('denied');
  recorder.start();
  expect([backgroundMode.worksLocked, backgroundMode.state.getState().limits]).toEqual([false, []]);
});
