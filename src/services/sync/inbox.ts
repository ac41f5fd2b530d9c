import type { Stamp, Track } from '../../../contract/records';
import { supersedes, type SyncRecord } from '../../../contract/sync';
import type { Stores } from '../../store/openStores';
import { refOf, versionOf, type SyncLedger } from '../../store/syncLedger';
import { canBeOutdated, fromWire, toWire, TRACK, type Kind, type Kinds } from './kinds';
import { TRACK_PART, type Parts } from './parts';

const RECORDS_PER_TURN = 200;

export type Inbox = {
  receive(records: readonly SyncRecord[]): Promise<void>;
  /** Ends a pull: takes in the trips that have become whole. */
  finish(): Promise<void>;
  setAsideCount(): number;
};

type Arrival = { name: string; record: Stamp };

export function createInbox(
  { tracks }: Stores,
  ledger: SyncLedger,
  kinds: Kinds,
  parts: Parts,
  nextTurn: () => Promise<void>,
): Inbox {
  /** Of the held records, the good trips that wait for their parts. */
  const arriving = new WeakMap<SyncRecord, Track>();

  function hold(wire: SyncRecord): void {
    ledger.hold(wire);
    if (canBeOutdated(wire)) kinds.get(wire.kind)?.store.outdate(wire);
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

  function winnerOf(name: string, kind: Kind, pulled: Stamp): Stamp[] {
    const own = kind.store.versions.get(pulled.id);
    if (!own) return [pulled];
    if (kind.onJoin && ledger.place().brought.includes(versionOf(name, own)))
      return [kind.onJoin(own, pulled)];
    const [ours, theirs] = [toWire(name, own), toWire(name, pulled)];
    if (supersedes(theirs, ours)) return [pulled];
    // The winner of a tie has no later stamp to put it in the queue.
    const tied = Date.parse(own.updatedAt) === Date.parse(pulled.updatedAt);
    if (tied && supersedes(ours, theirs)) ledger.onServer.delete(refOf(name, own.id));
    return [];
  }

  /** In one turn, so that no edit can come between comparing and storing. */
  function merge(arrivals: readonly Arrival[]): void {
    for (const [name, kind] of kinds) {
      const ofKind = arrivals.filter((arrival) => arrival.name === name);
      kind.store.takeIn(ofKind.flatMap(({ record }) => winnerOf(name, kind, record)));
      for (const { record } of ofKind) ledger.release(refOf(name, record.id));
    }
  }

  // A newer release may understand what an older one set aside.
  merge([...ledger.held.values()].flatMap(admit));

  return {
    async receive(records) {
      const arrivals: Arrival[] = [];
      for (const [index, wire] of records.entries()) {
        if (wire.kind !== TRACK_PART) arrivals.push(...admit(wire));
        else if (await parts.takeIn(wire)) ledger.release(refOf(wire.kind, wire.id));
        else hold(wire);
        if (wire.kind === TRACK_PART || (index + 1) % RECORDS_PER_TURN === 0) await nextTurn();
      }
      for (const { kind, id, updatedAt, deleted } of records) {
        ledger.onServer.set(refOf(kind, id), { atMs: Date.parse(updatedAt), deleted });
      }
      merge(arrivals);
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
