import * as Location from 'expo-location';
import { AppState, Linking, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { LOST_FIX_MS } from '../lib/fix';
import { SECOND_MS } from '../lib/measures';
import type { Access, BackgroundLimit, PositionSource } from '../lib/ports';
import { createFixStream } from './fixStream';
import { createLocationTask, type LocationTask } from './locationTask';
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

/**
 * Only the location task keeps iOS from suspending the app, and nothing promises that it does so
 * without fixes. An iPad without mobile data has no GPS, which shows only in its lack of a speed.
 */
const mayLackGps = (): boolean => Platform.OS === 'ios' && Platform.isPad;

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
  let stopped = false;
  let cogDeg: number | null = null;
  let timestamps: number[] = [];
  let checks = Promise.resolve();
  let hasGps = !mayLackGps();
  let permittedForMs = 0;
  const stream = createFixStream(onLocation);

  function onLocation({ coords, timestamp }: Location.LocationObject): void {
    // On iOS a negative accuracy means that the position itself is void.
    if (stopped || (coords.accuracy ?? 0) < 0) return;
    // The stream and the task bring the same fixes. Times cannot order them, as clocks get set.
    if (timestamps.includes(timestamp)) return;
    timestamps = [...timestamps, timestamp].slice(-REMEMBERED_FIXES);
    const given = toReading(coords);
    const reading = Platform.OS === 'android' ? doubtZeros(given, cogDeg) : given;
    cogDeg = reading.cogDeg;
    hasGps ||= reading.sogKn !== null;
    subscriber.onReading(reading, Math.max(0, Date.now() - timestamp));
  }

  async function check(): Promise<void> {
    const previous = access;
    const permission = await Location.getForegroundPermissionsAsync();
    access = await accessOf(permission);
    if (!stopped && access !== previous) subscriber.onAccess(access);

    const permitted = !stopped && access === 'granted';
    const refused = await task.settle(permitted);
    const noGps = !hasGps && permittedForMs >= LOST_FIX_MS ? 'noGps' : null;
    onLimit(limitOf(access, permission) ?? refused ?? noGps);
    await stream.settle(permitted, task.isWanted());
  }

  /** Checks take turns, or two of them could each open a stream. */
  function recheck(): Promise<void> {
    // What one fails to do, the next tries again.
    checks = checks.then(check).catch(() => {});
    return checks;
  }

  const timer = setInterval(() => {
    if (access === 'granted') permittedForMs += RECHECK_MS;
    stream.onInterval();
    void recheck();
  }, RECHECK_MS);
  const appState = AppState.addEventListener('change', () => {
    stream.onAppState();
    void recheck();
  });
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
