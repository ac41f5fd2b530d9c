import { activeName, EASTWARD, following, helmOf } from '../fakes/passages';

describe('joining', () => {
  test('check 2: beside leg 2, waypoint 3 is active and the track starts', async () => {
    const app = await following(EASTWARD, { lat: 0.01, lon: 0.15 });
    expect(activeName(app)).toBe('3');
    expect(app.recorder.state.getState().track.status).toBe('recording');
  });

  test('a boat short of the start steers to waypoint 2', async () => {
    expect(activeName(await following(EASTWARD, { lat: 0, lon: -0.2 }))).toBe('2');
  });

  test('it measures to the segment, not to its great circle', async () => {
    const app = await following(
      [
        [0, 0],
        [0, 0.1],
        [0.1, 0.1],
        [0.02, 0.6],
      ],
      { lat: 0, lon: 0.5 },
    );
    expect(activeName(app)).toBe('4');
  });

  test('without a fix it waits for the first one', async () => {
    const app = await following(EASTWARD);
    expect(helmOf(app)).toMatchObject({ passage: { stage: 'joining' }, guidance: null });
    app.fix({ lat: 0.01, lon: 0.25 });
    expect(activeName(app)).toBe('4');
  });

  test.each([
    ['at rest', { sogKn: 0, cogDeg: null }],
    ['while backing out along the last leg', { sogKn: 1, cogDeg: 225 }],
  ])('a round trip activated at its berth %s starts on leg 1', async (_, motion) => {
    const app = await following(
      [
        [0, 0],
        [0, 0.1],
        [0.1, 0.1],
        [0, 0],
      ],
      { lat: 0, lon: 0, ...motion },
    );
    app.sail(20);
    expect(helmOf(app).passage).toMatchObject({ stage: 'steering', toIndex: 1 });
  });

  test.each([
    [270, '3'],
    [90, '2'],
  ])('out and back, a course of %d° steers to %s', async (cogDeg, name) => {
    const app = await following(
      [
        [0, 0],
        [0, 0.1],
        [0, 0],
      ],
      { lat: 0.001, lon: 0.05, sogKn: 5, cogDeg },
    );
    expect(activeName(app)).toBe(name);
  });

  test('a last waypoint that is already astern has still to be reached', async () => {
    const app = await following(EASTWARD, { lat: 0, lon: 0.31, sogKn: 6, cogDeg: 270 });
    app.sail(300);
    expect(helmOf(app).guidance.bearingDeg).toBeCloseTo(270);
    app.sail(40);
    expect(helmOf(app).passage.stage).toBe('arrived');
  });

  test('a leg across 180° is 120 NM long', async () => {
    const app = await following(
      [
        [0, 179],
        [0, -179],
      ],
      { lat: 0, lon: 179 },
    );
    expect(helmOf(app).guidance.toWaypoint.distanceNm).toBeCloseTo(120, 0);
    app.jump({ lon: -179.5 });
    expect(helmOf(app).guidance.bearingDeg).toBeCloseTo(90);
  });
});

test('a round trip with a short harbour leg starts on leg 1 while backing out of the berth', async () => {
  const outAndBack = [0, 0.0006, 0.1, 0.0006, 0].map((lon) => [0, lon]);
  const app = await following(outAndBack, { sogKn: 1, cogDeg: 270 });
  app.sail(2);
  expect(helmOf(app).passage).toMatchObject({ stage: 'steering', toIndex: 1 });
});
