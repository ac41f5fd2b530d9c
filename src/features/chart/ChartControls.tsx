import { type ComponentProps, type ReactNode, type RefObject, useState } from 'react';
import { StyleSheet, View } from 'react-native';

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

type Props = {
  camera: RefObject<ChartCamera | null>;
  /** The screen's own, which stand between layers and zoom. */
  buttons: Omit<ComponentProps<typeof IconButton>, 'floating'>[];
  /** Pills, at the top left. */
  children?: ReactNode;
};

/** Goes inside a ChartView. The buttons form a column, or a row where the chart is too low for one. */
export function ChartControls({ camera, buttons, children }: Props): ReactNode {
  const { t } = useWording();
  const [height, setHeight] = useState(Infinity);
  const [choosingLayers, setChoosingLayers] = useState(false);
  const columnHeight = (1 + buttons.length) * BUTTON_PITCH - space.sm;
  const low = columnHeight > height;
  const roomy = columnHeight + ZOOM_BUTTONS.length * BUTTON_PITCH <= height * MAX_COLUMN_SHARE;

  return (
    <View
      style={[styles.controls, !low && styles.sideBySide]}
      // A browser lays a hidden screen out at no size.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setHeight(layout.height)}
    >
      <View style={styles.pills}>{children}</View>
      <View style={[styles.buttons, low && styles.buttonRow]}>
        <IconButton
          floating
          testID="chart-layers"
          icon="layers-outline"
          label={t('chart.layers.title')}
          onPress={() => setChoosingLayers(true)}
        />
        {buttons.map((button) => (
          <IconButton key={button.label} floating {...button} />
        ))}
        {roomy &&
          ZOOM_BUTTONS.map(({ words, levels, ...button }) => (
            <IconButton
              key={words}
              floating
              {...button}
              label={t(words)}
              onPress={() => camera.current?.zoomBy(levels)}
            />
          ))}
      </View>
      {choosingLayers && <LayersSheet onClose={() => setChoosingLayers(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1, gap: space.sm, pointerEvents: 'box-none' },
  sideBySide: { flexDirection: 'row' },
  pills: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    columnGap: space.sm,
    pointerEvents: 'box-none',
  },
  buttons: { gap: space.sm, pointerEvents: 'box-none' },
  buttonRow: { flexDirection: 'row', justifyContent: 'flex-end' },
});
