import { useEffect, type ComponentType, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { AlarmFrame } from '../features/frame/alarms/AlarmFrame';
import { useServices } from '../hooks/useServices';
import { useWording } from '../hooks/useWording';
import { AppNavigation } from '../navigation/AppNavigation';
import { FirstRunScreen } from '../screens/firstRun/FirstRunScreen';
import { ThemeProvider, type PaletteName } from '../theme';
import { TapShield } from '../ui';
import { CrashGuard } from '../ui/CrashGuard';
import { NightDimming } from './NightDimming';
import { SystemBars } from './SystemBars';
import { usePageLanguage } from './usePageLanguage';

type Props = { overlay?: ComponentType };

function usePalette(): PaletteName {
  const system = useColorScheme() === 'dark' ? 'dark' : 'day';
  return useStore(useServices().settings.state, ({ night, appearance }) => {
    if (night) return 'night';
    return appearance === 'system' ? system : appearance;
  });
}

export function App({ overlay: Overlay }: Props): ReactNode {
  const palette = usePalette();
  const firstRunDone = useStore(useServices().settings.state, (state) => state.firstRunDone);
  usePageLanguage(useWording().language);
  const { receiveFiles } = useServices();
  // With the view, since Android starts a new one for a file while the services run on.
  useEffect(() => receiveFiles(), [receiveFiles]);

  return (
    <ThemeProvider palette={palette}>
      <SystemBars />
      <TapShield>
        <CrashGuard frame={AlarmFrame}>
          {firstRunDone ? (
            <AppNavigation />
          ) : (
            <AlarmFrame>
              <FirstRunScreen />
            </AlarmFrame>
          )}
          {Overlay && <Overlay />}
        </CrashGuard>
      </TapShield>
      <NightDimming />
    </ThemeProvider>
  );
}
