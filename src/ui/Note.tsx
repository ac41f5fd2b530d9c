import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, useTheme, type ColorName } from '../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  info: { icon: 'information-outline', color: 'accent' },
  success: { icon: 'check-circle-outline', color: 'starboard' },
  warning: { icon: 'alert-outline', color: 'warning' },
  error: { icon: 'alert-circle-outline', color: 'port' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

type Props = {
  text: string;
  tone?: keyof typeof TONES;
  /** What to do about it. */
  action?: { label: string; onPress: () => void };
  testID?: string;
};

export function Note({ text, tone = 'info', action, testID }: Props): ReactNode {
  const { colors } = useTheme();
  const { icon, color } = TONES[tone];
  return (
    <View testID={testID} style={[styles.note, { backgroundColor: colors.raised }]}>
      <Icon name={icon} color={color} size="sm" />
      <View style={styles.body}>
        <Text variant="caption" role={tone === 'error' ? 'alert' : undefined}>
          {text}
        </Text>
        {action && (
          <Button
            {...action}
            variant="secondary"
            style={[styles.action, { backgroundColor: colors.surface }]}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.sm },
  body: { flex: 1, gap: space.sm },
  action: { alignSelf: 'flex-start', maxWidth: '100%' },
});
