import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TideCache } from '../../../../contract/tides';
import { useWording } from '../../../hooks/useWording';
import { joined } from '../../../i18n/joined';
import { isNegligible, turnsIn, type Span } from '../../../lib/tide/prediction';
import { figureStyles, space, touch } from '../../../theme';
import { Card, Icon, Text } from '../../../ui';

type Props = { tide: TideCache; span: Span };

/** High and low waters, under their dates. */
export function TurnTable({ tide, span }: Props): ReactNode {
  const { t, format } = useWording();
  const turns = turnsIn(tide, span);
  if (turns.length === 0 || isNegligible(tide)) return null;
  const dayOf = (atMs: number): string => joined(format.date(atMs), format.utcOffset(atMs));

  return (
    <Card list title={t('tides.table')} testID="tide-table">
      {[...new Set(turns.map(({ atMs }) => dayOf(atMs)))].map((day) => (
        <View key={day} style={styles.day}>
          <Text variant="captionStrong" color="muted">
            {day}
          </Text>
          {turns
            .filter(({ atMs }) => dayOf(atMs) === day)
            .map(({ kind, atMs, heightM }) => (
              <View key={atMs} accessible style={styles.turn}>
                <Icon
                  name={kind === 'HW' ? 'arrow-collapse-up' : 'arrow-collapse-down'}
                  color={kind === 'HW' ? 'accent' : 'muted'}
                  size="sm"
                />
                <Text style={styles.kind}>{t(`tides.long.${kind}`)}</Text>
                <Text style={figureStyles.xs}>{format.time(atMs)}</Text>
                <Text style={[figureStyles.xs, styles.height]}>{format.height(heightM).text}</Text>
              </View>
            ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  day: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  turn: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  kind: { flex: 1 },
  height: { minWidth: touch.hurried, textAlign: 'right' },
});
