import { FIRST_CURSOR, type SyncPage } from '../../../contract/sync';
import type { BackendProblem } from '../../lib/backend';
import { isoTime, MINUTE_MS } from '../../lib/measures';
import type { SyncLedger } from '../../store/syncLedger';
import type { Base } from '../base';
import { createInbox } from './inbox';
import type { Kinds } from './kinds';
import { createOutbox } from './outbox';
import { createParts } from './parts';
import type { SyncState } from './types';

/** Healing pulls everything, so a file that keeps failing must not cause it over and over. */
const HEAL_AGAIN_MS = 30 * MINUTE_MS;

export type Exchange = {
  /** Pulls and pushes in turn until nothing is left, calling `onWork` while much is under way. */
  run(key: string, signal: AbortSignal, onWork: () => void): Promise<BackendProblem | null>;
  /** Resolves once an aborted run can touch nothing more. It does not wait for the network. */
  atRest(): Promise<void>;
  /** Has the next run exchange everything. */
  startOver(): void;
  /** Has the next run try all that was put off. */
  hurry(): void;
  counts(): Pick<SyncState, 'waitingCount' | 'setAsideCount'>;
};

/** Finds the records that a damaged file has lost since they were pulled. */
function noteLostRecords(ledger: SyncLedger, kinds: Kinds): void {
  for (const [ref, { atMs }] of ledger.onServer) {
    const [name, id] = ref.split(' ');
    const store = kinds.get(name)?.store;
    const own = store?.versions.get(id);
    if (!store || ledger.held.has(ref) || (own && Date.parse(own.updatedAt) >= atMs)) continue;
    store.outdate({ id, updatedAt: isoTime(atMs) });
    ledger.move({ incomplete: true });
  }
}

export function createExchange(base: Base, ledger: SyncLedger, kinds: Kinds): Exchange {
  const { device, stores, pulse } = base;

  const parts = createParts(stores, ledger);
  const inbox = createInbox(stores, ledger, kinds, parts, pulse.nextTurn);
  const outbox = createOutbox(device, ledger, kinds, parts);
  const uncheckedTrips = new Set(stores.tracks.versions.keys());
  let storing = Promise.resolve();
  let healFromMs = 0;

  noteLostRecords(ledger, kinds);
  stores.tracks.onEdit(({ id }) => uncheckedTrips.add(id));

  function startOver(): void {
    ledger.onServer.clear();
    ledger.move({ cursor: FIRST_CURSOR, pushed: FIRST_CURSOR, incomplete: false });
  }

  async function finishPull(): Promise<void> {
    if (ledger.place().brought.length > 0) ledger.move({ brought: [] });
    await inbox.finish();
    for (const id of uncheckedTrips) {
      uncheckedTrips.delete(id);
      const track = stores.tracks.get(id);
      if (track) await parts.checkWhole(track).then(pulse.nextTurn);
    }
  }

  async function store({ records, cursor, more }: SyncPage): Promise<void> {
    await inbox.receive(records);
    if (cursor !== ledger.place().cursor) ledger.move({ cursor });
    if (!more) await finishPull();
    await ledger.save();
  }

  return {
    async run(key, signal, onWork) {
      const tried = new Set<string>();
      while (!signal.aborted) {
        const { cursor, pushed } = ledger.place();
        const page = await device.backend.pull(key, cursor, pushed);
        if (signal.aborted) break;
        if (!page.ok) return page.problem;
        await (storing = store(page.value));
        if (signal.aborted) break;

        if (page.value.more) {
          onWork();
        } else if (ledger.place().incomplete && device.clock.monotonic() >= healFromMs) {
          healFromMs = device.clock.monotonic() + HEAL_AGAIN_MS;
          startOver();
        } else {
          const batch = await outbox.nextBatch(tried);
          if (signal.aborted || batch.length === 0) break;
          onWork();
          const problem = await outbox.send(key, batch, signal);
          if (problem) return problem;
        }
      }
      return outbox.refusal();
    },
    atRest: () => storing.catch(() => {}),
    startOver,
    hurry() {
      healFromMs = 0;
      outbox.forgetRefusals();
    },
    counts: () => ({ waitingCount: outbox.waitingCount(), setAsideCount: inbox.setAsideCount() }),
  };
}
