import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWording } from '../../hooks/useWording';
import { LOW_FUEL_SHARE } from '../../lib/fuel/tank';
import type { PlanFuel } from '../../lib/plan/fuel';
import { fuelTitle, fuelVerdict } from '../../presenters/planText';
import { space, useTheme } from '../../theme';
import { Card, Gauge, Text } from '../../ui';

type Props = { fuel: PlanFuel };

/** The tank before and after the passage, each with a tick at the reserve. */
export function FuelCard({ fuel }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { colors } = useTheme();
  const levels = [
    { label: t('plan.fuel.now'), litres: fuel.levelL, low: fuel.lowAlready },
    { label: t('plan.fuel.onArrival'), litres: fuel.leftL, low: fuel.lowBy !== null },
  ];
  return (
    <Card testID="plan-fuel" title={fuelTitle(fuel, wording)}>
      {levels.map(({ label, litres, low }) => (
        <View key={label}>
          <View style={styles.line}>
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Text variant="captionStrong">{format.volume(litres).text}</Text>
          </View>
          <View>
            <Gauge
              thick
              label={label}
              fraction={litres / fuel.tankL}
              color={low ? 'port' : 'accent'}
            />
            <View style={[styles.reserve, { backgroundColor: colors.surface }]} />
          </View>
        </View>
      ))}
      <Text variant={fuel.lowBy ? 'captionStrong' : 'caption'} color={fuel.lowBy ? 'port' : 'text'}>
        {fuelVerdict(fuel, wording)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: space.xs },
  reserve: { position: 'absolute', top: 0, bottom: 0, left: `${LOW_FUEL_SHARE * 100}%`, width: 2 },
});
