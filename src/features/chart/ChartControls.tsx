import { type ComponentProps, type ReactNode, type RefObject, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCommand } from '../../hooks/useCommand';
import { useWording } from '../../hooks/useWording';
import type { ChartCamera } from '../../map/camera';
import { space, touch } from '../../theme';
import { IconButton } from '../../ui';
import { LayersSheet } from './LayersSheet';

/** A floating button and the gap after it. */
const BUTTON_PITCH = touch.normal + space.xs + space.sm;
/** A pinch zooms too, so those buttons give way before the column takes more of the chart than this. */
const MAX_COLUMN_SHARE = 0.75;
const ZOOM_BUTTONS = [
  { icon: 'plus', words: 'chart.zoomIn', levels: 1, testID: 'chart-zoom-in' },
  { icon: 'minus', words: 'chart.zoomOut', levels: -1, testID: 'chart-zoom-out' },
] as const;

export type ChartButton = Omit<ComponentProps<typeof IconButton>, 'floating'>;

type Props = {
  camera: RefObject<ChartCamera | null>;
  /** The screen's own, which stand between layers and zoom. */
  buttons: ChartButton[];
  /** The chart can draw the wind, so the layers sheet offers it. */
  withWind?: boolean;
  /** Pills, at the top left. */
  children?: ReactNode;
};

const drawButton = (button: ChartButton): ReactNode => (
  <IconButton key={button.label} floating {...button} />
);

/** Goes inside a ChartView. Buttons that do not fit the column join the pills, clear of the boat. */
export function ChartControls({ camera, buttons, withWind = false, children }: Props): ReactNode {
  const { t } = useWording();
  const [height, setHeight] = useState(Infinity);
  const [choosingLayers, setChoosingLayers] = useState(false);
  useCommand('zoomIn', () => camera.current?.zoomBy(1));
  useCommand('zoomOut', () => camera.current?.zoomBy(-1));

  const layers: ChartButton = {
    testID: 'chart-layers',
    icon: 'layers-outline',
    label: t('chart.layers.title'),
    onPress: () => setChoosingLayers(true),
  };
  const needed = [layers, ...buttons];
  const places = (height + space.sm) / BUTTON_PITCH;
  const spilt = Math.max(0, needed.length - Math.floor(places));
  const roomy = needed.length + ZOOM_BUTTONS.length <= places * MAX_COLUMN_SHARE;

  return (
    <View
      style={styles.controls}
      // A browser lays a hidden screen out at no size.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setHeight(layout.height)}
    >
      <View style={styles.pills}>
        {/* An alarm and large text can leave a mere strip of chart. */}
        {places >= 2 && children}
        {places >= 1 && needed.slice(0, spilt).map(drawButton)}
      </View>
      <View style={styles.column}>
        {needed.slice(spilt).map(drawButton)}
        {roomy &&
          ZOOM_BUTTONS.map(({ words, levels, ...button }) => (
            <IconButton
              key={words}
              floating
              immediate
              {...button}
              label={t(words)}
              onPress={() => camera.current?.zoomBy(levels)}
            />
          ))}
      </View>
      {choosingLayers && (
        <LayersSheet withWind={withWind} onClose={() => setChoosingLayers(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1, flexDirection: 'row', gap: space.sm, pointerEvents: 'box-none' },
  pills: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    columnGap: space.sm,
    pointerEvents: 'box-none',
  },
  column: { gap: space.sm, pointerEvents: 'box-none' },
});
