import { z } from 'zod';

import { timeSchema } from './records';

export const MAX_SYNC_REQUEST_MB = 5;
export const MAX_SYNC_REQUEST_BYTES = MAX_SYNC_REQUEST_MB * 2 ** 20;
export const SYNC_QUOTA_MB = 200;
export const SYNC_QUOTA_BYTES = SYNC_QUOTA_MB * 2 ** 20;
export const SYNC_KEY_LENGTH = 26;

/** More sound records do not fit in a request. Millions of faulty ones do, and are not read. */
const MAX_PUSH_RECORDS = 80_000;
const MAX_PAGE_RECORDS = 1000;
/** A phone parses a page in one piece, and a weak link must finish it. */
const MAX_PAGE_BYTES = 2 ** 20;
/** Far beyond any real record, and far short of what overflows a stack. */
const MAX_DATA_DEPTH = 32;

/** Crockford's base 32. */
const KEY_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Each refusal's HTTP status. */
export const SYNC_STATUS = {
  unknownKey: 401,
  unknownCursor: 409,
  pushTooLarge: 413,
  quotaFull: 507,
} as const;
export type SyncErrorCode = keyof typeof SYNC_STATUS;
export const SYNC_ERROR_CODES = Object.keys(SYNC_STATUS) as SyncErrorCode[];

/** Takes a key as people type or paste it, and gives its one true spelling. */
export const syncKeySchema = z
  .string()
  .overwrite((typed) =>
    typed
      // Messengers turn hyphens into dashes, and add marks that cannot be seen.
      .replace(/[\s._\u00ad\u200b-\u2015\u2060\u2212-]/g, '')
      .toUpperCase()
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  )
  .length(SYNC_KEY_LENGTH)
  .regex(new RegExp(`^[${KEY_ALPHABET}]*$`));

/** Takes one random byte for each of the key's characters. */
export function makeSyncKey(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, (byte) => KEY_ALPHABET[byte % KEY_ALPHABET.length]).join('');
}

/** Four groups of five and one of six. */
export function groupSyncKey(key: string): string {
  return key.replace(/.{5}(?=..)/g, '$&-');
}

/** The server knows no kinds and never looks into `data`, so the app must check both. */
const syncRecordSchema = z.object({
  kind: z.string().regex(/^[\w.-]{1,40}$/),
  id: z.string().regex(/^[!-~]{1,200}$/),
  updatedAt: timeSchema,
  deleted: z.boolean(),
  data: z.unknown().default(null),
});
export type SyncRecord = z.infer<typeof syncRecordSchema>;

/** The beginning, which every server knows. */
export const FIRST_CURSOR = '0';

function nestsWithin(value: unknown, depth: number): boolean {
  if (typeof value !== 'object' || value === null) return true;
  return depth > 0 && Object.values(value).every((part) => nestsWithin(part, depth - 1));
}

const askedCursorSchema = z.string().default(FIRST_CURSOR);

export const pushSchema = z.object({
  records: z
    .array(z.unknown())
    .max(MAX_PUSH_RECORDS)
    .pipe(
      z.array(
        syncRecordSchema
          .refine(
            ({ data }) => nestsWithin(data, MAX_DATA_DEPTH),
            `Expected data of at most ${MAX_DATA_DEPTH} levels`,
          )
          .transform(withoutDeletedData),
      ),
    ),
  pushed: askedCursorSchema,
});

export const pullQuerySchema = z.object({ since: askedCursorSchema, pushed: askedCursorSchema });

/** Where the key's history ends, once a call has had its effect. */
export const syncReceiptSchema = z.object({ cursor: z.string() });
export type SyncReceipt = z.infer<typeof syncReceiptSchema>;

export const syncPageSchema = syncReceiptSchema.extend({
  records: z.array(syncRecordSchema),
  more: z.boolean(),
  /** The server's time, against which a device can tell a clock that is far ahead. */
  now: timeSchema.optional(),
});
export type SyncPage = z.infer<typeof syncPageSchema>;

/** What a record counts towards a request, a page and the quota. */
export function recordBytes(record: SyncRecord): number {
  return new TextEncoder().encode(JSON.stringify(record)).length;
}

/** As many as fit on a page, and always the first, however large. */
export function fillPage<T extends { bytes: number }>(
  waiting: Iterable<T>,
): { rows: T[]; more: boolean } {
  const rows: T[] = [];
  let bytes = 0;
  for (const row of waiting) {
    bytes += row.bytes;
    const full = rows.length === MAX_PAGE_RECORDS || (rows.length > 0 && bytes > MAX_PAGE_BYTES);
    if (full) return { rows, more: true };
    rows.push(row);
  }
  return { rows, more: false };
}

/** The contents of a deleted record are neither sent nor stored. */
export function withoutDeletedData(record: SyncRecord): SyncRecord {
  return record.deleted ? { ...record, data: null } : record;
}

const LAST_YEAR_MS = Date.UTC(9999, 0);

/** No edit could be stamped later than the calendar's end, so its last year counts as the oldest. */
export const rankOf = (utcMs: number): number => (utcMs >= LAST_YEAR_MS ? 0 : utcMs);
export const stampMs = (updatedAt: string): number => rankOf(Date.parse(updatedAt));

type Version = Pick<SyncRecord, 'updatedAt' | 'deleted' | 'data'>;

function withSortedKeys(_name: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

function tieBreaker({ deleted, data, updatedAt }: Version): string {
  return JSON.stringify([Number(deleted), data, updatedAt], withSortedKeys);
}

/**
 * Whether `version` replaces `held` on the server. The later stamp wins, then
 * a delete, then the content that sorts last. An equal version does not, so a repeat changes nothing.
 */
export function supersedes(version: Version, held: Version | undefined): boolean {
  if (!held) return true;
  const leadMs = stampMs(version.updatedAt) - stampMs(held.updatedAt);
  return leadMs === 0 ? tieBreaker(version) > tieBreaker(held) : leadMs > 0;
}
