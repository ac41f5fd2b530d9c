import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { LanguageChoice } from '../features/settings/LanguageChoice';
import { AREA_STACK } from './areaStack';

/** Each link continues /settings. */
export const settingsStack = createNativeStackNavigator({
  ...AREA_STACK,
  screens: {
    SettingsHome: { screen: LanguageChoice, linking: '' },
  },
});
