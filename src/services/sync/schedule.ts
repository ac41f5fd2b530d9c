import type { StoreApi } from 'zustand/vanilla';

import type { BackendProblem } from '../../lib/backend';
import { MINUTE_MS, SECOND_MS } from '../../lib/measures';
import type { SyncLedger } from '../../store/syncLedger';
import type { Base } from '../base';
import { openExchange } from './exchange';
import type { Kinds } from './kinds';
import { REFUSALS } from './outbox';
import type { SyncState, SyncStatus } from './types';

const POLL_MS = 10 * SECOND_MS;
const FIRST_BACKOFF_MS = 2 * SECOND_MS;
const MAX_BACKOFF_MS = MINUTE_MS;
/** A poll takes a moment. One that takes longer must not leave "Up to date" on the screen. */
const SLOW_POLL_MS = 10 * SECOND_MS;
/** A poll that brings nothing is not worth a write each time. */
const SAVE_SYNCED_AT_MS = 5 * MINUTE_MS;

export const SYNC_OFF: SyncState = {
  status: { phase: 'off' },
  key: null,
  address: null,
  syncedAt: null,
  waitingCount: 0,
  setAsideCount: 0,
};

/** Decides when to exchange, and keeps the state. */
export type Schedule = {
  /** It stays paused while another address is in use. Resolves as `runNow` does. */
  start(key: string, address: string | null): Promise<void>;
  stop(): Promise<void>;
  /** Breaks off whatever is under way, and exchanges now. */
  runNow(everything: boolean): Promise<void>;
};

export async function openSchedule(
  base: Base,
  ledger: SyncLedger,
  kinds: Kinds,
  state: StoreApi<SyncState>,
): Promise<Schedule> {
  const { clock } = base.device;
  const exchange = await openExchange(base, ledger, kinds);
  let running: AbortController | null = null;
  let startedMs = 0;
  let dueMs = 0;
  let backoffMs = 0;
  let edited = false;
  let mustStartOver = false;
  let recounting = false;

  const show = (status: SyncStatus): void => state.setState({ status, ...exchange.counts() });

  function conclude(problem: BackendProblem | null): void {
    if (problem === 'unknownKey' || problem === 'unknownCursor') {
      return show({ phase: 'paused', reason: problem });
    }
    const failed = problem !== null && !REFUSALS.includes(problem);
    backoffMs = failed ? Math.min(MAX_BACKOFF_MS, backoffMs * 2 || FIRST_BACKOFF_MS) : 0;
    dueMs = clock.monotonic() + (backoffMs || POLL_MS);
    if (problem) return show({ phase: 'waiting', reason: problem });

    const syncedAt = clock.now();
    const savedAt = ledger.place().syncedAt ?? 0;
    if (Math.abs(syncedAt - savedAt) >= SAVE_SYNCED_AT_MS) ledger.move({ syncedAt });
    state.setState({ status: { phase: 'inSync' }, syncedAt, ...exchange.counts() });
  }

  async function run(): Promise<void> {
    const { key, address } = state.getState();
    if (!key) return;
    running?.abort();
    const backend = base.server.current();
    if (backend.address !== address) {
      running = null;
      show({ phase: 'paused', reason: 'otherServer' });
      return exchange.atRest();
    }
    running = new AbortController();
    startedMs = clock.monotonic();
    const { signal } = running;
    await exchange.atRest();
    if (signal.aborted) return;
    if (mustStartOver) exchange.startOver();
    mustStartOver = false;
    edited = false;
    const problem = await exchange
      .run({ key, backend }, signal, () => show({ phase: 'syncing' }))
      .catch((error: unknown): BackendProblem => {
        // A fault over one answer must not end syncing until the next launch.
        console.error(error);
        return 'badAnswer';
      });
    if (signal.aborted) return;
    running = null;
    conclude(problem);
    await ledger.save();
  }

  /** One count for all the records of an import. */
  async function noteEdit(): Promise<void> {
    edited = true;
    if (recounting) return;
    recounting = true;
    await Promise.resolve();
    recounting = false;
    if (state.getState().key) state.setState(exchange.counts());
  }

  for (const { store } of kinds.values()) store.onEdit(noteEdit);
  base.pulse.onBeat(() => {
    const { phase } = state.getState().status;
    const isSlow = running && clock.monotonic() - startedMs >= SLOW_POLL_MS;
    if (isSlow && phase === 'inSync') show({ phase: 'waiting', reason: 'unreachable' });
    if (running || phase === 'paused') return;
    if (clock.monotonic() >= dueMs || (edited && backoffMs === 0)) void run();
  });

  function runNow(everything: boolean): Promise<void> {
    backoffMs = 0;
    exchange.hurry();
    if (state.getState().key) show({ phase: 'syncing' });
    mustStartOver ||= everything;
    return run();
  }

  base.server.state.subscribe(() => void runNow(false));

  return {
    start(key, address) {
      exchange.rescan();
      state.setState({
        key,
        address,
        syncedAt: ledger.place().syncedAt,
        status: { phase: 'syncing' },
      });
      return runNow(false);
    },
    stop() {
      running?.abort();
      running = null;
      state.setState(SYNC_OFF);
      return exchange.atRest();
    },
    runNow,
  };
}
