import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { userAgent } from '../lib/charts/address';

export const tileHeaders: Record<string, string> = {
  'User-Agent': userAgent(Constants.expoConfig?.version, Platform.OS),
  // Expo's fetch ignores the `cache` option, and the system's cache would answer for the server.
  'Cache-Control': 'no-cache',
};
