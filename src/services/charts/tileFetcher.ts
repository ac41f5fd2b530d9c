import { imageType } from '../../../contract/images';
import { hostOf, tileUrl } from '../../lib/charts/address';
import type { PackFailure } from '../../lib/charts/pack';
import type { Tile } from '../../lib/charts/tile';
import { MINUTE_MS, SECOND_MS } from '../../lib/measures';
import type { TileAnswer } from '../../lib/ports';
import type { Base } from '../base';

const MAX_ATTEMPTS = 3;
/** Doubled with each attempt. Other failures would only repeat, and are not retried. */
const FIRST_PAUSE_MS = { unreachable: SECOND_MS, busy: 15 * SECOND_MS };
/** A server that wants a longer pause fails the pack, so that the skipper is not left waiting. */
const LONGEST_PAUSE_MS = 5 * MINUTE_MS;

/** No bytes stand for a tile with no seamarks on it, or one that our server's charts lack. */
type Outcome = Uint8Array | PackFailure;

export type TileFetcher = (template: string, tile: Tile, signal: AbortSignal) => Promise<Outcome>;

function judge({ set }: Tile, answer: TileAnswer | null): Outcome {
  if (!answer) return 'unreachable';
  const { status, bytes } = answer;
  if (status === 429) return 'busy';
  if (status >= 500) return 'unreachable';
  const nothing = status === 404 || status === 204 || (status === 200 && bytes.length === 0);
  if (nothing) return set === 'base' ? 'missing' : new Uint8Array();
  if (status !== 200) return 'refused';
  // A marina's login page comes with status 200 under any address.
  return imageType(bytes) ? bytes : 'notATile';
}

/** Retry-After holds either seconds or a date. */
function askedPauseMs(retryAfter: string, nowMs: number): number {
  return /^\d+$/.test(retryAfter) ? Number(retryAfter) * SECOND_MS : Date.parse(retryAfter) - nowMs;
}

/** Fetches with retries. A pause holds for every request to that host, also after a resume. */
export function createTileFetcher({ device: { clock, tiles }, pulse }: Base): TileFetcher {
  const pausedUntil = new Map<string | null, number>();

  function nextBeat(): Promise<void> {
    return new Promise((resolve) => {
      const stop = pulse.onBeat(() => {
        stop();
        resolve();
      });
    });
  }

  return async (template, tile, signal) => {
    const host = hostOf(template);
    const pauseLeftMs = (): number => (pausedUntil.get(host) ?? 0) - clock.monotonic();
    let outcome: Outcome = 'unreachable';

    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
      while (pauseLeftMs() > 0 && !signal.aborted) {
        if (pauseLeftMs() > LONGEST_PAUSE_MS) return 'busy';
        await nextBeat();
      }
      if (signal.aborted) return 'cancelled';
      const answer = await tiles.fetch(tileUrl(template, tile), signal).catch(() => null);
      if (signal.aborted) return 'cancelled';
      outcome = judge(tile, answer);
      if (outcome !== 'busy' && outcome !== 'unreachable') break;

      const askedMs = askedPauseMs(answer?.retryAfter ?? '', clock.now());
      const pauseMs = askedMs > 0 ? askedMs : FIRST_PAUSE_MS[outcome] * 2 ** attempt;
      pausedUntil.set(host, clock.monotonic() + Math.max(pauseMs, pauseLeftMs()));
    }
    return outcome;
  };
}
