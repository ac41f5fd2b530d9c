import { memo, useEffect, useMemo, useRef, type ComponentProps, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Waypoint } from '../../../contract/records';
import { useCommand } from '../../hooks/useCommand';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { ChartView } from '../../map/ChartView';
import { routeOverlay } from '../../map/overlays/route';
import { ChartControls } from '../chart/ChartControls';
import type { Ruler } from '../chart/ruler/useRuler';
import { useBoatOverlay } from '../chart/useBoatOverlay';
import { useFitButton } from '../chart/useFitButton';
import { useChartWind } from '../weather/wind/useChartWind';
import { handleOverlay } from './legHandles';
import { useMarksBeside } from './useMarksBeside';

type Controls = ComponentProps<typeof ChartControls>;

type Props = Pick<ComponentProps<typeof ChartView>, 'draggable' | 'onPress' | 'onLongPress'> &
  Pick<Controls, 'camera' | 'children'> & {
    waypoints: readonly Waypoint[];
    selectedId: string | null;
    /** The screen holds it, since turning the device may mount the chart anew. */
    ruler: Ruler;
    undo?: { disabled: boolean; onPress: () => void };
  };

/** One route among marks and harbours. While the ruler is on, the route cannot be changed here. */
export const RouteChart = memo(function RouteChart({
  camera,
  waypoints,
  selectedId,
  ruler,
  undo,
  children,
  ...gestures
}: Props): ReactNode {
  const { position, routes } = useServices();
  const { t } = useWording();
  const { fix } = useStore(position.state);
  const spots = gestures.draggable?.between?.handles;
  const route = useMemo(() => routeOverlay(waypoints, { selectedId }), [waypoints, selectedId]);
  const handles = useMemo(() => handleOverlay(spots ?? []), [spots]);
  const marks = useMarksBeside(waypoints);
  const boat = useBoatOverlay();
  const wind = useChartWind(waypoints);

  // A chart that opened before the first fix centres on the boat, unless it is already in use.
  const awaitsBoat = useRef(!fix);
  useEffect(() => {
    if (waypoints.length > 0) awaitsBoat.current = false;
    if (!fix || !awaitsBoat.current) return;
    awaitsBoat.current = false;
    camera.current?.fit([fix]);
  }, [camera, fix, waypoints]);

  // Without a position, the chart opens on the last saved route.
  const home = fix ? [fix] : (routes.state.getState().items.at(-1)?.waypoints ?? []);
  const subject = waypoints.length > 0 ? waypoints : home;
  const fit = useFitButton('routes.showWhole', camera, subject);
  const canUndo = undo?.disabled === false && !ruler.measuring;
  useCommand('wholeRoute', !fit.disabled && fit.onPress);
  useCommand('undo', canUndo && undo.onPress);

  return (
    <ChartView
      {...gestures}
      {...ruler.gestures}
      {...wind.props}
      ref={camera}
      withHarbours
      overlays={[...wind.overlays, marks, route, handles, boat, ...ruler.overlays]}
      initialPoints={subject}
      onUserMove={() => (awaitsBoat.current = false)}
    >
      <ChartControls
        withWind
        camera={camera}
        buttons={[
          ...ruler.buttons,
          fit,
          ...(undo
            ? [
                {
                  ...undo,
                  icon: 'undo',
                  immediate: true,
                  label: t('common.undo'),
                  disabled: !canUndo,
                } as const,
              ]
            : []),
        ]}
      >
        {!ruler.measuring && children}
      </ChartControls>
      {ruler.card}
    </ChartView>
  );
});
