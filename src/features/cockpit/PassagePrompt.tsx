import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { isUnderWay } from '../../lib/route/goTo';
import type { HelmState } from '../../services/steering/helm';
import { PromptBar } from '../chart/PromptBar';
import { ArrivalPrompt } from './ArrivalPrompt';

type Question = 'offer' | 'redrawn' | 'arrived';

export function questionOf({ passage, goTo, offer, redrawn }: HelmState): Question | null {
  // During a go-to or a MOB the route waits, and so can its questions.
  if (goTo) return isUnderWay(goTo) ? null : 'arrived';
  if (offer) return 'offer';
  if (redrawn) return 'redrawn';
  return passage?.stage === 'arrived' ? 'arrived' : null;
}

/** What the route asks of the skipper. It is a bar, since a sheet would hide the figures. */
export function PassagePrompt(): ReactNode {
  const { t } = useWording();
  const { helm } = useServices();
  const offer = useStore(helm.state, (state) => state.offer);
  const question = useStore(helm.state, questionOf);

  if (offer) {
    return (
      <PromptBar
        title={t('cockpit.offer.title', { name: offer.name })}
        text={t('cockpit.offer.text')}
        main={{ label: t('cockpit.offer.accept'), onPress: () => helm.step(1) }}
        others={[{ label: t('cockpit.offer.decline'), onPress: helm.declineOffer }]}
        testID="helm-offer"
      />
    );
  }
  if (question === 'redrawn') {
    return (
      <PromptBar
        title={t('sync.redrawn.title')}
        text={t('sync.redrawn.text')}
        main={{ label: t('sync.redrawn.accept'), onPress: helm.followRedrawn }}
        others={[{ label: t('sync.redrawn.decline'), onPress: helm.declineRedrawn }]}
        testID="helm-redrawn"
      />
    );
  }
  return question === 'arrived' && <ArrivalPrompt />;
}
