import { type ReactNode, useMemo, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { LatLon } from '../../../contract/records';
import type { Camera } from '../camera';
import { gripOffsets, POINT_REACH_PX } from '../hit';
import { type Pixels, positionAt } from '../mercator';
import { type Drag, handlesAt } from '../useDrag';
import { PRESS_SLOP_PX } from './props';

type Props = { camera: Camera; drag: Drag; onPress(position: LatLon): void };

/** Unseen views over the points. A touch that starts on one never reaches the map, so cannot pan it. */
export function Grips({ camera, drag, onPress }: Props): ReactNode {
  const viewpoint = useStore(camera.state, (state) => (state.moving ? null : state.viewpoint));
  const size = useStore(camera.state, (state) => state.size);
  const contact = useRef<{ at: LatLon; start: Pixels; moved: boolean }>(null);
  const offsets = useMemo(() => {
    if (!viewpoint || !size) return [];
    const spots = [...handlesAt(viewpoint.zoom, drag.handles), ...drag.points];
    return gripOffsets(spots, viewpoint, size);
  }, [drag.points, drag.handles, viewpoint, size]);

  function grab({ nativeEvent: touch }: GestureResponderEvent, grip: Pixels): void {
    const at = positionAt(camera.state.getState().viewpoint, {
      x: grip.x - POINT_REACH_PX + touch.locationX,
      y: grip.y - POINT_REACH_PX + touch.locationY,
    });
    drag.grab(at);
    contact.current = { at, start: { x: touch.pageX, y: touch.pageY }, moved: false };
  }

  function move({ nativeEvent: touch }: GestureResponderEvent): void {
    if (!contact.current) return;
    const { start } = contact.current;
    const travel = { x: touch.pageX - start.x, y: touch.pageY - start.y };
    if (Math.hypot(travel.x, travel.y) >= PRESS_SLOP_PX) contact.current.moved = true;
    if (contact.current.moved) drag.move(travel);
  }

  function release(): void {
    drag.drop();
    if (contact.current && !contact.current.moved) onPress(contact.current.at);
  }

  return offsets.map((grip, index) => (
    <View
      key={index}
      testID="chart-grip"
      collapsable={false}
      style={[
        styles.grip,
        { marginLeft: grip.x - POINT_REACH_PX, marginTop: grip.y - POINT_REACH_PX },
      ]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => grab(event, grip)}
      onResponderMove={move}
      onResponderRelease={release}
      onResponderTerminate={drag.cancel}
    />
  ));
}

const styles = StyleSheet.create({
  grip: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: 2 * POINT_REACH_PX,
    height: 2 * POINT_REACH_PX,
  },
});
