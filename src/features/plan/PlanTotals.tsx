import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWording } from '../../hooks/useWording';
import type { PlanLegs } from '../../lib/plan/legs';
import type { Plan } from '../../lib/plan/plan';
import { durationTitle, fuelTitle } from '../../presenters/planText';
import { space } from '../../theme';
import { Card, Figure, Text } from '../../ui';

type Props = { legs: PlanLegs | Plan };

export function PlanTotals({ legs }: Props): ReactNode {
  const { distanceNm, durationMs, fuel } = legs;
  const wording = useWording();
  const { t, format } = wording;
  const distance = format.distance(distanceNm, 1);
  const duration = format.duration(durationMs);
  const time = durationTitle(legs, wording);
  return (
    <Card testID="plan-totals" style={styles.card}>
      <Figure label={t('routes.figures.distance')} value={distance.value} unit={distance.unit} />
      <View accessible role="group" aria-label={`${time} ${duration.spoken}`}>
        <Text variant="label" color="muted">
          {time}
        </Text>
        <View aria-hidden style={styles.parts}>
          {duration.parts.map(({ value, unit }) => (
            <Figure key={unit} value={value} unit={unit} />
          ))}
        </View>
      </View>
      {fuel && (
        <Figure
          label={t(fuel.ifMotoring ? 'plan.fuel.motoring' : 'plan.fuel.title')}
          spokenLabel={fuelTitle(fuel, wording)}
          value={format.volume(fuel.neededL).value}
          unit={t('plan.fuel.of', { level: format.volume(fuel.levelL).text })}
          color={fuel.lowBy ? 'port' : undefined}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingVertical: space.md,
  },
  parts: { flexDirection: 'row', gap: space.xs },
});
