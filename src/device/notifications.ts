import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  AndroidNotificationVisibility,
  dismissNotificationAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import type { Notifications } from '../lib/ports';

const CHANNEL_ID = 'alarms';
/** Copied into the native projects by app.config.ts. */
const SOUND_FILE = 'warning.wav';

export function createNotifications(): Notifications {
  let calls: Promise<unknown> = Promise.resolve();

  /** A channel must exist before its first alarm, and a dismissal must not overtake its alarm. */
  function inTurn(call: () => Promise<unknown>): void {
    // The alarm's own sound and banner go on without the notification.
    calls = calls.then(call).catch(console.warn);
  }

  return {
    async request() {
      // Android shows its prompt only once there is a channel.
      await calls;
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    nameChannel(name) {
      if (Platform.OS !== 'android') return;
      inTurn(() =>
        setNotificationChannelAsync(CHANNEL_ID, {
          name,
          importance: AndroidImportance.MAX,
          lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
          enableVibrate: true,
          sound: SOUND_FILE,
          // Follows the alarm volume, so it sounds with the ringer and the media volume off.
          audioAttributes: {
            usage: AndroidAudioUsage.ALARM,
            contentType: AndroidAudioContentType.SONIFICATION,
          },
        }),
      );
    },
    show(id, { title, body }) {
      if (AppState.currentState === 'active') return;
      inTurn(() =>
        scheduleNotificationAsync({
          identifier: id,
          content: { title, body, sound: SOUND_FILE, interruptionLevel: 'timeSensitive' },
          trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
        }),
      );
    },
    dismiss: (id) => inTurn(() => dismissNotificationAsync(id)),
  };
}
