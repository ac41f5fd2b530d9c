import type { Stamp } from '../../../contract/records';
import { stampMs } from '../../../contract/sync';
import { isoTime } from '../measures';
import { differ, editOf, editsAfter, FAR_AHEAD_MS, fieldsOf, valueOf, type Edit } from './edits';

export type MergeContext = {
  /** The stamp of the version that was pulled before this one. Edits after it are concurrent. */
  knownMs: number;
  /** By the server's clock, if it has told that. */
  nowMs: number;
};

/** Positive if our edit is the later one, negative if theirs is, and 0 for a tie. */
function leadOf(ours: Edit, theirs: Edit, { knownMs, nowMs }: MergeContext): number {
  const isFarAhead = (ms: number): boolean => ms > nowMs + FAR_AHEAD_MS;
  const concurrent = ours[0] > knownMs && theirs[0] > knownMs;
  if (!concurrent || !isFarAhead(Math.max(ours[0], theirs[0]))) return ours[0] - theirs[0];
  // One wrong clock lifts all later stamps of the record, which then no longer tell the time.
  const timeOf = ([, clockMs, afterMs = 0]: Edit): number =>
    isFarAhead(clockMs) ? afterMs + 1 : clockMs;
  return timeOf(ours) - timeOf(theirs) || ours[0] - theirs[0];
}

/** A deleted record is sent without its `edits`, so every device must judge it by its stamp. */
function lastEditOf(version: Stamp, field: string): Edit {
  return editOf(version.deleted ? { ...version, edits: undefined } : version, field);
}

function leadIn(field: string, own: Stamp, pulled: Stamp, context: MergeContext): number {
  const lead = leadOf(lastEditOf(own, field), lastEditOf(pulled, field), context);
  const [ours, theirs] = [valueOf(own, field), valueOf(pulled, field)];
  if (lead !== 0 || !differ(ours, theirs)) return lead;
  return `${JSON.stringify(ours)}` > `${JSON.stringify(theirs)}` ? 1 : -1;
}

/**
 * Takes each field from the version that edited it later. A delete wins or loses whole. Gives `own`
 * or `pulled` itself where that holds all, and otherwise a version that is stamped later than both.
 */
export function merged(own: Stamp, pulled: Stamp, context: MergeContext): Stamp {
  const [ownMs, pulledMs] = [stampMs(own.updatedAt), stampMs(pulled.updatedAt)];
  // Its own delete coming back must leave the contents, which Undo needs.
  if (own.deleted && pulled.deleted) {
    return ownMs >= pulledMs ? own : { ...own, updatedAt: pulled.updatedAt };
  }

  const whole = own.deleted || pulled.deleted;
  const leads = (whole ? ['deleted'] : fieldsOf(own, pulled)).map((field) => ({
    field,
    lead: leadIn(field, own, pulled, context),
  }));
  const carried = leads.filter(({ lead }) => lead > 0).map(({ field }) => field);
  if (carried.length === 0) return pulled;
  if (ownMs > pulledMs && leads.every(({ lead }) => lead >= 0) && outranks(own, pulled, carried)) {
    return own;
  }

  const base = whole ? own : pulled;
  const edits = carried.map((field): [string, Edit] => {
    const [editMs, ...times] = lastEditOf(own, field);
    return [field, [Math.max(editMs, lastEditOf(pulled, field)[0] + 1), ...times]];
  });
  return {
    ...base,
    ...Object.fromEntries(carried.map((field) => [field, valueOf(own, field)])),
    updatedAt: isoTime(Math.max(ownMs, pulledMs) + 1),
    edits: editsAfter(base, edits),
  };
}

/** Whether other devices will see from the stamps alone that these fields of ours are later. */
function outranks(own: Stamp, pulled: Stamp, fields: readonly string[]): boolean {
  return fields.every((field) => lastEditOf(own, field)[0] > lastEditOf(pulled, field)[0]);
}
