import type { ReactNode } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';

import { UNKNOWN } from '../../../i18n/numerals';
import { space, type ColorName, type FigureSize } from '../../../theme';
import { Figure, Fitted, Touchable } from '../../../ui';
import { Legend } from './Legend';
import type { Reading } from './props';

/** The largest digits have a blank above them, which the bar cannot spare. */
export const RAISED = { marginTop: -space.sm };

type Props = {
  label: string;
  /** Stands after the label. */
  sign?: ReactNode;
  /** The full term, for screen readers. */
  term: string;
  reading: Reading;
  size: FigureSize;
  raised?: boolean;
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
  sign,
  term,
  reading,
  size,
  raised,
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
      <Legend text={label}>{sign}</Legend>
      <Fitted testID={testID}>
        {(reading.parts ?? [reading]).map(({ value, unit }, place) => (
          <Figure
            key={place}
            value={value}
            unit={unit}
            size={size}
            color={value === UNKNOWN ? 'muted' : color}
            style={raised && RAISED}
          />
        ))}
      </Fitted>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({ instrument: { paddingRight: space.md } });
