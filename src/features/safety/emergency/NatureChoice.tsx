import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWording } from '../../../hooks/useWording';
import { NATURES_OF_DISTRESS, type NatureOfDistress } from '../../../lib/emergency';
import { radius, space, touch, useTheme } from '../../../theme';
import { Icon, Text, Touchable } from '../../../ui';

type Props = {
  value: NatureOfDistress | null;
  onChange: (nature: NatureOfDistress | null) => void;
};

/** Set close, so that the call itself stays near the top. A tap on the chosen one clears it. */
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
          onPress={() => onChange(nature === value ? null : nature)}
          style={[styles.choice, nature === value ? chosen : open]}
        >
          <Text variant="strong" color={nature === value ? 'onAccent' : 'text'}>
            {t(`emergency.natureName.${nature}`)}
          </Text>
          {nature === value && (
            <View style={styles.clear}>
              <Icon name="close" size="sm" color="onAccent" />
            </View>
          )}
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
  // In a corner, so that choosing moves no button under the finger.
  clear: { position: 'absolute', top: 0, right: 0 },
});
