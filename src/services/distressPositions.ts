import type { LatLon, Mark } from '../../contract/records';
import { isoTime } from '../lib/measures';
import type { Base } from './base';
import type { Logbook } from './logbook';

export type DistressPositions = {
  /** Marks and logs a position heard by radio. The lookout does the same for beacons. */
  add(heard: Pick<Mark, 'name' | 'note'> & { position: LatLon }): Mark;
};

export function createDistressPositions(
  { device: { clock }, stores: { marks } }: Base,
  logbook: Logbook,
): DistressPositions {
  return {
    add({ position, name, note }) {
      const mark = marks.save({
        ...position,
        name,
        note,
        kind: 'distress',
        symbol: 'distress',
        receivedAt: isoTime(clock.now()),
        beacon: null,
      });
      logbook.add({ type: 'distress', beacon: null, at: position }, mark.name ?? '');
      return mark;
    },
  };
}
