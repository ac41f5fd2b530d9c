import type { LogEntry, LogEvent, Track, TrackPoint } from '../../../contract/records';
import { engineMarks, type EngineMark } from '../../lib/log/engine';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../lib/measures';
import { differ, withTyped } from '../../lib/records/edits';
import { createSignal, type Signal } from '../../lib/signal';
import { lastSailed } from '../../lib/track/lastSailed';
import type { Collection } from '../../store/collection';
import type { Base } from '../base';
import type { Position } from '../receivers/position';
import type { WindService } from '../weather/wind';
import { recountEngine } from './engineHours';
import { logHours } from './hourly';
import type { Recorder } from './recorder';
import { addLateWind, loggedWind, stampNow, type Stamp } from './stamps';
import { readTrackAt } from './trackReadings';

/** So long after its end, a trip still takes the entries that close it. */
const CLOSING_MS = DAY_MS;
/** An entry that is moved by less keeps its wind if the forecast is gone. */
const SAME_WIND_MS = HOUR_MS;
/** An entry that is moved by less keeps its figures if the track has none for the new time. */
const SAME_PLACE_MS = 10 * MINUTE_MS;

export type Typed = Pick<LogEntry, 't' | 'event' | 'text' | 'position' | 'sogKn' | 'cogDeg'>;

export type Logbook = Pick<Collection<LogEntry>, 'state' | 'remove' | 'restore'> & {
  /** For an entry that is typed now and added later. */
  stamp(): Stamp;
  /** With no track running, it starts one. */
  add(event: LogEvent, text?: string, more?: Partial<Stamp> & { id?: string }): LogEntry;
  /** As `add`, but with no track running it goes to the trip just ended. Null if there is none. */
  addClosing(event: LogEvent): LogEntry | null;
  /** Takes back an entry just made, and the track if it began with that entry. */
  undo(entry: LogEntry): void;
  /** An entry that was forgotten. What is left blank is taken from the track. */
  addLater(trackId: string, typed: Typed): void;
  /** Changes only the fields that differ from `entry`, which may be an earlier version. */
  correct(entry: LogEntry, typed: Typed): void;
  /** Gives the distance run, by id, for those of one track's entries that were stored without it. */
  measure(entries: readonly LogEntry[]): Promise<Map<string, number>>;
  /** Resolves once every change has reached the entry's figures and the trip's engine hours. */
  settled(): Promise<void>;
  /** A change to the running track's entries now has the engine on, or off. */
  engineAmended: Signal<boolean>;
};

type Figures = Pick<Typed, 'position' | 'sogKn' | 'cogDeg'>;
const BLANK: Figures = { position: null, sogKn: null, cogDeg: null };

function figuresOf([, lat, lon, sogKn, cogDeg]: TrackPoint): Figures {
  return { position: { lat, lon }, sogKn, cogDeg };
}

function figuresChanged(before: Figures, typed: Figures): Partial<Figures> {
  const changed = (Object.keys(BLANK) as (keyof Figures)[]).filter((key) =>
    differ(before[key], typed[key]),
  );
  return Object.fromEntries(changed.map((key) => [key, typed[key]]));
}

export function createLogbook(
  base: Base,
  position: Position,
  recorder: Recorder,
  wind: WindService,
): Logbook {
  const { disk, logEntries, tracks } = base.stores;
  const engineAmended = createSignal<boolean>();
  const stamp = (): Stamp => stampNow(base, position, recorder, wind);
  const running = (): Track | null => recorder.state.getState().track;
  const marksOf = (id: string): EngineMark[] => engineMarks(logEntries.state.getState().items, id);
  const pulledFor = new Set<string>();
  let following = Promise.resolve();

  /** One after the other, since each recount starts from the last one's result. */
  function follow(task: () => Promise<void>): void {
    following = following.then(task, task);
  }

  /** Makes a change to a track's entries, and has its engine hours follow. */
  function amend<Result>(trackId: string, change: () => Result, movesSwitch = true): Result {
    const [before, result, after] = [marksOf(trackId), change(), marksOf(trackId)];
    if (logEntries.state.getState().loading || !differ(before, after)) return result;
    follow(async () => {
      const on = await recountEngine(base, recorder, trackId, [before, after]);
      if (on !== null && movesSwitch && running()?.id === trackId) engineAmended.emit(on);
    });
    return result;
  }

  /** Two devices may each have corrected another entry, and then neither's hours are right. */
  function followPulled({ trackId, event }: LogEntry): void {
    if (event.type !== 'manoeuvre' || pulledFor.has(trackId)) return;
    pulledFor.add(trackId);
    follow(async () => {
      pulledFor.delete(trackId);
      if (tracks.get(trackId)?.engineAtStart === undefined) return;
      const marks = marksOf(trackId);
      await recountEngine(base, recorder, trackId, [marks, marks]);
    });
  }

  /** Gives an entry the figures that the track has for its time, but for those that were typed. */
  function placeOnTrack({ id, trackId, t }: LogEntry, kept: Partial<Figures>): void {
    follow(async () => {
      const atMs = Date.parse(t);
      const { runNm, point } = (await readTrackAt(disk, trackId, [atMs])).get(atMs)!;
      const entry = logEntries.get(id);
      if (entry?.t !== t) return;
      const placed = { ...entry, ...(point && figuresOf(point)), ...kept };
      const forecast = loggedWind(wind, placed.position, atMs);
      logEntries.save({ ...placed, runNm, ...(forecast.windKn !== null && forecast) });
    });
  }

  function add(event: LogEvent, text = '', more: Partial<Stamp> = {}): LogEntry {
    const entry = { ...stamp(), event, text, corrected: false, ...more };
    return logEntries.save({ ...entry, trackId: recorder.start(Date.parse(entry.t)).id });
  }

  logEntries.onPull(followPulled);
  logHours(base, position, recorder, stamp);
  addLateWind(base, recorder, wind);

  return {
    state: logEntries.state,
    stamp,
    add,
    engineAmended,
    settled: () => following,
    addClosing(event) {
      if (running()) return add(event);
      const trip = lastSailed(tracks.state.getState().items);
      if (!trip?.endedAt || base.device.clock.now() - Date.parse(trip.endedAt) > CLOSING_MS)
        return null;
      const runNm = trip.summary?.distanceNm ?? undefined;
      const entry = { ...stamp(), runNm, trackId: trip.id, event, text: '', corrected: false };
      return amend(trip.id, () => logEntries.save(entry));
    },
    undo({ id, trackId }) {
      amend(trackId, () => logEntries.remove(id), false);
      if (running()?.id === trackId) recorder.undoStart();
    },
    remove(id) {
      const entry = logEntries.get(id);
      if (entry) amend(entry.trackId, () => logEntries.remove(id));
    },
    restore(id) {
      const removed = logEntries.versions().get(id);
      if (removed && 'trackId' in removed) amend(removed.trackId, () => logEntries.restore(id));
    },
    addLater(trackId, typed) {
      const blank = { trackId, windKn: null, windDirDeg: null, corrected: false };
      const entry = amend(trackId, () => logEntries.save({ ...blank, ...typed, addedLater: true }));
      placeOnTrack(entry, figuresChanged(BLANK, typed));
    },
    correct(entry, typed) {
      const movedMs = Math.abs(Date.parse(typed.t) - Date.parse(entry.t));
      const typedFigures = figuresChanged(entry, typed);
      const corrected = {
        ...entry,
        ...withTyped(logEntries.get(entry.id), entry, typed),
        ...(movedMs > 0 && { runNm: undefined }),
        ...(movedMs > SAME_PLACE_MS && { ...BLANK, ...typedFigures }),
        ...(movedMs > SAME_WIND_MS && { windKn: null, windDirDeg: null }),
        corrected: true,
      };
      const saved = amend(entry.trackId, () => logEntries.save(corrected));
      if (movedMs > 0) placeOnTrack(saved, typedFigures);
    },
    async measure(entries) {
      const lacking = entries.filter(({ runNm }) => runNm === undefined);
      if (lacking.length === 0) return new Map();
      const readings = await readTrackAt(
        disk,
        lacking[0].trackId,
        lacking.map(({ t }) => Date.parse(t)),
      );
      return new Map(lacking.map(({ id, t }) => [id, readings.get(Date.parse(t))!.runNm]));
    },
  };
}
