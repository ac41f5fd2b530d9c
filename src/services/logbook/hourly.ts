import { hourBefore } from '../../lib/log/times';
import { isoTime, MINUTE_MS } from '../../lib/measures';
import type { Base } from '../base';
import type { Position } from '../receivers/position';
import type { Recorder } from './recorder';
import type { Stamp } from './stamps';

/** A later fix is no longer where the boat was on the hour. */
const ON_THE_HOUR_MS = MINUTE_MS;

/** Logs the position on each hour of a running track, or that there was none. */
export function logHours(
  { device: { clock }, stores: { logEntries }, pulse }: Base,
  position: Position,
  recorder: Recorder,
  stamp: () => Stamp,
): void {
  let loggedHourMs: number | null = null;

  function log(): void {
    const { track } = recorder.state.getState();
    const nowMs = Math.floor(clock.now());
    const hourMs = hourBefore(nowMs);
    const due = track && nowMs - hourMs < ON_THE_HOUR_MS && Date.parse(track.startedAt) < hourMs;
    if (!due || hourMs === loggedHourMs) return;
    // Named after its hour, so that neither a restart nor a clock set back can double it.
    const id = `${track.id}-${hourMs}`;
    const logged = logEntries.get(id);
    const stamped = stamp();
    if (logged?.position || stamped.position) loggedHourMs = hourMs;
    // A line without a fix is written at once, and gives way to a fix within the minute.
    if (logged ? logged.position || !stamped.position : logEntries.versions().has(id)) return;
    const t = stamped.position ? stamped.t : isoTime(hourMs);
    const event = { type: 'hourly' } as const;
    logEntries.save({ ...stamped, id, trackId: track.id, t, event, text: '', corrected: false });
  }

  position.onFix(log);
  pulse.onBeat(() => {
    if (!position.liveFix()) log();
  });
}
