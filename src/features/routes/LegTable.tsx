import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Waypoint } from '../../../contract/records';
import { Card } from '../../ui';
import { LegHead, LegRow } from './LegRow';
import { WaypointList } from './WaypointList';

type Props = Pick<ComponentProps<typeof WaypointList>, 'waypoints' | 'selectedId' | 'onMove'> & {
  onPress: (waypoint: Waypoint) => void;
};

export function LegTable({ onPress, ...list }: Props): ReactNode {
  const { waypoints, selectedId, onMove } = list;
  const gripped = onMove !== undefined;
  return (
    <Card list style={styles.card}>
      <LegHead gripped={gripped} />
      <WaypointList
        {...list}
        drawRow={(index, grip) => (
          <View style={styles.row}>
            {grip}
            <LegRow
              from={waypoints[index - 1]}
              to={waypoints[index]}
              selected={waypoints[index].id === selectedId}
              gripped={gripped}
              onPress={onPress}
            />
          </View>
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
  row: { flexDirection: 'row' },
});
