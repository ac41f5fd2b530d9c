import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value> = {
  /** Shown above the choices. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** One of two or three short choices, in equal widths. Longer ones go in a RadioList. */
export function Segmented<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <Text variant="captionStrong" color="muted">
        {label}
      </Text>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.group, { backgroundColor: colors.raised }]}
      >
        {options.map((option) => {
          const chosen = option.value === value;
          const ink = chosen ? 'onAccent' : 'text';
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={chosen}
              aria-label={option.label}
              onPress={() => onChange(option.value)}
              style={[styles.option, chosen && { backgroundColor: colors.accent }]}
            >
              {option.icon && <Icon name={option.icon} size="sm" color={ink} />}
              <Text variant="strong" color={ink} style={styles.word}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  group: { flexDirection: 'row', borderRadius: radius.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
  },
  word: { maxWidth: '100%', textAlign: 'center' },
});
