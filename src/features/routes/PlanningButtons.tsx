import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import { Button, IconButton, type IconName } from '../../ui';
import { usePlanningLayout } from './usePlanningLayout';

type Action = { label: string; icon: IconName; onPress: () => void; disabled?: boolean };

type Props = { primary: Action; secondary: Action };

/** Where height is short, the lesser action shrinks to its icon and the two share a line. */
export function PlanningButtons({ primary, secondary }: Props): ReactNode {
  return usePlanningLayout() === 'wide' ? (
    <>
      <Button {...secondary} variant="secondary" />
      <Button {...primary} />
    </>
  ) : (
    <View style={styles.line}>
      <IconButton {...secondary} floating />
      <Button {...primary} style={styles.fill} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm },
  fill: { flex: 1 },
});
