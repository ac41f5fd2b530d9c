import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '../theme';
import { RowBody, type RowContent } from './RowBody';

type Props = Omit<RowContent, 'trailing'> & { value: boolean; onChange: (value: boolean) => void };

/** The whole row is the switch. It is drawn here because the system's is small and glares at night. */
export function SwitchRow({ value, onChange, ...content }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <RowBody
      {...content}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, { backgroundColor: value ? colors.accent : colors.line }]}>
          <View
            style={[
              styles.thumb,
              value && styles.thumbOn,
              { backgroundColor: value ? colors.onAccent : colors.muted },
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radius.round },
  thumb: { width: 22, height: 22, borderRadius: radius.round },
  thumbOn: { alignSelf: 'flex-end' },
});
