import type { LogEntry, LogEvent } from '../../contract/records';
import { isoTime } from '../lib/measures';
import type { Collection } from '../store/collection';
import type { Base } from './base';
import type { Position } from './position';
import type { Recorder } from './recorder';

export type Logbook = {
  state: Collection<LogEntry>['state'];
  /** Stamps the event with the boat's figures. With no track running, it starts one. */
  add(event: LogEvent, text?: string): LogEntry;
};

export function createLogbook(
  { device, stores }: Base,
  position: Position,
  recorder: Recorder,
): Logbook {
  return {
    state: stores.logEntries.state,
    add(event, text = '') {
      const fix = position.liveFix();
      return stores.logEntries.save({
        trackId: recorder.start().id,
        t: isoTime(device.clock.now()),
        event,
        text,
        position: fix,
        sogKn: fix && fix.sogKn,
        cogDeg: fix && fix.cogDeg,
        windKn: null,
        windDirDeg: null,
        corrected: false,
      });
    },
  };
}
