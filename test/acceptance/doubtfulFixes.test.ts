import { aivdo, dpt, gga, rmc, sentence } from '../../dev/simulator/sentences';
import { angleBetweenDeg } from '../../src/lib/geo/angles';
import { metresBetween } from '../../src/lib/geo/sphere';
import { readPart } from '../../src/store/trackPoints';
import { both, ggaFirst, motoring, UNDER_WAY, usedL } from '../fakes/helmData';
import { aboard, BERTH, moved, noise } from '../fakes/receivers';

describe('wild fixes', () => {
  test.each([
    ['0, 0 for 9 s', 9, (report) => ({ ...report, lat: 0, lon: 0 })],
    ['5 NM ahead for 4 s', 4, (report) => moved(report, 40, 9260)],
    ['160 m abeam for 1 s', 1, (report) => moved(report, 130, 160)],
    ['a speed of 60 kn for 1 s', 1, (report) => ({ ...report, sogKn: 60 })],
  ])('%s changes neither route, track nor tank', async (_, seconds, spoil) => {
    const app = await motoring(UNDER_WAY);
    const points = [0, 3000, 6000].map((metres) => moved(BERTH, 40, metres));
    app.helm.activate(app.saveRoute(points.map(({ lat, lon }) => [lat, lon])));
    app.run(30, both);
    app.run(seconds, (report) => both(spoil(report)));
    app.run(34 - seconds, both);
    expect(app.helm.state.getState().passage).toMatchObject({ stage: 'steering', toIndex: 1 });
    expect(app.trackNm()).toBeCloseTo(0.102, 2);
    expect(usedL(app)).toBeCloseTo(0.105, 3);
  });

  test.each([both, gga])('a jump is believed within 5 s, and is not sailed', async (tell) => {
    const app = await motoring(UNDER_WAY);
    const jumped = (report) => tell(moved(report, 300, 20_000));
    app.run(64, tell);
    app.run(5, jumped);
    expect(metresBetween(app.shown(), app.boat())).toBeCloseTo(20_000, 0);
    app.run(63, jumped);
    const points = await readPart(app.disk, app.recorder.start().id, 0);
    expect(new Set(points.map((point) => point[5]))).toEqual(new Set([0, 1]));
    expect(app.trackNm()).toBeCloseTo(0.21, 2);
    expect(usedL(app)).toBeCloseTo(0.21, 1);
  });

  test('a jump ahead and back again returns to the waypoint that it skipped', async () => {
    const app = await motoring(UNDER_WAY);
    const points = [0, 3000, 6000].map((metres) => moved(BERTH, 40, metres));
    const toIndex = () => app.helm.state.getState().passage.toIndex;
    app.helm.activate(app.saveRoute(points.map(({ lat, lon }) => [lat, lon])));
    app.run(10, both);
    app.run(20, (report) => both(moved(report, 40, 4000)));
    expect(toIndex()).toBe(2);
    app.run(5, both);
    expect(toIndex()).toBe(1);
  });

  test.each([
    ['between good ones', (report) => both(report), 5],
    ['after an outage', () => dpt(5, 0), 25],
  ])('single ones %s are not believed', async (_, between, seconds) => {
    const app = await motoring();
    for (let round = 0; round < 3; round++) {
      app.run(3, both);
      app.run(seconds, between);
      app.run(1, (report) => both(moved(report, 0, 400)));
    }
    expect(Math.max(...app.fixes.map((fix) => metresBetween(fix, BERTH)))).toBeLessThan(1);
  });

  test('the first fix after a restart is doubted too', async () => {
    const before = await motoring(UNDER_WAY);
    before.run(40, both);
    const app = await before.restart();
    app.fix(moved(before.boat(), 0, 50_000));
    expect(app.position.liveFix()).toBeNull();
    app.fix(before.boat());
    expect(app.position.liveFix()).toMatchObject({ lat: before.boat().lat, jumps: 0 });
  });
});

describe('poor fixes', () => {
  function hopping(accuracyM) {
    const random = noise(accuracyM);
    return (report) => ({
      ...moved(moved(report, 0, accuracyM * random()), 90, accuracyM * random()),
      accuracyM,
      hdop: accuracyM / 5,
    });
  }
  const SOURCES = {
    device: (app, report) => app.fix({ ...report, sogKn: null, cogDeg: null }),
    gga: (_, report) => gga(report),
    rmc: (_, report) => both(report),
  };
  const cases = Object.keys(SOURCES).flatMap((name) => [65, 400].map((metres) => [name, metres]));

  test.each(cases)('from %s, good to %d m, add nothing at the berth', async (name, accuracyM) => {
    const app = await motoring();
    const hop = hopping(accuracyM);
    const good = (report) => SOURCES[name](app, { ...report, accuracyM: 5 });
    app.run(20, good);
    app.run(1800, (report) => SOURCES[name](app, hop(report)));
    expect(app.shown().accuracyM).toBe(accuracyM);
    app.run(40, good);
    expect(app.trackNm()).toBe(0);
    expect(usedL(app)).toBe(0);
  });

  test.each(Object.keys(SOURCES))('from %s still count the miles sailed', async (name) => {
    const app = await motoring(UNDER_WAY);
    const hop = hopping(65);
    app.run(1800, (report) => SOURCES[name](app, hop(report)));
    expect(Math.abs(app.trackNm() - 3)).toBeLessThan(0.2);
    expect(Math.abs(usedL(app) - 3)).toBeLessThan(0.6);
  });

  test.each([
    ['come 8 s apart', (report, second) => (second % 8 ? '' : both(report))],
    ['waver about the limit', (report, second) => gga({ ...report, hdop: second % 3 ? 9 : 13 })],
  ])('that %s add nothing either', async (_, tell) => {
    const app = await motoring();
    const hop = hopping(65);
    app.run(900, (report, second) => tell(hop(report), second));
    expect([app.trackNm(), usedL(app)]).toEqual([0, 0]);
  });

  test('that come and go under way drop no miles', async () => {
    const app = await motoring(UNDER_WAY);
    app.run(1801, (report, second) => both({ ...report, hdop: second % 150 < 10 ? 1 : 13 }));
    expect(app.trackNm()).toBeCloseTo(3, 2);
  });

  test('a first fix from a mast adds nothing when the satellites take over', async () => {
    const app = await motoring();
    app.fix({ ...moved(BERTH, 0, 1500), sogKn: null, accuracyM: 2000 });
    app.wait(40);
    app.sail(30, { ...BERTH, accuracyM: 5 });
    expect([app.trackNm(), usedL(app)]).toEqual([0, 0]);
  });
});

describe('motion', () => {
  const vtg = (talker, figures) => sentence(`$${talker}VTG,${figures},N,,K`);

  test.each([',T,,M,', '0.0,T,,M,0.0'])('an instrument’s VTG %s wipes nothing', async (figures) => {
    for (const tell of [both, gga]) {
      const app = await aboard(UNDER_WAY);
      app.run(10, (report) => tell(report) + vtg('II', figures));
      expect(app.shown().sogKn).toBeCloseTo(6, 1);
    }
  });

  test('a repeater’s speed of 0 gives way to the positions that it sends', async () => {
    const app = await aboard(UNDER_WAY);
    app.run(10, (report) => rmc({ ...report, sogKn: 0, cogDeg: 0 }));
    expect(app.shown().sogKn).toBeCloseTo(6);
  });

  test('positions alone take it from an instrument, the device, or themselves', async () => {
    const app = await aboard(UNDER_WAY);
    app.run(10, (report) => gga(report) + vtg('II', '42,T,,M,6.2'));
    expect(app.shown()).toMatchObject({ sogKn: 6.2, cogDeg: 42 });
    app.run(10, (report) => (app.fix({ ...report, sogKn: 6.1, cogDeg: 41 }), gga(report)));
    expect(app.shown()).toMatchObject({ source: 'gateway', sogKn: 6.1, cogDeg: 41 });
    app.run(5, gga);
    expect(app.shown()).toMatchObject({ sogKn: expect.closeTo(6), cogDeg: expect.closeTo(40, 1) });
  });

  test('positions that jitter by metres at the berth show none', async () => {
    const app = await motoring();
    const random = noise(7);
    app.run(1800, (report) => gga(moved(moved(report, 0, 3 * random()), 90, 3 * random())));
    expect(Math.max(...app.fixes.map(({ sogKn }) => sogKn))).toBeLessThan(0.3);
    expect([app.trackNm(), usedL(app)]).toEqual([0, 0]);
  });

  test('an RMC’s empty course at rest stays empty', async () => {
    const app = await aboard(UNDER_WAY);
    app.run(10, both);
    app.run(10, both, () => ({ sogKn: 0.02, cogDeg: null }));
    expect(app.shown()).toMatchObject({ sogKn: 0.02, cogDeg: null });
  });

  test.each([both, ggaFirst, gga])('it follows a tack through north', async (tell) => {
    const app = await aboard({ sogKn: 6, cogDeg: 315 });
    app.run(40, tell);
    app.run(10, tell, (second) => ({ cogDeg: (324 + 9 * second) % 360 }));
    app.run(5, tell);
    expect(angleBetweenDeg(app.shown().cogDeg, 45)).toBeLessThan(10);
    app.run(5, tell);
    expect(app.shown()).toMatchObject({ sogKn: expect.closeTo(6), cogDeg: expect.closeTo(45, 1) });
  });

  test('a course that yaws by 10° either way is shown steady', async () => {
    const app = await aboard(UNDER_WAY);
    app.run(120, both, (second) => ({ cogDeg: 40 + 10 * Math.sin(second * 1.9) }));
    const worstDeg = Math.max(...app.fixes.slice(10).map(({ cogDeg }) => Math.abs(cogDeg - 40)));
    expect(worstDeg).toBeLessThan(1);
  });
});

test('the boat’s own VDO gives the position only when nothing else does', async () => {
  const app = await aboard(UNDER_WAY);
  const vdo = (report) => aivdo({ type: 18, mmsi: '211000001', ...moved(report, 130, 12) });
  const offM = () => metresBetween(app.shown(), app.boat());
  app.run(1, vdo);
  expect(app.shown()).toBeNull();
  app.run(1, vdo);
  expect(app.shown()).toMatchObject(UNDER_WAY);
  app.run(2, (report) => (app.fix(report), vdo(report)));
  expect(offM()).toBeCloseTo(0, 0);
  app.run(10, vdo);
  expect(offM()).toBeCloseTo(12, 0);
  expect(app.targets()).toEqual([]);
});

test('the depth keeps to the sentence with an offset, and shows only while it arrives', async () => {
  const app = await aboard();
  const dbt = sentence('$SDDBT,,f,4.5,M,,F');
  const depth = () => app.sounder.state.getState().depth;
  app.run(2, () => dbt + dpt(4.5, -1.5) + dbt);
  expect(depth()).toMatchObject({ depthM: 3, below: 'keel' });
  app.run(5, () => dbt);
  expect(depth()).toMatchObject({ depthM: 4.5, below: 'transducer' });
  app.wait(5);
  expect(depth()).toBeNull();
});
