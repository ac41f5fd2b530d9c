import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { isUnfinished } from '../../lib/route/passage';
import { PromptBar } from '../chart/PromptBar';
import { useEndTrack } from '../logbook/useEndTrack';
import { useAnchorOffer } from '../safety/anchor/useAnchorOffer';
import { useStopRoute } from './useStopRoute';

/** What comes after arriving. A waiting route goes on waiting until it is resumed or stopped. */
export function ArrivalPrompt(): ReactNode {
  const { t } = useWording();
  const { helm, recorder } = useServices();
  const anchorOffer = useAnchorOffer();
  const endTrack = useEndTrack();
  const stopRoute = useStopRoute();
  const waiting = useStore(helm.state, ({ passage }) => (isUnfinished(passage) ? passage : null));
  const recording = useStore(recorder.state, ({ track }) => track !== null);
  const arrived = { title: t('cockpit.arrived'), testID: 'helm-arrived' };
  const anchorWatch = anchorOffer ? [anchorOffer] : [];

  function finish(): void {
    helm.stop();
    helm.endGoTo();
  }

  function endTrip(): void {
    finish();
    endTrack();
  }

  if (waiting) {
    return (
      <PromptBar
        {...arrived}
        text={t('routes.waiting', { name: waiting.name })}
        main={{ label: t('routes.resume'), onPress: helm.endGoTo }}
        others={[
          ...anchorWatch,
          recording
            ? { label: t('cockpit.track.end'), onPress: endTrack }
            : { label: t('cockpit.passage.stop'), onPress: stopRoute },
        ]}
      />
    );
  }
  return (
    <PromptBar
      {...arrived}
      text={recording ? t('cockpit.track.goesOn') : null}
      main={{ label: t(recording ? 'cockpit.track.keep' : 'common.done'), onPress: finish }}
      others={[
        ...anchorWatch,
        ...(recording ? [{ label: t('cockpit.track.end'), onPress: endTrip }] : []),
      ]}
    />
  );
}
