import { useMemo, useRef, type ReactNode } from 'react';

import type { Track } from '../../../contract/records';
import { useWording } from '../../hooks/useWording';
import type { ChartCamera } from '../../map/camera';
import { ChartView } from '../../map/ChartView';
import { tripOverlay } from '../../map/overlays/track';
import { ChartControls } from '../chart/ChartControls';
import { useTripLine } from './useTripLine';

type Props = { trip: Track };

export function TripChart({ trip }: Props): ReactNode {
  const { t } = useWording();
  const camera = useRef<ChartCamera>(null);
  const line = useTripLine(trip);
  const overlay = useMemo(() => tripOverlay(line, 'sailed'), [line]);
  const points = line.flat();
  return (
    <ChartView ref={camera} overlays={[overlay]} initialPoints={points}>
      <ChartControls
        camera={camera}
        buttons={[
          {
            icon: 'fit-to-screen-outline',
            label: t('trips.showWhole'),
            disabled: points.length === 0,
            onPress: () => camera.current?.fit(points),
          },
        ]}
      />
    </ChartView>
  );
}
