import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWording } from '../../hooks/useWording';
import { NATURES_OF_DISTRESS, type NatureOfDistress } from '../../lib/emergency';
import { radius, space, touch, useTheme } from '../../theme';
import { Text, Touchable } from '../../ui';

type Props = { value: NatureOfDistress | null; onChange: (nature: NatureOfDistress) => void };

/** All five in two lines of a phone, so that the call itself stays near the top. */
export function NatureChoice({ value, onChange }: Props): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  const chosen = { backgroundColor: colors.accent, borderColor: colors.accent };
  const open = { backgroundColor: colors.surface, borderColor: colors.line };
  return (
    <View role="radiogroup" aria-label={t('emergency.natureLabel')} style={styles.choices}>
      {NATURES_OF_DISTRESS.map((nature) => (
        <Touchable
          key={nature}
          role="radio"
          aria-checked={nature === value}
          onPress={() => onChange(nature)}
          style={[styles.choice, nature === value ? chosen : open]}
        >
          <Text variant="strong" color={nature === value ? 'onAccent' : 'text'}>
            {t(`emergency.natureName.${nature}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choice: {
    flexGrow: 1,
    minHeight: touch.hurried,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.sm,
    borderWidth: 1,
  },
});
