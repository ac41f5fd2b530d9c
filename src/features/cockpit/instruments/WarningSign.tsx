import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type ColorName } from '../../../theme';
import { Icon } from '../../../ui';

type Props = { color: ColorName };

/** Follows a label. At night amber is the colour of every figure, so a warning needs a shape. */
export function WarningSign({ color }: Props): ReactNode {
  return (
    <View style={styles.sign}>
      <Icon name="alert" size="sm" color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  // It is taller than the label, and must not move the figure when it appears.
  sign: { alignSelf: 'center', marginVertical: -space.xs },
});
