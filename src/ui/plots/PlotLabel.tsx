import type { ReactNode } from 'react';
import { Text, type TextAnchor } from 'react-native-svg';

import { textStyles, useTheme, type ColorName } from '../../theme';

type Props = { x: number; y: number; text: string; anchor?: TextAnchor; color?: ColorName };

export function PlotLabel({ text, anchor = 'middle', color = 'muted', ...at }: Props): ReactNode {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = textStyles.small;
  return (
    <Text
      {...at}
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={colors[color]}
      textAnchor={anchor}
    >
      {text}
    </Text>
  );
}
