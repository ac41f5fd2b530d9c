import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useShortcuts } from '../../hooks/useShortcuts';
import { useWording } from '../../hooks/useWording';

/** Leads to the anchor watch unless one is running. The skipper starts it there, with a radius. */
export function useAnchorOffer(): { label: string; onPress: () => void } | undefined {
  const { t } = useWording();
  const { openAnchor } = useShortcuts();
  const running = useStore(useServices().anchor.state, ({ point }) => point !== null);
  return running ? undefined : { label: t('anchor.title'), onPress: openAnchor };
}
