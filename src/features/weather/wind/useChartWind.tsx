import { useCallback, useEffect, useMemo, useState, type ComponentProps } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { LatLon } from '../../../../contract/records';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import { MINUTE_MS } from '../../../lib/measures';
import { areaOf, chartArea, overlaps } from '../../../lib/wind/area';
import { coverOf, type Grid } from '../../../lib/wind/grid';
import { outlookOver, readWind, startMs } from '../../../lib/wind/outlook';
import type { ChartView } from '../../../map/ChartView';
import type { Size, Viewpoint } from '../../../map/mercator';
import type { Overlay } from '../../../map/overlay';
import { latticeArea, latticeOf, windOverlay, type Lattice } from '../../../map/overlays/wind';
import { ChartFooter } from '../../chart/ChartFooter';
import { lackOf, useChosenGrid, useWindGrids } from './useWindGrids';
import { WindBar } from './WindBar';

type ChartWind = {
  overlays: Overlay[];
  /** To be spread over the chart's own. */
  props: Pick<ComponentProps<typeof ChartView>, 'onRest' | 'footer'>;
};

/** Each barb is what the table gives for its place. `drawn` are the grids that gave one. */
function barbsAt(
  grids: Grid[],
  lattice: Lattice,
  utcMs: number,
): { overlays: Overlay[]; drawn: Grid[] } {
  const view = latticeArea(lattice);
  const near = grids.filter((grid) => overlaps(coverOf(grid), view));
  const used = new Set<Grid>();
  const overlay = windOverlay(lattice, (place) => {
    const reading = readWind(near, place, utcMs);
    if (reading) used.add(reading.grid);
    return reading;
  });
  return { overlays: [overlay], drawn: near.filter((grid) => used.has(grid)) };
}

/** The barbs and their time slider, while the wind layer is on. */
export function useChartWind(waypoints: readonly LatLon[] | undefined): ChartWind {
  const { settings, wind } = useServices();
  const on = useStore(settings.state, (state) => state.windOnChart);
  const nowMs = useNow(MINUTE_MS);
  const [lattice, setLattice] = useState<Lattice | null>(null);
  /** Null stays with the first moment, which moves on with the clock. */
  const [pickedMs, setPickedMs] = useState<number | null>(null);
  if (!on && pickedMs !== null) setPickedMs(null);

  const route = useMemo(() => (waypoints?.length ? areaOf(waypoints) : null), [waypoints]);
  const view = useMemo(() => (on && lattice ? latticeArea(lattice) : null), [on, lattice]);
  const area = useMemo(() => view && chartArea(view, route), [view, route]);
  const chosen = useChosenGrid();
  const alone = chosen && view && overlaps(coverOf(chosen), view) ? chosen : null;
  const source = useWindGrids(alone ? null : area);
  const grids = useMemo(() => (alone ? [alone] : source.grids), [alone, source.grids]);
  // The view may hold stored wind beyond the area that is fetched.
  useEffect(() => {
    if (view) void wind.load(view);
  }, [view, wind]);

  const moments = useMemo(
    () => (view ? outlookOver(grids, view, alone ? startMs(alone, nowMs) : nowMs) : []),
    [view, grids, alone, nowMs],
  );
  const picked = moments.findIndex(({ utcMs }) => utcMs === pickedMs);
  const index = Math.max(0, picked);
  const moment = moments.at(index);

  const { overlays, drawn } = useMemo(
    () => (moment && lattice ? barbsAt(grids, lattice, moment.utcMs) : { overlays: [], drawn: [] }),
    [grids, moment, lattice],
  );
  const onRest = useCallback((viewpoint: Viewpoint, size: Size) => {
    const next = latticeOf(viewpoint, size);
    setLattice((last) => (shallow(last, next) ? last : next));
  }, []);

  const footer = (
    <ChartFooter>
      <WindBar
        moments={moments}
        index={index}
        sources={drawn}
        nowMs={nowMs}
        lack={lackOf(source)}
        onPick={(next) => setPickedMs(next === 0 ? null : moments[next].utcMs)}
      />
    </ChartFooter>
  );
  return { overlays, props: on ? { onRest, footer } : {} };
}
