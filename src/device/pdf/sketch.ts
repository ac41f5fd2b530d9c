import type { jsPDF } from 'jspdf';

import { SKETCH_MM, type PrintedSketch, type SketchPoint } from '../../lib/printout';
import { SKETCH } from './look';
import { placeLabels } from './sketchLabels';
import { FONT, printable } from './typeface';

/** As on charts, in every language. */
const NORTH = 'N';
const INSET_MM = 5;

function drawNorth(doc: jsPDF, { x, y }: SketchPoint): void {
  doc.text(NORTH, x, y + 1.5, { align: 'center' });
  doc.triangle(x, y + 2.5, x - 1.3, y + 6.5, x + 1.3, y + 6.5, 'F');
  doc.line(x, y + 6, x, y + 11);
}

function drawScale(
  doc: jsPDF,
  { x, y }: SketchPoint,
  { text, lengthMm }: PrintedSketch['scale'],
): void {
  doc
    .moveTo(x, y - 1.5)
    .lineTo(x, y)
    .lineTo(x + lengthMm, y)
    .lineTo(x + lengthMm, y - 1.5)
    .stroke();
  doc.text(printable(doc, text), x + lengthMm + 2, y);
}

export function drawSketch(doc: jsPDF, sketch: PrintedSketch, corner: SketchPoint): void {
  const { width, height } = SKETCH_MM;
  const onPage = ({ x, y }: SketchPoint): SketchPoint => ({ x: x + corner.x, y: y + corner.y });
  function trace(path: SketchPoint[]): void {
    const [start, ...rest] = path.map(onPage);
    doc.moveTo(start.x, start.y);
    for (const { x, y } of rest) doc.lineTo(x, y);
  }

  // One path for all the land, so that no viewer shows a seam where two pieces meet.
  doc.setFillColor(SKETCH.land);
  sketch.land.forEach(trace);
  if (sketch.land.length > 0) doc.fillEvenOdd();
  doc.setDrawColor(SKETCH.shore).setLineWidth(SKETCH.shoreMm).setLineJoin('round');
  sketch.shores.forEach(trace);
  if (sketch.shores.length > 0) doc.stroke();

  doc.setFont(FONT, 'normal').setFontSize(SKETCH.fontSize).setTextColor(SKETCH.ink);
  doc
    .setDrawColor(SKETCH.frame)
    .setLineWidth(SKETCH.thinMm)
    .rect(corner.x, corner.y, width, height);

  doc.setDrawColor(SKETCH.route).setLineWidth(SKETCH.routeMm);
  sketch.lines.forEach(trace);
  doc.stroke();

  doc.setDrawColor(SKETCH.ink).setFillColor(SKETCH.ink).setLineWidth(SKETCH.thinMm);
  for (const mark of sketch.marks) {
    const { x, y } = onPage(mark);
    doc.circle(x, y, mark.labels.length > 0 ? SKETCH.dotMm : SKETCH.smallDotMm, 'F');
    if (mark.ringed) doc.circle(x, y, SKETCH.ringMm, 'S');
  }
  drawNorth(doc, onPage({ x: width - INSET_MM, y: INSET_MM }));
  drawScale(doc, onPage({ x: INSET_MM, y: height - INSET_MM + 1 }), sketch.scale);

  for (const label of placeLabels(sketch, (text) => doc.getTextWidth(printable(doc, text)))) {
    const { x, y } = onPage(label);
    doc.text(printable(doc, label.text), x, y, { baseline: 'middle' });
  }
}
