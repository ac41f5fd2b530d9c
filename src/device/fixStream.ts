import * as Location from 'expo-location';
import { AppState, Platform } from 'react-native';

import { EVERY_FIX } from './locationTask';

export type FixStream = {
  /** Has the next `settle` reopen a stream that Android has paused as the app left sight. */
  onAppState(): void;
  /** The same for one that has been silent since the last call, as the pause can come late. */
  onInterval(): void;
  /** Opens, reopens or closes the stream. Calls must not overlap. */
  settle(permitted: boolean, watching: boolean): Promise<void>;
};

/** expo-location pauses the streams that are open as Android's view leaves, but no later one. */
const isPaused = (): boolean => Platform.OS === 'android' && AppState.currentState === 'background';

/** A fix each second, straight from the system. Out of sight it needs the location task running. */
export function createFixStream(onLocation: Location.LocationCallback): FixStream {
  let stream: Location.LocationSubscription | null = null;
  let dead = false;
  let heard = false;

  function hear(location: Location.LocationObject): void {
    heard = true;
    onLocation(location);
  }

  return {
    onAppState() {
      dead ||= isPaused();
    },
    onInterval() {
      dead ||= isPaused() && !heard;
      heard = false;
    },
    async settle(permitted, watching) {
      const wanted = permitted && (watching || !isPaused());
      if (dead || !wanted) {
        stream?.remove();
        stream = null;
        dead = false;
      }
      if (wanted)
        stream ??= await Location.watchPositionAsync(EVERY_FIX, hear, () => (dead = true));
    },
  };
}
