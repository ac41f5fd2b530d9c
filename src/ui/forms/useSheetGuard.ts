import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useUnloadGuard } from './useUnloadGuard';

const guardedScreens = new Set<string>();

/** Whether a sheet with typed text is going to keep this screen from being removed. */
export function hasTypedSheet(screenKey: string): boolean {
  return guardedScreens.has(screenKey);
}

/**
 * Keeps the screen under a sheet with typed text, as on the browser's Back, and has the sheet ask.
 * It gives the function that lets the screen go. Outside a navigator it guards only the tab.
 */
export function useSheetGuard(typed: boolean, onAsk: () => void): () => void {
  const navigation = useContext(NavigationContext);
  const screenKey = useContext(NavigationRouteContext)?.key;
  const released = useRef(false);
  const ask = useLatestCallback(onAsk);
  useUnloadGuard(typed);

  useEffect(() => {
    if (!typed || !navigation || !screenKey) return;
    guardedScreens.add(screenKey);
    const stop = navigation.addListener('beforeRemove', (event) => {
      // A screen with unsaved changes of its own has asked already.
      if (released.current || event.defaultPrevented) return;
      event.preventDefault();
      ask();
    });
    return () => {
      guardedScreens.delete(screenKey);
      stop();
    };
  }, [ask, navigation, screenKey, typed]);

  return () => {
    released.current = true;
  };
}
