import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';

import { ChartScreen } from '../screens/chart/ChartScreen';
import { AreaFrame } from './AreaFrame';
import { AreaScene } from './AreaScene';
import { logbookStack } from './logbookStack';
import { safetyStack } from './safetyStack';
import { settingsStack } from './settingsStack';
import { voyageStack } from './voyageStack';

export const areaTabs = createBottomTabNavigator({
  // The frame draws the bars, so that one banner and one sheet host can lie between them.
  layout: (props) => <AreaFrame {...props} />,
  tabBar: () => null,
  screenLayout: ({ children }) => <AreaScene>{children}</AreaScene>,
  screenOptions: { headerShown: false },
  // A browser's back button retraces every step. Android's visits each area only once.
  backBehavior: Platform.OS === 'web' ? 'fullHistory' : 'history',
  // A link's `initialRouteName` lies under the linked screen, for the back arrow to lead to.
  screens: {
    // Mounted from the start, so that it frames a route that is activated before it was opened.
    Chart: { screen: ChartScreen, linking: '', options: { lazy: false } },
    Voyage: { screen: voyageStack, linking: { path: 'voyage', initialRouteName: 'VoyageHome' } },
    Logbook: {
      screen: logbookStack,
      linking: { path: 'logbook', initialRouteName: 'LogbookHome' },
    },
    Safety: { screen: safetyStack, linking: { path: 'safety', initialRouteName: 'SafetyHome' } },
    Settings: {
      screen: settingsStack,
      linking: { path: 'settings', initialRouteName: 'SettingsHome' },
    },
  },
});

type AreaTabs = typeof areaTabs;

// Types `useNavigation()` everywhere, with no import of this folder.
declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends AreaTabs {}
}
