import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { chartSources, type ChartSources } from '../lib/charts/sources';
import { useServices } from './useServices';

/** The tile addresses in force, and the credits for all that the chart may draw. */
export function useChartSources(): ChartSources {
  const { tiles, settings, packs } = useServices();
  const own = useStore(settings.state, ({ ownSources }) => ownSources);
  const stored = useStore(
    packs.state,
    useShallow((state) => state.packs.map(({ credits }) => credits)),
  );
  return useMemo(() => chartSources(tiles, own, stored), [tiles, own, stored]);
}
