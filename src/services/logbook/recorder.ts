import { createStore } from 'zustand/vanilla';

import type { Aboard, Track, TrackPoint, TrackSummary } from '../../../contract/records';
import { trackClockShift } from '../../lib/clockShift';
import type { Fix } from '../../lib/fix';
import { isoTime } from '../../lib/measures';
import { differ } from '../../lib/records/edits';
import { fixBehind, isPointDue, pointOf, startsSegment } from '../../lib/track/sampling';
import { createTally, type Progress, type Tally } from '../../lib/track/tally';
import type { Readable } from '../../store/readable';
import {
  countParts,
  createPointWriter,
  readLastPoint,
  tallyParts,
  type PointWriter,
} from '../../store/trackPoints';
import type { Base } from '../base';
import type { Position } from '../receivers/position';
import { createEngineMeter } from './engineMeter';

type RecorderState = Omit<Progress, 'distanceNm'> & {
  track: Track | null;
  /** Null after a restart, until the earlier points have been read. */
  distanceNm: number | null;
};

type TrackTotals = Pick<TrackSummary, 'distanceNm' | 'durationMs' | 'engineMs'>;

export type Recorder = {
  state: Readable<RecorderState>;
  /** Gives the running track, starting one if there is none. */
  start(sinceMs?: number): Track;
  /** Takes back one `start`. A track that nothing else has asked for is removed. */
  undoStart(): void;
  stop(): void;
  setEngineHours(track: Track, engineMs: number, engineAtStart: boolean): void;
  /** Of a saved track, or of the running one up to now. */
  totals(track: Track): TrackTotals;
  /** As a saved track ended, or as they are now on the running one. */
  aboard(track: Track): Aboard;
};

type Recording = {
  track: Track;
  writer: PointWriter;
  tally: Tally;
  writtenFix: Fix | null;
  /** The latest fix, whether it got a point or not. */
  seenAt: number;
  segment: number;
  starts: number;
  /** The points since a restart, for as long as those before it are being read. */
  sinceRestart: TrackPoint[] | null;
};

const IDLE: RecorderState = { track: null, distanceNm: 0, settled: [], tail: [] };

export async function openRecorder(base: Base, position: Position): Promise<Recorder> {
  const { clock } = base.device;
  const { disk, tracks, vessels, crew } = base.stores;
  const { ended } = base.stores.engineMeter.state.getState();
  const interrupted = ended ? undefined : tracks.findLast('status', 'recording');
  const takeClockShiftMs = trackClockShift(clock);
  const engine = createEngineMeter(base, position, interrupted !== undefined);
  const state = createStore<RecorderState>(() => IDLE);
  let recording: Recording | null = null;

  function show({ tally, sinceRestart }: Recording): void {
    state.setState({ ...tally.progress(), ...(sinceRestart && { distanceNm: null }) });
  }

  function record(fix: Fix | null): void {
    if (!recording || !fix) return;
    const { writtenFix } = recording;
    const gapMs = fix.at - recording.seenAt;
    recording.seenAt = fix.at;
    if (!isPointDue(writtenFix, fix)) return;
    if (writtenFix && startsSegment(writtenFix, fix, gapMs)) recording.segment++;
    const point = pointOf(fix, recording.segment);
    recording.writer.write(point);
    recording.tally.add(point);
    recording.sinceRestart?.push(point);
    recording.writtenFix = fix;
    show(recording);
  }

  function begin(track: Track, firstPart: number, last: TrackPoint | null): Recording {
    const writtenFix = last && fixBehind(last, clock);
    recording = {
      track,
      writer: createPointWriter(disk, track.id, firstPart),
      tally: createTally(),
      writtenFix,
      seenAt: writtenFix?.at ?? clock.monotonic(),
      segment: last?.[5] ?? 0,
      starts: 1,
      sinceRestart: null,
    };
    state.setState({ ...IDLE, track });
    return recording;
  }

  /** Reads what was recorded before a restart, while the recording goes on. */
  async function catchUp(resumed: Recording, partCount: number): Promise<void> {
    resumed.sinceRestart = [];
    show(resumed);
    resumed.tally = await tallyParts(disk, resumed.track.id, partCount);
    resumed.sinceRestart.forEach(resumed.tally.add);
    resumed.sinceRestart = null;
    if (recording === resumed) show(resumed);
  }

  /** Completes the summary of a track that was ended before all its points had been read. */
  async function finishSaving({ id, summary }: Track): Promise<void> {
    if (summary?.distanceNm !== null) return;
    const tally = await tallyParts(disk, id, summary.partCount);
    const track = tracks.get(id);
    if (track) tracks.save({ ...track, summary: { ...summary, ...tally.counts() } });
  }

  /** When the clock is set, the start moves with it, so that the trip keeps its true length. */
  function followClock(): void {
    const shiftMs = takeClockShiftMs();
    if (!recording || shiftMs === 0) return;
    const startedAt = isoTime(Date.parse(recording.track.startedAt) + shiftMs);
    recording.track = tracks.save({ ...recording.track, startedAt });
    state.setState({ track: recording.track });
  }

  function totals(track: Track): TrackTotals {
    const { startedAt, summary } = tracks.get(track.id) ?? track;
    return (
      summary ?? {
        distanceNm: state.getState().distanceNm,
        durationMs: Math.max(0, clock.now() - Date.parse(startedAt)),
        engineMs: Math.round(engine.readMs()),
      }
    );
  }

  function aboard(track: Track): Aboard {
    const latest = tracks.get(track.id) ?? track;
    if (latest.status === 'saved') return latest.aboard ?? { vessel: null, crew: [] };
    return {
      vessel: vessels.state.getState().items.at(0) ?? null,
      crew: crew.state.getState().items,
    };
  }

  if (interrupted) {
    const partCount = await countParts(disk, interrupted.id);
    const last = await readLastPoint(disk, interrupted.id, partCount);
    void catchUp(begin(interrupted, partCount, last), partCount);
  }
  tracks.whenLoaded(() => tracks.state.getState().items.forEach(finishSaving));
  base.pulse.onBeat(followClock);
  position.onFix(record);

  return {
    state,
    totals,
    aboard,
    start(sinceMs) {
      followClock();
      if (recording) {
        recording.starts++;
        return recording.track;
      }
      engine.start();
      const track = tracks.save({
        name: null,
        startedAt: isoTime(sinceMs ?? clock.now()),
        endedAt: null,
        status: 'recording',
        summary: null,
      });
      begin(track, 0, null);
      record(position.liveFix());
      return track;
    },
    undoStart() {
      if (!recording || --recording.starts > 0) return;
      tracks.remove(recording.track.id);
      recording = null;
      engine.stop();
      state.setState(IDLE);
    },
    setEngineHours(track, engineMs, engineAtStart) {
      const summary = track.summary && { ...track.summary, engineMs };
      const counted = { ...track, summary, engineAtStart };
      const saved = differ(track, counted) ? tracks.save(counted) : track;
      if (recording?.track.id !== track.id) return;
      recording.track = saved;
      engine.setMs(engineMs);
    },
    stop() {
      followClock();
      if (!recording) return;
      const { track, tally, writer } = recording;
      const summary = { ...tally.counts(), ...totals(track), partCount: writer.partCount() };
      recording = null;
      const saved = tracks.save({
        ...track,
        endedAt: isoTime(clock.now()),
        status: 'saved',
        summary,
        aboard: aboard(track),
      });
      engine.stop();
      state.setState(IDLE);
      void finishSaving(saved);
    },
  };
}
