import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ChartLayer } from '../../contract/charts';
import { useChartSources } from '../hooks/useChartSources';
import { useServices } from '../hooks/useServices';
import { extentsOf } from '../lib/charts/pack';
import type { Camera } from './camera';
import { rastersFor, type Raster } from './rasters';
import { sheetsInView, sheetsOf, type Sheet } from './sheets';

function useTopZooms(layer: ChartLayer): number[] {
  return useStore(
    useServices().packs.state,
    useShallow(({ packs }) =>
      packs
        .flatMap(extentsOf)
        .filter(({ layers }) => layers.includes(layer))
        .map(({ zoomMax }) => zoomMax),
    ),
  );
}

/** Only those in view are drawn, so that the server is asked and credited only where it has charts. */
function useSheets(camera: Camera): Sheet[] {
  const { packs, serverCharts } = useServices();
  const live = useStore(serverCharts.state, ({ charts }) => charts);
  const stored = useStore(
    packs.state,
    useShallow((state) => state.packs.flatMap(extentsOf).flatMap(({ charts }) => charts)),
  );
  const sheets = useMemo(
    () => [
      ...stored.flatMap((chart) => sheetsOf(chart, true)),
      ...live.flatMap((chart) => sheetsOf(chart, false)),
    ],
    [stored, live],
  );
  useEffect(() => void serverCharts.refresh(), [serverCharts]);
  return useStore(
    camera.state,
    useShallow(({ viewpoint, size }) => (size ? sheetsInView(sheets, viewpoint, size) : [])),
  );
}

export function useRasters(camera: Camera): Raster[] {
  const { settings, packs, tileStore, serverCharts } = useServices();
  const { templates } = useChartSources();
  const chosen = useStore(settings.state);
  const revision = useStore(packs.state, (state) => state.revision);
  const version = useStore(serverCharts.state, (state) => state.version);
  const base = useTopZooms('base');
  const seamarks = useTopZooms('seamarks');
  const sheets = useSheets(camera);
  return useMemo(
    () =>
      rastersFor(templates, chosen, {
        stored: { template: tileStore.template, topZooms: { base, seamarks }, revision },
        server: { template: (layer) => serverCharts.template(layer, version), sheets },
      }),
    [templates, chosen, tileStore, base, seamarks, revision, serverCharts, version, sheets],
  );
}
