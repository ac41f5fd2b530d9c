import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactNode } from 'react';

import { iconSize, useTheme, type ColorName } from '../theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type Props = { name: IconName; size?: keyof typeof iconSize; color?: ColorName };

/** Hidden from screen readers: the control around it carries the label. */
export const Icon = memo(function Icon({ name, size = 'md', color = 'text' }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={iconSize[size]} color={colors[color]} />
  );
});
