import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { iconSize, inkStyles, useTheme, type ColorName } from '../theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type Props = { name: IconName; size?: keyof typeof iconSize; color?: ColorName };

/**
 * Hidden from screen readers: the control around it carries the label. It is a plain glyph, since
 * the set's own component compiles its styles at each render.
 */
export const Icon = memo(function Icon({ name, size = 'md', color = 'text' }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, styles[size], inkStyles[colors[color]]]}
    >
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  );
});

const styles = StyleSheet.create({
  glyph: { fontFamily: MaterialCommunityIcons.getFontFamily(), userSelect: 'none' },
  sm: { fontSize: iconSize.sm },
  md: { fontSize: iconSize.md },
  lg: { fontSize: iconSize.lg },
});
