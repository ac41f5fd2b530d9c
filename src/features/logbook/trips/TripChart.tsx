import { useMemo, useRef, type ReactNode } from 'react';

import type { Track } from '../../../../contract/records';
import type { ChartCamera } from '../../../map/camera';
import { ChartView } from '../../../map/ChartView';
import { tripOverlay } from '../../../map/overlays/track';
import { ChartControls } from '../../chart/ChartControls';
import { useFitButton } from '../../chart/useFitButton';
import { useTripLine } from './useTripLine';

type Props = { trip: Track };

export function TripChart({ trip }: Props): ReactNode {
  const camera = useRef<ChartCamera>(null);
  const line = useTripLine(trip);
  const overlay = useMemo(() => tripOverlay(line, 'sailed'), [line]);
  const points = line.flat();
  const fit = useFitButton('trips.showWhole', camera, points);
  return (
    <ChartView ref={camera} overlays={[overlay]} initialPoints={points}>
      <ChartControls camera={camera} buttons={[fit]} />
    </ChartView>
  );
}
