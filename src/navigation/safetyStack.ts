import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SafetyScreen } from '../screens/safety/SafetyScreen';
import { AREA_STACK } from './areaStack';

/** Each link continues /safety. */
export const safetyStack = createNativeStackNavigator({
  ...AREA_STACK,
  screens: {
    SafetyHome: { screen: SafetyScreen, linking: '' },
  },
});
