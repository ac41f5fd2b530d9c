import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { isUnderWay } from '../../lib/route/goTo';
import { ChartPrompt } from '../chart/ChartPrompt';
import { useEndTrack } from './useEndTrack';

/** What the route asks of the skipper. It lies on the chart, since a sheet would hide the figures. */
export function PassagePrompt(): ReactNode {
  const { t } = useWording();
  const { helm, recorder } = useServices();
  const endTrack = useEndTrack();
  const offer = useStore(helm.state, (state) => state.offer);
  // Not during a go-to or a MOB: the route waits then, and so can the question.
  const redrawn = useStore(helm.state, (state) => state.redrawn !== null && !state.goTo);
  const arrived = useStore(helm.state, ({ passage, goTo }) =>
    goTo ? !isUnderWay(goTo) : passage?.stage === 'arrived',
  );
  const finish = useStore(helm.state, ({ goTo }) => (goTo ? helm.endGoTo : helm.stop));
  const recording = useStore(recorder.state, ({ track }) => track !== null);

  function endTrip(): void {
    finish();
    endTrack();
  }

  if (offer) {
    return (
      <ChartPrompt
        title={t('cockpit.offer.title', { name: offer.name })}
        text={t('cockpit.offer.text')}
        main={{ label: t('cockpit.offer.accept'), onPress: () => helm.step(1) }}
        other={{ label: t('cockpit.offer.decline'), onPress: helm.declineOffer }}
        testID="helm-offer"
      />
    );
  }
  if (redrawn) {
    return (
      <ChartPrompt
        title={t('sync.redrawn.title')}
        text={t('sync.redrawn.text')}
        main={{ label: t('sync.redrawn.accept'), onPress: helm.followRedrawn }}
        other={{ label: t('sync.redrawn.decline'), onPress: helm.declineRedrawn }}
        testID="helm-redrawn"
      />
    );
  }
  if (!arrived) return null;
  return (
    <ChartPrompt
      title={t('cockpit.arrived')}
      text={recording ? t('cockpit.track.goesOn') : null}
      main={{ label: t(recording ? 'cockpit.track.keep' : 'common.done'), onPress: finish }}
      other={recording ? { label: t('cockpit.track.end'), onPress: endTrip } : null}
      testID="helm-arrived"
    />
  );
}
