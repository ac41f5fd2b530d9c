import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { radius, space, touch, useTheme } from '../../theme';
import { Icon, Text, Touchable } from '../../ui';
import { ENTRY_ICONS } from './entryIcons';

/** Holds the longest word of any language, so that three fit across a small phone. */
const LEAST_WIDTH = 96;

type Props = {
  kind: keyof typeof ENTRY_ICONS;
  label: string;
  onPress: () => void;
  /** Makes it one position of a switch. */
  checked?: boolean;
};

export function LogButton({ kind, label, onPress, checked }: Props): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const roomy = useLayout().navigation === 'rail';
  const look = {
    minHeight: roomy ? 2 * touch.hurried : touch.hurried + space.lg,
    minWidth: LEAST_WIDTH * fontScale,
    backgroundColor: checked ? colors.raised : colors.surface,
    borderColor: checked ? colors.accent : colors.line,
  };
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'radio'}
      aria-checked={checked}
      aria-label={label}
      onPress={onPress}
      testID={`log-${kind}`}
      style={[styles.button, look]}
    >
      <Icon name={ENTRY_ICONS[kind]} color="accent" size={roomy ? 'lg' : 'md'} />
      <Text
        variant={roomy ? 'strong' : 'captionStrong'}
        color={checked ? 'accent' : 'text'}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  label: { textAlign: 'center' },
});
