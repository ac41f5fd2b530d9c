import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import { SECOND_MS } from '../lib/measures';
import type { NotificationText } from '../lib/ports';
import { createSignal, type Listen } from '../lib/signal';

const TASK_NAME = 'watch';

export const EVERY_FIX: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: SECOND_MS,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

const locations = createSignal<Location.LocationObject>();

// Defined as the bundle loads, because the system may start the app for a fix, with no view.
defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
  // An error does not end the task, and the missing fixes already tell of it.
  if (error) return;
  for (const location of data.locations) locations.emit(location);
});

/** The only source of fixes that goes on while the app is out of sight. */
export type LocationTask = {
  onLocation: Listen<Location.LocationObject>;
  want(text: NotificationText | null): void;
  /** Starts or stops the system's task as wanted. Calls must not overlap. */
  settle(permitted: boolean): Promise<'refused' | null>;
};

function start({ title, body }: NotificationText): Promise<void> {
  return Location.startLocationUpdatesAsync(TASK_NAME, {
    ...EVERY_FIX,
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

export function createLocationTask(): LocationTask {
  let wanted: NotificationText | null = null;
  // Waits until the services say what they need, as the task may be what started the app.
  let settled = true;

  return {
    onLocation: locations.listen,
    want(text) {
      wanted = text;
      settled = false;
    },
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
