import type { PositionSource, Reading } from '../../src/lib/ports';
import type { Link } from './link';

const DEVICE_ACCURACY_M = 8;

/** A device that may use its GPS, and never gets a fix from it. */
export const noPosition: PositionSource = {
  request: () => Promise.resolve(),
  subscribe({ onAccess }) {
    onAccess('granted');
    return () => {};
  },
  openSettings: null,
  background: null,
};

export function deviceReading({ lat, lon, sogKn, cogDeg }: Omit<Reading, 'accuracyM'>): Reading {
  return { lat, lon, sogKn, cogDeg, accuracyM: DEVICE_ACCURACY_M };
}

/** The GPS of a tablet on board the simulated yacht. */
export function simulatedPosition(simulator: Link['simulator']): PositionSource {
  return {
    ...noPosition,
    subscribe({ onAccess, onReading }) {
      onAccess('granted');
      return simulator.subscribe(({ status: { yacht } }) => {
        if (yacht && !yacht.gpsLost) onReading(deviceReading(yacht), 0);
      });
    },
  };
}
