import type { SyncRecord } from '../../../contract/sync';
import type { Backend, BackendProblem } from '../../lib/backend';
import type { Readable } from '../../store/readable';

export type SyncStatus =
  /** `starting` lasts until the key can be read, which a locked phone does not allow. */
  | { phase: 'starting' | 'off' | 'syncing' | 'inSync' }
  /** It tries again by itself. */
  | { phase: 'waiting'; reason: BackendProblem }
  /** The server's 401 and 409, or an address that is not the key's. It waits for the skipper. */
  | { phase: 'paused'; reason: 'unknownKey' | 'unknownCursor' | 'otherServer' };

export type SyncState = {
  status: SyncStatus;
  key: string | null;
  /** The only server that the key is sent to. */
  address: string | null;
  /** When the last exchange was completed, in UTC milliseconds. */
  syncedAt: number | null;
  waitingCount: number;
  /** Pulled records that are bad, or of a kind that this release does not know. */
  setAsideCount: number;
};

/** `notAKey` is text of the wrong shape, and `storage` a device that would not keep the change. */
export type SyncProblem = BackendProblem | 'notAKey' | 'storage';

/** A key with its server, which stay the same throughout an exchange. */
export type Access = { key: string; backend: Backend };

/** One record in the queue. */
export type Outgoing = {
  /** What the skipper would count as one change. */
  change: string;
  version: string;
  /** When the server refuses one record, the others of its lot are put off with it. */
  lot: string;
  /** Null if it cannot be read now. */
  load(): Promise<SyncRecord | null>;
};

/** No action rejects: each gives what stood in its way, or null. */
export type Sync = {
  state: Readable<SyncState>;
  createKey(): Promise<SyncProblem | null>;
  /** Takes the key as typed. It resolves once the key is accepted, and the merge follows. */
  join(typed: string, signal?: AbortSignal): Promise<SyncProblem | 'cancelled' | null>;
  /** Exchanges now, and resolves when that has ended. The state tells how. */
  retry(): Promise<void>;
  /** For a key that the server no longer knows. */
  registerAgain(): Promise<SyncProblem | null>;
  /** Binds the key to the server now in use, registers it there, and exchanges everything. */
  moveKey(): Promise<SyncProblem | null>;
  /** Forgets the key. This device's data and the server's stay. */
  stopHere(): Promise<SyncProblem | null>;
  /** Also stops syncing here. */
  eraseServerCopy(): Promise<SyncProblem | null>;
};
