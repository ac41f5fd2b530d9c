import { RADIANS_PER_DEGREE } from '../../contract/measures';
import type { Field, Quantity } from '../grib/field';

/** The wind on one grid at one time: U and V, or speed and direction. */
export type Frame<F extends Field = Field> = [F, F];

/** A frame's values in tenths of a metre a second, by rows from the south-west. */
export type Vectors = { u: Int16Array; v: Int16Array };

export const NO_VALUE = -0x8000;
/** Anything faster is a filler, such as the 9999 that some writers use in place of a bitmap. */
const MAX_COMPONENT_MPS = 200;

export function gridKey({ grid }: Field): string {
  return [grid.west, grid.south, grid.lonStepDeg, grid.latStepDeg, grid.columns, grid.rows].join();
}

/** Joins the two halves of each wind, wherever they stand. A half alone is left out. */
export function pairFields<F extends Field>(fields: F[]): Frame<F>[] {
  const groups = new Map<string, Partial<Record<Quantity, F>>>();
  for (const field of fields) {
    const key = [gridKey(field), field.runMs, field.validMs, field.level, field.member].join();
    groups.set(key, { ...groups.get(key), [field.quantity]: field });
  }
  return [...groups.values()].flatMap(({ u, v, speed, direction }): Frame<F>[] => {
    if (u && v) return [[u, v]];
    return speed && direction ? [[speed, direction]] : [];
  });
}

export async function readVectors<F extends Field>(
  frame: Frame<F>,
  valuesOf: (field: F) => Promise<Float32Array>,
): Promise<Vectors> {
  const first = await valuesOf(frame[0]);
  const second = await valuesOf(frame[1]);
  const polar = frame[0].quantity === 'speed';
  const u = new Int16Array(first.length);
  const v = new Int16Array(first.length);
  for (let i = 0; i < first.length; i++) {
    // A direction says where the wind comes from.
    const east = polar ? -first[i] * Math.sin(second[i] * RADIANS_PER_DEGREE) : first[i];
    const north = polar ? -first[i] * Math.cos(second[i] * RADIANS_PER_DEGREE) : second[i];
    const known = Math.abs(east) <= MAX_COMPONENT_MPS && Math.abs(north) <= MAX_COMPONENT_MPS;
    u[i] = known ? Math.floor(east * 10 + 0.5) : NO_VALUE;
    v[i] = known ? Math.floor(north * 10 + 0.5) : NO_VALUE;
  }
  return { u, v };
}
