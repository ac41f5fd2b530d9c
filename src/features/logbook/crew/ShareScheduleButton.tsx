import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { scheduleText } from '../../../presenters/scheduleText';
import { Button } from '../../../ui';
import { useShareText } from '../../files/useShareText';
import { useSchedule } from './useSchedule';

export function ShareScheduleButton(): ReactNode {
  const wording = useWording();
  const { clock, ownVessel } = useServices();
  const vesselName = useStore(ownVessel.state, ({ vessel }) => vessel?.name ?? null);
  const schedule = useSchedule();
  const { shareText, choiceSheet } = useShareText();
  return (
    <>
      <Button
        icon="share-variant-outline"
        label={wording.t('crew.share')}
        onPress={() =>
          shareText(scheduleText(wording, { ...schedule, vesselName, nowMs: clock.now() }))
        }
      />
      {choiceSheet}
    </>
  );
}
