import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import { Button, Columns, IconButton, type IconName } from '../../ui';
import { usePlanningLayout } from './usePlanningLayout';

export type PlanningAction = {
  label: string;
  icon: IconName;
  onPress: () => void;
  disabled?: boolean;
};

type Props = { primary: PlanningAction; others: PlanningAction[] };

/** In a low window the secondary actions are icons, and all buttons are on one line. */
export function PlanningButtons({ primary, others }: Props): ReactNode {
  return usePlanningLayout() === 'wide' ? (
    <>
      <Columns>
        {others.map((action) => (
          <Button key={action.icon} {...action} variant="secondary" style={styles.level} />
        ))}
      </Columns>
      <Button {...primary} />
    </>
  ) : (
    <View style={styles.line}>
      {others.map((action, index) => (
        <IconButton key={index} {...action} floating />
      ))}
      <Button {...primary} style={styles.fill} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm },
  level: { flexGrow: 1 },
  fill: { flex: 1 },
});
