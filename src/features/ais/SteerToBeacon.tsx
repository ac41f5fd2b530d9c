import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { Button, Note } from '../../ui';
import { useTargetActions } from './useTargetActions';

type Props = { mmsi: string; onDone?: () => void };

export function SteerToBeacon({ mmsi, onDone }: Props): ReactNode {
  const { t } = useWording();
  const { steerToBeacon } = useTargetActions();
  const rescuing = useStore(useServices().mob.state, ({ event }) => event !== null);
  if (rescuing) return <Note text={t('distress.mobFirst')} />;

  function steer(): void {
    steerToBeacon(mmsi);
    onDone?.();
  }

  return (
    <Button
      hurried
      icon="navigation-variant-outline"
      label={t('distress.steer')}
      onPress={steer}
      testID="beacon-steer"
    />
  );
}
