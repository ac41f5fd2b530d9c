import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { joined } from '../../../i18n/joined';
import type { Wording } from '../../../i18n/wording';
import { stepIndex } from '../../../lib/route/passage';
import { passageProgress } from '../../../presenters/readouts';
import { Sheet, Text } from '../../../ui';
import { PassageControls } from './PassageControls';
import { RunCard } from './RunCard';

type Props = { onClose: () => void };

function crossTrackText(crossTrackNm: number, { t, format }: Wording): string {
  return t(crossTrackNm < 0 ? 'cockpit.passage.offToPort' : 'cockpit.passage.offToStarboard', {
    distance: format.distance(Math.abs(crossTrackNm)).text,
  });
}

export function PassageSheet({ onClose }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { passage, guidance } = useStore(useServices().helm.state);
  if (!passage) return null;
  const { name, waypoints, toIndex } = passage;
  const controls = <PassageControls passage={passage} onDone={onClose} />;

  return (
    <Sheet title={name} onClose={onClose} footer={controls} testID="passage-sheet">
      <Text variant="caption" color="muted">
        {joined(
          passageProgress(passage, wording),
          guidance && crossTrackText(guidance.crossTrackNm, wording),
        )}
      </Text>
      {stepIndex(passage, 1) !== null && (
        <RunCard
          title={t('cockpit.passage.toWaypoint', { name: waypoints[toIndex].name })}
          run={guidance && guidance.toWaypoint}
          testID="run-to-waypoint"
        />
      )}
      <RunCard
        title={t('cockpit.passage.toDestination', { name: waypoints[waypoints.length - 1].name })}
        run={guidance && guidance.toDestination}
        testID="run-to-destination"
      />
      <Text variant="caption" color="muted">
        {t('cockpit.passage.basis')}
      </Text>
    </Sheet>
  );
}
