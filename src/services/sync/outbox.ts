import { recordBytes, type SyncRecord } from '../../../contract/sync';
import type { BackendProblem } from '../../lib/backend';
import { MINUTE_MS } from '../../lib/measures';
import type { Device } from '../../lib/ports';
import { refOf, versionOf, type SyncLedger } from '../../store/syncLedger';
import { toWire, type Kinds } from './kinds';
import { TRACK_PART, type Parts } from './parts';
import type { Access, Outgoing } from './types';
import type { Unsent } from './unsent';

/** A request ends with the record that passes this: far below the limit, for a weak link's sake. */
const BATCH_BYTES = 400_000;
const BATCH_RECORDS = 1000;
const OFFER_AGAIN_MS = 10 * MINUTE_MS;
/** These are about what was sent, so other records may still get through. */
export const REFUSALS: readonly BackendProblem[] = ['badRequest', 'pushTooLarge', 'quotaFull'];

type Loaded = { lot: string; record: SyncRecord };

export type Outbox = {
  /** A trip counts once with all its parts. */
  waitingCount(): number;
  /** Passes over the versions in `tried`, and adds those that it takes. */
  nextBatch(tried: Set<string>): Promise<Loaded[]>;
  /** Gives the problem that ends the exchange, if there is one. */
  send(access: Access, batch: Loaded[], signal: AbortSignal): Promise<BackendProblem | null>;
  /** Why the server would not take some change that still waits. */
  refusal(): BackendProblem | null;
  forgetRefusals(): void;
};

export function createOutbox(
  { clock }: Device,
  ledger: SyncLedger,
  kinds: Kinds,
  parts: Parts,
  unsent: Unsent,
): Outbox {
  const refused = new Map<string, { problem: BackendProblem; untilMs: number }>();

  function* waiting(): Generator<Outgoing> {
    for (const [name, kind] of kinds) {
      for (const id of unsent.idsOf(name)) {
        const record = kind.store.versions().get(id);
        if (!record || (!record.deleted && kind.staysHere?.(record))) continue;
        const version = versionOf(name, record);
        const load = async (): Promise<SyncRecord> => toWire(name, record);
        yield { change: refOf(name, id), version, lot: version, load };
      }
    }
    yield* parts.waiting();
  }

  const send: Outbox['send'] = async (access, batch, signal) => {
    const records = batch.map(({ record }) => record);
    const answer = await access.backend.push(access.key, records, ledger.place().pushed);
    if (signal.aborted) return 'unreachable';
    if (answer.ok) {
      ledger.move({ pushed: answer.value.cursor });
      const madeRoom = records.some(({ kind, deleted }) => kind === TRACK_PART && deleted);
      if (madeRoom) refused.clear();
      return null;
    }
    const { problem } = answer;
    if (!REFUSALS.includes(problem)) return problem;
    if (batch.length === 1) {
      refused.set(batch[0].lot, { problem, untilMs: clock.monotonic() + OFFER_AGAIN_MS });
      return null;
    }
    const half = Math.ceil(batch.length / 2);
    return (
      (await send(access, batch.slice(0, half), signal)) ?? send(access, batch.slice(half), signal)
    );
  };

  return {
    waitingCount: () => new Set(Array.from(waiting(), ({ change }) => change)).size,
    async nextBatch(tried) {
      const batch: Loaded[] = [];
      const nowMs = clock.monotonic();
      let bytes = 0;
      for (const { version, lot, load } of waiting()) {
        if (tried.has(version) || nowMs < (refused.get(lot)?.untilMs ?? 0)) continue;
        tried.add(version);
        const record = await load();
        if (!record) continue;
        batch.push({ lot, record });
        bytes += recordBytes(record);
        if (bytes >= BATCH_BYTES || batch.length === BATCH_RECORDS) break;
      }
      return batch;
    },
    send,
    refusal() {
      if (refused.size === 0) return null;
      return Array.from(waiting(), ({ lot }) => refused.get(lot)).find(Boolean)?.problem ?? null;
    },
    forgetRefusals: () => refused.clear(),
  };
}
