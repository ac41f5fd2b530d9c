import { useEffect, useMemo, useRef, type ComponentProps, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Waypoint } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { ChartView } from '../../map/ChartView';
import { boatOverlay } from '../../map/overlays/boat';
import { routeOverlay } from '../../map/overlays/route';
import { ChartControls } from '../chart/ChartControls';
import { legHandles } from './legHandles';

type Controls = ComponentProps<typeof ChartControls>;

type Props = Pick<ComponentProps<typeof ChartView>, 'draggable' | 'onPress' | 'onLongPress'> &
  Pick<Controls, 'camera' | 'children'> & {
    waypoints: readonly Waypoint[];
    selectedId: string | null;
    buttons?: Controls['buttons'];
  };

/** One route and the own boat. A route whose points can be dragged also gets its leg handles. */
export function RouteChart({
  camera,
  waypoints,
  selectedId,
  buttons = [],
  children,
  ...gestures
}: Props): ReactNode {
  const { position, routes } = useServices();
  const { t } = useWording();
  const { fix, live } = useStore(position.state);
  const editable = gestures.draggable !== undefined;
  const route = useMemo(() => routeOverlay(waypoints, { selectedId }), [waypoints, selectedId]);
  const handles = useMemo(() => legHandles(editable ? waypoints : []), [editable, waypoints]);
  const boat = useMemo(() => boatOverlay(fix, !live), [fix, live]);

  // A chart that opened before the first fix goes to the boat, unless work on it has begun.
  const awaitsBoat = useRef(!fix);
  useEffect(() => {
    if (waypoints.length > 0) awaitsBoat.current = false;
    if (!fix || !awaitsBoat.current) return;
    awaitsBoat.current = false;
    camera.current?.fit([fix]);
  }, [camera, fix, waypoints]);

  // At a desk with no position, the last route tells where the skipper sails.
  const home = fix ? [fix] : (routes.state.getState().items.at(-1)?.waypoints ?? []);
  const subject = waypoints.length > 0 ? waypoints : home;

  return (
    <ChartView
      {...gestures}
      ref={camera}
      overlays={[route, handles, boat]}
      initialPoints={subject}
      onUserMove={() => (awaitsBoat.current = false)}
    >
      <ChartControls
        camera={camera}
        buttons={[
          {
            icon: 'fit-to-screen-outline',
            label: t('routes.showWhole'),
            disabled: subject.length === 0,
            onPress: () => camera.current?.fit(subject),
          },
          ...buttons,
        ]}
      >
        {children}
      </ChartControls>
    </ChartView>
  );
}
