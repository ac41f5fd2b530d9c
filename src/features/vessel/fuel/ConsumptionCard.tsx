import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { ConsumptionPoint, FuelSystem } from '../../../../contract/records';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { space, type ColorName } from '../../../theme';
import { Card, Icon, Text, type IconName } from '../../../ui';
import { ConsumptionPlot, PLOT_HEIGHT } from './ConsumptionPlot';

type KeyProps = { icon: IconName; color?: ColorName; label: string; value?: string };

function KeyLine({ icon, color, label, value }: KeyProps): ReactNode {
  return (
    <View style={styles.keyLine}>
      <Icon name={icon} color={color} size="sm" />
      <Text variant="caption" color="muted" style={styles.keyLabel}>
        {label}
      </Text>
      <Text variant="captionStrong">{value}</Text>
    </View>
  );
}

type Props = { system: FuelSystem; factor: number };

export function ConsumptionCard({ system, factor }: Props): ReactNode {
  const { t, format } = useWording();
  const sogKn = useStore(useServices().position.state, ({ fix, live }) =>
    live && fix ? fix.sogKn : null,
  );
  const [width, setWidth] = useState(0);
  const pointText = ({ speedKn, lph }: ConsumptionPoint): string =>
    t('vessel.curve.point', { rate: format.fuelRate(lph).text, speed: format.speed(speedKn).text });

  return (
    <Card title={t('vessel.curve.title')}>
      <View
        accessible
        role="img"
        aria-label={t('vessel.curve.spoken')}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.plot}
      >
        {width > 0 && (
          <ConsumptionPlot width={width} system={system} factor={factor} sogKn={sogKn} />
        )}
      </View>
      <View style={styles.key}>
        <KeyLine
          icon="circle-outline"
          label={t('vessel.displacement.title')}
          value={pointText(system.displacement)}
        />
        {system.planing && (
          <KeyLine
            icon="circle-outline"
            label={t('vessel.planing.title')}
            value={pointText(system.planing)}
          />
        )}
        {sogKn !== null && (
          <KeyLine
            icon="circle"
            color="accent"
            label={t('vessel.curve.now')}
            value={format.speed(sogKn).text}
          />
        )}
        {factor !== 1 && (
          <KeyLine icon="dots-horizontal" color="muted" label={t('vessel.curve.uncalibrated')} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT },
  key: { gap: space.sm },
  keyLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  keyLabel: { flex: 1 },
});
