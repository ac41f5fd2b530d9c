import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { TargetCard } from '../../features/ais/TargetCard';
import type { ChartRequest } from '../../features/chart/useFraming';
import { useShownTarget } from '../../features/chart/useShownTarget';
import { Cockpit } from '../../features/cockpit/Cockpit';
import { CockpitChart } from '../../features/cockpit/CockpitChart';
import { StatusPills } from '../../features/cockpit/StatusPills';

type Props = StaticScreenProps<ChartRequest | undefined>;

export function ChartScreen({ route: { params = {} } }: Props): ReactNode {
  const [mmsi, showTarget] = useShownTarget();
  const close = (): void => showTarget(null);
  return (
    <Cockpit
      chart={
        <CockpitChart request={params} onShowTarget={showTarget}>
          <StatusPills />
        </CockpitChart>
      }
      card={mmsi ? <TargetCard key={mmsi} mmsi={mmsi} onClose={close} /> : null}
      onCloseCard={close}
    />
  );
}
