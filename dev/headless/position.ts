import type { PositionSource, Reading } from '../../src/lib/ports';
import { createSignal } from '../../src/lib/signal';

export type HandFedPosition = PositionSource & { deliver(reading: Reading): void };

/** A GPS that reports only what it is handed. */
export function createHandFedPosition(): HandFedPosition {
  const readings = createSignal<Reading>();
  return {
    request: async () => {},
    subscribe: ({ onReading }) => readings.listen((reading) => onReading(reading, 0)),
    openSettings: null,
    background: null,
    deliver: readings.emit,
  };
}
