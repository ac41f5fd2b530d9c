import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useWording } from '../../hooks/useWording';
import type { Target } from '../../lib/ais/target';
import { figureStyles, iconSize, useTheme } from '../../theme';
import { Text, Touchable } from '../../ui';
import { TargetColumns } from './TargetColumns';
import { TargetSymbol } from './TargetSymbol';
import { leadingWord, targetColor, targetName } from './targetWords';

const CENTRE = { x: iconSize.md / 2, y: iconSize.md / 2 };

type Props = { target: Target; selected: boolean; onPress: () => void };

export function TargetRow({ target, selected, onPress }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { colors } = useTheme();
  const color = targetColor(target);
  const name = targetName(target, wording);
  const word = leadingWord(target, wording);
  const cpa = format.distance(target.cpaNm, 1);
  const tcpa = format.minutes(target.tcpaMin);
  const range = target.rangeNm === null ? null : format.distance(target.rangeNm, 1);
  const speed = target.sogKn === null ? null : format.speed(target.sogKn);
  const figures = [range?.text, speed?.text].filter(Boolean).join('\u00a0·\u00a0');
  const approach =
    target.cpaNm !== null && t('ais.list.approach', { distance: cpa.spoken, time: tcpa.spoken });

  return (
    <Touchable
      testID="ais-target"
      aria-label={[name, word, range?.spoken, speed?.spoken, approach].filter(Boolean).join(', ')}
      aria-current={selected}
      onPress={onPress}
      style={selected && { backgroundColor: colors.raised }}
    >
      <TargetColumns
        cpa={
          <Text color={color} style={figureStyles.sm}>
            {cpa.value}
          </Text>
        }
        tcpa={
          <Text color={color} style={figureStyles.sm}>
            {tcpa.value}
          </Text>
        }
      >
        <Svg width={iconSize.md} height={iconSize.md}>
          <TargetSymbol target={target} at={CENTRE} />
        </Svg>
        <View style={styles.words}>
          <Text variant="strong" color={color}>
            {name}
          </Text>
          <Text variant="caption" color="muted">
            {[word, figures].filter(Boolean).join('\u00a0· ')}
          </Text>
        </View>
      </TargetColumns>
    </Touchable>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
