import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import type { Stop } from '../../lib/ports';
import { isUnderWay } from '../../lib/route/goTo';

function subscribeToAppState(onChange: () => void): Stop {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function WakeLock(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/**
 * Keeps the screen on over the chart, and on every screen while the helm is being guided or a
 * watch might stop without it.
 */
export function KeepAwake(): ReactNode {
  const focused = useIsFocused();
  const { helm, anchor, backgroundMode } = useServices();
  const anchored = useStore(anchor.state, ({ point }) => point !== null);
  const needsScreen = useStore(backgroundMode.state, (state) => state.needsScreen);
  const sailing = useStore(
    helm.state,
    ({ passage, goTo }) => isUnderWay(goTo) || passage?.stage === 'steering',
  );
  // A browser drops the lock when its tab is hidden, so it is taken anew on each return.
  const inFront = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
  const watching = needsScreen || (anchored && !backgroundMode.worksLocked);
  return inFront && (focused || sailing || watching) && <WakeLock />;
}
