import { shifted } from '../../src/lib/anchor/swing';
import { goToPlace } from '../../src/lib/route/goTo';
import { launch } from '../fakes/app';

const ORIGIN = { lat: 0, lon: 0 };
const north = (metres) => shifted(ORIGIN, 0, metres);
const kinds = (app) => app.raised.map(({ kind }) => kind);

/** Radius 50 m, accuracy 5 m. */
async function anchored() {
  const app = await launch();
  app.fix(ORIGIN);
  app.anchor.start();
  return app;
}

async function dragging() {
  const app = await anchored();
  app.sail(1, north(80));
  return app;
}

test('one wild fix is silent, and two in a row outside sound the anchor tone', async () => {
  const app = await launch();
  const berth = { lat: 50.7, lon: -1.5 };
  app.fix(berth);
  app.anchor.start();
  app.fix(ORIGIN);
  app.fix(berth);
  app.fix(shifted(berth, 90, 80));
  expect(app.raised).toEqual([]);

  app.sail(1);
  expect(app.device.sound.repeating).toBe('anchor');
  expect(app.device.notifications.shown.get('anchor')).toMatchObject({
    title: 'The anchor is dragging',
    body: '80\u00a0m from anchor',
  });
});

test.each([
  [54, 5, []],
  [56, 5, ['anchor']],
  [51, null, ['anchor']],
])('%d m off with an accuracy of %s m raises %j', async (metres, accuracyM, raised) => {
  const app = await anchored();
  app.sail(5, { ...north(metres), accuracyM });
  expect(kinds(app)).toEqual(raised);
});

test('the alarm gives no distance while the position is lost, and goes on sounding', async () => {
  const app = await dragging();
  const shown = () => app.alarms.state.getState().alarms.find(({ key }) => key === 'anchor');
  app.sail(1);
  app.device.clock.advance(12_000);
  expect(shown()).toMatchObject({ over: false, cause: { distanceM: null } });
  expect(app.device.sound.repeating).toBe('anchor');

  app.fix(north(90));
  expect(shown().cause.distanceM).toBeCloseTo(90, 0);
});

test('still outside, it sounds again two minutes after it was acknowledged', async () => {
  const app = await dragging();
  app.sail(60);
  app.acknowledgeAll();
  app.sail(119);
  expect(app.device.sound.repeating).toBeNull();
  app.sail(1);
  expect(app.device.sound.repeating).toBe('anchor');
});

test('a boat that swings back keeps sounding until someone has seen it', async () => {
  const app = await dragging();
  app.sail(5, north(40));
  expect(app.device.sound.repeating).toBe('anchor');
  app.acknowledgeAll();
  expect(app.shownAlarms()).toEqual([]);
  app.sail(1, north(80));
  expect(kinds(app)).toEqual(['anchor', 'anchor']);
});

test('a worsening accuracy does not count as being back', async () => {
  const app = await dragging();
  app.sail(5, { accuracyM: 45 });
  expect(app.shownAlarms()).toMatchObject([{ key: 'anchor', over: false }]);
});

test.each([
  ['a radius that is still too small', ({ setRadius }) => setRadius(60), 'anchor'],
  ['a radius that holds the boat', ({ setRadius }) => setRadius(100), null],
  ['moving the anchor to the boat', ({ move }) => move(north(60)), null],
  ['a move with a radius too small', ({ move }) => move(north(40), 20), 'anchor'],
  ['ending the watch', ({ end }) => end(), null],
])('after %s the alarm follows at once', async (_, change, tone) => {
  const app = await dragging();
  change(app.anchor);
  expect(app.device.sound.repeating).toBe(tone);
  app.sail(5);
  expect(app.device.sound.repeating).toBe(tone);
});

test('accuracy worse than 50 m for 30 s is an alarm of its own', async () => {
  const app = await anchored();
  app.sail(29, { accuracyM: 51 });
  app.sail(10, { accuracyM: 25 });
  app.sail(60, { accuracyM: 50 });
  expect(app.raised).toEqual([]);
  app.sail(30, { accuracyM: 51 });
  expect(kinds(app)).toEqual(['anchorAccuracy']);
  app.anchor.end();
  app.sail(60);
  expect(app.shownAlarms()).toEqual([]);
});

test('it cannot start on an old fix, and keeps its radius within 20 to 500 m', async () => {
  const app = await launch();
  app.fix();
  app.wait(11);
  app.anchor.start();
  app.anchor.setRadius(15);
  expect(app.anchor.state.getState()).toMatchObject({ point: null, radiusM: 20 });
  app.anchor.setRadius(505);
  expect(app.anchor.state.getState().radiusM).toBe(500);
});

test('point, radius and trail survive a restart, and the watch goes on', async () => {
  const before = await anchored();
  before.anchor.setRadius(35);
  before.sail(61, north(20));
  const app = await before.restart();
  expect(app.anchor.state.getState()).toEqual({
    point: ORIGIN,
    radiusM: 35,
    trail: [ORIGIN, north(20)],
  });
  app.sail(1, north(45));
  expect(kinds(app)).toEqual(['anchor']);
});

test('position lost sounds when fixes stop, and when none comes after a restart hours later', async () => {
  const before = await anchored();
  before.wait(31);
  expect(kinds(before)).toEqual(['positionLost']);
  const app = await before.restart(8 * 3600);
  app.wait(31);
  expect(kinds(app)).toEqual(['positionLost']);
});

test('position lost sounds again two minutes after each acknowledgement, until a fix comes', async () => {
  const app = await anchored();
  app.wait(60);
  for (let round = 0; round < 2; round++) {
    app.acknowledgeAll();
    app.wait(119);
    expect(app.raised).toHaveLength(round + 1);
    app.wait(1);
    expect(app.shownAlarms()).toMatchObject([{ key: 'positionLost', acknowledged: false }]);
  }
  app.acknowledgeAll();
  app.sail(300);
  expect(kinds(app)).toEqual(['positionLost', 'positionLost', 'positionLost']);
});

test('under way, position lost sounds only once', async () => {
  const app = await launch();
  app.fix();
  app.helm.goTo(goToPlace({ ...north(5000), id: null, name: null }));
  app.wait(31);
  app.acknowledgeAll();
  app.wait(300);
  expect(kinds(app)).toEqual(['positionLost']);
});
