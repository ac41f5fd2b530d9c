import * as Location from 'expo-location';
import { AppState, Linking, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { SECOND_MS } from '../lib/measures';
import type { Access, BackgroundLimit, PositionSource } from '../lib/ports';
import { createLocationTask, EVERY_FIX, type LocationTask } from './locationTask';
import { doubtZeros, toReading } from './reading';

type Subscriber = Parameters<PositionSource['subscribe']>[0];

/** No event tells of Android's quick-settings switch, and a failed stream must be reopened. */
const RECHECK_MS = 5 * SECOND_MS;

/** The task's copy of a fix can lag behind the stream's. One older than these is stale anyway. */
const REMEMBERED_FIXES = 30;

type Permission = Location.LocationPermissionResponse;

function limitOf(access: Access, { ios, android }: Permission): BackgroundLimit | null {
  if (access !== 'granted') return 'location';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'precision' : null;
}

async function accessOf({ granted, status }: Permission): Promise<Access> {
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

/** Keeps one stream of fixes open for as long as the system allows it, and the task beside it. */
function follow(
  subscriber: Subscriber,
  task: LocationTask,
  onLimit: (limit: BackgroundLimit | null) => void,
): { recheck(): Promise<void>; stop(): void } {
  let access: Access | null = null;
  let stream: Location.LocationSubscription | null = null;
  let streamFailed = false;
  let stopped = false;
  let cogDeg: number | null = null;
  let timestamps: number[] = [];
  let checks = Promise.resolve();

  function onLocation({ coords, timestamp }: Location.LocationObject): void {
    // On iOS a negative accuracy means that the position itself is void.
    if (stopped || (coords.accuracy ?? 0) < 0) return;
    // In sight, the stream and the task both bring each fix. Times cannot order them, as clocks get set.
    if (timestamps.includes(timestamp)) return;
    timestamps = [...timestamps, timestamp].slice(-REMEMBERED_FIXES);
    const given = toReading(coords);
    const reading = Platform.OS === 'android' ? doubtZeros(given, cogDeg) : given;
    cogDeg = reading.cogDeg;
    subscriber.onReading(reading, Math.max(0, Date.now() - timestamp));
  }

  function onFailure(): void {
    streamFailed = true;
  }

  async function check(): Promise<void> {
    const previous = access;
    const permission = await Location.getForegroundPermissionsAsync();
    access = await accessOf(permission);
    if (!stopped && access !== previous) subscriber.onAccess(access);

    const wanted = !stopped && access === 'granted';
    const refused = await task.settle(wanted);
    onLimit(limitOf(access, permission) ?? refused);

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
  const leaveTask = task.onLocation(onLocation);
  void recheck();

  return {
    recheck,
    stop() {
      stopped = true;
      clearInterval(timer);
      appState.remove();
      leaveTask();
      void recheck();
    },
  };
}

export function createPosition(): PositionSource {
  const rechecks = new Set<() => Promise<void>>();
  const task = createLocationTask();
  const limit = createStore<BackgroundLimit | null>(() => null);
  const recheckAll = (): Promise<unknown> => Promise.all([...rechecks].map((recheck) => recheck()));

  return {
    async request() {
      await Location.requestForegroundPermissionsAsync();
      await recheckAll();
    },
    subscribe(subscriber) {
      const { recheck, stop } = follow(subscriber, task, limit.setState);
      rechecks.add(recheck);
      return () => {
        rechecks.delete(recheck);
        stop();
      };
    },
    openSettings,
    background: {
      keepRunning(text) {
        task.want(text);
        void recheckAll();
      },
      onLimit(listener) {
        listener(limit.getState());
        return limit.subscribe((current) => listener(current));
      },
    },
  };
}
