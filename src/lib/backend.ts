import type { ErrorCode } from '../../contract/errors';
import type { LatLon } from '../../contract/records';
import type { TideCache } from '../../contract/tides';
import type { Bbox, WindGrid } from '../../contract/wind';

/** The server's own code, or: no answer, no address in this build, or an answer off the contract. */
export type BackendProblem = ErrorCode | 'unreachable' | 'noServer' | 'badAnswer';

export type Answer<T> = { ok: true; value: T } | { ok: false; problem: BackendProblem };

/** Being offline is normal at sea, so no call rejects, and none is repeated. Times are ISO. */
export type Backend = {
  tides(
    query: LatLon & { from: string; days: number; station?: string },
  ): Promise<Answer<TideCache>>;
  wind(query: { bbox: Bbox; from: string; to: string }): Promise<Answer<WindGrid>>;
  grib(
    file: ArrayBuffer,
    options?: { bbox?: Bbox; signal?: AbortSignal },
  ): Promise<Answer<WindGrid>>;
};

/** A backend whose every call meets the same problem. */
export function failingBackend(problem: BackendProblem): Backend {
  const fail = async (): Promise<Answer<never>> => ({ ok: false, problem });
  return { tides: fail, wind: fail, grib: fail };
}
