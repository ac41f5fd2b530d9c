import type { Track } from '../../../contract/records';
import { isoTime } from '../../lib/measures';
import { untilLoaded } from '../../store/openStores';
import {
  countParts,
  readLastPoint,
  readPart,
  tallyParts,
  TRACKS_FOLDER,
} from '../../store/trackPoints';
import type { Base } from '../base';
import type { Recorder } from './recorder';

/** So old that the true record replaces it, if the server or another device still has that. */
const REBUILT_AT = isoTime(1);

/** A saved trip made anew from its points and log entries. Null if it has neither. */
async function rebuilt({ device, stores }: Base, id: string): Promise<Track | null> {
  const { disk, tracks, logEntries } = stores;
  const partCount = await countParts(disk, id);
  const entries = logEntries.state.getState().items.filter(({ trackId }) => trackId === id);
  const begun = tracks.get(id);
  if (partCount + entries.length === 0 && !begun) return null;

  const ends = [(await readPart(disk, id, 0)).at(0), await readLastPoint(disk, id, partCount)];
  const times = [...entries.map(({ t }) => t), ...(begun ? [begun.startedAt] : [])];
  const timesMs = [...ends.map((point) => point?.[0]), ...times.map(Date.parse)]
    .filter((ms) => typeof ms === 'number')
    .sort((a, b) => a - b);
  // An imported track may have no times.
  const startMs = timesMs.at(0) ?? device.clock.now();
  const endMs = timesMs.at(-1) ?? startMs;
  const durationMs = timesMs.length > 0 ? endMs - startMs : null;
  const counts = (await tallyParts(disk, id, partCount)).counts();
  return {
    id,
    updatedAt: REBUILT_AT,
    deleted: false,
    name: begun?.name ?? null,
    startedAt: isoTime(startMs),
    endedAt: isoTime(endMs),
    status: 'saved',
    summary: { ...counts, durationMs, engineMs: null, partCount },
  };
}

/** Brings back the trips whose record, or the line that ended it, was lost to damage or a crash. */
export async function rebuildLostTrips(base: Base, recorder: Recorder): Promise<void> {
  const { tracks, logEntries, importing } = base.stores;
  await untilLoaded(base.stores);

  function isLost(id: string): boolean {
    if (id === recorder.state.getState().track?.id) return false;
    if (importing.state.getState().trackIds.includes(id)) return false;
    return !tracks.versions().has(id) || tracks.get(id)?.status === 'recording';
  }

  const unended = tracks.state.getState().items.filter(({ status }) => status === 'recording');
  const ids = new Set(unended.map(({ id }) => id));
  if (await tracks.wasDamaged()) {
    for (const id of await base.device.files.list(TRACKS_FOLDER)) ids.add(id);
    for (const { trackId } of logEntries.state.getState().items) ids.add(trackId);
  }
  for (const id of [...ids].filter(isLost)) {
    const track = await rebuilt(base, id);
    if (track && isLost(id)) tracks.takeIn([track]);
  }
}
