import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useWording } from '../hooks/useWording';
import { radius, space, useTheme, type TextVariant } from '../theme';
import { Fitted, Icon, Text, Touchable } from '../ui';
import { AREAS, type Area, type AreaChoice } from './areas';

type Props = AreaChoice & {
  area: Area;
  /** Without it, only the icon shows. */
  nameVariant?: TextVariant;
  style?: StyleProp<ViewStyle>;
};

export function AreaTab({ area, current, onChoose, nameVariant, style }: Props): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  const { icon, nameKey } = AREAS[area];
  const selected = area === current;
  const color = selected ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-label={t(nameKey)}
      aria-selected={selected}
      testID={`tab-${area.toLowerCase()}`}
      onPress={() => onChoose(area)}
      style={[styles.tab, selected && { backgroundColor: colors.raised }, style]}
    >
      <Icon name={icon} color={color} />
      {nameVariant && (
        <Fitted centred>
          <Text variant={nameVariant} color={color}>
            {t(nameKey)}
          </Text>
        </Fitted>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs / 2,
    padding: space.xs,
    borderRadius: radius.md,
  },
});
