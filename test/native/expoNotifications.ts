// Stands in for expo-notifications, which does not load under jest-expo's Android preset.
export const AndroidAudioContentType = { SONIFICATION: 'sonification' };
export const AndroidAudioUsage = { ALARM: 'alarm' };
export const AndroidImportance = { MAX: 'max' };
export const AndroidNotificationVisibility = { PUBLIC: 'public' };
export const dismissNotificationAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
