import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWording } from '../../../hooks/useWording';
import { beaufort, type Wind } from '../../../lib/wind/wind';
import { figureStyles, space, type ColorName } from '../../../theme';
import { Gauge, Text } from '../../../ui';
import { BarbSymbol } from './BarbSymbol';

/** The forces at which strong-wind and gale warnings are issued. */
const STRONG_FORCE = 6;
const GALE_FORCE = 8;

function colorOf(force: number): ColorName | undefined {
  if (force >= GALE_FORCE) return 'port';
  return force >= STRONG_FORCE ? 'warning' : undefined;
}

export function WindColumnHeads({ zone }: { zone: string }): ReactNode {
  const { t, format } = useWording();
  const heads = [
    [zone, styles.time],
    [t('wind.from'), styles.direction],
    [format.unit('speed'), styles.speed],
    [t('wind.beaufort'), styles.forceHead],
  ] as const;
  return (
    <View aria-hidden style={styles.row}>
      {heads.map(([text, style]) => (
        <Text key={text} variant="small" color="muted" style={style}>
          {text}
        </Text>
      ))}
    </View>
  );
}

type Props = { time: string; wind: Wind; lat: number };

export function WindRow({ time, wind, lat }: Props): ReactNode {
  const { t, format } = useWording();
  const direction = format.bearing(wind.fromDeg);
  const speed = format.speed(wind.speedKn);
  const force = beaufort(wind.speedKn);
  const spoken = t('wind.spoken', {
    time,
    direction: direction.spoken,
    speed: speed.spoken,
    force: format.number(force),
  });
  return (
    <View accessible role="group" aria-label={spoken} testID="wind-row" style={styles.row}>
      <Text variant="captionStrong" style={styles.time}>
        {time}
      </Text>
      <View style={[styles.direction, styles.cell]}>
        <BarbSymbol wind={wind} lat={lat} />
        <Text variant="captionStrong">{direction.text}</Text>
      </View>
      <Text style={[figureStyles.xs, styles.speed]}>{speed.value}</Text>
      <View style={[styles.force, styles.cell]}>
        <View aria-hidden style={styles.gauge}>
          <Gauge fraction={force / GALE_FORCE} label={t('wind.beaufort')} color={colorOf(force)} />
        </View>
        <Text color={colorOf(force)} style={figureStyles.xs}>
          {format.number(force)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  time: { flex: 4 },
  direction: { flex: 7 },
  speed: { flex: 4, textAlign: 'right' },
  force: { flex: 5 },
  forceHead: { flex: 5, textAlign: 'right' },
  gauge: { flex: 1, marginLeft: space.lg, marginRight: space.xs },
});
