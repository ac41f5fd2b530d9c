import {
  type ComponentProps,
  createContext,
  type ReactNode,
  type RefObject,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useCommand } from '../../hooks/useCommand';
import { useWording } from '../../hooks/useWording';
import type { ChartCamera } from '../../map/camera';
import { space, touch } from '../../theme';
import { IconButton, MenuSheet } from '../../ui';
import { LayersSheet } from './LayersSheet';

/** A floating button and the gap after it. */
const BUTTON_PITCH = touch.normal + space.xs + space.sm;
/** A pinch zooms too, so those buttons give way before the column takes more of the chart than this. */
const MAX_COLUMN_SHARE = 0.75;
const ZOOM_BUTTONS = [
  { icon: 'plus', words: 'chart.zoomIn', levels: 1, testID: 'chart-zoom-in' },
  { icon: 'minus', words: 'chart.zoomOut', levels: -1, testID: 'chart-zoom-out' },
] as const;

/** With fewer places for buttons, or less width, all the pills would hide the boat's waters. */
const SMALL_UNDER = { places: 4.5, width: 320 };

/** How much room the pills have. Alarms and large text can leave a mere strip of chart. */
export const PillRoom = createContext<'full' | 'small' | 'strip'>('full');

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

/** Goes inside a ChartView. One button too many for the column joins the pills, and more fold into a menu. */
export function ChartControls({ camera, buttons, withWind = false, children }: Props): ReactNode {
  const { t } = useWording();
  const [{ width, height }, setSize] = useState({ width: Infinity, height: Infinity });
  const [choosingLayers, setChoosingLayers] = useState(false);
  const [unfolded, setUnfolded] = useState(false);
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
  const small = places < SMALL_UNDER.places || width < SMALL_UNDER.width;
  const room = places < 2 ? 'strip' : small ? 'small' : 'full';
  const excess = Math.max(0, needed.length - Math.floor(places));
  const folds = excess > 1 && children !== undefined;
  // A switch shows a state, so it is the last to go.
  const outside = [...needed]
    .sort((a, b) => Number(a.checked !== undefined) - Number(b.checked !== undefined))
    .slice(0, folds ? excess + 1 : excess);
  const more: ChartButton = {
    testID: 'chart-more',
    icon: 'dots-horizontal',
    label: t('common.moreFor', { name: t('chart.name') }),
    onPress: () => setUnfolded(true),
  };
  const roomy = needed.length + ZOOM_BUTTONS.length <= places * MAX_COLUMN_SHARE;

  return (
    <View
      style={styles.controls}
      // A browser lays a hidden screen out at no size.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <View style={styles.pills}>
        {places >= 1 && !folds && outside.map(drawButton)}
        <PillRoom value={room}>{places >= 1 && children}</PillRoom>
      </View>
      <View style={styles.column}>
        {places >= 1 && folds && drawButton(more)}
        {needed.filter((button) => !outside.includes(button)).map(drawButton)}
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
      {unfolded && (
        <MenuSheet title={t('chart.name')} items={outside} onClose={() => setUnfolded(false)} />
      )}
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
