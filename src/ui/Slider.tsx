import PlatformSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clamp } from '../lib/measures';
import { space, touch, useTheme } from '../theme';
import { steppedByKeys } from './steppedByKeys';
import { Text } from './Text';

type Props = {
  label: string;
  value: number;
  /** The value as it is shown and spoken, with its unit. */
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
};

/** A slider whose words are only spoken, for where the view sets them itself. */
export function SliderTrack({
  label,
  value,
  valueText,
  min,
  max,
  step,
  onChange,
}: Props): ReactNode {
  const { colors } = useTheme();

  return (
    <PlatformSlider
      // The library's web slider follows only the pointer.
      {...steppedByKeys((steps) => onChange(clamp(value + steps * step, min, max)))}
      accessibilityLabel={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      onValueChange={onChange}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.line}
      thumbTintColor={colors.accent}
      style={styles.slider}
    />
  );
}

export function Slider(props: Props): ReactNode {
  return (
    <View>
      <View style={styles.words}>
        <Text variant="strong" style={styles.label}>
          {props.label}
        </Text>
        <Text variant="strong" color="muted">
          {props.valueText}
        </Text>
      </View>
      <SliderTrack {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', gap: space.md },
  label: { flex: 1 },
  slider: { height: touch.normal },
});
