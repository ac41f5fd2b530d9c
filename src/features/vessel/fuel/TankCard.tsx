import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Tank } from '../../../../contract/records';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { isLowFuel, LEAST_SHOWN_L, levelPercent, LOW_FUEL_SHARE } from '../../../lib/fuel/tank';
import { space } from '../../../theme';
import { Card, Columns, Figure, Gauge, Note, Text } from '../../../ui';

type Props = { tank: Tank; tankL: number };

export function TankCard({ tank, tankL }: Props): ReactNode {
  const { t, format } = useWording();
  const figures = useStore(useServices().fuel.state);
  const share = figures.share ?? 0;
  const low = isLowFuel(share);
  const color = low ? 'port' : undefined;
  const rate = format.fuelRate(figures.rateLph);
  const range = format.distance(figures.rangeNm, 1);

  return (
    <Card>
      <View style={styles.level}>
        <Figure
          label={t('vessel.tank.remaining')}
          value={format.volume(tank.levelL).value}
          unit={t('vessel.tank.ofCapacity', { capacity: format.volume(tankL).text })}
          size="xl"
          color={color}
          style={styles.litres}
          testID="tank-level"
        />
        <Figure
          value={format.percent(levelPercent(share)).text}
          size="sm"
          color={color ?? 'muted'}
        />
      </View>
      <Gauge fraction={share} label={t('vessel.tank.remaining')} color={color} thick />
      <Columns minWidth={120}>
        <Figure label={t('vessel.fuelUse')} value={rate.value} unit={rate.unit} />
        <Figure label={t('vessel.tank.range')} value={range.value} unit={range.unit} />
      </Columns>
      <Text variant="caption" color="muted">
        {figures.rangeNm === null
          ? t('vessel.tank.rangeNeedsFix')
          : t('vessel.tank.rangeBasis', { speed: format.speed(figures.rangeSpeedKn).text })}
      </Text>
      {low && (
        <Note
          tone="warning"
          text={t('vessel.tank.low', { share: format.percent(LOW_FUEL_SHARE * 100).text })}
        />
      )}
      {tank.estimatedL >= LEAST_SHOWN_L && (
        <Note
          tone="warning"
          text={t('vessel.tank.estimated', { volume: format.volume(tank.estimatedL).text })}
        />
      )}
      {figures.beyondCurve && <Note tone="warning" text={t('vessel.tank.beyondPoints')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  level: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  litres: { flex: 1 },
});
