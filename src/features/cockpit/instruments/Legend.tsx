import type { ReactNode } from 'react';

import { MAX_FONT_SCALE, type ColorName, type TextVariant } from '../../../theme';
import { Fitted, Text } from '../../../ui';

type Props = {
  text: string;
  variant?: TextVariant;
  color?: ColorName;
  centred?: boolean;
  children?: ReactNode;
};

/** One line of small print on an instrument. */
export function Legend({
  text,
  variant = 'label',
  color = 'muted',
  centred,
  children,
}: Props): ReactNode {
  return (
    <Fitted centred={centred}>
      <Text variant={variant} color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {text}
      </Text>
      {children}
    </Fitted>
  );
}
