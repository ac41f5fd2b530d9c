import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LatLon } from '../../../../contract/records';
import { useWording } from '../../../hooks/useWording';
import { shifted } from '../../../lib/anchor/swing';
import { figureStyles, space } from '../../../theme';
import { Card, IconButton, Text } from '../../../ui';

const STEP_M = 5;
const ARROWS = [
  { way: 'west', icon: 'arrow-left', towardsDeg: 270 },
  { way: 'north', icon: 'arrow-up', towardsDeg: 0 },
  { way: 'south', icon: 'arrow-down', towardsDeg: 180 },
  { way: 'east', icon: 'arrow-right', towardsDeg: 90 },
] as const;

type Props = { point: LatLon; onMove: (to: LatLon) => void };

/** Where the anchor lies, with the way to move it by keyboard or screen reader. */
export function PointCard({ point, onMove }: Props): ReactNode {
  const { t, format } = useWording();
  return (
    <Card title={t('anchor.point.title')}>
      <Text selectable style={figureStyles.xs}>
        {format.position(point, 3)}
      </Text>
      <View style={styles.arrows}>
        {ARROWS.map(({ way, icon, towardsDeg }) => (
          <IconButton
            key={way}
            floating
            immediate
            icon={icon}
            label={t(`anchor.point.${way}`)}
            onPress={() => onMove(shifted(point, towardsDeg, STEP_M))}
          />
        ))}
      </View>
      <Text variant="caption" color="muted">
        {t('anchor.point.hint', { step: format.length(STEP_M).text })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  arrows: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
