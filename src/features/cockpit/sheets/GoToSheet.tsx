import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { goToName } from '../../../presenters/placeNames';
import { Button, Note, Sheet } from '../../../ui';
import { TimingNote } from '../../safety/mob/TimingNote';
import { RunCard } from './RunCard';

type Props = { onClose: () => void };

/** Stands in for the route's details while the boat steers to a point. */
export function GoToSheet({ onClose }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { helm } = useServices();
  const { openMob } = useOpenScreen();
  const { goTo, passage, guidance } = useStore(helm.state);
  if (!goTo) return null;
  const isMob = goTo.kind === 'mob';

  function act(): void {
    onClose();
    if (isMob) openMob();
    else helm.endGoTo();
  }

  return (
    <Sheet
      title={goToName(goTo, wording)}
      onClose={onClose}
      footer={<Button hurried label={t(isMob ? 'mob.open' : 'distress.stop')} onPress={act} />}
      testID="go-to-sheet"
    >
      <RunCard
        title={goTo.to ? format.position(goTo.to) : t('cockpit.progress.joining')}
        run={guidance && guidance.toWaypoint}
        closeRange
        testID="run-to-point"
      />
      <TimingNote />
      {passage && passage.stage !== 'arrived' && (
        <Note text={t('distress.routeWaits', { name: passage.name })} />
      )}
    </Sheet>
  );
}
