import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useChartSources } from '../hooks/useChartSources';
import { useServices } from '../hooks/useServices';
import { rastersFor, type Raster } from './rasters';

export function useRasters(): Raster[] {
  const { settings, packs, tileStore } = useServices();
  const { templates } = useChartSources();
  const chosen = useStore(settings.state);
  const revision = useStore(packs.state, (state) => state.revision);
  const topZooms = useStore(
    packs.state,
    useShallow((state) => state.packs.map(({ zoomMax }) => zoomMax)),
  );
  return useMemo(
    () => rastersFor(templates, chosen, { template: tileStore.template, topZooms, revision }),
    [templates, chosen, tileStore, topZooms, revision],
  );
}
