import type { TrackPoint } from '../../../contract/records';
import type { Line } from './line';
import { inOneSegment } from './sampling';
import { createTally, type Tally } from './tally';

type Segment = {
  tally: Tally;
  earliestMs: number;
  latestMs: number;
  /** Steps forward in time, less steps back, so that one wrong time decides nothing. */
  forwardSteps: number;
};

export type SailedLine = { add(point: TrackPoint): void; line(): Line };

/** Gives a track in the direction sailed. Some programs list points, or segments, newest first. */
export function createSailedLine(): SailedLine {
  const segments: Segment[] = [];
  let last: TrackPoint | null = null;
  let lastMs: number | null = null;

  return {
    add(point) {
      if (!last || !inOneSegment(last, point)) {
        const times = { earliestMs: Infinity, latestMs: -Infinity, forwardSteps: 0 };
        segments.push({ tally: createTally(), ...times });
        lastMs = null;
      }
      last = point;
      const segment = segments[segments.length - 1];
      segment.tally.add(point);
      const [utcMs] = point;
      if (utcMs === null) return;
      segment.earliestMs = Math.min(segment.earliestMs, utcMs);
      segment.latestMs = Math.max(segment.latestMs, utcMs);
      segment.forwardSteps += Math.sign(utcMs - (lastMs ?? utcMs));
      lastMs = utcMs;
    },
    line() {
      const paths = segments.map(({ tally, forwardSteps }) => {
        const path = tally.line().flat();
        return forwardSteps < 0 ? path.reverse() : path;
      });
      const timed = segments.filter(({ earliestMs }) => earliestMs < Infinity);
      const newestFirst =
        timed.length > 1 &&
        timed.slice(1).every(({ latestMs }, before) => latestMs <= timed[before].earliestMs) &&
        timed[0].latestMs > timed[timed.length - 1].earliestMs;
      return newestFirst ? paths.reverse() : paths;
    },
  };
}
