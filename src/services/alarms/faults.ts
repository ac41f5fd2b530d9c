import type { Job } from '../../lib/alarms/alarm';
import type { Pulse } from '../pulse';
import type { Position } from '../receivers/position';
import type { Alarms } from './alarms';

/** Wraps a listener, so that an exception in it raises an alarm that names its job. */
export type Guard = <Args extends unknown[]>(
  listener: (...args: Args) => void,
) => (...args: Args) => void;

/** The alarm lasts until a restart, since nothing tells what state the exception left behind. */
export function createGuards(alarms: Alarms): (job: Job) => Guard {
  const failed = new Set<Job>();
  return (job) =>
    (listener) =>
    (...args) => {
      try {
        listener(...args);
      } catch (error) {
        if (failed.has(job)) return;
        failed.add(job);
        console.error(error);
        alarms.raise({ kind: 'fault', job });
      }
    };
}

export function guardedPulse(pulse: Pulse, guard: Guard): Pulse {
  return {
    ...pulse,
    onBeat: (listener) => pulse.onBeat(guard(listener)),
    every: (intervalMs, task) => pulse.every(intervalMs, guard(task)),
  };
}

export function guardedPosition(position: Position, guard: Guard): Position {
  return {
    ...position,
    onFix: (listener) => position.onFix(guard(listener)),
    onStale: (listener) => position.onStale(guard(listener)),
  };
}
