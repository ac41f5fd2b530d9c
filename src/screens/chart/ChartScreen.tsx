import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CockpitChart } from '../../features/chart/CockpitChart';
import type { ChartRequest } from '../../features/chart/useFraming';
import { Cockpit } from '../../features/cockpit/Cockpit';
import { StatusPills } from '../../features/cockpit/StatusPills';

type Props = StaticScreenProps<ChartRequest | undefined>;

export function ChartScreen({ route: { params = {} } }: Props): ReactNode {
  return (
    <Cockpit
      chart={
        <CockpitChart request={params}>
          <StatusPills />
        </CockpitChart>
      }
    />
  );
}
