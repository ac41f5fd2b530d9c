import type { KeyboardEvent, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { Waypoint } from '../../../contract/records';
import { useWording } from '../../hooks/useWording';
import { clamp } from '../../lib/measures';
import { touch } from '../../theme';
import { gripStyle, Icon } from '../../ui';
import type { RowDrag } from './rowDrag';

/** By the name of a key, or of a screen reader's action. */
const STEPS: Record<string, number | undefined> = {
  ArrowUp: -1,
  ArrowDown: 1,
  Home: -Infinity,
  End: Infinity,
  decrement: -1,
  increment: 1,
};

type Props = {
  waypoint: Waypoint;
  index: number;
  count: number;
  drag: RowDrag<Waypoint, number>;
  onMove: (waypoint: Waypoint, index: number) => void;
};

/** Moves a waypoint's row: by dragging, by the arrow keys, or by a screen reader's swipe. */
export function OrderGrip({ waypoint, index, count, drag, onMove }: Props): ReactNode {
  const { t } = useWording();

  function moveBy(steps = 0): void {
    drag.cancel();
    const to = clamp(index + steps, 0, count - 1);
    if (to !== index) onMove(waypoint, to);
  }

  function onKeyDown(event: KeyboardEvent): void {
    if (!STEPS[event.key]) return;
    event.preventDefault();
    moveBy(STEPS[event.key]);
  }

  return (
    <View
      {...Platform.select({ web: { onKeyDown, 'aria-orientation': 'vertical' } as object })}
      accessible
      tabIndex={0}
      role="slider"
      aria-label={t('desktop.order.grip', { name: waypoint.name })}
      aria-valuemin={1}
      aria-valuemax={count}
      aria-valuenow={index + 1}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => moveBy(STEPS[nativeEvent.actionName])}
      {...drag.gesture(waypoint.id)}
      style={styles.grip}
    >
      <Icon name="drag-vertical" color="muted" />
    </View>
  );
}

const styles = StyleSheet.create({
  grip: {
    width: touch.normal,
    alignItems: 'center',
    justifyContent: 'center',
    ...gripStyle,
  },
});
