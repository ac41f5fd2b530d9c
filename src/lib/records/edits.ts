import type { Stamp } from '../../../contract/records';
import { stampMs } from '../../../contract/sync';
import { DAY_MS } from '../measures';

/**
 * The record's stamp when a field was last edited, and the time on the editing device's clock.
 * In case that clock is far ahead, `afterMs` is the time of an edit that it is known to follow.
 */
export type Edit = [stampMs: number, clockMs: number, afterMs?: number];

/** More than a clock that was set in the wrong time zone is out. */
export const FAR_AHEAD_MS = DAY_MS;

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
  const [editMs, ...times] = edits?.[field] ?? edits?.[UNEDITED] ?? [latestMs, latestMs];
  return [Math.min(editMs, latestMs), ...times];
}

export const originOf = (version: Stamp): number => editOf(version, UNEDITED)[0];

/** Whether both versions descend from one record, and were not each made on its own. */
export function haveSameOrigin(one: Stamp, other: Stamp): boolean {
  return originOf(one) === originOf(other);
}

/** The `edits` of a version that follows `before`. */
export function editsAfter(before: Stamp, added: [field: string, edit: Edit][]): Stamp['edits'] {
  return { ...before.edits, [UNEDITED]: editOf(before, UNEDITED), ...Object.fromEntries(added) };
}

export function differ(one: unknown, other: unknown): boolean {
  return one !== other && JSON.stringify(one) !== JSON.stringify(other);
}

/** A position is never put together from two edits. */
function withWholePosition(changed: string[]): string[] {
  return changed.includes('lat') || changed.includes('lon') ? [...changed, 'lat', 'lon'] : changed;
}

/**
 * What a form is to save: the `latest` version with the fields that were changed since the form
 * was `opened`. The others may have been edited on another device meanwhile.
 */
export function withTyped<Typed extends object>(
  latest: Stamp | null | undefined,
  opened: object | null | undefined,
  typed: Typed,
): Typed {
  if (!latest || !opened) return typed;
  const [before, after] = [opened, typed] as Fields[];
  const changed = Object.keys(after).filter((field) => differ(before[field], after[field]));
  const fields = withWholePosition(changed).map((field) => [field, after[field]]);
  return { ...latest, ...Object.fromEntries(fields) };
}

/** `after` with a note of the fields in which it differs from `before`. */
export function withEditsNoted<T extends Stamp>(before: T, after: T, clockMs: number): T {
  const changed = fieldsOf(before, after).filter((field) =>
    differ(valueOf(before, field), valueOf(after, field)),
  );
  // Any edit outdates an earlier delete.
  const fields = [...withWholePosition(changed), 'deleted'];
  function editFor(field: string): Edit {
    const [, lastMs, lastAfterMs = 0] = editOf(before, field);
    const afterMs = clockMs > lastMs + FAR_AHEAD_MS ? lastMs : lastAfterMs;
    // A clock that is only hours behind must not put this edit before the one that it replaces.
    const timeMs = lastMs > clockMs + FAR_AHEAD_MS ? clockMs : Math.max(clockMs, lastMs + 1);
    return [stampMs(after.updatedAt), timeMs, afterMs];
  }
  return {
    ...after,
    edits: editsAfter(
      before,
      fields.map((field) => [field, editFor(field)]),
    ),
  };
}
