import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

/** Answers the Escape key while enabled. */
export function useDismissKey(enabled: boolean, onDismiss: () => void): void {
  const dismiss = useLatestCallback(onDismiss);
  useEffect(() => {
    if (!enabled) return;
    function onKeyDown(event: KeyboardEvent): void {
      // An open menu takes the key first.
      if (document.activeElement?.closest('[role="menu"]')) return;
      if (event.key === 'Escape' && !event.repeat && !event.isComposing) dismiss();
    }
    // In the capture phase, since text fields stop their keys from bubbling.
    document.addEventListener('keydown', onKeyDown, true);
    return () => document.removeEventListener('keydown', onKeyDown, true);
  }, [dismiss, enabled]);
}
