import type { ReactNode } from 'react';

import { useWording } from '../../hooks/useWording';
import type { Target } from '../../lib/ais/target';
import { Button, Screen } from '../../ui';
import { TargetDetails } from './TargetDetails';
import { targetName } from './targetWords';

const PLOT_HEIGHT = 200;

type Props = { target: Target; onShowOnChart: () => void };

/** The details beside the list. */
export function TargetPane({ target, onShowOnChart }: Props): ReactNode {
  const wording = useWording();
  return (
    <Screen
      title={targetName(target, wording)}
      footer={
        target.position && (
          <Button icon="map-outline" label={wording.t('ais.showOnChart')} onPress={onShowOnChart} />
        )
      }
    >
      <TargetDetails target={target} plotHeight={PLOT_HEIGHT} />
    </Screen>
  );
}
