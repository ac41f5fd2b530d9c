import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import { STALE_FIX_MS } from '../lib/fix';
import { SECOND_MS } from '../lib/measures';
import type { NotificationText } from '../lib/ports';
import { createSignal, type Listen } from '../lib/signal';
import { stayAwake } from './stayAwake';

const TASK_NAME = 'watch';

export const EVERY_FIX: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: SECOND_MS,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

/**
 * Android runs a job for each of the task's fixes, and from version 16 rations them. So they come
 * just often enough to keep the position live if the stream fails. iOS ignores this.
 */
const TASK_INTERVAL_MS = 4 * SECOND_MS;

const locations = createSignal<Location.LocationObject>();

/** True until the services say otherwise, as the task may be what started the app. */
let watching = true;
let finishHeldCall: (() => void) | null = null;

// Defined as the bundle loads, because the system may start the app for a fix, with no view.
defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
  // An error does not end the task, and the missing fixes already tell of it.
  if (error) return;
  for (const location of data.locations) {
    // A job that had to wait brings a fix that the stream gave long ago.
    if (Date.now() - location.timestamp < STALE_FIX_MS) locations.emit(location);
  }
  // Android destroys an app that it started with no view 2 s after its last call has finished.
  // Later calls do not wait for this one, and its job is ended after 15 s.
  if (Platform.OS === 'android' && watching && !finishHeldCall) {
    await new Promise<void>((resolve) => (finishHeldCall = resolve));
  }
});

/** Keeps the app alive and entitled to fixes while it is out of sight, and brings some itself. */
export type LocationTask = {
  onLocation: Listen<Location.LocationObject>;
  want(text: NotificationText | null): void;
  isWanted(): boolean;
  /** Starts or stops the system's task as wanted. Calls must not overlap. */
  settle(permitted: boolean): Promise<'refused' | null>;
};

function start({ title, body }: NotificationText): Promise<void> {
  return Location.startLocationUpdatesAsync(TASK_NAME, {
    ...EVERY_FIX,
    timeInterval: TASK_INTERVAL_MS,
    activityType: Location.ActivityType.OtherNavigation,
    // Otherwise iOS pauses the updates when a boat at anchor stops moving.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: title,
      notificationBody: body,
      killServiceOnDestroy: false,
    },
  });
}

async function end(): Promise<void> {
  // The system remembers a task across restarts, and throws when told to end one that it lacks.
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}

function keepAlive(wanted: boolean): void {
  watching = wanted;
  stayAwake(wanted);
  if (wanted) return;
  finishHeldCall?.();
  finishHeldCall = null;
}

export function createLocationTask(): LocationTask {
  let wanted: NotificationText | null = null;
  // Waits until the services say what they need, as the task may be what started the app.
  let settled = true;

  return {
    onLocation: locations.listen,
    want(text) {
      wanted = text;
      settled = false;
      keepAlive(text !== null);
    },
    isWanted: () => wanted !== null,
    async settle(permitted) {
      // Started anew once access is back, but not ended meanwhile: it may keep a gateway alive.
      if (wanted && !permitted) settled = false;
      // Both systems let it start only while the app is in sight.
      const mayStart = permitted && AppState.currentState === 'active';
      if (settled || (wanted && !mayStart)) return null;
      settled = true;
      try {
        await (wanted ? start(wanted) : end());
        return null;
      } catch {
        settled = false;
        return 'refused';
      }
    },
  };
}
