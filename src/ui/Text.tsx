import type { ReactNode } from 'react';
import { Text as PlainText, type TextProps } from 'react-native';

import { textStyles, useTheme, type ColorName, type TextVariant } from '../theme';

type Props = TextProps & { variant?: TextVariant; color?: ColorName };

export function Text({ variant = 'body', color = 'text', style, ...rest }: Props): ReactNode {
  const { colors } = useTheme();
  return <PlainText {...rest} style={[textStyles[variant], { color: colors[color] }, style]} />;
}
