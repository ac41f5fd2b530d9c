import { useCallback, useMemo, useState, type ComponentProps } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { LatLon } from '../../../../contract/records';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import { MINUTE_MS } from '../../../lib/measures';
import { areaOf, chartArea, overlaps } from '../../../lib/wind/area';
import { coverOf, windAt } from '../../../lib/wind/grid';
import { outlookOver, startMs } from '../../../lib/wind/outlook';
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

/** The barbs and their time slider, while the wind layer is on. */
export function useChartWind(waypoints: readonly LatLon[] | undefined): ChartWind {
  const { settings } = useServices();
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
  const { grids } = source;

  const moments = useMemo(() => {
    if (!view || !area) return [];
    return alone
      ? outlookOver([alone], view, startMs(alone, nowMs))
      : outlookOver(grids, area, nowMs);
  }, [area, view, grids, alone, nowMs]);
  const picked = moments.findIndex(({ utcMs }) => utcMs === pickedMs);
  const index = Math.max(0, picked);
  const moment = moments.at(index);

  const overlays = useMemo(
    () =>
      moment && lattice
        ? [windOverlay(lattice, (place) => windAt(moment.grid, place, moment.utcMs))]
        : [],
    [moment, lattice],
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
        nowMs={nowMs}
        lack={lackOf(source)}
        onPick={(next) => setPickedMs(next === 0 ? null : moments[next].utcMs)}
      />
    </ChartFooter>
  );
  return { overlays, props: on ? { onRest, footer } : {} };
}
