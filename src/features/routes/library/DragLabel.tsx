import type { ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { Drop } from '../../../lib/library/drop';
import { nameOf, type Entry } from '../../../lib/library/entries';
import { radius, space, touch, useTheme } from '../../../theme';
import { Icon, Text } from '../../../ui';
import type { RowDrag } from '../rowDrag';

type Props = { drag: RowDrag<Entry, Drop> };

/** Names what is being dragged. It floats above the pointer, clear of the finger and the drop mark. */
export function DragLabel({ drag }: Props): ReactNode {
  const { colors } = useTheme();
  const held = useStore(drag.state, (state) => state.held);
  if (!held) return null;
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.label,
        { backgroundColor: colors.accent, transform: [{ translateY: drag.pointerY }] },
      ]}
    >
      <Icon
        name={held.kind === 'route' ? 'map-marker-path' : 'folder-outline'}
        size="sm"
        color="onAccent"
      />
      <Text variant="strong" color="onAccent" numberOfLines={1} style={styles.name}>
        {nameOf(held)}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    bottom: '100%',
    left: touch.normal,
    maxWidth: '80%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginBottom: space.xl,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    pointerEvents: 'none',
  },
  name: { flexShrink: 1 },
});
