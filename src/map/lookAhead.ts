import type { LatLon } from '../../contract/records';
import type { Fix } from '../lib/fix';
import { angleBetweenDeg } from '../lib/geo/angles';
import { clamp, RADIANS_PER_DEGREE, SECOND_MS } from '../lib/measures';
import { positionAt, type Size, type Viewpoint } from './mercator';

/** Faster than a boat swings at anchor. The gap between the two keeps a slow boat in its place. */
const MOVING_KN = 1;
const STOPPED_KN = 0.5;
/** The chart shifts only for a turn that is wider and lasts longer than a yaw. */
const YAW_DEG = 20;
const YAW_MS = 8 * SECOND_MS;
/** The boat keeps this far from each edge, which clears the buttons and two rows of pills. */
const EDGE_PX = 120;

export type LookAhead = {
  /** The way in which the chart shows more water. Null keeps the boat in the middle. */
  courseDeg: number | null;
  /** When the boat was last on that course, on the monotonic clock. */
  heldAt: number;
};

export function nextLookAhead(before: LookAhead | null, { sogKn, cogDeg, at }: Fix): LookAhead {
  const heldDeg = before && before.courseDeg;
  const courseDeg = (sogKn ?? 0) >= (heldDeg === null ? MOVING_KN : STOPPED_KN) ? cogDeg : null;
  const holds =
    heldDeg === null || courseDeg === null
      ? heldDeg === courseDeg
      : angleBetweenDeg(heldDeg, courseDeg) <= YAW_DEG;
  if (holds) return { courseDeg: heldDeg, heldAt: at };
  return before && at - before.heldAt < YAW_MS ? before : { courseDeg, heldAt: at };
}

/** From the middle to a third of the way in, or less on a small chart. */
const leadPx = (lengthPx: number): number => clamp(lengthPx / 2 - EDGE_PX, 0, lengthPx / 6);

/** The centre that puts a moving boat a third from the trailing edge, and a still one in the middle. */
export function centreFor(onBoat: Viewpoint, courseDeg: number | null, size: Size): LatLon {
  // On so low a chart the pills reach the middle, so the boat keeps below them on any course.
  if (size.height < 2 * EDGE_PX) return positionAt(onBoat, { x: 0, y: -size.height / 6 });
  if (courseDeg === null) return onBoat.centre;
  const angle = courseDeg * RADIANS_PER_DEGREE;
  return positionAt(onBoat, {
    x: Math.sin(angle) * leadPx(size.width),
    y: -Math.cos(angle) * leadPx(size.height),
  });
}
