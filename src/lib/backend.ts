import type { ChartList } from '../../contract/charts';
import type { ErrorCode } from '../../contract/errors';
import type { LatLon } from '../../contract/records';
import type { SyncPage, SyncReceipt, SyncRecord } from '../../contract/sync';
import type { StationList, StationQuery, TideCache } from '../../contract/tides';
import type { Bbox, WindGrid } from '../../contract/wind';

/** What a proxy in front of the server says in its place. */
type ProxyProblem = 'forbidden' | 'tooLargeForProxy' | 'down' | 'redirected';

/** Besides those: no answer, no address, or an answer off the contract. */
export type BackendProblem = ErrorCode | ProxyProblem | 'unreachable' | 'noServer' | 'badAnswer';

export type Answer<T> = { ok: true; value: T } | { ok: false; problem: BackendProblem };

/** Being offline is normal at sea, so no call rejects, and none is repeated. Times are ISO. */
export type Backend = {
  /** False while there is no address. */
  hasServer: boolean;
  /** With no slash at its end. */
  address: string;
  /** Null if Alidade's server answers at this address. */
  check(): Promise<BackendProblem | null>;
  /** A server from before it had charts has none. */
  charts(): Promise<Answer<ChartList>>;
  tides(
    query: LatLon & { from: string; days: number; station?: string },
  ): Promise<Answer<TideCache>>;
  tideStations(query: StationQuery): Promise<Answer<StationList>>;
  wind(query: { bbox: Bbox; from: string; to: string }): Promise<Answer<WindGrid>>;
  grib(
    file: ArrayBuffer,
    options?: { bbox?: Bbox; signal?: AbortSignal },
  ): Promise<Answer<WindGrid>>;
  /** Harmless for a key that is known. The other sync calls refuse any other with `unknownKey`. */
  register(key: string): Promise<Answer<SyncReceipt>>;
  /**
   * Stores the winners, all or none. `pushed` is the cursor that answered this device's last push,
   * or `FIRST_CURSOR`: a server that has lost that push in a restore says `unknownCursor`. It is
   * never a `since`, as other devices' records may lie before it.
   */
  push(key: string, records: SyncRecord[], pushed: string): Promise<Answer<SyncReceipt>>;
  /** The page after the cursor `since`, this device's own records included. Checks `pushed` too. */
  pull(key: string, since: string, pushed: string): Promise<Answer<SyncPage>>;
  /** Forgets the key as well, so a repeat gets `unknownKey`. */
  erase(key: string): Promise<Answer<SyncReceipt>>;
};

export const NO_CHARTS: ChartList = { version: '', charts: [] };

/** A backend whose every call meets the same problem. */
export function failingBackend(problem: BackendProblem): Backend {
  const fail = async (): Promise<Answer<never>> => ({ ok: false, problem });
  return {
    hasServer: problem !== 'noServer',
    address: '',
    check: async () => problem,
    charts: fail,
    tides: fail,
    tideStations: fail,
    wind: fail,
    grib: fail,
    register: fail,
    push: fail,
    pull: fail,
    erase: fail,
  };
}
