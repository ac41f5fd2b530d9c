import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useChartSources } from '../../../hooks/useChartSources';
import { useServices } from '../../../hooks/useServices';
import { estimatePack, type Estimate } from '../../../lib/charts/estimate';
import type { PackRoute } from '../../../lib/charts/pack';
import { storableLayers } from '../../../lib/charts/sources';

/** What storing would fetch, with the server's newest charts. */
export function useEstimate({ waypoints }: PackRoute): Estimate | null {
  const { serverCharts } = useServices();
  const { templates } = useChartSources();
  const charts = useStore(serverCharts.state, (list) => list.charts);
  useEffect(() => void serverCharts.refresh(), [serverCharts]);
  return useMemo(
    () => estimatePack(waypoints, { layers: storableLayers(templates), charts }),
    [waypoints, templates, charts],
  );
}
