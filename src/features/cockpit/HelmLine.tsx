import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import { Speed } from './instruments/Speed';
import { SteeringGuide } from './instruments/SteeringGuide';

type Props = { onPress: () => void };

/** What stays of a phone's instruments while a card has the rest of their room. */
export function HelmLine({ onPress }: Props): ReactNode {
  return (
    <View style={styles.line}>
      <Speed large={false} onPress={onPress} />
      <SteeringGuide large={false} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    paddingLeft: space.md,
    paddingVertical: space.xs,
    overflow: 'hidden',
  },
});
