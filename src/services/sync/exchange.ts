import { stampMs, type SyncPage } from '../../../contract/sync';
import type { BackendProblem } from '../../lib/backend';
import { isoTime, MINUTE_MS } from '../../lib/measures';
import type { SyncLedger } from '../../store/syncLedger';
import type { Base } from '../base';
import { createInbox } from './inbox';
import type { Kinds } from './kinds';
import { createOutbox } from './outbox';
import { createParts, type Parts } from './parts';
import type { Access, SyncState } from './types';
import { createUnsent } from './unsent';

/** Healing pulls everything, so a file that keeps failing must not cause it over and over. */
const HEAL_AGAIN_MS = 30 * MINUTE_MS;
const ENTRIES_PER_TURN = 3000;

export type Exchange = {
  /** Pulls and pushes in turn until nothing is left, calling `onWork` while much is under way. */
  run(access: Access, signal: AbortSignal, onWork: () => void): Promise<BackendProblem | null>;
  /** Resolves once an aborted run can touch nothing more. It does not wait for the network. */
  atRest(): Promise<void>;
  /** Has the next run exchange everything. */
  startOver(): void;
  /** Has the next run look through the library for what is waiting. */
  rescan(): void;
  /** Has the next run try all that was put off. */
  hurry(): void;
  counts(): Pick<SyncState, 'waitingCount' | 'setAsideCount'>;
};

/** Finds the records that a damaged file has lost since they were pulled, and the pulled parts. */
async function checkPulled(
  ledger: SyncLedger,
  kinds: Kinds,
  parts: Parts,
  nextTurn: () => Promise<void>,
): Promise<void> {
  let count = 0;
  for (const [ref, { atMs }] of ledger.onServer) {
    if (++count % ENTRIES_PER_TURN === 0) await nextTurn();
    const [name, id] = ref.split(' ');
    const store = kinds.get(name)?.store;
    if (!store) parts.review(name, id);
    const own = store?.versions().get(id);
    if (!store || ledger.held.has(ref) || (own && stampMs(own.updatedAt) >= atMs)) continue;
    store.outdate({ id, updatedAt: isoTime(atMs) });
    ledger.move({ incomplete: true });
  }
}

export async function openExchange(
  base: Base,
  ledger: SyncLedger,
  kinds: Kinds,
): Promise<Exchange> {
  const { device, stores, pulse } = base;

  const parts = createParts(stores, ledger);
  const unsent = createUnsent(ledger, kinds, parts, pulse.nextTurn);
  const inbox = createInbox(base, ledger, kinds, parts, unsent);
  const outbox = createOutbox(device, ledger, kinds, parts, unsent);
  const uncheckedTrips = new Set(stores.tracks.versions().keys());
  let scanned: Promise<void> | null = null;
  let storing = Promise.resolve();
  let healFromMs = 0;

  await checkPulled(ledger, kinds, parts, pulse.nextTurn);
  stores.tracks.onEdit(({ id }) => uncheckedTrips.add(id));

  function startOver(): void {
    ledger.startOver();
    scanned = null;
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

  async function store(page: SyncPage): Promise<void> {
    const { cursor, more } = page;
    await inbox.receive(page);
    base.pulledPages.emit(page);
    if (cursor !== ledger.place().cursor) ledger.move({ cursor });
    if (!more) await finishPull();
    await ledger.save();
  }

  return {
    async run(access, signal, onWork) {
      const tried = new Set<string>();
      while (!signal.aborted) {
        await (scanned ??= unsent.rescan());
        if (signal.aborted) break;
        const { cursor, pushed } = ledger.place();
        const page = await access.backend.pull(access.key, cursor, pushed);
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
          const problem = await outbox.send(access, batch, signal);
          if (problem) return problem;
        }
      }
      return outbox.refusal();
    },
    atRest: () => storing.catch(() => {}),
    startOver,
    rescan: () => void (scanned = null),
    hurry() {
      healFromMs = 0;
      outbox.forgetRefusals();
    },
    counts: () => ({ waitingCount: outbox.waitingCount(), setAsideCount: inbox.setAsideCount() }),
  };
}
