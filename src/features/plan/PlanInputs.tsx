import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Route } from '../../../contract/records';
import { useWording } from '../../hooks/useWording';
import { joined } from '../../i18n/joined';
import type { Plan } from '../../lib/plan/plan';
import { momentText } from '../../presenters/planText';
import { radius, space, useTheme } from '../../theme';
import { Text, Touchable } from '../../ui';
import type { PlanChoice } from './usePlanSheets';

type BoxProps = {
  label: string;
  value: string;
  testID: string;
  editable: boolean;
  onPress: () => void;
};

function Box({ label, value, testID, editable, onPress }: BoxProps): ReactNode {
  const { colors } = useTheme();
  const ground = {
    backgroundColor: editable ? colors.surface : colors.raised,
    borderColor: colors.line,
  };
  const box = {
    testID,
    style: [styles.box, ground],
    children: (
      <>
        <Text variant="label" color="muted">
          {label}
        </Text>
        <Text>{value}</Text>
      </>
    ),
  };
  return editable ? (
    <Touchable {...box} aria-label={joined(label, value)} onPress={onPress} />
  ) : (
    <View {...box} accessible />
  );
}

type Props = { route: Route; plan: Plan; onEdit: (choice: PlanChoice) => void };

/** Departure and speed. In live mode both are measured and cannot be edited. */
export function PlanInputs({ route, plan, onEdit }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { boat, departureMs, speedKn } = plan;
  const offset = format.utcOffset(departureMs);
  return (
    <View style={styles.line}>
      <Box
        testID="plan-departure"
        label={t(boat ? 'plan.live.from' : 'plan.departure.label', { offset })}
        value={
          route.departureAt && !boat
            ? momentText(departureMs, wording)
            : t('plan.departure.nowAt', { time: format.time(departureMs) })
        }
        editable={!boat}
        onPress={() => onEdit('departure')}
      />
      <Box
        testID="plan-speed"
        label={t(boat ? 'plan.live.speed' : 'plan.speed')}
        value={format.speed(speedKn).text}
        editable={!boat}
        onPress={() => onEdit('speed')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  box: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    borderWidth: 1,
  },
});
