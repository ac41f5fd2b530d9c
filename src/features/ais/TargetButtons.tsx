import type { ReactNode } from 'react';

import { useWording } from '../../hooks/useWording';
import type { Target } from '../../lib/ais/target';
import { Button, Columns } from '../../ui';
import { SteerToBeacon } from './SteerToBeacon';
import { useTargetActions } from './useTargetActions';

type Props = { target: Target; onDone?: () => void };

/** The buttons that show a target on the chart or steer to it. */
export function TargetButtons({ target: { kind, mmsi }, onDone }: Props): ReactNode {
  const { t } = useWording();
  const { showOnChart } = useTargetActions();

  function show(): void {
    showOnChart(mmsi);
    onDone?.();
  }

  return (
    <Columns>
      <Button
        variant={kind === 'beacon' ? 'secondary' : 'primary'}
        hurried={kind === 'beacon'}
        icon="map-outline"
        label={t('ais.showOnChart')}
        onPress={show}
      />
      {kind === 'beacon' && <SteerToBeacon mmsi={mmsi} onDone={onDone} />}
    </Columns>
  );
}
