import { Platform } from 'react-native';

import type { PlainHttp } from '../lib/serverAddress';

export const serverUrl: string | undefined = process.env.EXPO_PUBLIC_SERVER_URL;

/** Expo's template sets `NSAllowsLocalNetworking`, and allows Android's cleartext only for debugging. */
export const plainHttp: PlainHttp = Platform.OS === 'ios' ? 'local' : 'none';
