import type { ReactNode } from 'react';

import type { ColorName, TextVariant } from '../../../theme';
import { Fitted, Text } from '../../../ui';
import { MAX_TEXT_SCALE } from './sizing';

type Props = { text: string; variant?: TextVariant; color?: ColorName; centred?: boolean };

/** One line of small print on an instrument. */
export function Legend({ text, variant = 'label', color = 'muted', centred }: Props): ReactNode {
  return (
    <Fitted centred={centred}>
      <Text variant={variant} color={color} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {text}
      </Text>
    </Fitted>
  );
}
