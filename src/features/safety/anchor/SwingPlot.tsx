import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { positionAt, type Pixels, type Size } from '../../../map/mercator';
import { radius, space, useTheme } from '../../../theme';
import { Icon, Text } from '../../../ui';
import { AnchorGrip } from './AnchorGrip';
import { SwingDrawing } from './SwingDrawing';
import { swingView, type SwingView } from './swingView';
import type { CircleDraft } from './useCircleDraft';

/** The compass letters are the same in every language. */
const NORTH = 'N';
const MIDDLE: Pixels = { x: 0, y: 0 };

type Props = {
  /** With one, the anchor can be dragged. */
  draft?: CircleDraft;
};

/** The swing circle, filling its parent. Before a watch starts, it is drawn around the boat. */
export function SwingPlot({ draft }: Props): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  const focused = useIsFocused();
  const { anchor, position } = useServices();
  const { point, radiusM } = useStore(anchor.state);
  const { fix, live } = useStore(position.state);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  // The scale is fixed during a drag, or the plot would zoom under the finger.
  const [drag, setDrag] = useState<{ view: SwingView; travel: Pixels } | null>(null);
  const centre = draft?.point ?? point ?? (live ? fix : null);
  const reachM = draft ? Math.max(draft.radiusM, draft.movedM + radiusM) : radiusM;
  const shown = focused && size.width > 0 && size.height > 0;
  const view = centre && shown ? (drag?.view ?? swingView(centre, reachM, fix, size)) : null;

  function drop(): void {
    if (drag) draft?.move(positionAt(drag.view, drag.travel));
  }

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      style={[styles.plot, { backgroundColor: colors.raised }]}
    >
      <View accessible role="img" aria-label={t('anchor.plot')} style={StyleSheet.absoluteFill}>
        {view && (
          <SwingDrawing
            view={view}
            size={size}
            anchorAt={drag?.travel ?? MIDDLE}
            draftRadiusM={draft && (draft.pending || drag) ? draft.radiusM : null}
          />
        )}
      </View>
      {centre ? (
        <View style={styles.north}>
          <Icon name="arrow-up" size="sm" color="muted" />
          <Text variant="small" color="muted">
            {NORTH}
          </Text>
        </View>
      ) : (
        <Icon name="anchor" size="lg" color="muted" />
      )}
      {draft && point && view && (
        <AnchorGrip onDrag={(travel) => setDrag(travel && { view, travel })} onDrop={drop} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    overflow: 'hidden',
    userSelect: 'none',
  },
  north: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
});
