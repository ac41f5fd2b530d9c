import type { LogEntry, LogEvent } from '../../../contract/records';
import { hourBefore } from '../../lib/log/times';
import { isoTime, MINUTE_MS } from '../../lib/measures';
import { withTyped } from '../../lib/records/edits';
import type { Collection, Draft } from '../../store/collection';
import type { Base } from '../base';
import type { Position } from '../receivers/position';
import type { WindService } from '../weather/wind';
import type { Recorder } from './recorder';

/** A later fix is no longer where the boat was on the hour. */
const ON_THE_HOUR_MS = MINUTE_MS;

type Correction = Pick<LogEntry, 't' | 'event' | 'text' | 'position' | 'sogKn' | 'cogDeg'>;

export type Logbook = Pick<Collection<LogEntry>, 'state' | 'remove' | 'restore'> & {
  /** Stamps the event with the boat's figures and the forecast wind. With no track running, it starts one. */
  add(event: LogEvent, text?: string): LogEntry;
  /** Changes only the fields that differ from `entry`, which may be an earlier version. */
  correct(entry: LogEntry, correction: Correction): void;
};

export function createLogbook(
  { device, stores: { logEntries } }: Base,
  position: Position,
  recorder: Recorder,
  wind: WindService,
): Logbook {
  let loggedHourMs: number | null = null;

  function stamped(event: LogEvent, text = ''): Draft<LogEntry> {
    const fix = position.liveFix();
    const forecast = fix && wind.at(fix, device.clock.now());
    return {
      trackId: recorder.start().id,
      t: isoTime(device.clock.now()),
      event,
      text,
      position: fix,
      sogKn: fix && fix.sogKn,
      cogDeg: fix && fix.cogDeg,
      windKn: forecast && forecast.speedKn,
      windDirDeg: forecast && forecast.fromDeg,
      corrected: false,
    };
  }

  position.onFix(() => {
    const { track } = recorder.state.getState();
    if (!track) return;
    const nowMs = Math.floor(device.clock.now());
    const hourMs = hourBefore(nowMs);
    const due = nowMs - hourMs < ON_THE_HOUR_MS && Date.parse(track.startedAt) < hourMs;
    if (!due || hourMs === loggedHourMs) return;
    loggedHourMs = hourMs;
    // Named after its hour, so that neither a restart nor a clock set back can double it.
    const id = `${track.id}-${hourMs}`;
    if (!logEntries.get(id)) logEntries.save({ ...stamped({ type: 'hourly' }), id });
  });

  return {
    state: logEntries.state,
    remove: logEntries.remove,
    restore: logEntries.restore,
    add: (event, text) => logEntries.save(stamped(event, text)),
    correct(entry, correction) {
      const typed = withTyped(logEntries.get(entry.id), entry, correction);
      logEntries.save({ ...entry, ...typed, corrected: true });
    },
  };
}
