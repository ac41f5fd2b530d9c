import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWording } from '../../hooks/useWording';
import type { MarkSymbol } from '../../lib/marks';
import { GLYPHS } from '../../map/icons/glyphs';
import { radius, space, useTheme } from '../../theme';
import { Icon, Text, Touchable } from '../../ui';

type Props = {
  symbols: readonly MarkSymbol[];
  value: MarkSymbol;
  onChange: (symbol: MarkSymbol) => void;
};

/** A line of symbols, under the name of the chosen one. */
export function SymbolChoice({ symbols, value, onChange }: Props): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  const label = t('marks.symbol', { name: t(`marks.symbols.${value}`) });
  return (
    <View role="radiogroup" aria-label={label} style={styles.symbols}>
      <Text aria-hidden variant="captionStrong" color="muted" style={styles.label}>
        {label}
      </Text>
      {symbols.map((symbol) => (
        <Touchable
          key={symbol}
          role="radio"
          aria-checked={symbol === value}
          aria-label={t(`marks.symbols.${symbol}`)}
          onPress={() => onChange(symbol)}
          style={[
            styles.symbol,
            { backgroundColor: symbol === value ? colors.accent : colors.raised },
          ]}
        >
          <Icon name={GLYPHS[symbol]} color={symbol === value ? 'onAccent' : 'text'} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  symbols: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  label: { width: '100%' },
  symbol: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.sm },
});
