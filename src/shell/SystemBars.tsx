import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { useSounding } from '../features/frame/alarms/useSounding';
import { useTheme } from '../theme';

/** Hides the system's bars at night, since it draws them over the dimming at full brightness. */
export function SystemBars(): ReactNode {
  const { palette } = useTheme();
  const sounding = useSounding();
  const hidden = palette === 'night';

  // A watch outlives Android's window. The library would take the new window's bar as hidden still.
  useEffect(() => {
    if (Platform.OS === 'android') NavigationBar.setHidden(false);
  }, []);

  return (
    <>
      <StatusBar hidden={hidden} style={palette === 'day' && !sounding ? 'dark' : 'light'} />
      <NavigationBar hidden={hidden} style={palette === 'day' ? 'dark' : 'light'} />
    </>
  );
}
