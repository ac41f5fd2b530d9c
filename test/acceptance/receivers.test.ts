import * as fc from 'fast-check';
import { gga, rmc } from '../../dev/simulator/sentences';
import { angleBetweenDeg } from '../../src/lib/geo/angles';
import { metresBetween } from '../../src/lib/geo/sphere';
import { anchored, as, both, ggaFirst, kinds, motoring, UNDER_WAY } from '../fakes/helmData';
import { aboard, BERTH, moved } from '../fakes/receivers';

describe('several receivers', () => {
  const standing = ({ t }) => ({ ...BERTH, t: t - (t % 3_600_000) });
  const ticking = ({ t }) => ({ ...BERTH, t });
  const cases = ['GP', 'GN'].flatMap((talker) =>
    [standing, ticking].flatMap((frozen) =>
      [true, false].map((first) => ({ talker, frozen, first, clock: frozen.name })),
    ),
  );

  test.each(cases)(
    'a frozen $talker with a $clock clock hides no drag (heard first: $first)',
    async ({ talker, frozen, first }) => {
      const tell = (report) => {
        const pair = [as(talker, both(frozen(report))), both(report)];
        return (first ? pair : pair.reverse()).join('');
      };
      const app = await anchored(tell);
      // 2 kn leave the circle and the accuracy behind after 53 s.
      app.run(56, tell, () => ({ sogKn: 2, cogDeg: 90 }));
      expect(kinds(app)).toEqual(['anchor']);
      app.run(900, tell);
      expect(metresBetween(app.shown(), app.boat())).toBeLessThan(1);
      expect(app.shown().sogKn).toBe(2);
    },
  );

  test('the device shows a drag that a frozen gateway would hide', async () => {
    const app = await anchored();
    const tell = (report) => (app.fix(report), both(ticking(report)));
    app.run(60, tell, () => ({ sogKn: 2, cogDeg: 90 }));
    expect(kinds(app)).toEqual(['anchor']);
  });

  test('a sound receiver that turns poor does not hand a drag to a frozen one', async () => {
    const tell = (hdop) => (report) => both({ ...report, hdop }) + as('GN', both(ticking(report)));
    const app = await anchored(tell(1));
    app.run(120, tell(11), () => ({ sogKn: 2, cogDeg: 90 }));
    expect(kinds(app)).toEqual(['anchorAccuracy', 'anchor']);
  });

  test('one that froze miles away gives way within seconds, though heard first', async () => {
    const app = await aboard();
    const far = (report) => as('II', rmc(moved(report, 90, 5000)));
    app.run(6, (report, second) => far(report) + both(moved(report, 0, second % 2)));
    expect(metresBetween(app.shown(), BERTH)).toBeLessThan(2);
  });

  test('one that holds its position at rest is not overruled by a straying phone', async () => {
    const strayed = (metres) => (report) => (app.fix(moved(report, 0, metres)), both(report));
    const app = await anchored();
    app.run(10, strayed(0));
    app.run(40, strayed(80));
    app.run(60, both);
    expect(app.raised).toEqual([]);
  });

  test.each(['GP', 'GN'])('%s takes over 3 s after the first stops, and stays', async (talker) => {
    const app = await aboard(UNDER_WAY);
    const second = (report) => as(talker, both(moved(report, 130, 15)));
    const offM = () => metresBetween(app.shown(), app.boat());
    app.run(20, (report) => both(report) + second(report));
    expect(offM()).toBeCloseTo(0, 0);
    app.run(3, second);
    expect(offM()).toBeCloseTo(15, 0);
    app.run(20, (report) => both(report) + second(report));
    expect(offM()).toBeCloseTo(15, 0);
  });

  test('a poor gateway gives way to a good device, until it has been good for 10 s', async () => {
    const app = await aboard(UNDER_WAY);
    const withHdop = (hdop) => (report) => (app.fix(report), both({ ...report, hdop }));
    app.run(5, withHdop(30));
    app.run(9, withHdop(1));
    expect(app.shown().source).toBe('device');
    app.run(1, withHdop(1));
    expect(app.shown().source).toBe('gateway');
  });

  test('a GGA under another talker id gives the accuracy', async () => {
    const app = await aboard(UNDER_WAY);
    app.run(5, (report) => gga({ ...report, hdop: 1.2 }) + as('GN', rmc(report)));
    expect(app.shown()).toMatchObject({ ...UNDER_WAY, accuracyM: 6 });
    app.run(5, (report) => as('GN', rmc(report)));
    expect(app.shown().accuracyM).toBeNull();
  });
});

describe('receiver time', () => {
  test('each gives one fix, across midnight too', async () => {
    const app = await aboard(UNDER_WAY);
    app.clock.setNow(Date.UTC(2027, 5, 1, 23, 59, 50));
    app.run(5, ggaFirst);
    app.fixes.length = 0;
    app.run(20, ggaFirst);
    expect(app.fixes).toHaveLength(20);
  });

  test.each([100, 222])('one fix %d m off on a slow line sounds nothing', async (metres) => {
    const app = await anchored();
    for (const offM of [0, metres, 0, 0]) {
      app.clock.advance(300);
      const report = { ...moved(BERTH, 0, offM), t: app.clock.now() };
      app.send(gga(report));
      app.clock.advance(700);
      app.send(rmc(report));
    }
    expect(app.raised).toEqual([]);
  });

  test('a sentence that repeats is not fresh', async () => {
    const app = await anchored();
    const last = both({ ...BERTH, t: app.clock.now() });
    app.run(10, () => last);
    expect(app.shown()).toBeNull();
    app.run(20, () => last);
    expect(kinds(app)).toEqual(['positionLost']);
  });

  test('an instrument that tells only the minute stays live under way', async () => {
    const app = await motoring(UNDER_WAY);
    const stale = jest.fn();
    app.position.onStale(stale);
    app.run(600, (report) => rmc({ ...report, t: report.t - (report.t % 60_000) }));
    expect(stale).not.toHaveBeenCalled();
    expect(app.trackNm()).toBeCloseTo(1, 1);
  });

  test('a backlog is the last known position until it has caught up', async () => {
    const app = await aboard(UNDER_WAY);
    const backlog = [];
    app.run(10, both);
    app.run(40, (report) => void backlog.push(both(report)));
    app.send(backlog.slice(0, 25).join(''));
    expect(app.position.state.getState()).toMatchObject({
      live: false,
      fix: { t: app.clock.now() - 15_000 },
    });
    app.send(backlog.slice(25).join(''));
    expect(app.shown().t).toBe(app.clock.now());
  });

  test.each([-3600, -18, 18, 3600])('a clock that steps by %d s loses no fix', async (stepS) => {
    const app = await motoring(UNDER_WAY);
    app.run(30, both);
    app.run(4, (report) => both({ ...report, t: report.t + stepS * 1000 }));
    expect(app.shown()).toMatchObject({ t: app.clock.now(), jumps: 0 });
  });

  test('a clock that paused is live again once it has kept pace for 20 s', async () => {
    const app = await aboard();
    app.run(10, both);
    app.wait(60);
    app.run(21, (report) => both({ ...report, t: report.t - 60_000 }));
    expect(app.shown().t).toBe(app.clock.now());
  });
});

test('beside any faulty receivers, one sound one gives the true track, speed and position', () => {
  const talkers = fc.constantFrom('GP', 'GN', 'II');
  const DIALECTS = { both, ggaFirst, rmc, gga };
  const dialects = fc.constantFrom(...Object.keys(DIALECTS));
  const other = fc.record({
    talker: talkers,
    tell: dialects,
    offM: fc.nat(25),
    towardsDeg: fc.nat(359),
    lateS: fc.nat(2),
    clockOffS: fc.constantFrom(0, 0, 1, 18, -3600),
    everyS: fc.constantFrom(1, 1, 2),
    fault: fc.constantFrom('none', 'stops', 'repeats', 'freezes', 'zero', 'void', 'wild'),
    faultFromS: fc.integer({ min: 5, max: 200 }),
  });
  const setups = fc.record({
    sogKn: fc.integer({ min: 3, max: 30 }),
    cogDeg: fc.nat(359),
    turnDegPerS: fc.constantFrom(0, 0.3, -1),
    sound: fc.record({ talker: talkers, tell: dialects, place: fc.nat(2) }),
    others: fc.array(other, { minLength: 1, maxLength: 2 }),
  });

  function said(receiver, truth) {
    const { offM, towardsDeg, lateS, clockOffS, fault, faultFromS } = receiver;
    const second = truth.length - 1;
    const reportAt = (at) => {
      const report = moved(truth[Math.max(0, at - lateS)], towardsDeg, offM);
      return { ...report, t: report.t + clockOffS * 1000 };
    };
    const sound = reportAt(second);
    const faults = {
      none: () => sound,
      stops: () => null,
      repeats: () => reportAt(faultFromS),
      freezes: () => ({ ...reportAt(faultFromS), t: sound.t }),
      zero: () => ({ ...sound, lat: 0, lon: 0, sogKn: 0 }),
      void: () => ({ ...sound, valid: false }),
      wild: () => (second % 7 < 2 ? moved(sound, second, 500 * second) : sound),
    };
    const report = faults[second < faultFromS ? 'none' : fault]();
    return report && second % receiver.everyS === 0
      ? as(receiver.talker, DIALECTS[receiver.tell](report))
      : '';
  }

  return fc.assert(
    fc.asyncProperty(setups, async ({ sogKn, cogDeg, turnDegPerS, sound, others }) => {
      const app = await motoring({ sogKn, cogDeg });
      const truth = [];
      let worstM = 0;
      const tell = (report) => {
        if (truth.length > 0) worstM = Math.max(worstM, metresBetween(app.shown(), truth.at(-1)));
        truth.push(report);
        const texts = others.map((receiver) => said(receiver, truth));
        texts.splice(sound.place, 0, as(sound.talker, DIALECTS[sound.tell](report)));
        return texts.join('');
      };
      app.run(301, tell, (second) => ({ cogDeg: (cogDeg + 720 + turnDegPerS * second) % 360 }));

      const metresPerS = (sogKn * 1852) / 3600;
      expect(worstM).toBeLessThan(90 + 8 * metresPerS);
      expect(Math.abs(app.trackNm() * 1852 - 300 * metresPerS)).toBeLessThan(70 + 6 * metresPerS);
      expect(Math.abs(app.shown().sogKn - sogKn)).toBeLessThan(0.2);
      expect(angleBetweenDeg(app.shown().cogDeg, app.boat().cogDeg)).toBeLessThan(10);
      expect(app.raised).toEqual([]);
    }),
    { seed: 14, numRuns: 100 },
  );
});
