import * as Location from 'expo-location';
import { AppState, Linking, Platform } from 'react-native';

import { SECOND_MS } from '../lib/measures';
import type { LocationAccess, PositionSource } from '../lib/ports';
import { doubtZeros, toReading } from './reading';

type Watcher = Parameters<PositionSource['watch']>[0];

/** No event tells of Android's quick-settings switch, and a failed stream must be reopened. */
const RECHECK_MS = 5 * SECOND_MS;

const EVERY_FIX: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: SECOND_MS,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

async function readAccess(): Promise<LocationAccess> {
  const { granted, status } = await Location.getForegroundPermissionsAsync();
  if (status === Location.PermissionStatus.UNDETERMINED) return 'unasked';
  return granted && (await Location.hasServicesEnabledAsync()) ? 'granted' : 'denied';
}

async function openSettings(): Promise<void> {
  // Android keeps its main location switch away from the app's own page.
  if (Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync())) {
    await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  } else {
    await Linking.openSettings();
  }
}

/** Keeps one stream of fixes open for as long as the system allows it. */
function follow(watcher: Watcher): { recheck(): Promise<void>; stop(): void } {
  let access: LocationAccess | null = null;
  let stream: Location.LocationSubscription | null = null;
  let streamFailed = false;
  let stopped = false;
  let cogDeg: number | null = null;
  let checks = Promise.resolve();

  function onLocation({ coords, timestamp }: Location.LocationObject): void {
    // On iOS a negative accuracy means that the position itself is void.
    if (stopped || (coords.accuracy ?? 0) < 0) return;
    const given = toReading(coords);
    const reading = Platform.OS === 'android' ? doubtZeros(given, cogDeg) : given;
    cogDeg = reading.cogDeg;
    watcher.onReading(reading, Math.max(0, Date.now() - timestamp));
  }

  function onFailure(): void {
    streamFailed = true;
  }

  async function check(): Promise<void> {
    const previous = access;
    access = await readAccess();
    if (!stopped && access !== previous) watcher.onAccess(access);

    const wanted = !stopped && access === 'granted';
    if (streamFailed || !wanted) {
      stream?.remove();
      stream = null;
      streamFailed = false;
    }
    if (wanted) stream ??= await Location.watchPositionAsync(EVERY_FIX, onLocation, onFailure);
  }

  /** Checks take turns, or two of them could each open a stream. */
  function recheck(): Promise<void> {
    checks = checks.then(check).catch(onFailure);
    return checks;
  }

  const timer = setInterval(recheck, RECHECK_MS);
  const appState = AppState.addEventListener('change', recheck);
  void recheck();

  return {
    recheck,
    stop() {
      stopped = true;
      clearInterval(timer);
      appState.remove();
      void recheck();
    },
  };
}

export function createPosition(): PositionSource {
  const rechecks = new Set<() => Promise<void>>();
  return {
    async request() {
      await Location.requestForegroundPermissionsAsync();
      await Promise.all([...rechecks].map((recheck) => recheck()));
    },
    watch(watcher) {
      const { recheck, stop } = follow(watcher);
      rechecks.add(recheck);
      return () => {
        rechecks.delete(recheck);
        stop();
      };
    },
    openSettings,
  };
}
