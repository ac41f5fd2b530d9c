import type { LatLon, TrackPoint, TrackSummary } from '../../../contract/records';
import { simplified, sizeOf, thinned, type Line } from './line';
import { createOdometer } from './odometer';
import { inOneSegment } from './sampling';

const TAIL_SIZE = 100;
const MAX_SETTLED_SIZE = 4000;
/** Well under the most, so that thinning is rare. */
const THINNED_SIZE = 3000;
const OUTLINE_SIZE = 64;

/** `settled` changes only now and then. `tail` goes on from it with the latest points. */
export type Progress = { distanceNm: number; settled: Line; tail: LatLon[] };

/** Takes a track's points in order, in the same time and memory however many came before. */
export type Tally = {
  add(point: TrackPoint): void;
  progress(): Progress;
  line(): Line;
  counts(): Pick<TrackSummary, 'distanceNm' | 'pointCount' | 'outline'>;
};

export function createTally(): Tally {
  const distanceTo = createOdometer();
  let distanceNm = 0;
  let pointCount = 0;
  let last: TrackPoint | null = null;
  let settled: Line = [];
  let tail: LatLon[] = [];

  function line(): Line {
    if (tail.length === 0) return settled;
    const path = simplified(tail);
    const before = settled.at(-1);
    return before?.at(-1) === path[0]
      ? [...settled.slice(0, -1), before.concat(path.slice(1))]
      : [...settled, path];
  }

  function settle(nextTail: LatLon[]): void {
    settled = line();
    if (sizeOf(settled) > MAX_SETTLED_SIZE) settled = thinned(settled, THINNED_SIZE);
    tail = nextTail;
  }

  return {
    add(point) {
      distanceNm = distanceTo(point);
      if (!last || !inOneSegment(last, point)) settle([]);
      if (tail.length >= TAIL_SIZE) settle(tail.slice(-1));
      tail.push({ lat: point[1], lon: point[2] });
      pointCount++;
      last = point;
    },
    progress: () => ({ distanceNm, settled, tail: [...tail] }),
    line,
    counts: () => ({ distanceNm, pointCount, outline: thinned(line(), OUTLINE_SIZE) }),
  };
}
