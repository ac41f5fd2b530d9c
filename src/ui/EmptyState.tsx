import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { radius, space, useTheme, widths } from '../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  text: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
};

export function EmptyState({ icon, title, text, action }: Props): ReactNode {
  const { colors } = useTheme();
  // On a phone on its side the picture would push the words out of view.
  const low = useLayout().navigation === 'narrowRail';
  return (
    <View style={styles.state}>
      {!low && (
        <View style={[styles.badge, { backgroundColor: colors.raised }]}>
          <Icon name={icon} size="lg" color="accent" />
        </View>
      )}
      <Text role="heading" aria-level={2} variant="heading" style={styles.words}>
        {title}
      </Text>
      <Text color="muted" style={styles.words}>
        {text}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  badge: { padding: space.xl, marginBottom: space.sm, borderRadius: radius.round },
  words: { maxWidth: widths.sidePane, textAlign: 'center' },
  action: { marginTop: space.md, maxWidth: '100%' },
});
