// Stands in for expo-notifications, which does not load under jest-expo's Android preset.
export const AndroidAudioContentType = { SONIFICATION: 'sonification' };
export const AndroidAudioUsage = { ALARM: 'alarm' };
export const AndroidImportance = { LOW: 4, DEFAULT: 5, MAX: 7 };
export const AndroidNotificationVisibility = { PUBLIC: 'public' };
export const SchedulableTriggerInputTypes = { TIME_INTERVAL: 'timeInterval' };
export const cancelScheduledNotificationAsync = jest.fn();
export const getNotificationChannelAsync = jest.fn(async () => null);
export const getPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const dismissNotificationAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
