import type { Stamp, Track } from '../../../contract/records';
import { stampMs, supersedes, type SyncPage, type SyncRecord } from '../../../contract/sync';
import { haveSameOrigin, originOf } from '../../lib/records/edits';
import { merged } from '../../lib/records/merge';
import { readRecord } from '../../lib/records/unknownFields';
import { refOf, versionOf, type SyncLedger } from '../../store/syncLedger';
import type { Base } from '../base';
import { fromWire, toWire, TRACK, type Kind, type Kinds } from './kinds';
import { TRACK_PART, type Parts } from './parts';
import type { Unsent } from './unsent';

const RECORDS_PER_TURN = 200;

export type Inbox = {
  receive(page: SyncPage): Promise<void>;
  /** Ends a pull: takes in the trips that have become whole. */
  finish(): Promise<void>;
  setAsideCount(): number;
};

type Arrival = { name: string; record: Stamp };

export function createInbox(
  { device: { clock }, stores: { tracks }, pulse }: Base,
  ledger: SyncLedger,
  kinds: Kinds,
  parts: Parts,
  unsent: Unsent,
): Inbox {
  /** Of the held records, the good trips that wait for their parts. */
  const arriving = new WeakMap<SyncRecord, Track>();
  let serverNowMs: number | null = null;

  function hold(wire: SyncRecord): void {
    ledger.hold(wire);
    kinds.get(wire.kind)?.store.outdate(wire);
  }

  /** Gives the record if it can be merged now, and holds it otherwise. */
  function admit(wire: SyncRecord): Arrival[] {
    const kind = kinds.get(wire.kind);
    // A trip whose end never reached this disk is being recorded again, and must go on.
    const isRunning = wire.kind === TRACK && tracks.get(wire.id)?.status === 'recording';
    const record = kind && !isRunning && fromWire(kind, wire);
    const isNewTrip = wire.kind === TRACK && !wire.deleted && !tracks.get(wire.id);
    if (record && !isNewTrip) return [{ name: wire.kind, record }];
    if (record) arriving.set(wire, record as Track);
    hold(wire);
    return [];
  }

  /** What to store in place of this device's version, if anything. */
  function outcomeOf(name: string, kind: Kind, pulled: Stamp): Stamp[] {
    const own = kind.store.versions().get(pulled.id);
    if (!own) return [pulled];
    const [ours, theirs] = [toWire(name, own), toWire(name, pulled)];
    if (!supersedes(theirs, ours) && !supersedes(ours, theirs)) return [];
    const isBrought = ledger.place().brought.includes(versionOf(name, own));
    if (kind.onJoin && isBrought && !pulled.deleted && !haveSameOrigin(own, pulled)) {
      return [kind.onJoin(own, pulled)];
    }
    // The version that both descend from is known even if the server has forgotten it.
    const originMs = haveSameOrigin(own, pulled) ? originOf(own) : -Infinity;
    const knownMs = Math.max(originMs, ledger.onServer.get(refOf(name, own.id))?.atMs ?? -Infinity);
    const result = merged(own, pulled, { knownMs, nowMs: serverNowMs ?? clock.now() });
    if (result === own) return [];
    // Fields that are sound in each version may not be so together.
    const checked = result === pulled ? pulled : readRecord(kind.schema, result);
    return [checked ?? pulled];
  }

  /** In one turn, so that no edit can come between comparing and storing. */
  function merge(arrivals: readonly Arrival[]): void {
    for (const [name, kind] of kinds) {
      const ofKind = arrivals.filter((arrival) => arrival.name === name);
      kind.store.takeIn(ofKind.flatMap(({ record }) => outcomeOf(name, kind, record)));
      for (const { record } of ofKind) ledger.release(refOf(name, record.id));
    }
  }

  // A newer release may understand what an older one set aside.
  merge([...ledger.held.values()].flatMap(admit));

  return {
    async receive({ records, now }) {
      serverNowMs = now ? Date.parse(now) : null;
      const arrivals: Arrival[] = [];
      for (const [index, wire] of records.entries()) {
        if (wire.kind !== TRACK_PART) arrivals.push(...admit(wire));
        else if (await parts.takeIn(wire)) ledger.release(refOf(wire.kind, wire.id));
        else hold(wire);
        if (wire.kind === TRACK_PART || (index + 1) % RECORDS_PER_TURN === 0)
          await pulse.nextTurn();
      }
      // Before the ledger is brought up to date, since merging needs the version known until now.
      merge(arrivals);
      for (const { kind, id, updatedAt, deleted } of records) {
        ledger.note(refOf(kind, id), { atMs: stampMs(updatedAt), deleted });
        unsent.review(kind, id);
      }
    },
    async finish() {
      const whole: Arrival[] = [];
      for (const [ref, wire] of ledger.held) {
        const track = arriving.get(wire);
        if (track && (await parts.checkWhole(track))) whole.push({ name: TRACK, record: track });
        else if (!ledger.onServer.has(ref)) ledger.release(ref);
      }
      merge(whole);
    },
    setAsideCount: () => [...ledger.held.values()].filter((wire) => !arriving.has(wire)).length,
  };
}
