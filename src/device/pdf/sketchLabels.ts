import { clamp } from '../../lib/measures';
import { SKETCH_MM, type PrintedSketch, type SketchPoint } from '../../lib/printout';

const HALF_LINE_MM = 1.2;
const GAP_MM = 3;
/** Between two labels on one line, so that 4 and 5 are not read as 45. */
const SPACING_MM = 1;
/** Marks this close, such as the ends of a round trip, look like one. */
const SAME_SPOT_MM = 0.3;
/** Clear of the frame, the north arrow and the scale. */
const ROOM = { left: 1.5, top: 2.5, right: SKETCH_MM.width - 8, bottom: SKETCH_MM.height - 8 };

/** At its left end, half-way up. */
type Label = SketchPoint & { text: string };

/** The sketch is divided into square millimetres, which are taken or free. */
const cellAt = (x: number, y: number): number => Math.round(y) * SKETCH_MM.width + Math.round(x);

function cellsUnder({ x, y }: SketchPoint, widthMm: number): number[] {
  const cells: number[] = [];
  for (let across = Math.round(x); across <= Math.round(x + widthMm); across++) {
    for (let down = Math.round(y - HALF_LINE_MM); down <= Math.round(y + HALF_LINE_MM); down++) {
      cells.push(cellAt(across, down));
    }
  }
  return cells;
}

function cellsAlong(from: SketchPoint, to: SketchPoint): number[] {
  const [across, down] = [to.x - from.x, to.y - from.y];
  const steps = Math.ceil(Math.hypot(across, down));
  return Array.from({ length: steps }, (_, step) =>
    cellAt(from.x + (across * step) / steps, from.y + (down * step) / steps),
  );
}

function placesAround({ x, y }: SketchPoint, widthMm: number): SketchPoint[] {
  const beside = [x + GAP_MM, x - GAP_MM - widthMm].map((left) => ({ x: left, y }));
  const overOrUnder = [x - widthMm / 2, x, x - widthMm].flatMap((left) =>
    [-1, 1].map((side) => ({ x: left, y: y + side * (GAP_MM + HALF_LINE_MM / 2) })),
  );
  const corners = beside.flatMap((at) =>
    [-1, 1].map((side) => ({ ...at, y: y + side * HALF_LINE_MM })),
  );
  return [...beside, ...overOrUnder, ...corners].filter(
    (at) =>
      at.x >= ROOM.left && at.x + widthMm <= ROOM.right && at.y >= ROOM.top && at.y <= ROOM.bottom,
  );
}

function gapMm(mark: SketchPoint, label: SketchPoint, widthMm: number): number {
  return Math.hypot(mark.x - clamp(mark.x, label.x, label.x + widthMm), mark.y - label.y);
}

/** A label covers nothing, and lies nearest to its own mark. A mark with no room goes without. */
export function placeLabels(
  { lines, marks }: PrintedSketch,
  widthOf: (text: string) => number,
): Label[] {
  const labelled = marks.filter(({ labels }) => labels.length > 0);
  const taken = new Set([
    ...lines.flatMap((line) => line.slice(1).flatMap((to, index) => cellsAlong(line[index], to))),
    ...labelled.flatMap(({ x, y }) => cellsUnder({ x: x - HALF_LINE_MM, y }, 2 * HALF_LINE_MM)),
  ]);
  return labelled
    .sort((a, b) => Number(b.major) - Number(a.major))
    .flatMap((mark) => {
      for (const text of mark.labels) {
        const widthMm = widthOf(text);
        const free = placesAround(mark, widthMm).find(
          (at) =>
            !cellsUnder(at, widthMm).some((cell) => taken.has(cell)) &&
            labelled.every(
              (other) => gapMm(other, at, widthMm) >= gapMm(mark, at, widthMm) - SAME_SPOT_MM,
            ),
        );
        if (!free) continue;
        for (const cell of cellsUnder(
          { ...free, x: free.x - SPACING_MM },
          widthMm + 2 * SPACING_MM,
        ))
          taken.add(cell);
        return { ...free, text };
      }
      return [];
    });
}
