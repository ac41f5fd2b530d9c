import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWording } from '../../hooks/useWording';
import { joined } from '../../i18n/joined';
import { momentText } from '../../i18n/planText';
import { radius, space, useTheme } from '../../theme';
import { Text, Touchable } from '../../ui';
import { useShownPlan, type Choice } from './ShownPlan';

type BoxProps = {
  choice: Choice;
  label: string;
  value: string;
  onPress: ((choice: Choice) => void) | null;
};

const Box = memo(function Box({ choice, label, value, onPress }: BoxProps): ReactNode {
  const { colors } = useTheme();
  const ground = {
    backgroundColor: onPress ? colors.surface : colors.raised,
    borderColor: colors.line,
  };
  const box = {
    testID: `plan-${choice}`,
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
  return onPress ? (
    <Touchable {...box} aria-label={joined(label, value)} onPress={() => onPress(choice)} />
  ) : (
    <View {...box} accessible />
  );
});

/** Departure and speed. In live mode the boat sets both. */
export function PlanInputs(): ReactNode {
  const { route, plan, edit } = useShownPlan();
  const wording = useWording();
  const { t, format } = wording;
  const { boat, departureMs, speedKn } = plan;
  const offset = format.utcOffset(departureMs);
  return (
    <View style={styles.line}>
      <Box
        choice="departure"
        label={t(boat ? 'plan.live.from' : 'plan.departure.label', { offset })}
        value={
          route.departureAt && !boat
            ? momentText(departureMs, wording)
            : t('plan.departure.nowAt', { time: format.time(departureMs) })
        }
        onPress={boat ? null : edit}
      />
      <Box
        choice="speed"
        label={t(boat ? 'plan.live.speed' : 'plan.speed')}
        value={format.speed(speedKn).text}
        onPress={boat ? null : edit}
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
