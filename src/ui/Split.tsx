import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { useTheme, widths } from '../theme';

type Props = {
  list: ReactNode;
  detail: ReactNode;
  /** Where only one of the two fits, shows the detail in place of the list. */
  detailOpen?: boolean;
};

/** A list beside its detail, or beside the chart. */
export function Split({ list, detail, detailOpen }: Props): ReactNode {
  const { colors } = useTheme();
  const { split } = useLayout();
  // The list is hidden, not removed, so that it keeps its scroll position.
  const alone = detailOpen ? styles.hidden : styles.fill;
  return (
    <View style={styles.panes}>
      <View style={split ? [styles.list, { borderColor: colors.line }] : alone}>{list}</View>
      {(split || detailOpen) && <View style={styles.fill}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: widths.sidePane, borderRightWidth: 1 },
  fill: { flex: 1 },
  hidden: { display: 'none' },
});
