import type { ComponentProps } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import type { Note } from '../../ui';

/** Why this device has no position, and the action that mends it. */
export function useAccessAdvice(): ComponentProps<typeof Note> | null {
  const { t } = useWording();
  const { state, request, openSettings } = useServices().position;
  const { access, live } = useStore(state);
  switch (access) {
    case 'granted':
      return live ? null : { tone: 'warning', text: t('cockpit.position.searching') };
    case 'unasked':
      return {
        text: t('cockpit.position.unasked'),
        action: { label: t('firstRun.location.allow'), onPress: () => void request() },
      };
    case 'denied':
      if (!openSettings) return { tone: 'warning', text: t('cockpit.position.deniedInBrowser') };
      return {
        tone: 'warning',
        text: t('cockpit.position.deniedOnDevice'),
        action: { label: t('cockpit.position.openSettings'), onPress: openSettings },
      };
  }
}
