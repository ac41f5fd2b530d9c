import { destination } from '../../src/lib/geo/sphere';
import { alarmText } from '../../src/presenters/alarmText';
import { MOORED, NORDLYS, onWatch } from '../fakes/encounters';
import { MILE } from '../fakes/watch';

const METRE = MILE / 1852;
const banner = (app) => alarmText(app.shownAlarms()[0], app.wording.state.getState());

test('after a minute on a safe course, our own turn onto a ship sounds within 10 s', async () => {
  const app = await onWatch();
  app.sail(60, { sogKn: 6, cogDeg: 180 });
  app.hear(MOORED);
  expect(app.raised).toEqual([]);
  app.sail(10, { cogDeg: 0 });
  expect(app.raised).toMatchObject([{ mmsi: MOORED.mmsi, lyingStill: true }]);
});

test('300 moored boats with wandering receivers stay quiet for an hour', async () => {
  let seed = 1;
  const random = () => (seed = (seed * 16807) % 2147483647) / 2147483647;
  const wander = (northM, eastM, topKn) => ({
    ...destination(
      { lat: northM * METRE, lon: eastM * METRE },
      random() * 360,
      (random() * 7) / 1852,
    ),
    sogKn: random() * topKn,
    cogDeg: random() * 360,
  });
  const app = await onWatch();
  for (let second = 0; second < 3600; second += 3) {
    app.fix(wander(0, 0, 0.29));
    for (let n = (second / 3) % 60; n < 300; n += 60) {
      const berth = wander((n % 20) * 12 - 114, Math.floor(n / 20) * 40 - 280, 0.44);
      app.hear({ type: 18, mmsi: `${235000000 + n}`, ...berth });
    }
    app.wait(3);
  }
  expect(app.raised).toEqual([]);
  expect(app.targets().map(({ cpaNm }) => cpaNm)).toEqual(Array(300).fill(null));
});

test.each([
  ['a boat drifts onto us', 0.4, 180, 0],
  ['one that tells no course drifts onto us', 0.4, null, 0],
  ['we drift onto a boat', 0, null, 0.25],
])('when %s, it sounds with half the gap left', async (_, sogKn, cogDeg, ownKn) => {
  const app = await onWatch({ sogKn: ownKn, cogDeg: 0 });
  for (let second = 0; second < 1200 && app.raised.length === 0; second += 30) {
    app.hear({ ...MOORED, lat: 200 * METRE - (sogKn * second * MILE) / 3600, sogKn, cogDeg });
    app.sail(30);
  }
  expect(app.raised).toMatchObject([{ rangeNm: expect.closeTo(0.052), lyingStill: false }]);
});

test('a neighbour that has swung nearer and settled is cleared', async () => {
  const app = await onWatch();
  for (const metres of [100, 70, 40, 40, 40]) {
    app.hear({ ...MOORED, lat: metres * METRE });
    app.acknowledgeAll();
    app.sail(180);
  }
  expect([app.raised.length, app.shownAlarms()]).toEqual([1, []]);
});

test.each([
  [0.3, 0],
  [0, 0.5],
])('at %d kn, a ship at %d kn is closing', async (ownKn, sogKn) => {
  const app = await onWatch({ sogKn: ownKn, cogDeg: 7 });
  app.hear({ ...MOORED, lat: 0.05 * MILE, sogKn, cogDeg: 187 });
  expect(app.raised).toHaveLength(1);
});

test('a ship that turns well clear reads so, and sounds anew when it turns back', async () => {
  const app = await onWatch();
  app.hear(NORDLYS);
  app.acknowledgeAll();
  app.hear({ ...NORDLYS, cogDeg: 137.5 });
  app.sail(45);
  expect(app.targets()).toMatchObject([{ cpaNm: expect.closeTo(1.5), clearing: true }]);
  expect(banner(app).title).toMatch(/^Clearing: 257/);
  app.hear(NORDLYS);
  expect(app.device.sound.repeating).toBe('collision');
  expect(banner(app).title).toMatch(/^Risk of collision: 257/);
});

test('our own yaw does not make a ship seem to have turned clear', async () => {
  const app = await onWatch({ sogKn: 20, cogDeg: 0 });
  app.hear({ ...NORDLYS, lat: 5 * MILE, sogKn: 5 });
  app.acknowledgeAll();
  app.sail(20, { cogDeg: 335 });
  expect(app.targets()[0].cpaNm).toBeGreaterThan(1.5);
  app.sail(20, { cogDeg: 0 });
  expect([app.targets()[0].dangerous, app.raised.length]).toEqual([true, 1]);
});

test('a ship that is clearing does not hide a danger behind it in the banner', async () => {
  const app = await onWatch();
  app.hear(NORDLYS);
  app.hear({ ...NORDLYS, mmsi: MOORED.mmsi });
  app.hear({ ...NORDLYS, cogDeg: 90 });
  app.sail(1);
  expect(app.shownAlarms().map(({ cause }) => cause.mmsi)).toEqual([MOORED.mmsi, NORDLYS.mmsi]);
});

test('nor does it hide a dragging anchor, in the banner, the tone or the notices', async () => {
  const app = await onWatch();
  const kinds = () => app.shownAlarms().map(({ cause }) => cause.kind);
  app.anchor.start();
  app.hear(NORDLYS);
  app.hear({ ...NORDLYS, cogDeg: 90 });
  app.sail(90, { sogKn: 2, cogDeg: 180 });
  expect(kinds()).toEqual(['anchor', 'collision']);
  expect(app.device.sound.repeating).toBe('anchor');
  app.acknowledgeAll();
  expect(kinds()).toEqual(['anchor', 'collision']);
});

test.each([
  ['1.3 NM on the starboard bow, passes ahead', 6, [1, 0.8, 6, 270]],
  ['1.6 NM on the port bow, passes astern', 6, [1, -1.2, 6, 90]],
  ['1.0 NM on the port beam, passes ahead', 6, [0, -1, 12, 45]],
  ['1.0 NM on the starboard quarter', 6, [-1, 0.2, 15, 0]],
  ['0.50 NM dead astern', 6, [-0.5, 0, 15, 0]],
  ['2.0 NM off, bearing 090°T', 0, [0, 2, 15, 270]],
])('the banner says "%s"', async (words, ownKn, [northNm, eastNm, sogKn, cogDeg]) => {
  const app = await onWatch({ sogKn: ownKn, cogDeg: 0 });
  app.hear({ ...NORDLYS, lat: northNm * MILE, lon: eastNm * MILE * 1.001, sogKn, cogDeg });
  expect(banner(app).where.replace(/\s/g, ' ')).toBe(words);
});

test('without our own fix, alarming ships stay on top in their order', async () => {
  const app = await onWatch();
  app.hear(MOORED);
  app.hear(NORDLYS);
  app.hear({ ...NORDLYS, mmsi: '235000003', lat: MILE });
  app.wait(20);
  expect(app.targets()).toMatchObject([
    { mmsi: '235000003', dangerous: true, rangeNm: null },
    { mmsi: NORDLYS.mmsi, dangerous: true },
    { mmsi: MOORED.mmsi, dangerous: false },
  ]);
});

test('a rescue aircraft flying straight at us is shown where it reported, and never alarms', async () => {
  const app = await onWatch();
  app.hear({ type: 9, mmsi: '111232511', lat: 0.005, lon: 0, sogKn: 120, cogDeg: 180 });
  app.sail(5);
  expect(app.targets()).toMatchObject([
    { kind: 'aircraft', position: { lat: 0.005 }, sogKn: 120, cogDeg: 180, cpaNm: null },
  ]);
  expect(app.raised).toEqual([]);
});

test('a ship keeps its safety text through later reports', async () => {
  const app = await onWatch();
  app.hear({ type: 14, mmsi: MOORED.mmsi, text: 'DIVERS DOWN' });
  app.hear(MOORED);
  app.sail(1);
  expect(app.targets()).toMatchObject([{ safetyText: { text: 'DIVERS DOWN' } }]);
});

test('switching the gateway off drops all but a beacon that nobody has acknowledged', async () => {
  const app = await onWatch();
  app.hear(NORDLYS);
  app.hear({ ...MOORED, mmsi: '972000001' });
  app.settings.update({ gatewayOn: false });
  expect(app.targets()).toMatchObject([{ kind: 'beacon' }]);
  expect(app.shownAlarms()).toMatchObject([{ cause: { kind: 'distress' } }]);
});
