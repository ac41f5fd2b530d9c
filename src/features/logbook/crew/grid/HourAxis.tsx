import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWording } from '../../../../hooks/useWording';
import { HOUR_MIN } from '../../../../lib/timeOfDay';
import { space } from '../../../../theme';
import { Text } from '../../../../ui';
import type { DayScale } from './scale';

const LABEL_WIDTH = space.xxl;

type Props = { scale: DayScale };

export function HourAxis({ scale }: Props): ReactNode {
  const { format } = useWording();
  return (
    <View aria-hidden style={[styles.axis, { width: scale.width + LABEL_WIDTH }]}>
      {scale.ticksMin.map((minute) => (
        <Text
          key={minute}
          variant="small"
          color="muted"
          maxFontSizeMultiplier={2}
          style={styles.hour}
        >
          {format.number(minute / HOUR_MIN)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -LABEL_WIDTH / 2,
  },
  hour: { width: LABEL_WIDTH, textAlign: 'center' },
});
