import type { PositionSource, Stop } from '../../src/lib/ports';
import type { Motion } from '../simulator/sailing';
import type { Link } from './link';

const DEVICE_ACCURACY_M = 8;

/** A GPS that the app is already allowed to use. */
function gps(start: (report: (motion: Motion) => void) => Stop | void): PositionSource {
  return {
    request: () => Promise.resolve(),
    watch({ onAccess, onReading }) {
      onAccess('granted');
      const stop = start(({ lat, lon, sogKn, cogDeg }) =>
        onReading({ lat, lon, sogKn, cogDeg, accuracyM: DEVICE_ACCURACY_M }, 0),
      );
      return () => stop?.();
    },
    openSettings: null,
  };
}

export const noPosition = gps(() => {});

export function singleFix(motion: Motion): PositionSource {
  return gps((report) => report(motion));
}

/** The GPS of a tablet on board the simulated yacht. */
export function simulatedPosition(simulator: Link['simulator']): PositionSource {
  return gps((report) =>
    simulator.subscribe(({ status: { yacht } }) => {
      if (yacht && !yacht.gpsLost) report(yacht);
    }),
  );
}
