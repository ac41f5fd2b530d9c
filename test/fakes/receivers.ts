import { destination } from '../../src/lib/geo/sphere';
import { launchWithGateway } from './watch';

export const BERTH = { lat: 54.4, lon: 10.2, sogKn: 0, cogDeg: null };

export const moved = (report, towardsDeg, metres) => ({
  ...report,
  ...destination(report, towardsDeg, metres / 1852),
});

/** The app on a boat whose true motion the test knows. */
export async function aboard(start = {}) {
  const app = await launchWithGateway();
  const fixes = [];
  let boat = { ...BERTH, ...start };
  app.position.onFix((fix) => fixes.push(fix));
  return {
    ...app,
    fixes,
    boat: () => boat,
    shown: () => app.position.liveFix(),
    trackNm: () => app.recorder.state.getState().distanceNm,
    /** Each second, `tell` gets the true report and gives what the gateway sends. */
    run(seconds, tell, steer = () => ({})) {
      for (let second = 0; second < seconds; second++) {
        app.wait(1);
        boat = { ...moved(boat, boat.cogDeg ?? 0, (boat.sogKn * 1852) / 3600), ...steer(second) };
        app.send(tell({ ...boat, t: app.clock.now() }, second) ?? '');
      }
    },
  };
}

/** Evenly between −1 and 1, and the same for the same seed. */
export function noise(seed) {
  let state = seed + 1;
  return () => (state = (state * 48271) % 2147483647) / 2 ** 30 - 1;
}
