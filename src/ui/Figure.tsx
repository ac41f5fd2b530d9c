import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { figureStyles, MAX_FONT_SCALE, space, type ColorName, type FigureSize } from '../theme';
import { Text } from './Text';

type Props = {
  value: string;
  unit?: string;
  label?: string;
  /** The full term for screen readers, where the label is an abbreviation or missing. */
  spokenLabel?: string;
  size?: FigureSize;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
  /** Covers the value and its unit. */
  testID?: string;
};

/** An instrument reading: a small label over a large number and its unit. */
export function Figure({
  value,
  unit,
  label,
  spokenLabel = label,
  size = 'md',
  color,
  style,
  testID,
}: Props): ReactNode {
  const spoken = [spokenLabel, value, unit].filter(Boolean).join(' ');
  return (
    <View accessible role="group" aria-label={spoken} style={style}>
      {label ? (
        <Text variant="label" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {label}
        </Text>
      ) : null}
      <View testID={testID} style={styles.reading}>
        <Text color={color} style={figureStyles[size]} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {value}
        </Text>
        {unit ? (
          <Text variant="captionStrong" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {unit}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
});
