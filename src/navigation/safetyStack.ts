import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AisScreen } from '../screens/safety/AisScreen';
import { AisSettingsScreen } from '../screens/safety/AisSettingsScreen';
import { AnchorScreen } from '../screens/safety/AnchorScreen';
import { DistressScreen } from '../screens/safety/DistressScreen';
import { EmergencyScreen } from '../screens/safety/EmergencyScreen';
import { MobScreen } from '../screens/safety/MobScreen';
import { PositionScreen } from '../screens/safety/PositionScreen';
import { SafetyScreen } from '../screens/safety/SafetyScreen';
import { AREA_STACK } from './areaStack';

/** Each link continues /safety. */
export const safetyStack = createNativeStackNavigator({
  ...AREA_STACK,
  screens: {
    SafetyHome: { screen: SafetyScreen, linking: '' },
    Ais: { screen: AisScreen, linking: 'ais' },
    AisSettings: { screen: AisSettingsScreen, linking: 'ais/settings' },
    Mob: { screen: MobScreen, linking: 'mob' },
    Distress: { screen: DistressScreen, linking: 'distress' },
    Anchor: { screen: AnchorScreen, linking: 'anchor' },
    Emergency: { screen: EmergencyScreen, linking: 'emergency' },
    Position: { screen: PositionScreen, linking: 'position' },
  },
});
