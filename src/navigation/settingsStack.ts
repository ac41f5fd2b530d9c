import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { AREA_STACK } from './areaStack';

/** Each link continues /settings. */
export const settingsStack = createNativeStackNavigator({
  ...AREA_STACK,
  screens: {
    SettingsHome: { screen: SettingsScreen, linking: '' },
    SettingsTopic: { screen: SettingsScreen, linking: ':topic' },
  },
});
