import { createStore } from 'zustand/vanilla';

import { FIRST_CURSOR, makeSyncKey, SYNC_KEY_LENGTH, syncKeySchema } from '../../../contract/sync';
import { SECOND_MS } from '../../lib/measures';
import { untilLoaded } from '../../store/openStores';
import { hasSyncLedger, openSyncLedger, type SyncLedger } from '../../store/syncLedger';
import type { Base } from '../base';
import { broughtAlong, syncedKinds } from './kinds';
import { openSchedule, SYNC_OFF, type Schedule } from './schedule';
import type { Sync, SyncProblem, SyncState } from './types';

const ASK_FOR_KEY_MS = 5 * SECOND_MS;

type Outcome = Promise<SyncProblem | null>;

export async function openSync(base: Base): Promise<Sync> {
  const { backend, secrets } = base.device;
  const { disk } = base.stores;
  const wasOn = await hasSyncLedger(disk);
  // An iPhone's keychain outlives the app, so a key alone must not turn sync on.
  const state = createStore<SyncState>(() =>
    wasOn ? { ...SYNC_OFF, status: { phase: 'starting' } } : SYNC_OFF,
  );
  const kinds = syncedKinds(base.stores);
  const isStarting = (): boolean => state.getState().status.phase === 'starting';
  let lastAction: Promise<unknown> = Promise.resolve(null);

  /** Years of records take a while to read, and the app does not wait for that. */
  const ready = (async (): Promise<{ ledger: SyncLedger; schedule: Schedule }> => {
    await untilLoaded(base.stores);
    const ledger = await openSyncLedger(disk, base.pulse.nextTurn);
    return { ledger, schedule: await openSchedule(base, ledger, kinds, state) };
  })();

  async function resume(): Promise<void> {
    const { schedule } = await ready;
    if (!isStarting()) return;
    const key = await secrets.readKey().catch(() => undefined);
    if (key === undefined || !isStarting()) return;
    if (key) schedule.start(key);
    else await schedule.stop();
  }

  /** One at a time. Only the keychain rejects. */
  function act<Result>(action: () => Promise<Result>): Promise<Result | 'storage'> {
    const outcome = lastAction.then(action).catch(() => 'storage' as const);
    lastAction = outcome;
    return outcome;
  }

  async function turnOff(): Outcome {
    const { ledger, schedule } = await ready;
    await secrets.eraseKey();
    await schedule.stop();
    await ledger.erase();
    return null;
  }

  /** The old key goes first and the new one comes last, so no key ever meets another's ledger. */
  async function turnOn(key: string): Outcome {
    const { ledger, schedule } = await ready;
    await turnOff();
    if (!(await ledger.begin(broughtAlong(kinds)))) return 'storage';
    await secrets.writeKey(key);
    schedule.start(key);
    return null;
  }

  function withKey(action: (key: string) => Outcome): Outcome {
    return act(async () => {
      const { key } = state.getState();
      return key ? action(key) : 'unknownKey';
    });
  }

  const started = resume();
  base.pulse.every(ASK_FOR_KEY_MS, resume);

  return {
    state,
    createKey: () =>
      act(async () => {
        const key = makeSyncKey(secrets.randomBytes(SYNC_KEY_LENGTH));
        const answer = await backend.register(key);
        return answer.ok ? turnOn(key) : answer.problem;
      }),
    async join(typed, signal) {
      const key = syncKeySchema.safeParse(typed).data;
      if (!key) return 'notAKey';
      // An empty push asks whether the key is known, and changes nothing.
      const answer = await backend.push(key, [], FIRST_CURSOR);
      if (!answer.ok) return answer.problem;
      return act(async () => (signal?.aborted ? 'cancelled' : turnOn(key)));
    },
    async retry() {
      const { schedule } = await ready;
      await started;
      const { status } = state.getState();
      return schedule.runNow(status.phase === 'paused' && status.reason === 'unknownCursor');
    },
    registerAgain: () =>
      withKey(async (key) => {
        const answer = await backend.register(key);
        if (!answer.ok) return answer.problem;
        void (await ready).schedule.runNow(true);
        return null;
      }),
    stopHere: () => act(turnOff),
    eraseServerCopy: () =>
      withKey(async (key) => {
        const answer = await backend.erase(key);
        // An unknown key has no copy, as after an erasure whose reply was lost.
        return answer.ok || answer.problem === 'unknownKey' ? turnOff() : answer.problem;
      }),
  };
}
