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

test('an alarm shows at once with our sound, on Android through the alarm channel', async () => {
  const notifications = createNotifications();
  notifications.nameChannel('Alarme');
  notifications.show('collision', TEXT);
  await jest.runAllTimersAsync();

  const channel = {
    name: 'Alarme',
    sound: 'warning.wav',
    importance: expo.AndroidImportance.MAX,
    audioAttributes: { usage: expo.AndroidAudioUsage.ALARM },
  };
  expect(expo.setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.select({ ios: [], android: [['alarms', channel]] }),
  );
  expect(expo.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'collision',
    content: { ...TEXT, sound: 'warning.wav', interruptionLevel: 'timeSensitive' },
    trigger: Platform.select({ ios: null, android: { channelId: 'alarms' } }),
  });
});

test('nothing shows while the app is in sight', async () => {
  moveAppTo('active');
  createNotifications().show('collision', TEXT);
  await jest.runAllTimersAsync();
  expect(expo.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a dismissal waits for its notification', async () => {
  expo.scheduleNotificationAsync.mockImplementationOnce(slowly);
  const notifications = createNotifications();
  notifications.show('collision', TEXT);
  notifications.dismiss('collision');
  await jest.advanceTimersByTimeAsync(50);
  expect(expo.dismissNotificationAsync).not.toHaveBeenCalled();
  await jest.runAllTimersAsync();
  expect(expo.dismissNotificationAsync).toHaveBeenCalledWith('collision');
});

test('one refused notification does not stop the next', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  expo.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Not authorised'));
  const notifications = createNotifications();
  notifications.show('collision', TEXT);
  notifications.show('distress', TEXT);
  await jest.runAllTimersAsync();
  expect(expo.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
});

test('asks for alerts and sound, and no badge', async () => {
  await createNotifications().request();
  expect(expo.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true },
  });
});
