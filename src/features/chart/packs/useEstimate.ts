import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useChartSources } from '../../../hooks/useChartSources';
import { useServices } from '../../../hooks/useServices';
import type { Estimate } from '../../../lib/charts/estimate';
import type { PackRoute } from '../../../lib/charts/pack';

type Found = { waypoints: PackRoute['waypoints']; estimate: Estimate | null };

/** What storing would fetch, with the server's newest charts. Undefined until it is worked out. */
export function useEstimate(
  { waypoints }: PackRoute,
  wanted: boolean,
): Estimate | null | undefined {
  const { packs, serverCharts } = useServices();
  const { base, seamarks } = useChartSources().templates;
  const charts = useStore(serverCharts.state, (list) => list.charts);
  const [found, setFound] = useState<Found>();
  useEffect(() => void serverCharts.refresh(), [serverCharts]);
  useEffect(() => {
    if (!wanted) return;
    let current = true;
    void packs.estimate(waypoints).then((estimate) => current && setFound({ waypoints, estimate }));
    return () => void (current = false);
  }, [packs, wanted, waypoints, base, seamarks, charts]);
  return found?.waypoints === waypoints ? found.estimate : undefined;
}
