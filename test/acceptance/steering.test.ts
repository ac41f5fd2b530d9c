import { launch } from '../fakes/app';
import { activeName, EASTWARD, following, helmOf } from '../fakes/passages';

test('check 1: a saved route survives a restart', async () => {
  const app = await launch();
  const route = app.saveRoute(EASTWARD.slice(0, 3));
  expect((await app.restart()).routes.state.getState().items).toEqual([route]);
});

test.each([
  ['one waypoint', [[0, 0]], 'Passage'],
  [
    'a latitude of 91°',
    [
      [0, 0],
      [91, 0],
    ],
    'Passage',
  ],
  ['a name of 61 characters', EASTWARD, 'x'.repeat(61)],
])('a route with %s is refused', async (_, points, name) => {
  const app = await launch();
  expect(() => app.saveRoute(points, name)).toThrow();
  expect(app.routes.state.getState().items).toEqual([]);
});

describe('switching waypoints', () => {
  test('check 3: abeam, the next waypoint is announced and the figures follow', async () => {
    const app = await following(EASTWARD, { lat: 0.01, lon: 0.199, sogKn: 6, cogDeg: 90 });
    expect(activeName(app)).toBe('3');
    app.sail(60);
    expect(activeName(app)).toBe('4');
    expect(helmOf(app).guidance.toWaypoint.distanceNm).toBeCloseTo(6, 1);
    expect(app.announced).toEqual([{ kind: 'waypoint', name: '4' }]);
    expect(app.device.sound.started).toEqual(['waypoint']);
  });

  test('a boat well off the leg advances too, past legs of no length', async () => {
    const app = await following(
      [
        [0, 0],
        [0, 0.1],
        [0, 0.1],
        [0, 0.2],
      ],
      { lat: 0, lon: 0.05 },
    );
    app.jump({ lat: 0.01, lon: 0.101 });
    expect(activeName(app)).toBe('4');
  });

  test('a cut turn is offered, and never taken unasked', async () => {
    const app = await following(
      [
        [0, 0],
        [0, 0.1],
        [0.05, 0],
      ],
      { lat: 0, lon: 0.08, sogKn: 6, cogDeg: 90 },
    );
    expect(helmOf(app).offer).toBeNull();
    app.sail(600, { cogDeg: 330 });
    expect(helmOf(app).offer.name).toBe('3');
    expect(activeName(app)).toBe('2');
    const headOff = (deg) => app.sail(15, { cogDeg: helmOf(app).guidance.bearingDeg + deg });
    headOff(80);
    expect(helmOf(app).offer.name).toBe('3');
    headOff(0);
    expect(helmOf(app).offer).toBeNull();
    app.sail(15, { cogDeg: 330 });
    expect(helmOf(app).offer.name).toBe('3');
    app.helm.declineOffer();
    app.sail(5);
    expect(helmOf(app).offer).toBeNull();
    app.helm.step(1);
    expect(activeName(app)).toBe('3');
  });

  test('a waypoint stepped back to is steered to, not counted as passed', async () => {
    const app = await following(EASTWARD, { lat: 0, lon: 0.105, sogKn: 6, cogDeg: 90 });
    app.helm.step(-1);
    app.sail(10);
    expect(activeName(app)).toBe('2');
    expect(helmOf(app).guidance.bearingDeg).toBeCloseTo(270);
    app.sail(200, { cogDeg: 270 });
    expect(activeName(app)).toBe('3');
  });

  test('arriving ends the steering but not the track', async () => {
    const app = await following(EASTWARD, { lat: 0.0015, lon: 0.299, sogKn: 6, cogDeg: 90 });
    app.sail(60);
    expect(helmOf(app)).toMatchObject({ passage: { stage: 'arrived' }, guidance: null });
    expect(app.announced).toEqual([{ kind: 'arrived', name: '4' }]);
    expect(app.recorder.state.getState().track).not.toBeNull();
  });

  test('a last waypoint that comes abeam over 0.1 NM off is steered to directly', async () => {
    const app = await following(EASTWARD, { lat: 0.002, lon: 0.299, sogKn: 6, cogDeg: 90 });
    app.sail(40);
    expect(helmOf(app).passage).toMatchObject({ stage: 'steering', toIndex: 3 });
    expect(helmOf(app).passage.directFrom.lon).toBeCloseTo(0.3, 4);
    expect(app.announced).toEqual([]);
    app.sail(40, { cogDeg: 180 });
    expect(app.announced).toEqual([]);
    app.sail(5);
    expect(app.announced).toEqual([{ kind: 'arrived', name: '4' }]);
  });
});

describe('a fix that is only good to 300 m', () => {
  // 111 m short of a waypoint, at 3.09 m a second.
  const shortOf = (lon) => ({ lon: lon - 0.001, sogKn: 6, cogDeg: 90, accuracyM: 300 });

  test('passes a waypoint only by more than that', async () => {
    const app = await following(EASTWARD, shortOf(0.1));
    app.sail(130);
    expect(activeName(app)).toBe('2');
    expect(helmOf(app).offer).toBeNull();
    app.sail(6);
    expect(activeName(app)).toBe('3');
  });

  test('skips no waypoint in joining, and does not turn back for it either', async () => {
    const app = await following(EASTWARD, shortOf(0.103));
    expect(helmOf(app).passage).toMatchObject({ toIndex: 1, directFrom: null });
    app.sail(30);
    expect(activeName(app)).toBe('3');
  });

  test('does not arrive, as the first good one does', async () => {
    const app = await following(EASTWARD, shortOf(0.3));
    app.sail(60);
    expect(app.announced).toEqual([]);
    app.sail(1, { accuracyM: 5 });
    expect(app.announced).toEqual([{ kind: 'arrived', name: '4' }]);
  });
});

describe('the steering guide', () => {
  test.each([
    ['check 4: course 090, bearing 080', 80, 90, 6, { side: 'port', deg: 10 }],
    ['across north', 10, 350, 6, { side: 'starboard', deg: 20 }],
    ['under half a degree', 90, 90.4, 6, { side: 'onCourse', deg: 0 }],
    ['all but stopped', 80, 90, 0.2, null],
    ['with no course', 80, null, 6, null],
  ])('%s', async (_, bearingDeg, cogDeg, sogKn, correction) => {
    const angle = (bearingDeg * Math.PI) / 180;
    const app = await following(
      [
        [0, 0],
        [0.1 * Math.cos(angle), 0.1 * Math.sin(angle)],
      ],
      { cogDeg, sogKn },
    );
    expect(helmOf(app).guidance.correction).toEqual(correction);
  });

  test('time to go is distance over speed, and unknown under 0.3 kn', async () => {
    const app = await following(EASTWARD, { lat: -0.001, lon: 0.05, sogKn: 6, cogDeg: 90 });
    const { toWaypoint, toDestination, crossTrackNm } = helmOf(app).guidance;
    expect(toWaypoint.ttgMs / 60_000).toBeCloseTo(30, 1);
    expect((toDestination.eta - app.clock.now()) / 60_000).toBeCloseTo(150, 0);
    expect(crossTrackNm).toBeCloseTo(0.06);
    app.fix({ sogKn: 0.29 });
    expect(helmOf(app).guidance.toWaypoint).toMatchObject({ ttgMs: null, eta: null });
  });
});

describe('the route being followed', () => {
  test('keeps the chosen waypoint through a restart', async () => {
    const app = await following(EASTWARD, { lat: 0, lon: 0.05 });
    app.helm.step(1);
    const again = await app.restart();
    again.fix({ lat: 0, lon: 0.05 });
    expect(activeName(again)).toBe('3');
  });

  test.each([1, -1])('undoing a stop brings back the waypoint stepped to by %d', async (step) => {
    const app = await following(EASTWARD, { lat: 0, lon: 0.15, sogKn: 6, cogDeg: 90 });
    app.helm.step(step);
    const { passage } = helmOf(app);
    app.helm.stop();
    app.helm.stop();
    app.sail(5);
    app.helm.undoStop();
    expect(helmOf(app).passage).toEqual(passage);
  });

  test('is not replaced by undoing an earlier stop', async () => {
    const app = await following(EASTWARD, { lat: 0, lon: 0.15 });
    app.helm.stop();
    app.helm.activate(app.saveRoute(EASTWARD, 'Other'));
    app.helm.undoStop();
    expect(helmOf(app).passage.name).toBe('Other');
  });

  test('rejoins after an edit, but not after a renaming or a deletion', async () => {
    const app = await following(EASTWARD, { lat: 0, lon: 0.05 });
    const [route] = app.routes.state.getState().items;
    app.helm.step(1);
    app.routes.save({ ...route, name: 'Renamed' });
    expect(helmOf(app).passage).toMatchObject({ name: 'Renamed', toIndex: 2 });
    app.routes.save({ ...route, waypoints: route.waypoints.slice(0, 3) });
    expect(activeName(app)).toBe('2');
    app.routes.remove(route.id);
    expect(helmOf(app).guidance).not.toBeNull();
  });
});
