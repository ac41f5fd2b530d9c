import { wrap360 } from '../geo/angles';
import { RADIANS_PER_DEGREE, SECOND_MS } from '../measures';

export type Velocity = { sogKn: number; cogDeg: number | null };

/** `at` is on the monotonic clock. */
export type Dated<T> = T & { at: number };

/** Longer than the roll of a yacht, and short enough to follow a tack. */
export const DAMPING_MS = 8 * SECOND_MS;
/** No boat gains or loses this much between two fixes, only to change back. */
const SPIKE_KN = 10;
const NO_WAY_KN = 1e-6;

export function velocityOf(eastKn: number, northKn: number): Velocity {
  const sogKn = Math.hypot(eastKn, northKn);
  if (sogKn < NO_WAY_KN) return { sogKn: 0, cogDeg: null };
  return { sogKn, cogDeg: wrap360(Math.atan2(eastKn, northKn) / RADIANS_PER_DEGREE) };
}

/** The list with a new last item, less those older than `spanMs` and one of the same moment. */
export function withLatest<T extends { at: number }>(list: T[], latest: T, spanMs: number): T[] {
  return [...list.filter(({ at }) => at < latest.at && at > latest.at - spanMs), latest];
}

function withoutSpikes(samples: Dated<Velocity>[]): Dated<Velocity>[] {
  const borneOut = samples.filter(({ sogKn }, index) =>
    [samples[index - 1], samples[index + 1]].some(
      (neighbour) => neighbour && Math.abs(neighbour.sogKn - sogKn) <= SPIKE_KN,
    ),
  );
  return borneOut.length > 0 ? borneOut : samples.slice(-1);
}

/**
 * The mean velocity vector of the samples of the last `DAMPING_MS`. The weights fall off towards
 * both ends, so the figure steps neither when a sample comes nor when it goes.
 */
export function damped(recent: Dated<Velocity>[]): Velocity {
  const samples = withoutSpikes(recent);
  const { at: latestAt, ...latest } = samples[samples.length - 1];
  // Steady input stays exact, so that rounding never tips it over a threshold.
  if (samples.every((each) => each.sogKn === latest.sogKn && each.cogDeg === latest.cogDeg)) {
    return latest;
  }
  let [east, north, courseless, total] = [0, 0, 0, 0];
  for (const { sogKn, cogDeg, at } of samples) {
    const weight = (latestAt - at + SECOND_MS) * (DAMPING_MS - (latestAt - at));
    total += weight;
    if (cogDeg === null) {
      courseless += weight * sogKn;
    } else {
      east += weight * sogKn * Math.sin(cogDeg * RADIANS_PER_DEGREE);
      north += weight * sogKn * Math.cos(cogDeg * RADIANS_PER_DEGREE);
    }
  }
  const { sogKn, cogDeg } = velocityOf(east / total, north / total);
  return { sogKn: sogKn + courseless / total, cogDeg };
}
