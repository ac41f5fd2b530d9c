import { silenceMs } from '../../src/lib/emergency';
import { pointerTo } from '../../src/lib/mob';
import { launch } from '../fakes/app';
import { launchWithGateway } from '../fakes/watch';

const EASTWARD = { lat: 0, lon: 0.05, sogKn: 6, cogDeg: 90 };
const ROUTE = [
  [0, 0],
  [0, 0.1],
];
const BEACON = { mmsi: '972123456', lat: 0.01, lon: 0.05, navStatus: 14 };
const hold = (app) => app.mob.start(app.mob.pinpoint());
const mobOf = (app) => app.mob.state.getState().event;
const helmOf = (app) => app.helm.state.getState();
const loggedBy = (app) => app.logbook.state.getState().items.map(({ event }) => event);
const hearMayday = (app) =>
  app.distressPositions.add({ position: { lat: 0.1, lon: 0.05 }, name: 'Petrel', note: '' });

async function heldAfterColdStart() {
  const before = await launch();
  before.fix(EASTWARD);
  before.wait(11);
  const app = await before.restart(3 * 3600);
  hold(app);
  return app;
}

describe('man overboard', () => {
  test('check 10: the position at touch-down is frozen, logged and steered to', async () => {
    const app = await launch();
    app.fix(EASTWARD);
    const touchedAt = app.clock.now();
    const fall = app.mob.pinpoint();
    app.sail(2);
    expect(mobOf(app)).toBeNull();
    app.mob.start(fall);
    app.sail(58);

    const at = { lat: 0, lon: 0.05 };
    expect(mobOf(app)).toMatchObject({ t: touchedAt, position: { ...at, timing: 'fresh' } });
    expect(loggedBy(app)).toEqual([{ type: 'mob', stage: 'started', at }]);
    expect(helmOf(app).guidance.bearingDeg).toBeCloseTo(270);
    expect(helmOf(app).guidance.toWaypoint.distanceNm).toBeCloseTo(0.1, 3);
  });

  test('a second hold, a route, a go-to, stopping and reaching the spot change nothing', async () => {
    const app = await launch();
    app.fix(EASTWARD);
    hold(app);
    const first = mobOf(app);
    app.sail(30);
    hold(app);
    app.helm.activate(app.saveRoute(ROUTE));
    app.helm.goTo({ kind: 'distress', to: hearMayday(app) });
    app.helm.stop();
    app.fix(EASTWARD);
    expect(mobOf(app)).toEqual(first);
    expect(helmOf(app).goTo).toEqual({ kind: 'mob', to: first.position });
  });

  test('the route waits, and ending is logged and resumes it without arriving', async () => {
    const app = await launch();
    app.fix(EASTWARD);
    app.helm.activate(app.saveRoute(ROUTE));
    hold(app);
    app.jump({ lat: 0.01, lon: 0.11 });
    app.mob.end();
    app.sail(2);
    expect(helmOf(app)).toMatchObject({ goTo: null, passage: { stage: 'steering', toIndex: 1 } });
    expect(app.announced).toEqual([]);
    expect(app.shownAlarms()).toEqual([]);
    expect(loggedBy(app).map(({ stage }) => stage)).toEqual(['started', 'ended']);
  });

  test.each([
    [19, { lon: 0.0505, timing: 'late' }],
    [21, { lon: 0.05, timing: 'stale' }],
  ])('of a fix 20 s before the press and one %d s after, the nearer counts', async (s, place) => {
    const app = await launch();
    app.fix(EASTWARD);
    app.wait(20);
    hold(app);
    expect(mobOf(app).position).toMatchObject({ lon: 0.05, timing: 'stale' });
    app.wait(s);
    app.sail(5, { lon: 0.0505 });
    expect(mobOf(app).position).toMatchObject(place);
  });

  test.each([
    ['a second later', async (app) => (app.wait(1), app)],
    ['after another restart', (app) => app.restart(60)],
  ])('after a cold start, a fix %s replaces one of three hours ago', async (_, pause) => {
    const app = await pause(await heldAfterColdStart());
    const at = { lat: 0, lon: 0.33 };
    app.sail(10, { ...EASTWARD, ...at });
    expect(helmOf(app).goTo.to).toMatchObject({ ...at, timing: 'late' });
    app.mob.end();
    expect(loggedBy(await app.restart())).toEqual(
      ['started', 'located', 'ended'].map((stage) => ({ type: 'mob', stage, at })),
    );
  });

  test('a fix that the phone took a minute before the press also beats an older one', async () => {
    const app = await heldAfterColdStart();
    app.device.position.deliver({ ...EASTWARD, lon: 0.33, accuracyM: 5 }, 60_000);
    app.wait(1);
    expect(mobOf(app).position).toMatchObject({ lon: 0.33, timing: 'stale' });
    expect(loggedBy(app)).toEqual([{ type: 'mob', stage: 'started', at: { lat: 0, lon: 0.33 } }]);
  });

  test('with no fix ever, the clock starts and the first fix is marked as late', async () => {
    const app = await launch();
    hold(app);
    expect(helmOf(app)).toMatchObject({ goTo: { kind: 'mob', to: null }, guidance: null });
    app.wait(15);
    app.sail(5, EASTWARD);
    const { t, position } = mobOf(app);
    expect(position).toEqual({ lat: 0, lon: 0.05, t: t + 15_000, timing: 'late' });
    expect(loggedBy(app).at(-1)).toMatchObject({ stage: 'located', at: { lon: 0.05 } });
  });

  test('it outlives restarts, and sounds after each until it is acknowledged', async () => {
    const app = await launch();
    app.fix(EASTWARD);
    hold(app);
    const second = await app.restart(60);
    expect(mobOf(second)).toEqual(mobOf(app));
    expect(second.device.sound.repeating).toBe('distress');
    second.acknowledgeAll();
    const third = await second.restart();
    expect(third.device.sound.repeating).toBeNull();
    expect(helmOf(third).goTo.kind).toBe('mob');
  });

  test('it leads the alarms, and losing the position sounds while it runs', async () => {
    const app = await launch();
    app.alarms.raise({ kind: 'distress', ...BEACON, test: false, rangeNm: 1, bearingDeg: 0 });
    app.fix(EASTWARD);
    hold(app);
    app.wait(31);
    const kinds = app.shownAlarms().map(({ cause }) => cause.kind);
    expect(kinds).toEqual(['mob', 'distress', 'positionLost']);
    expect(helmOf(app).guidance).toBeNull();
  });

  test('the pointer is relative to the course, or north-up without one', () => {
    expect(pointerTo(39, { sogKn: 5, cogDeg: 247 })).toEqual({ up: 'course', turnDeg: 152 });
    expect(pointerTo(39, { sogKn: 0.1, cogDeg: 247 })).toEqual({ up: 'north', turnDeg: 39 });
  });

  test('its clock passes the hour, and never runs negative', async () => {
    const { stopwatch } = (await launch()).wording.state.getState().format;
    expect([-5000, 47_900, 3_725_000].map(stopwatch)).toEqual(['00:00', '00:47', '1:02:05']);
  });
});

describe('distress positions', () => {
  test('one heard by radio is logged, and steering to it outlasts arrival and a restart', async () => {
    const app = await launch();
    app.fix(EASTWARD);
    app.helm.goTo({ kind: 'distress', to: hearMayday(app) });
    expect(app.logbook.state.getState().items).toMatchObject([
      { text: 'Petrel', event: { type: 'distress', beacon: null, at: { lat: 0.1, lon: 0.05 } } },
    ]);
    expect(helmOf(app).guidance.correction).toEqual({ side: 'port', deg: 90 });
    app.jump({ lat: 0.1 });
    expect(helmOf(await app.restart()).goTo.to).toMatchObject({ name: 'Petrel' });
  });

  test('steering and the log follow a corrected position, and its twin stays', async () => {
    const before = await launch();
    const mark = hearMayday(before);
    before.helm.goTo({ kind: 'distress', to: mark });
    const app = await before.restart(60);
    hearMayday(app);
    app.fix(EASTWARD);
    const position = { lat: -0.1, lon: 0.05 };
    app.distressPositions.correct(mark, { position, name: 'Petra', note: '' });
    expect(helmOf(app).guidance.bearingDeg).toBeCloseTo(180);
    expect(app.marks.get(mark.id).receivedAt).toBe(mark.receivedAt);
    expect(app.logbook.state.getState().items).toMatchObject([
      { text: 'Petra', corrected: true, event: { at: position } },
      { text: 'Petrel', corrected: false, event: { at: { lat: 0.1 } } },
    ]);
  });

  test('a steered beacon is silent after three minutes, and never while it sends', async () => {
    const app = await launchWithGateway();
    const silence = () => silenceMs(helmOf(app).goTo.to, app.clock.now());
    app.hear(BEACON);
    app.helm.goTo({ kind: 'distress', to: app.marks.state.getState().items[0] });
    for (let burst = 0; burst < 6; burst++) {
      app.sail(59);
      expect(silence()).toBeNull();
      app.hear(BEACON);
    }
    app.sail(180);
    expect(silence()).toBe(180_000);
  });

  test('steering follows a drifting beacon until a route is activated', async () => {
    const app = await launchWithGateway();
    app.fix(EASTWARD);
    app.hear(BEACON);
    app.helm.goTo({ kind: 'distress', to: app.marks.state.getState().items[0] });
    app.hear({ ...BEACON, lon: 0.06 });
    expect(helmOf(app).guidance.bearingDeg).toBeCloseTo(45, 1);
    app.helm.activate(app.saveRoute(ROUTE));
    expect(helmOf(app)).toMatchObject({ goTo: null, passage: { stage: 'steering' } });
  });
});
