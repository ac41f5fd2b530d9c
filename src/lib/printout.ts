import type { Language } from './settings';

export type PrintedFact = { label: string; value: string };

export type PrintedColumn = {
  head: string;
  /** Its part of the page's width, against the other columns' shares. */
  share: number;
  align: 'left' | 'right';
};

/** A strong row stands out, also on a black-and-white printer. */
export type PrintedRow = {
  cells: string[];
  strong: boolean;
  /** Runs under the row, from its second column to the edge. */
  remark?: string;
};

/** The caption and the column heads repeat on each page that the table reaches. */
export type PrintedTable = { caption: string; columns: PrintedColumn[]; rows: PrintedRow[] };

/** It stands beside the facts. */
export const SKETCH_MM = { width: 77, height: 64 };

/** Millimetres from the sketch's top left corner. North is up. */
export type SketchPoint = { x: number; y: number };

type SketchMark = SketchPoint & {
  /** The first that finds room is printed. A mark with none is drawn small. */
  labels: string[];
  /** Labelled before the others. */
  major: boolean;
  ringed: boolean;
};

export type PrintedSketch = {
  /** Rings, of which one inside another is water. */
  land: SketchPoint[][];
  shores: SketchPoint[][];
  lines: SketchPoint[][];
  marks: SketchMark[];
  scale: { text: string; lengthMm: number };
};

/** A document for paper, from top to bottom, with every text already worded. */
export type Printout = {
  language: Language;
  /** What sort of document it is. It stands over the title. */
  kind: string;
  title: string;
  /** Rows of a grid. The last fact of a short row takes the rest of the width. */
  facts: PrintedFact[][];
  sketch?: PrintedSketch;
  tables: PrintedTable[];
  notes: string[];
  pageNumber(page: number, pages: number): string;
};
