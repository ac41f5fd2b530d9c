import { createStore } from 'zustand/vanilla';

import { STEERAGE_KN } from '../lib/fix';
import { SECOND_MS } from '../lib/measures';
import type { Access, PositionSource, Reading, Stop } from '../lib/ports';
import { toReading } from './reading';

/** Leaves the browser time to answer before a fix goes stale. */
const ASK_AGAIN_MS = 4 * SECOND_MS;

/**
 * A browser reports only changes, so a boat at rest would seem to have lost its position. A quiet
 * watch is therefore opened anew: `getCurrentPosition` beside it would wait for a change too.
 */
function streamReadings(onReading: (reading: Reading, ageMs: number) => void): Stop {
  let watchId: number;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function open(): void {
    // An error does not end a watch, and the missing readings already tell of it.
    watchId = navigator.geolocation.watchPosition(onPosition, null, {
      enableHighAccuracy: true,
      maximumAge: 0,
    });
  }

  function close(): void {
    clearTimeout(timer);
    navigator.geolocation.clearWatch(watchId);
  }

  function onPosition({ coords, timestamp }: GeolocationPosition): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      close();
      open();
    }, ASK_AGAIN_MS);
    const reading = toReading(coords);
    // A position that is confirmed unchanged keeps its first timestamp. Under way, that is a fault.
    const underWay = (reading.sogKn ?? 0) >= STEERAGE_KN;
    onReading(reading, underWay ? Math.max(0, Date.now() - timestamp) : 0);
  }

  open();
  return close;
}

/** Browsers prompt only when they are asked for a position. */
function askForAccess(): Promise<Access> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
      // Runs from the answer to the prompt, so that nobody waits for a first fix.
      { timeout: SECOND_MS, maximumAge: Infinity },
    );
  });
}

export function createPosition(): PositionSource {
  const access = createStore<Access | null>(() => null);

  void navigator.permissions.query({ name: 'geolocation' }).then((permission) => {
    function report(): void {
      access.setState(permission.state === 'prompt' ? 'unasked' : permission.state);
    }
    permission.addEventListener('change', report);
    report();
  });

  return {
    // A grant for one visit does not show in every browser's permission state.
    request: async () => access.setState(await askForAccess()),
    subscribe(subscriber) {
      let stopReadings: Stop | null = null;

      function onAccess(current: Access | null): void {
        if (current === null) return;
        subscriber.onAccess(current);
        stopReadings?.();
        stopReadings = current === 'granted' ? streamReadings(subscriber.onReading) : null;
      }

      const unsubscribe = access.subscribe(onAccess);
      onAccess(access.getState());
      return () => {
        unsubscribe();
        stopReadings?.();
      };
    },
    openSettings: null,
    background: null,
  };
}
