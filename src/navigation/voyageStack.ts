import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { VesselFormScreen } from '../screens/voyage/VesselFormScreen';
import { VesselScreen } from '../screens/voyage/VesselScreen';
import { VoyageScreen } from '../screens/voyage/VoyageScreen';
import { AREA_STACK } from './areaStack';

/** Each link continues /voyage. */
export const voyageStack = createNativeStackNavigator({
  ...AREA_STACK,
  screens: {
    VoyageHome: { screen: VoyageScreen, linking: '' },
    Vessel: { screen: VesselScreen, linking: 'vessel' },
    VesselForm: { screen: VesselFormScreen, linking: 'vessel/edit' },
  },
});
