import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  AndroidNotificationVisibility,
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getNotificationChannelAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type NotificationChannelInput,
  type NotificationContentInput,
} from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { SECOND_MS } from '../lib/measures';
import {
  ALARM_TONES,
  type Access,
  type AlarmTone,
  type Notifications,
  type NotificationText,
} from '../lib/ports';
import { createSignal } from '../lib/signal';

/** Copied into the native projects by app.config.ts. */
const soundFile = (tone: AlarmTone): string => `${tone}.wav`;

/** On Android the sound belongs to the channel, so each tone has one, with the tone as its id. */
function channelOf(tone: AlarmTone, name: string): NotificationChannelInput {
  return {
    name,
    importance: AndroidImportance.MAX,
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
    enableVibrate: true,
    sound: soundFile(tone),
    // Follows the alarm volume, so it sounds with the ringer and the media volume off.
    audioAttributes: {
      usage: AndroidAudioUsage.ALARM,
      contentType: AndroidAudioContentType.SONIFICATION,
    },
  };
}

function contentOf(text: NotificationText, tone: AlarmTone): NotificationContentInput {
  return { ...text, sound: soundFile(tone), interruptionLevel: 'timeSensitive' };
}

async function hasSilencedChannel(): Promise<boolean> {
  const channels = await Promise.all(ALARM_TONES.map((tone) => getNotificationChannelAsync(tone)));
  return channels.some((channel) => channel && channel.importance < AndroidImportance.DEFAULT);
}

async function readAccess(): Promise<Access> {
  // Not by the status, which on Android reads "denied" before the first prompt.
  const { granted, canAskAgain, ios } = await getPermissionsAsync();
  if (!granted) return canAskAgain ? 'unasked' : 'denied';
  const silenced =
    Platform.OS === 'android' ? await hasSilencedChannel() : ios?.allowsSound === false;
  return silenced ? 'denied' : 'granted';
}

export function createNotifications(): Notifications {
  const access = createSignal<Access>();
  let calls: Promise<unknown> = Promise.resolve();

  /** A channel must exist before its first alarm, and a dismissal must not overtake its alarm. */
  function inTurn(call: () => Promise<unknown>): void {
    // The alarm's own sound and banner go on without the notification.
    calls = calls.then(call).catch(console.warn);
  }

  function reportAccess(): void {
    inTurn(async () => access.emit(await readAccess()));
  }

  return {
    async request() {
      // Android shows its prompt only once there is a channel.
      await calls;
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      reportAccess();
    },
    onAccess(listener) {
      const stop = access.listen(listener);
      const appState = AppState.addEventListener('change', (state) => {
        if (state === 'active') reportAccess();
      });
      reportAccess();
      return () => {
        stop();
        appState.remove();
      };
    },
    nameChannels(nameOf) {
      if (Platform.OS !== 'android') return;
      for (const tone of ALARM_TONES) {
        inTurn(() => setNotificationChannelAsync(tone, channelOf(tone, nameOf(tone))));
      }
    },
    show(id, text, tone) {
      if (AppState.currentState === 'active') return;
      inTurn(() =>
        scheduleNotificationAsync({
          identifier: id,
          content: contentOf(text, tone),
          trigger: Platform.OS === 'android' ? { channelId: tone } : null,
        }),
      );
    },
    warnAfter(id, text, delayMs) {
      inTurn(() =>
        scheduleNotificationAsync({
          identifier: id,
          content: contentOf(text, 'warning'),
          trigger: {
            type: SchedulableTriggerInputTypes.TIME_INTERVAL,
            seconds: delayMs / SECOND_MS,
            channelId: 'warning',
          },
        }),
      );
    },
    dismiss(id) {
      inTurn(() => cancelScheduledNotificationAsync(id));
      inTurn(() => dismissNotificationAsync(id));
    },
  };
}
