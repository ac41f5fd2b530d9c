import { useState, type KeyboardEvent, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useWording } from '../../hooks/useWording';
import { clamp } from '../../lib/measures';
import { touch } from '../../theme';
import { gripGesture, gripStyle, Icon, type PagePoint } from '../../ui';
import { useLegRowHeight } from './LegRow';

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
  name: string;
  index: number;
  count: number;
  /** The place that the row is being held over, or null once it is let go. */
  onHover: (index: number | null) => void;
  onMove: (index: number) => void;
};

/** Moves a waypoint's row: by dragging, by the arrow keys, or by a screen reader's swipe. */
export function OrderGrip({ name, index, count, onHover, onMove }: Props): ReactNode {
  const { t } = useWording();
  const rowHeight = useLegRowHeight();
  const [startY, setStartY] = useState<number | null>(null);
  const placeAfter = (steps: number): number => clamp(index + steps, 0, count - 1);
  const stepsTo = ({ pageY }: PagePoint): number =>
    Math.round((pageY - (startY ?? pageY)) / rowHeight);

  function take({ pageY }: PagePoint): void {
    setStartY(pageY);
    onHover(index);
  }

  function follow(at: PagePoint): void {
    if (startY !== null) onHover(placeAfter(stepsTo(at)));
  }

  function cancel(): void {
    setStartY(null);
    onHover(null);
  }

  function moveBy(steps = 0): void {
    cancel();
    if (placeAfter(steps) !== index) onMove(placeAfter(steps));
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
      aria-label={t('desktop.order.grip', { name })}
      aria-valuemin={1}
      aria-valuemax={count}
      aria-valuenow={index + 1}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => moveBy(STEPS[nativeEvent.actionName])}
      {...gripGesture({ take, follow, release: (at) => moveBy(stepsTo(at)), cancel })}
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
