import { createStore } from 'zustand/vanilla';

import type { Track, TrackPoint } from '../../contract/records';
import type { Fix } from '../lib/fix';
import { isoTime } from '../lib/measures';
import { isPointDue, pointOf, stepNm } from '../lib/track/sampling';
import type { Readable } from '../store/readable';
import { countParts, createPointWriter, readPart } from '../store/trackPoints';
import type { Base } from './base';
import type { Position } from './position';

export type RecorderState = { track: Track | null; distanceNm: number };

export type Recorder = {
  state: Readable<RecorderState>;
  /** Gives the running track, starting one if there is none. */
  start(): Track;
  stop(): void;
};

type Recording = {
  write(point: TrackPoint): void;
  writtenFix: Fix | null;
  first: TrackPoint | null;
  last: TrackPoint | null;
};

export async function openRecorder(
  { device: { clock }, stores }: Base,
  position: Position,
): Promise<Recorder> {
  const { disk, tracks } = stores;
  const state = createStore<RecorderState>(() => ({ track: null, distanceNm: 0 }));
  let recording: Recording | null = null;

  function record(fix: Fix | null): void {
    if (!recording || !fix || !isPointDue(recording.writtenFix, fix)) return;
    const point = pointOf(fix);
    recording.write(point);
    addDistance(stepNm(recording.last, point));
    recording.writtenFix = fix;
    recording.first ??= point;
    recording.last = point;
  }

  function addDistance(runNm: number): void {
    state.setState(({ distanceNm }) => ({ distanceNm: distanceNm + runNm }));
  }

  function begin(track: Track, firstPart: number): Recording {
    recording = {
      write: createPointWriter(disk, track.id, firstPart),
      writtenFix: null,
      first: null,
      last: null,
    };
    state.setState({ track, distanceNm: 0 });
    return recording;
  }

  /** Reads what was recorded before a restart, while the recording goes on. */
  async function catchUp(track: Track, parts: number, resumed: Recording): Promise<void> {
    let earlierNm = 0;
    let last: TrackPoint | null = null;
    for (let part = 0; part < parts; part++) {
      for (const point of await readPart(disk, track.id, part)) {
        earlierNm += stepNm(last, point);
        last = point;
      }
    }
    if (recording !== resumed) return;
    addDistance(earlierNm + (resumed.first ? stepNm(last, resumed.first) : 0));
    resumed.last ??= last;
  }

  const interrupted = tracks.state.getState().items.find(({ status }) => status === 'recording');
  if (interrupted) {
    const parts = await countParts(disk, interrupted.id);
    void catchUp(interrupted, parts, begin(interrupted, parts));
  }
  position.onFix(record);

  return {
    state,
    start() {
      const running = state.getState().track;
      if (running) return running;
      const track = tracks.save({
        name: null,
        startedAt: isoTime(clock.now()),
        endedAt: null,
        status: 'recording',
      });
      begin(track, 0);
      record(position.liveFix());
      return track;
    },
    stop() {
      const { track } = state.getState();
      if (!track) return;
      recording = null;
      tracks.save({ ...track, endedAt: isoTime(clock.now()), status: 'saved' });
      state.setState({ track: null, distanceNm: 0 });
    },
  };
}
