import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';

import { useServices } from '../../../hooks/useServices';
import type { ShownShelf } from '../../../lib/library/entries';
import type { ChartCamera } from '../../../map/camera';
import { ChartView } from '../../../map/ChartView';
import { libraryOverlay } from '../../../map/overlays/library';
import { ChartControls } from '../../chart/ChartControls';
import { useRuler } from '../../chart/ruler/useRuler';
import { useBoatOverlay } from '../../chart/useBoatOverlay';
import { useFitButton } from '../../chart/useFitButton';
import { useActiveRouteId } from '../useActiveRouteId';
import { useRouteLinks } from '../useRouteLinks';

type Props = { shelves: readonly ShownShelf[] };

/** The routes that the list shows, and faintly those of closed folders. A tap opens one. */
export function LibraryChart({ shelves }: Props): ReactNode {
  const { toRoute } = useRouteLinks();
  const { fix } = useStore(useServices().position.state);
  const activeId = useActiveRouteId();
  const ruler = useRuler();
  const camera = useRef<ChartCamera>(null);
  const routes = useMemo(() => libraryOverlay(shelves, activeId), [shelves, activeId]);
  const boat = useBoatOverlay();
  const { points, selection } = useMemo(() => {
    const listed = shelves.filter((shelf) => shelf.open && shelf.routes.length > 0);
    const framed = (listed.length > 0 ? listed : shelves).flatMap((shelf) => shelf.routes);
    return {
      points: framed.flatMap(({ waypoints }) => waypoints),
      selection: framed
        .map(({ id }) => id)
        .sort()
        .join(),
    };
  }, [shelves]);
  const fit = useFitButton('library.showAll', camera, points);

  // A search or an opened folder moves the chart. A change of order does not.
  const refit = useLatestCallback(fit.onPress);
  useEffect(() => {
    if (selection) refit();
  }, [refit, selection]);

  return (
    <ChartView
      ref={camera}
      overlays={[routes, boat, ...ruler.overlays]}
      initialPoints={!selection && fix ? [fix] : points}
      onPress={({ hit }) => hit?.kind === 'route' && toRoute(hit.id)}
      {...ruler.gestures}
    >
      <ChartControls camera={camera} buttons={[...ruler.buttons, fit]} />
      {ruler.card}
    </ChartView>
  );
}
