import { z } from 'zod';

import { trackPointSchema, type Stamp, type Track } from '../../../contract/records';
import type { SyncRecord } from '../../../contract/sync';
import { isoTime } from '../../lib/measures';
import type { Stores } from '../../store/openStores';
import type { FileTrouble } from '../../store/storedFile';
import { refOf, versionOf, type SyncLedger } from '../../store/syncLedger';
import { hasPart, mendPart, partAtPath, readStoredPart } from '../../store/trackPoints';
import { TRACK } from './kinds';
import type { Outgoing } from './types';

export const TRACK_PART = 'trackPart';

/** The track's id names a folder, so it must be as plain as any record's. */
const PART_ID = /^([\w-]{1,80})\.(0|[1-9]\d{0,5})$/;
const partSchema = z.object({ points: z.array(trackPointSchema) });

const partId = (trackId: string, index: number): string => `${trackId}.${index}`;
const partRef = (trackId: string, index: number): string =>
  refOf(TRACK_PART, partId(trackId, index));

/** A saved track's points, as one record for each file. Their content never changes. */
export type Parts = {
  /** What makes the server hold all the parts of a living trip, and none of a deleted one. */
  waiting(): Outgoing[];
  /** To be called when a record, or the server's version of it, has changed. */
  review(kind: string, id: string): void;
  /** Resolves to false if the record is bad. */
  takeIn(record: SyncRecord): Promise<boolean>;
  /** Also notes it in the ledger if a part is missing that has been pulled before. */
  checkWhole(track: Track): Promise<boolean>;
};

export function createParts({ disk, tracks }: Stores, ledger: SyncLedger): Parts {
  /** The trips that may have parts waiting. */
  const unsettled = new Set<string>();
  /** One more than the highest part of each trip that was pulled. A deleted trip has no count. */
  const pulledCounts = new Map<string, number>();

  function review(kind: string, id: string): void {
    if (kind === TRACK && waitingParts(id).length > 0) unsettled.add(id);
    const [, trackId, index] = (kind === TRACK_PART && PART_ID.exec(id)) || [];
    if (!trackId) return;
    pulledCounts.set(trackId, Math.max(pulledCounts.get(trackId) ?? 0, Number(index) + 1));
    const track = tracks.versions().get(trackId);
    if (track && waitingPart(track, Number(index)).length > 0) unsettled.add(trackId);
  }

  function noteLoss(trackId: string, index: number): void {
    const ref = partRef(trackId, index);
    const canBeHealed = ledger.onServer.get(ref)?.deleted === false && !ledger.held.has(ref);
    if (canBeHealed) ledger.move({ incomplete: true });
  }

  function noteDamage(troubles: readonly { trouble: FileTrouble; path: string }[]): void {
    for (const { trouble, path } of troubles) {
      const part = partAtPath(path);
      if (part && trouble === 'damaged') noteLoss(part.trackId, part.index);
    }
  }

  noteDamage(disk.state.getState().troubles);
  disk.state.subscribe(({ troubles }, before) =>
    noteDamage(troubles.filter((each) => !before.troubles.includes(each))),
  );

  function waitingPart(track: Stamp, index: number): Outgoing[] {
    const { deleted } = track;
    const known = ledger.onServer.get(partRef(track.id, index));
    if ((known?.deleted ?? true) === deleted) return [];
    const id = partId(track.id, index);
    const updatedAt = known ? isoTime(known.atMs + 1) : track.updatedAt;
    const head = { kind: TRACK_PART, id, updatedAt, deleted };

    async function load(): Promise<SyncRecord | null> {
      if (deleted) return { ...head, data: null };
      const points = await readStoredPart(disk, track.id, index);
      return points && { ...head, data: { points } };
    }

    const version = versionOf(TRACK_PART, head);
    const lot = `${TRACK_PART} ${track.id} ${track.updatedAt}`;
    return [{ change: refOf(TRACK, track.id), version, lot, load }];
  }

  function waitingParts(id: string): Outgoing[] {
    const track = tracks.versions().get(id);
    // Only once the server agrees, or two devices would free and send the same parts in turn.
    if (!track || ledger.onServer.get(refOf(TRACK, id))?.deleted !== track.deleted) return [];
    const length = (track.deleted ? pulledCounts.get(id) : tracks.get(id)?.summary?.partCount) ?? 0;
    return Array.from({ length }, (_, index) => waitingPart(track, index)).flat();
  }

  return {
    review,
    waiting() {
      const [freeing, sending]: Outgoing[][] = [[], []];
      for (const id of unsettled) {
        const waiting = waitingParts(id);
        if (waiting.length === 0) unsettled.delete(id);
        (tracks.get(id) ? sending : freeing).push(...waiting);
      }
      // Freeing goes first, as the rest may need the room.
      return [...freeing, ...sending];
    },
    async takeIn({ id, deleted, data }) {
      const [, trackId, index] = PART_ID.exec(id) ?? [];
      if (!trackId || tracks.get(trackId)?.status === 'recording') return false;
      // The files go with their trip. Until then they may be the only copy left.
      if (deleted) return true;
      const part = partSchema.safeParse(data).data;
      if (part) await mendPart(disk, trackId, Number(index), part.points);
      return part !== undefined;
    },
    async checkWhole({ id, summary }) {
      // The last part arrives last, so a trip still on its way costs one look.
      for (let index = (summary?.partCount ?? 0) - 1; index >= 0; index--) {
        if (await hasPart(disk, id, index)) continue;
        if (!disk.state.getState().writeFailed) noteLoss(id, index);
        return false;
      }
      return true;
    },
  };
}
