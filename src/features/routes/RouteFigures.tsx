import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LatLon } from '../../../contract/records';
import { useWording } from '../../hooks/useWording';
import { space } from '../../theme';
import { Card, Figure, Text } from '../../ui';
import { ActiveBadge } from './ActiveBadge';
import { usePlanningLayout } from './usePlanningLayout';
import { useRouteSize } from './useRouteSize';

type Props = { waypoints: readonly LatLon[]; active: boolean };

/** A route's totals: a card in a wide window, and one line elsewhere. */
export function RouteFigures({ waypoints, active }: Props): ReactNode {
  const { t, format } = useWording();
  const { length, line } = useRouteSize(waypoints);
  const badge = active && <ActiveBadge />;
  return usePlanningLayout() === 'wide' ? (
    <Card testID="route-figures" style={styles.line}>
      <Figure
        label={t('routes.figures.distance')}
        value={length.value}
        unit={length.unit}
        style={styles.fill}
      />
      <Figure
        label={t('routes.figures.waypoints')}
        value={format.number(waypoints.length)}
        style={styles.fill}
      />
      {badge}
    </Card>
  ) : (
    <View testID="route-figures" style={styles.line}>
      <Text variant="strong" style={styles.fill}>
        {line}
      </Text>
      {badge}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
});
