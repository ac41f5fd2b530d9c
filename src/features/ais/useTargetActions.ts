import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';

import { useServices } from '../../hooks/useServices';
import { alarmKey } from '../../lib/alarms/alarm';
import type { ChartRequest } from '../chart/useFraming';

type TargetActions = {
  /** False in the first run and after a crash, where the alarm banner stands alone. */
  hasChart: boolean;
  showOnChart(mmsi: string): void;
  steerToBeacon(mmsi: string): void;
};

export function useTargetActions(): TargetActions {
  const { alarms, helm, lookout } = useServices();
  const root = use(NavigationContainerRefContext);
  const openChart = (request: ChartRequest): void =>
    root?.dispatch(CommonActions.navigate('Chart', request));

  return {
    hasChart: root !== undefined,
    showOnChart: (target) => openChart({ target }),
    steerToBeacon(mmsi) {
      const to = lookout.markBeacon(mmsi);
      if (!to) return;
      helm.goTo({ kind: 'distress', to });
      alarms.acknowledge(alarmKey({ kind: 'distress', mmsi }));
      openChart({});
    },
  };
}
