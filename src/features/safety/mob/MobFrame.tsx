import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../../hooks/useLayout';
import { useWording } from '../../../hooks/useWording';
import { space, useTheme, widths } from '../../../theme';
import { Icon, Text } from '../../../ui';

type Props = {
  /** False while the alarm banner, just above, says the same. */
  titled: boolean;
  footer: ReactNode;
  children: ReactNode;
};

export function MobFrame({ titled, footer, children }: Props): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  const { right, bottom } = useSafeAreaInsets();
  const low = useLayout().navigation === 'narrowRail';
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {titled && (
        <View style={[styles.header, low && styles.slim, { backgroundColor: colors.alarm }]}>
          <Icon name="lifebuoy" size="lg" color="onAlarm" />
          <Text role="heading" aria-level={1} variant="title" color="onAlarm" style={styles.fill}>
            {t('mob.title')}
          </Text>
        </View>
      )}
      <View style={[styles.fill, { paddingRight: right, paddingBottom: bottom }]}>
        <ScrollView contentContainerStyle={[styles.column, styles.body]}>{children}</ScrollView>
        <View style={styles.column}>{footer}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  slim: { paddingVertical: space.xs },
  column: { width: '100%', maxWidth: widths.columns, alignSelf: 'center', padding: space.md },
  body: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: space.md,
    paddingBottom: 0,
  },
});
