import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { VoyageScreen } from '../screens/voyage/VoyageScreen';
import { AREA_STACK } from './areaStack';

/** Each link continues /voyage. */
export const voyageStack = createNativeStackNavigator({
  ...AREA_STACK,
  screens: {
    VoyageHome: { screen: VoyageScreen, linking: '' },
  },
});
