import { createStore } from 'zustand/vanilla';

import {
  ALARM_SOUNDS,
  alarmKey,
  byUrgency,
  type Alarm,
  type AlarmCause,
  type AlarmSubject,
} from '../../lib/alarms/alarm';
import type { Sound, Tone } from '../../lib/ports';
import { createSignal, type Listen } from '../../lib/signal';
import type { Readable } from '../../store/readable';
import type { Pulse } from '../pulse';

export type Alarms = {
  /** Most urgent first. */
  state: Readable<{ alarms: Alarm[] }>;
  /** Sounds, also if this alarm had been acknowledged. */
  raise(cause: AlarmCause): void;
  /** Brings the figures up to date without a sound. An alarm not yet shown appears acknowledged. */
  show(causes: readonly AlarmCause[]): void;
  /** The cause has gone. An alarm that repeats still waits to be acknowledged. */
  clear(subject: AlarmSubject): void;
  /** The skipper has removed the cause, so the alarm needs no acknowledgement. */
  dismiss(subject: AlarmSubject): void;
  acknowledge(key: string): void;
  /** Plays a tone the way an alarm would. */
  test(tone: Tone): void;
  onRaise: Listen<Alarm>;
};

export function createAlarms(sound: Sound, pulse: Pulse): Alarms {
  const state = createStore<{ alarms: Alarm[] }>(() => ({ alarms: [] }));
  const current = new Map<string, Alarm>();
  const raised = createSignal<Alarm>();
  let repeating: Tone | null = null;

  /** A loudspeaker that fails must not take the banner and the notification with it. */
  function attempt(play: () => void): void {
    try {
      play();
    } catch (error) {
      console.error(error);
    }
  }

  const keepSounding = (): void => attempt(() => sound.repeat(repeating));
  pulse.onBeat(keepSounding);

  function publish(): void {
    const alarms = [...current.values()].sort(byUrgency);
    const loudest = alarms.find(isRepeating);
    const tone = loudest ? ALARM_SOUNDS[loudest.cause.kind].tone : null;
    // The sound comes first: nothing that a view does may keep it from starting.
    if (tone !== repeating) {
      repeating = tone;
      keepSounding();
    }
    state.setState({ alarms });
  }

  function remove(key: string): void {
    if (current.delete(key)) publish();
  }

  function put(alarm: Alarm): void {
    current.set(alarm.key, alarm);
    publish();
  }

  return {
    state,
    raise(cause) {
      const alarm = { key: alarmKey(cause), cause, acknowledged: false, over: false };
      const { tone, repeats } = ALARM_SOUNDS[cause.kind];
      if (!repeats) attempt(() => sound.playOnce(tone));
      put(alarm);
      raised.emit(alarm);
    },
    show(causes) {
      for (const cause of causes) {
        const key = alarmKey(cause);
        current.set(key, {
          key,
          cause,
          acknowledged: current.get(key)?.acknowledged ?? true,
          over: false,
        });
      }
      if (causes.length > 0) publish();
    },
    clear(subject) {
      const alarm = current.get(alarmKey(subject));
      if (!alarm || alarm.over) return;
      if (isRepeating(alarm)) put({ ...alarm, over: true });
      else remove(alarm.key);
    },
    dismiss: (subject) => remove(alarmKey(subject)),
    acknowledge(key) {
      const alarm = current.get(key);
      if (alarm && !alarm.over) put({ ...alarm, acknowledged: true });
      else remove(key);
    },
    test: (tone) => sound.playOnce(tone),
    onRaise: raised.listen,
  };
}

function isRepeating({ acknowledged, cause }: Alarm): boolean {
  return !acknowledged && ALARM_SOUNDS[cause.kind].repeats;
}
