import { useStore } from 'zustand';

import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';

/** Leads to the anchor watch unless one is running. The skipper starts it there, with a radius. */
export function useAnchorOffer(): { label: string; onPress: () => void } | undefined {
  const { t } = useWording();
  const { openAnchor } = useOpenScreen();
  const running = useStore(useServices().anchor.state, ({ point }) => point !== null);
  return running ? undefined : { label: t('anchor.title'), onPress: openAnchor };
}
