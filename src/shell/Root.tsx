import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ServicesContext } from '../hooks/useServices';
import type { Readable } from '../store/readable';
import { useAppFonts } from '../theme';
import { App } from './App';
import { HeldScreen } from './HeldScreen';
import type { Progress } from './launch';

type Props = { progress: Readable<Progress>; overlay?: ComponentType };

export function Root({ progress, overlay }: Props): ReactNode {
  const launched = useStore(progress);
  const ready = useAppFonts() && launched.stage !== 'opening';

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  if (!ready) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {launched.stage === 'held' ? (
        <HeldScreen obstacle={launched.obstacle} wording={launched.wording} />
      ) : (
        <ServicesContext value={launched.services}>
          <App overlay={overlay} />
        </ServicesContext>
      )}
    </SafeAreaProvider>
  );
}
