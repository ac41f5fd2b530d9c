import type { LatLon, LogEntry, Mark } from '../../../contract/records';
import { isAt } from '../../lib/emergency';
import { isoTime } from '../../lib/measures';
import type { Base } from '../base';
import type { Logbook } from '../logbook/logbook';

type Heard = Pick<Mark, 'name' | 'note'> & { position: LatLon };

export type DistressPositions = {
  /** Marks and logs a position heard by radio. The lookout does the same for beacons. */
  add(heard: Heard): Mark;
  /** Its log entry is corrected with it, and the helm follows the mark. */
  correct(mark: Mark, heard: Heard): void;
};

export function createDistressPositions(
  { device: { clock }, stores: { marks, logEntries } }: Base,
  logbook: Logbook,
): DistressPositions {
  /** Two calls can give the same position, so the time decides between them. */
  function entryOf(mark: Mark): LogEntry | undefined {
    const heardMs = Date.parse(mark.receivedAt ?? mark.updatedAt);
    const apartMs = ({ t }: LogEntry): number => Math.abs(Date.parse(t) - heardMs);
    return logbook.state
      .getState()
      .items.filter(({ event }) => event.type === 'distress' && !event.beacon && isAt(event, mark))
      .sort((a, b) => apartMs(a) - apartMs(b))
      .at(0);
  }

  function correctEntry(mark: Mark, { position, name }: Heard): void {
    const entry = entryOf(mark);
    if (!entry) return;
    // Remarks that the crew has written there since are kept.
    const text = entry.text === (mark.name ?? '') ? (name ?? '') : entry.text;
    const event = { type: 'distress', beacon: null, at: position } as const;
    if (text !== entry.text || !isAt(event, mark))
      logbook.correct(entry, { ...entry, event, text });
  }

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
    correct(mark, { position, name, note }) {
      marks.save({ ...mark, ...position, name, note });
      logEntries.whenLoaded(() => correctEntry(mark, { position, name, note }));
    },
  };
}
