import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';

type Props = { cpa: ReactNode; tcpa: ReactNode; children: ReactNode };

/** The columns that the list's head and its rows share. */
export function TargetColumns({ cpa, tcpa, children }: Props): ReactNode {
  return (
    <View style={styles.line}>
      <View style={styles.subject}>{children}</View>
      <View style={styles.cpa}>{cpa}</View>
      <View style={styles.tcpa}>{tcpa}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.md },
  subject: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  cpa: { minWidth: space.xxl, alignItems: 'flex-end' },
  tcpa: { minWidth: space.xxl + space.lg, paddingLeft: space.sm, alignItems: 'flex-end' },
});
