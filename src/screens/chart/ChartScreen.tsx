import type { ReactNode } from 'react';

import { CockpitChart } from '../../features/chart/CockpitChart';
import { Cockpit } from '../../features/cockpit/Cockpit';
import { StatusPills } from '../../features/cockpit/StatusPills';

export function ChartScreen(): ReactNode {
  return (
    <Cockpit
      chart={
        <CockpitChart>
          <StatusPills />
        </CockpitChart>
      }
    />
  );
}
