import type { LatLon } from '../../../contract/records';
import { bearingDeg, distanceNm } from '../geo/sphere';
import { RADIANS_PER_DEGREE } from '../measures';

export type Point = { x: number; y: number };

/** Two boats in one spot must not be magnified without end. */
const LEAST_SPAN_NM = 0.05;

/** Lays positions out north-up and to one scale, as large as fits into the middle of a box. */
export function plotInBox(
  positions: readonly LatLon[],
  box: { width: number; height: number; margin: number },
): Point[] {
  const offsetsNm = positions.map((position) => {
    const rangeNm = distanceNm(positions[0], position);
    const angle = (bearingDeg(positions[0], position) ?? 0) * RADIANS_PER_DEGREE;
    return { x: rangeNm * Math.sin(angle), y: -rangeNm * Math.cos(angle) };
  });
  const across = extent(offsetsNm.map(({ x }) => x));
  const down = extent(offsetsNm.map(({ y }) => y));
  const scale = Math.min(
    (box.width - 2 * box.margin) / across.span,
    (box.height - 2 * box.margin) / down.span,
  );
  return offsetsNm.map(({ x, y }) => ({
    x: box.width / 2 + (x - across.middle) * scale,
    y: box.height / 2 + (y - down.middle) * scale,
  }));
}

function extent(values: number[]): { middle: number; span: number } {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return { middle: (least + most) / 2, span: Math.max(most - least, LEAST_SPAN_NM) };
}
