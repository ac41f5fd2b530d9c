import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { useWording } from '../../hooks/useWording';
import type { Target } from '../../lib/ais/target';
import { space } from '../../theme';
import { Text } from '../../ui';
import { statusWord, typeWord } from './targetWords';

type Props = { target: Target };

export function TargetFacts({ target }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const now = useNow();
  const facts = [
    ['type', typeWord(target, wording)],
    ['status', target.kind === 'ship' && statusWord(target, wording)],
    ['callSign', target.callSign],
    ['mmsi', format.mmsi(target.mmsi)],
    ['heading', target.headingDeg !== null && format.bearing(target.headingDeg).text],
    ['position', format.position(target.position)],
    ['lastReport', format.age(now - target.lastSeen)],
  ] as const;

  return facts
    .filter(([, value]) => value)
    .map(([name, value]) => (
      <View key={name} accessible style={styles.fact}>
        <Text color="muted">{t(`ais.fact.${name}`)}</Text>
        <Text selectable variant="strong" style={styles.value}>
          {value}
        </Text>
      </View>
    ));
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
