import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { EditRouteScreen } from '../screens/voyage/EditRouteScreen';
import { MarksScreen } from '../screens/voyage/MarksScreen';
import { NewRouteScreen } from '../screens/voyage/NewRouteScreen';
import { PlanScreen } from '../screens/voyage/PlanScreen';
import { RouteScreen } from '../screens/voyage/RouteScreen';
import { RoutesScreen } from '../screens/voyage/RoutesScreen';
import { VesselFormScreen } from '../screens/voyage/VesselFormScreen';
import { VesselScreen } from '../screens/voyage/VesselScreen';
import { VoyageScreen } from '../screens/voyage/VoyageScreen';
import { WeatherScreen } from '../screens/voyage/WeatherScreen';
import { LIBRARY_STACK } from './areaStack';

/** Each link continues /voyage. */
export const voyageStack = createNativeStackNavigator({
  ...LIBRARY_STACK,
  screens: {
    VoyageHome: { screen: VoyageScreen, linking: '' },
    Routes: { screen: RoutesScreen, linking: 'routes' },
    NewRoute: { screen: NewRouteScreen, linking: 'routes/new' },
    Route: { screen: RouteScreen, linking: 'routes/:id' },
    EditRoute: { screen: EditRouteScreen, linking: 'routes/:id/edit' },
    Plan: { screen: PlanScreen, linking: 'plan' },
    Weather: { screen: WeatherScreen, linking: 'weather' },
    Marks: { screen: MarksScreen, linking: 'marks' },
    Vessel: { screen: VesselScreen, linking: 'vessel' },
    VesselForm: { screen: VesselFormScreen, linking: 'vessel/edit' },
  },
});
