import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** Takes over Android's back button while enabled. */
export function useDismissKey(enabled: boolean, onDismiss: () => void): void {
  const dismiss = useLatestCallback(onDismiss);
  useEffect(() => {
    if (!enabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [dismiss, enabled]);
}
