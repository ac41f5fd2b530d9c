import type { Grid } from './grid';

export type Quantity = 'u' | 'v' | 'speed' | 'direction';
export type Level = '10m' | 'surface';

/** Start and end in the unpacked file. */
export type Span = [number, number];

/** What a field says about itself. */
export type Product = {
  quantity: Quantity;
  level: Level;
  /** Its number in an ensemble, or 0. */
  member: number;
  runMs: number;
  validMs: number;
};

/** One wind field, still packed. It is plain data, so that it can pass between threads. */
export type Field = Product & {
  edition: 1 | 2;
  grid: Grid;
  packing: Span;
  bitmap: Span | null;
  data: Span;
};

/** Wind that a message holds: a field, or the note that its grid cannot be used. */
export type Found = Field | 'projected';
