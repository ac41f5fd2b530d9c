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
  figures: ReactNode;
  steps: ReactNode;
  footer: ReactNode;
};

export function MobFrame({ titled, figures, steps, footer }: Props): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  const { right, bottom } = useSafeAreaInsets();
  const { navigation, split } = useLayout();
  const low = navigation === 'narrowRail';
  // A phone on its side has the height for one line of figures, which takes its whole width.
  const beside = split && !low;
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
        {/* Side by side, each scrolls alone, so that long steps cannot push the figures out of view. */}
        <View style={[styles.column, styles.panes]}>
          <ScrollView style={styles.figures} contentContainerStyle={styles.pane}>
            {figures}
            {!beside && steps}
          </ScrollView>
          {beside && (
            <ScrollView style={styles.steps} contentContainerStyle={styles.pane}>
              {steps}
            </ScrollView>
          )}
        </View>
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
  panes: { flex: 1, flexDirection: 'row', gap: space.md, paddingBottom: 0 },
  figures: { flexGrow: 4, flexBasis: widths.sidePane },
  steps: { flexGrow: 1, flexBasis: 300 },
  pane: { flexGrow: 1, gap: space.md },
});
