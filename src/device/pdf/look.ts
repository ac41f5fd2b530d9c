import type { Styles } from 'jspdf-autotable';

import { FONT } from './typeface';

// Paper is white whatever the app's theme. Lengths are in millimetres, type sizes in points.
const INK = '#0f2438';
const MUTED = '#4a627a';
const ACCENT = '#006ba6';
const RULE = '#d3dde8';
const TINT = '#e9eff6';

/** The left margin leaves room for a hole punch. */
export const MARGIN = { top: 14, right: 14, bottom: 17, left: 18 };
/** From the foot of the sheet up to the line with the page number. */
export const FOOTER_MM = 14;
export const LINE_HEIGHT = 1.25;
export const BLOCK_GAP_MM = 4;

/** Dots and rings are given by their radius. */
export const SKETCH = {
  ink: INK,
  frame: RULE,
  land: '#efe9d8',
  shore: '#9aa5ad',
  shoreMm: 0.12,
  route: ACCENT,
  fontSize: 7.5,
  thinMm: 0.25,
  routeMm: 0.5,
  smallDotMm: 0.3,
  dotMm: 0.8,
  ringMm: 1.7,
};

function padding(top: number, bottom: number): Styles['cellPadding'] {
  return { top, bottom, horizontal: 1.5 };
}

export const STYLES = {
  base: { font: FONT, fontSize: 8.5, textColor: INK, cellPadding: padding(1.2, 1.2) },
  kind: { fontSize: 11, fontStyle: 'bold', textColor: ACCENT, cellPadding: padding(0, 1) },
  title: {
    fontSize: 20,
    fontStyle: 'bold',
    cellPadding: padding(0, 3.5),
    lineColor: INK,
    lineWidth: { bottom: 0.5 },
  },
  factLabel: { fontSize: 7.5, textColor: MUTED, cellPadding: padding(1.5, 0.4) },
  factValue: {
    fontSize: 10,
    cellPadding: padding(0, 1.5),
    lineColor: RULE,
    lineWidth: { bottom: 0.2 },
  },
  caption: { fontSize: 11, fontStyle: 'bold', cellPadding: padding(1.5, 2) },
  head: { fontSize: 7.5, fontStyle: 'bold', textColor: MUTED, fillColor: TINT, valign: 'bottom' },
  row: { lineColor: RULE, lineWidth: { bottom: 0.2 } },
  remarked: { lineWidth: 0, cellPadding: padding(1.2, 0.6) },
  remark: { cellPadding: padding(0, 1.4) },
  note: { fontSize: 7, textColor: MUTED, cellPadding: padding(0.6, 0.6) },
} satisfies Record<string, Partial<Styles>>;
