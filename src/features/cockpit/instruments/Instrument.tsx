import type { ReactNode } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';

import type { Quantity } from '../../../i18n/format/quantity';
import { UNKNOWN } from '../../../i18n/numerals';
import { space, type ColorName, type FigureSize } from '../../../theme';
import { Figure, Fitted, Touchable } from '../../../ui';
import { Legend } from './Legend';

type Props = {
  label: string;
  /** The full term, for screen readers. */
  term: string;
  /** A duration comes in parts, each with its own unit. */
  reading: Quantity & { parts?: Quantity[] };
  size: FigureSize;
  color?: ColorName;
  /** Its share of the line. */
  width?: DimensionValue;
  onPress: () => void;
  testID: string;
  children?: ReactNode;
};

/** A figure that keeps to its place however long it gets, and opens its subject. */
export function Instrument({
  label,
  term,
  reading,
  size,
  color,
  width = '25%',
  onPress,
  testID,
  children,
}: Props): ReactNode {
  return (
    <Touchable
      aria-label={`${term}, ${reading.spoken}`}
      onPress={onPress}
      style={[styles.instrument, { width }]}
    >
      <Legend text={label} />
      <Fitted testID={testID}>
        {(reading.parts ?? [reading]).map(({ value, unit }, place) => (
          <Figure
            key={place}
            value={value}
            unit={unit}
            size={size}
            color={value === UNKNOWN ? 'muted' : color}
          />
        ))}
      </Fitted>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({ instrument: { paddingRight: space.sm } });
