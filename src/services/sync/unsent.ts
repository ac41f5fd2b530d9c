import { stampMs } from '../../../contract/sync';
import { refOf, type SyncLedger } from '../../store/syncLedger';
import type { Kinds } from './kinds';
import type { Parts } from './parts';

const RECORDS_PER_TURN = 1000;

/** The records that are newer here than on the server. Keeping the list spares each poll a search. */
export type Unsent = {
  idsOf(kind: string): ReadonlySet<string>;
  /** To be called when a record, or the server's version of it, has changed. */
  review(kind: string, id: string): void;
  /** Goes through the whole library, in turns. */
  rescan(): Promise<void>;
};

export function createUnsent(
  ledger: SyncLedger,
  kinds: Kinds,
  parts: Parts,
  nextTurn: () => Promise<void>,
): Unsent {
  const ids = new Map([...kinds.keys()].map((name) => [name, new Set<string>()]));

  function review(name: string, id: string): void {
    const own = kinds.get(name)?.store.versions().get(id);
    const knownMs = ledger.onServer.get(refOf(name, id))?.atMs ?? -Infinity;
    if (own && stampMs(own.updatedAt) > knownMs) ids.get(name)?.add(id);
    else ids.get(name)?.delete(id);
    parts.review(name, id);
  }

  for (const [name, { store }] of kinds) {
    for (const listen of [store.onEdit, store.onPull]) listen(({ id }) => review(name, id));
  }

  return {
    idsOf: (name) => ids.get(name) ?? new Set(),
    review,
    async rescan() {
      let count = 0;
      for (const [name, { store }] of kinds) {
        for (const id of store.versions().keys()) {
          review(name, id);
          if (++count % RECORDS_PER_TURN === 0) await nextTurn();
        }
      }
    },
  };
}
