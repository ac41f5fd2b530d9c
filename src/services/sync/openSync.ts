import { createStore } from 'zustand/vanilla';

import { FIRST_CURSOR, makeSyncKey, SYNC_KEY_LENGTH, syncKeySchema } from '../../../contract/sync';
import { SECOND_MS } from '../../lib/measures';
import { untilLoaded } from '../../store/openStores';
import { hasSyncLedger, openSyncLedger, type SyncLedger } from '../../store/syncLedger';
import type { Base } from '../base';
import { broughtAlong, syncedKinds } from './kinds';
import { openSchedule, SYNC_OFF, type Schedule } from './schedule';
import { readBoundKey, writeBoundKey, type BoundKey } from './storedKey';
import type { Sync, SyncProblem, SyncState } from './types';

const ASK_FOR_KEY_MS = 5 * SECOND_MS;

type Outcome = Promise<SyncProblem | null>;

export async function openSync(base: Base): Promise<Sync> {
  const { server } = base;
  const { secrets } = base.device;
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
    const bound = await readBoundKey(secrets, server.defaultAddress).catch(() => undefined);
    if (bound === undefined || !isStarting()) return;
    if (bound) void schedule.start(bound.key, bound.address);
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
  async function turnOn({ key, address }: BoundKey): Outcome {
    const { ledger, schedule } = await ready;
    await turnOff();
    if (!(await ledger.begin(broughtAlong(kinds)))) return 'storage';
    await writeBoundKey(secrets, { key, address });
    void schedule.start(key, address);
    return null;
  }

  /** The old server's ledger goes first. If a step fails, the key stays with that server. */
  async function rebind({ key, address }: BoundKey, newAddress: string): Outcome {
    const { ledger, schedule } = await ready;
    let boundTo = address;
    await schedule.start(key, null);
    try {
      if (!(await ledger.begin(ledger.place().brought))) return 'storage';
      await writeBoundKey(secrets, { key, address: newAddress });
      boundTo = newAddress;
      return null;
    } finally {
      void schedule.start(key, boundTo);
    }
  }

  function withKey(action: (bound: BoundKey) => Outcome): Outcome {
    return act(async () => {
      const { key, address } = state.getState();
      return key && address !== null ? action({ key, address }) : 'unknownKey';
    });
  }

  const started = resume();
  base.pulse.every(ASK_FOR_KEY_MS, resume);

  return {
    state,
    createKey: () =>
      act(async () => {
        const key = makeSyncKey(secrets.randomBytes(SYNC_KEY_LENGTH));
        const { register, address } = server.current();
        const answer = await register(key);
        return answer.ok ? turnOn({ key, address }) : answer.problem;
      }),
    async join(typed, signal) {
      const key = syncKeySchema.safeParse(typed).data;
      if (!key) return 'notAKey';
      const { push, address } = server.current();
      // An empty push asks whether the key is known, and changes nothing.
      const answer = await push(key, [], FIRST_CURSOR);
      if (!answer.ok) return answer.problem;
      return act(async () => (signal?.aborted ? 'cancelled' : turnOn({ key, address })));
    },
    async retry() {
      const { schedule } = await ready;
      await started;
      const { status } = state.getState();
      return schedule.runNow(status.phase === 'paused' && status.reason === 'unknownCursor');
    },
    registerAgain: () =>
      withKey(async ({ key, address }) => {
        const answer = await server.at(address).register(key);
        if (!answer.ok) return answer.problem;
        void (await ready).schedule.runNow(true);
        return null;
      }),
    moveKey() {
      // The skipper agreed to the address in use now, whatever it is when this action's turn comes.
      const { register, address } = server.current();
      return withKey(async (bound) => {
        if (bound.address === address) return null;
        const answer = await register(bound.key);
        return answer.ok ? rebind(bound, address) : answer.problem;
      });
    },
    stopHere: () => act(turnOff),
    eraseServerCopy: () =>
      withKey(async ({ key, address }) => {
        const answer = await server.at(address).erase(key);
        // An unknown key has no copy, as after an erasure whose reply was lost.
        return answer.ok || answer.problem === 'unknownKey' ? turnOff() : answer.problem;
      }),
  };
}
