import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWording } from '../../../hooks/useWording';
import { membersOf, nextRelief, turnsAt, type Turn } from '../../../lib/crew/schedule';
import { minuteOfDay } from '../../../lib/timeOfDay';
import { crewNames } from '../../../presenters/scheduleText';
import { space } from '../../../theme';
import { Card, Columns, Text } from '../../../ui';

const MIN_COLUMN_WIDTH = 240;

type Props = { turns: Turn[]; nowMs: number };

export function OnWatchCard({ turns, nowMs }: Props): ReactNode {
  const { t, format } = useWording();
  const nowMin = minuteOfDay(nowMs);
  const onWatch = membersOf(turnsAt(turns, nowMin));
  const next = nextRelief(turns, nowMin);
  return (
    <Card>
      <Columns minWidth={MIN_COLUMN_WIDTH}>
        <View style={styles.part}>
          <Text variant="label" color="muted">
            {t('crew.onNow')}
          </Text>
          <Text
            testID="crew-on-now"
            variant="heading"
            color={onWatch.length > 0 ? 'accent' : 'port'}
          >
            {crewNames(t, onWatch)}
          </Text>
        </View>
        {next && (
          <View style={styles.part}>
            <Text variant="label" color="muted">
              {t('crew.next', { time: format.timeOfDay(next.startMin) })}
            </Text>
            <Text variant="heading">{crewNames(t, next.members)}</Text>
          </View>
        )}
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({ part: { gap: space.xs } });
