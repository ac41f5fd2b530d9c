import { memo, type ReactNode } from 'react';
import { Text as PlainText, type TextProps } from 'react-native';

import { inkStyles, textStyles, useTheme, type ColorName, type TextVariant } from '../theme';

type Props = TextProps & { variant?: TextVariant; color?: ColorName };

/** Most texts stay as they are when the figures around them change. */
export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  style,
  ...rest
}: Props): ReactNode {
  const { colors } = useTheme();
  return <PlainText {...rest} style={[textStyles[variant], inkStyles[colors[color]], style]} />;
});
