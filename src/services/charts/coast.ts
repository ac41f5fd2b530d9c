import { type Area, type CoastArchive, openCoast } from '../../lib/coast/archive';
import type { CoastPiece } from '../../lib/coast/piece';
import type { Device } from '../../lib/ports';
import { startPace } from './pace';

/** The built-in coast. It is only ever drawn: it lacks rocks, so nothing is checked against it. */
export type Coast = {
  /** None once the signal is aborted, or while the file cannot be read, as in a browser offline. */
  piecesIn(area: Area, signal?: AbortSignal): Promise<CoastPiece[]>;
};

export function createCoast({ readCoast, clock }: Pick<Device, 'readCoast' | 'clock'>): Coast {
  let archive: CoastArchive | null = null;
  let queue: Promise<unknown> = Promise.resolve();

  async function read(area: Area, signal?: AbortSignal): Promise<CoastPiece[]> {
    if (signal?.aborted) return [];
    const pace = startPace(clock);
    archive ??= openCoast(await readCoast());
    const pieces: CoastPiece[] = [];
    for (const square of archive.squaresIn(area)) {
      await pace();
      if (signal?.aborted) return [];
      pieces.push(archive.read(square));
    }
    // Drawing them is a turn's work too.
    await clock.nextTurn();
    return pieces;
  }

  return {
    piecesIn(area, signal) {
      // One at a time, so that the file is read once and two charts do not share a turn.
      const pieces = queue.then(() => read(area, signal)).catch(() => []);
      queue = pieces;
      return pieces;
    },
  };
}
