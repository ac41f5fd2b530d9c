import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWording } from '../../../../hooks/useWording';
import type { Cover } from '../../../../lib/crew/cover';
import { space } from '../../../../theme';
import { Text } from '../../../../ui';
import { Bar } from './Bar';

type Props = { cover: Cover[] };

/** Explains the last lane, and gives the times of its gaps and overlaps. */
export function CoverLegend({ cover }: Props): ReactNode {
  const { t, format } = useWording();
  const [gaps, overlaps] = (['gap', 'overlap'] as const).map((kind) =>
    cover
      .filter((span) => span.kind === kind)
      .map(format.daySpan)
      .join(', '),
  );

  function entry(kind: Cover['kind'], text: string): ReactNode {
    return (
      <View style={styles.entry}>
        <Bar kind={kind} style={styles.sample} />
        <Text variant="caption" color={kind === 'gap' ? 'port' : 'text'} style={styles.words}>
          {text}
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.legend}>
      {gaps
        ? entry('gap', t('crew.cover.gaps', { times: gaps }))
        : entry('kept', t('crew.cover.whole'))}
      {overlaps ? entry('overlap', t('crew.cover.overlaps', { times: overlaps })) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl, rowGap: space.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.sm, maxWidth: '100%' },
  sample: { width: space.xl },
  words: { flexShrink: 1 },
});
