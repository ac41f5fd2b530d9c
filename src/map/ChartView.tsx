import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactNode, type Ref, useEffect, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { LatLon } from '../../contract/records';
import { useServices } from '../hooks/useServices';
import { useWording } from '../hooks/useWording';
import { space, useTheme, widths } from '../theme';
import { satelliteChart } from '../theme/satelliteChart';
import { Note } from '../ui';
import { Attribution } from './Attribution';
import { type CameraState, type ChartCamera, createCamera } from './camera';
import { Canvas } from './canvas/Canvas';
import { hitAt } from './hit';
import type { Size, Viewpoint } from './mercator';
import { OutlineNotice } from './OutlineNotice';
import type { Hit, Overlay } from './overlay';
import { ScaleBar } from './ScaleBar';
import { useCoastOverlay } from './useCoastOverlay';
import { useCropped } from './useCropped';
import { type Draggable, useDrag } from './useDrag';
import { useHarbourOverlay } from './useHarbourOverlay';
import { useRasters } from './useRasters';

export type ChartPress = { position: LatLon; hit: Hit | null };

type Props = {
  ref?: Ref<ChartCamera>;
  overlays: readonly Overlay[];
  /** What the chart opens on. With no points it opens on an overview. */
  initialPoints: readonly LatLon[];
  /** Kept in its place, through zooms too. Clear it in `onUserMove`. */
  follow?: LatLon | null;
  /** The way in which to show more of the chart from there. Without it, that place is the middle. */
  aheadDeg?: number | null;
  draggable?: Draggable;
  /** Draws the harbour database when zoomed in. */
  withHarbours?: boolean;
  onPress?: (press: ChartPress) => void;
  /** A held finger or mouse button, or a right click. */
  onLongPress?: (press: ChartPress) => void;
  /** The user has panned the chart. A zoom does not count. */
  onUserMove?: () => void;
  /** Told what is in view: at once, and whenever the chart comes to rest. Memoise it. */
  onRest?: (viewpoint: Viewpoint, size: Size) => void;
  /** A bar under the chart. It keeps clear of the safe area's edges itself. */
  footer?: ReactNode;
  /** Controls. They get the chart's room above the scale, with its margin and the safe area kept. */
  children?: ReactNode;
};

/** Behind another screen the chart is not redrawn, which spares the battery. */
const RestingCanvas = memo(Canvas, (before, now) => before.hidden && now.hidden);

/** A north-up chart that fills its parent, with the tile layers that the settings choose. */
export function ChartView(props: Props): ReactNode {
  const { ref, withHarbours = false, onPress, onLongPress } = props;
  const { follow = null, aheadDeg = null, onUserMove } = props;
  const { settings } = useServices();
  const { t } = useWording();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const [seen, setSeen] = useState(focused);
  if (focused && !seen) setSeen(true);
  const chosen = useStore(settings.state);
  const [camera] = useState(() => createCamera(props.initialPoints));
  const rasters = useRasters(camera);
  const ink = rasters[0].name === 'satellite' && !chosen.night ? satelliteChart : theme.chart;
  const [failed, setFailed] = useState(false);
  const ready = useStore(camera.state, ({ size }) => size !== null) && seen;
  const coast = useCoastOverlay(camera, ready && !failed);
  const dragging = useDrag(camera, props.draggable);
  const harbours = useHarbourOverlay(camera, withHarbours && ready);
  const overlays = withHarbours ? [harbours, ...props.overlays] : props.overlays;

  useImperativeHandle(ref, () => camera, [camera]);
  useEffect(
    () => camera.follow(focused ? follow : null, aheadDeg),
    [camera, focused, follow, aheadDeg],
  );
  useEffect(() => onUserMove && camera.onPan(onUserMove), [camera, onUserMove]);
  const { onRest } = props;
  useEffect(() => {
    if (!onRest) return;
    const report = ({ viewpoint, size, moving }: CameraState): void => {
      if (size && !moving) onRest(viewpoint, size);
    };
    report(camera.state.getState());
    return camera.state.subscribe(report);
  }, [camera, onRest]);

  const drawn = [coast, ...useCropped(camera, overlays)];
  if (dragging) drawn.push(dragging.overlay);

  const pressAt = (position: LatLon): ChartPress => ({
    position,
    hit: hitAt(overlays, position, camera.state.getState().viewpoint.zoom),
  });

  return (
    <View style={[styles.chart, { backgroundColor: ink.missingTile }]}>
      <View style={styles.chart}>
        <View
          testID="chart"
          style={StyleSheet.absoluteFill}
          onLayout={({ nativeEvent }) => camera.resize(nativeEvent.layout)}
        >
          {ready && !failed && (
            <RestingCanvas
              hidden={!focused}
              scene={{ ink, rasters, overlays: drawn }}
              camera={camera}
              drag={dragging?.drag ?? null}
              label={t('chart.name')}
              onPress={(position) => onPress?.(pressAt(position))}
              onLongPress={onLongPress && ((position) => onLongPress(pressAt(position)))}
              onFail={() => setFailed(true)}
            />
          )}
          {failed && (
            <View style={styles.failure}>
              <Note tone="warning" text={t('chart.cannotDraw')} />
            </View>
          )}
        </View>
        <View style={[styles.furniture, insets, Boolean(props.footer) && styles.onFooter]}>
          <View style={styles.controls}>{props.children}</View>
          {ready && !failed && <OutlineNotice camera={camera} rasters={rasters} ink={ink} />}
          {!failed && (
            <View style={styles.foot}>
              <ScaleBar camera={camera} ink={ink} />
              <Attribution ink={ink} rasters={rasters} />
            </View>
          )}
        </View>
      </View>
      {!failed && props.footer}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flex: 1, overflow: 'hidden' },
  failure: { margin: 'auto', width: '60%', maxWidth: widths.dialog },
  furniture: { position: 'absolute', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  onFooter: { bottom: 0 },
  controls: { flex: 1, margin: space.md, marginBottom: 0, pointerEvents: 'box-none' },
  foot: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});
