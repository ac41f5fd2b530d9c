import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifications } from '../../src/device/notifications';
import { moveAppTo } from './appState';

jest.mock('expo-notifications', () => jest.requireActual('./expoNotifications'));

const expo = jest.mocked(ExpoNotifications);
const TEXT = { title: 'Risk of collision', body: 'Red Falcon, CPA 0.2 NM in 8 min' };
const slowly = () => new Promise((resolve) => setTimeout(resolve, 100));

beforeEach(() => {
  jest.useFakeTimers();
  moveAppTo('background');
});

test('an alarm shows at once with its own sound, on Android through that sound’s channel', async () => {
  const notifications = createNotifications();
  notifications.nameChannels((tone) => `The ${tone} alarm`);
  notifications.show('collision', TEXT, 'collision');
  await jest.runAllTimersAsync();

  const channels = ['distress', 'collision', 'anchor', 'warning'].map((tone) => [
    tone,
    {
      name: `The ${tone} alarm`,
      sound: `${tone}.wav`,
      importance: expo.AndroidImportance.MAX,
      audioAttributes: { usage: expo.AndroidAudioUsage.ALARM },
    },
  ]);
  expect(expo.setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.select({ ios: [], android: channels }),
  );
  expect(expo.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'collision',
    content: { ...TEXT, sound: 'collision.wav', interruptionLevel: 'timeSensitive' },
    trigger: Platform.select({ ios: null, android: { channelId: 'collision' } }),
  });
});

test('nothing shows while the app is in sight', async () => {
  moveAppTo('active');
  createNotifications().show('collision', TEXT, 'collision');
  await jest.runAllTimersAsync();
  expect(expo.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a dismissal waits for its notification', async () => {
  expo.scheduleNotificationAsync.mockImplementationOnce(slowly);
  const notifications = createNotifications();
  notifications.show('collision', TEXT, 'collision');
  notifications.dismiss('collision');
  await jest.advanceTimersByTimeAsync(50);
  expect(expo.dismissNotificationAsync).not.toHaveBeenCalled();
  await jest.runAllTimersAsync();
  expect(expo.dismissNotificationAsync).toHaveBeenCalledWith('collision');
});

test('a warning is left with the system, also while in sight, and can be taken back', async () => {
  moveAppTo('active');
  const notifications = createNotifications();
  notifications.warnAfter('stopped', TEXT, 60_000);
  notifications.dismiss('stopped');
  await jest.runAllTimersAsync();
  expect(expo.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'stopped',
    content: { sound: 'warning.wav' },
    trigger: { type: 'timeInterval', seconds: 60, channelId: 'warning' },
  });
  expect(expo.cancelScheduledNotificationAsync).toHaveBeenCalledWith('stopped');
});

test('access is read again on each return to the app, and silenced alarms count as denied', async () => {
  const accesses = [];
  expo.getPermissionsAsync
    .mockResolvedValueOnce({ granted: false, canAskAgain: true })
    .mockResolvedValueOnce({ granted: false, canAskAgain: false })
    .mockResolvedValueOnce({
      granted: true,
      ios: Platform.select({ ios: { allowsSound: false } }),
    });
  expo.getNotificationChannelAsync.mockResolvedValueOnce({
    importance: expo.AndroidImportance.LOW,
  });
  createNotifications().onAccess((access) => accesses.push(access));
  for (let visit = 0; visit < 3; visit++) {
    moveAppTo('active');
    await jest.runAllTimersAsync();
  }
  expect(accesses).toEqual(['unasked', 'denied', 'denied', 'granted']);
});

test('one refused notification does not stop the next', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  expo.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Not authorised'));
  const notifications = createNotifications();
  notifications.show('collision', TEXT, 'collision');
  notifications.show('distress', TEXT, 'distress');
  await jest.runAllTimersAsync();
  expect(expo.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
});

test('asks for alerts and sound, and no badge', async () => {
  await createNotifications().request();
  expect(expo.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true },
  });
});
