import { differ } from '../../lib/records/edits';
import type { Base } from '../base';
import type { Logbook } from './logbook';
import type { Recorder } from './recorder';

/** Logs a refuel during a trip, and keeps that entry in step with the fuel log. */
export function logRefuels(
  { stores: { fuelEntries, logEntries } }: Base,
  recorder: Recorder,
  logbook: Logbook,
): void {
  fuelEntries.onEdit(({ id: fuelId, time, event: taken, deleted }) => {
    if (taken.kind !== 'refuel') return;
    const id = `refuel-${fuelId}`;
    const event = { type: 'refuel', litres: taken.litres, toFull: taken.toFull } as const;
    const logged = logEntries.get(id);
    const { track } = recorder.state.getState();
    if (deleted) logbook.remove(id);
    else if (logged) {
      if (differ(logged.event, event)) logbook.correct(logged, { ...logged, event });
    } else if (logEntries.versions().has(id)) logbook.restore(id);
    else if (track && time >= track.startedAt) logbook.add(event, '', { id });
  });
}
