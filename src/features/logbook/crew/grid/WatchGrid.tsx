import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { CrewMember } from '../../../../../contract/records';
import { useWording } from '../../../../hooks/useWording';
import { joined } from '../../../../i18n/joined';
import { coverOf } from '../../../../lib/crew/cover';
import type { Turn } from '../../../../lib/crew/schedule';
import { covers, minuteOfDay, overlap } from '../../../../lib/timeOfDay';
import { space } from '../../../../theme';
import { Card, Text } from '../../../../ui';
import { CoverLegend } from './CoverLegend';
import { HourAxis } from './HourAxis';
import { Lane } from './Lane';
import { dayScale } from './scale';

/** In a narrower grid, each name stands above its lane. */
const NAMES_BESIDE_FROM_WIDTH = 560;
const NAME_WIDTH = 160;

type Props = { crew: CrewMember[]; turns: Turn[]; nowMs: number };

/** The day with a lane for each crew member, and a last one that shows gaps and overlaps. */
export function WatchGrid({ crew, turns, nowMs }: Props): ReactNode {
  const { t, format } = useWording();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const beside = width >= NAMES_BESIDE_FROM_WIDTH * fontScale;
  const scale = dayScale(beside ? width - NAME_WIDTH : width, fontScale);
  const nowMin = minuteOfDay(nowMs);
  const cover = coverOf(turns);
  const row = beside ? styles.beside : styles.above;

  function memberRow(member: CrewMember): ReactNode {
    const own = turns.filter(({ members }) => members.includes(member));
    const spans: ComponentProps<typeof Lane>['spans'] = own.map((turn) => ({
      ...turn,
      kind: covers(turn, nowMin) ? 'onNow' : 'watch',
      // The labels of one person's overlapping watches would run into each other.
      label: own.some((other) => other !== turn && overlap(turn, other))
        ? undefined
        : format.daySpan(turn),
    }));
    const onNow = spans.some(({ kind }) => kind === 'onNow');
    const spoken = joined(member.name, ...spans.map(format.daySpan), onNow && t('crew.onNow'));
    return (
      <View key={member.id} accessible role="img" aria-label={spoken} style={row}>
        <Text
          variant="captionStrong"
          color={onNow ? 'accent' : 'text'}
          style={beside && styles.name}
        >
          {member.name}
        </Text>
        <Lane spans={spans} scale={scale} nowMin={nowMin} />
      </View>
    );
  }

  return (
    <Card title={t('crew.schedule')}>
      <View style={styles.grid} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <HourAxis scale={scale} />
        {crew.map(memberRow)}
        <View aria-hidden style={row}>
          <Text variant="caption" color="muted" style={beside && styles.name}>
            {t('crew.cover.title')}
          </Text>
          <Lane spans={cover} scale={scale} nowMin={nowMin} />
        </View>
      </View>
      <CoverLegend cover={cover} />
      <Text variant="caption" color="muted">
        {joined(
          t('crew.shipsTime', { offset: format.utcOffset(nowMs) }),
          t('crew.timeNow', { time: format.time(nowMs) }),
        )}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { gap: space.sm },
  above: { gap: space.xs },
  beside: { flexDirection: 'row', alignItems: 'center' },
  name: { width: NAME_WIDTH, paddingRight: space.md },
});
