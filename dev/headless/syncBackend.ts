import { randomUUID } from 'node:crypto';

import {
  fillPage,
  FIRST_CURSOR,
  MAX_SYNC_REQUEST_BYTES,
  pushSchema,
  recordBytes,
  supersedes,
  SYNC_QUOTA_BYTES,
  syncKeySchema,
  type SyncPage,
  type SyncReceipt,
} from '../../contract/sync';
import {
  failingBackend,
  type Answer,
  type Backend,
  type BackendProblem,
} from '../../src/lib/backend';

/** Records are held as JSON, so that no two devices ever share an object. */
type Row = { position: number; json: string; bytes: number };

/** One cursor for each write, and the rows in that order. It is replaced, never changed. */
type Library = { cursors: string[]; rows: Map<string, Row> };

export type MemorySyncBackend = Backend & {
  /** Takes a backup, and gives the function that restores it. */
  backUp(): () => void;
};

const EMPTY: Library = { cursors: [FIRST_CURSOR], rows: new Map() };

const refuse = (problem: BackendProblem): Answer<never> => ({ ok: false, problem });

function receiptOf({ cursors }: Library): Answer<SyncReceipt> {
  return { ok: true, value: { cursor: cursors[cursors.length - 1] } };
}

function pageOf({ cursors, rows }: Library, since: string, pushed: string): Answer<SyncPage> {
  const after = cursors.lastIndexOf(since);
  if (after < 0 || !cursors.includes(pushed)) return refuse('unknownCursor');
  const page = fillPage([...rows.values()].filter(({ position }) => position > after));
  const records = page.rows.map(({ json }) => JSON.parse(json));
  const cursor = cursors[page.rows.at(-1)?.position ?? after];
  return { ok: true, value: { records, cursor, more: page.more } };
}

/** Sync with no server, for any number of devices. Tides and wind are out of its reach. */
export function createMemorySyncBackend(quotaBytes = SYNC_QUOTA_BYTES): MemorySyncBackend {
  let libraries = new Map<string, Library>();

  async function under<T>(
    typed: string,
    work: (library: Library, key: string) => Answer<T>,
    ifUnknown?: Library,
  ): Promise<Answer<T>> {
    const key = syncKeySchema.safeParse(typed).data;
    const library = key && (libraries.get(key) ?? ifUnknown);
    return key && library ? work(library, key) : refuse('unknownKey');
  }

  function keep(library: Library, key: string): Answer<SyncReceipt> {
    libraries.set(key, library);
    return receiptOf(library);
  }

  function receive(body: string, before: Library, key: string): Answer<SyncReceipt> {
    if (Buffer.byteLength(body) > MAX_SYNC_REQUEST_BYTES) return refuse('pushTooLarge');
    const push = pushSchema.safeParse(JSON.parse(body)).data;
    if (!push) return refuse('badRequest');
    if (!before.cursors.includes(push.pushed)) return refuse('unknownCursor');
    const [cursors, rows] = [[...before.cursors], new Map(before.rows)];
    for (const record of push.records) {
      const name = `${record.kind} ${record.id}`;
      const held = rows.get(name);
      if (!supersedes(record, held && JSON.parse(held.json))) continue;
      const position = cursors.push(randomUUID()) - 1;
      rows.delete(name);
      rows.set(name, { position, json: JSON.stringify(record), bytes: recordBytes(record) });
    }
    const usedBytes = [...rows.values()].reduce((sum, { bytes }) => sum + bytes, 0);
    return usedBytes > quotaBytes ? refuse('quotaFull') : keep({ cursors, rows }, key);
  }

  return {
    ...failingBackend('unreachable'),
    register: (key) => under(key, keep, EMPTY),
    push: (key, records, pushed) =>
      under(key, (...found) => receive(JSON.stringify({ records, pushed }), ...found)),
    pull: (key, since, pushed) => under(key, (library) => pageOf(library, since, pushed)),
    erase: (typed) =>
      under(typed, (_, key) => {
        libraries.delete(key);
        return receiptOf(EMPTY);
      }),
    backUp() {
      const backup = new Map(libraries);
      return () => (libraries = new Map(backup));
    },
  };
}
