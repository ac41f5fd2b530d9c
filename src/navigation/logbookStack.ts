import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CrewScreen } from '../screens/logbook/CrewScreen';
import { LogbookScreen } from '../screens/logbook/LogbookScreen';
import { TripScreen } from '../screens/logbook/TripScreen';
import { TripsScreen } from '../screens/logbook/TripsScreen';
import { LIBRARY_STACK } from './areaStack';

/** Each link continues /logbook. */
export const logbookStack = createNativeStackNavigator({
  ...LIBRARY_STACK,
  screens: {
    LogbookHome: { screen: LogbookScreen, linking: '' },
    Crew: { screen: CrewScreen, linking: 'crew' },
    Trips: { screen: TripsScreen, linking: 'trips' },
    Trip: { screen: TripScreen, linking: 'trips/:id' },
  },
});
