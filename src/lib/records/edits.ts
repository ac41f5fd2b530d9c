import type { Stamp } from '../../../contract/records';
import { stampMs } from '../../../contract/sync';

/** The record's stamp when a field was last edited, and the time on the editing device's clock. */
export type Edit = [stampMs: number, clockMs: number];

type Fields = Record<string, unknown>;

/** In `edits`, it stands for every field that has not been edited since the record was made. */
const UNEDITED = '*';
const BOOKKEEPING = new Set(['id', 'updatedAt', 'edits']);

/** What is left of a deleted record once Undo has passed. */
export const tombstoneOf = ({ id, updatedAt }: Stamp): Stamp => ({ id, updatedAt, deleted: true });

export function hasContents<T extends Stamp>(record: T | Stamp): record is T {
  return Object.keys(record).some((key) => key !== 'deleted' && !BOOKKEEPING.has(key));
}

export const valueOf = (record: Stamp, field: string): unknown => (record as Fields)[field];

/** The fields of any of these versions, with the optional ones that were removed. */
export function fieldsOf(...versions: Stamp[]): string[] {
  const keys = versions.flatMap((each) => Object.keys({ ...each, ...each.edits }));
  return [...new Set(keys)].filter((key) => key !== UNEDITED && !BOOKKEEPING.has(key));
}

/** A version without `edits`, as release 1.0 writes it, has all its fields edited at its stamp. */
export function editOf({ updatedAt, edits }: Stamp, field: string): Edit {
  const latestMs = stampMs(updatedAt);
  const [editMs, clockMs] = edits?.[field] ?? edits?.[UNEDITED] ?? [latestMs, latestMs];
  return [Math.min(editMs, latestMs), clockMs];
}

/** Whether both versions descend from one record, and were not each made on its own. */
export function haveSameOrigin(one: Stamp, other: Stamp): boolean {
  return editOf(one, UNEDITED)[0] === editOf(other, UNEDITED)[0];
}

/** The `edits` of a version that follows `before`. */
export function editsAfter(before: Stamp, added: [field: string, edit: Edit][]): Stamp['edits'] {
  return { ...before.edits, [UNEDITED]: editOf(before, UNEDITED), ...Object.fromEntries(added) };
}

export function differ(one: unknown, other: unknown): boolean {
  return one !== other && JSON.stringify(one) !== JSON.stringify(other);
}

/** `after` with a note of the fields in which it differs from `before`. */
export function withEditsNoted<T extends Stamp>(before: T, after: T, clockMs: number): T {
  const changed = fieldsOf(before, after).filter((field) =>
    differ(valueOf(before, field), valueOf(after, field)),
  );
  // Any edit outdates an earlier delete, and a position is never put together from two edits.
  const moved = changed.includes('lat') || changed.includes('lon');
  const fields = [...changed, 'deleted', ...(moved ? ['lat', 'lon'] : [])];
  const edit: Edit = [stampMs(after.updatedAt), clockMs];
  return {
    ...after,
    edits: editsAfter(
      before,
      fields.map((field) => [field, edit]),
    ),
  };
}
