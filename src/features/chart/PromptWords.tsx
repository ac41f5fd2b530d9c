import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '../../ui';

type Props = { title: string; text: string | null; style?: StyleProp<ViewStyle> };

export function PromptWords({ title, text, style }: Props): ReactNode {
  return (
    <View role="alert" style={style}>
      <Text variant="strong">{title}</Text>
      {text !== null && (
        <Text variant="caption" color="muted">
          {text}
        </Text>
      )}
    </View>
  );
}
