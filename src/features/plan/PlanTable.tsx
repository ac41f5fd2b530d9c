import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, useTheme } from '../../theme';
import { cardSlices } from '../../ui';
import { WaypointList } from '../routes/WaypointList';
import { PlanHead, PlanLine } from './PlanLine';
import { PlanSources } from './PlanSources';

type Props = Pick<ComponentProps<typeof PlanLine>, 'plan' | 'wind' | 'onPress'> &
  Pick<ComponentProps<typeof WaypointList>, 'selectedId' | 'onMove'> & {
    /** Scrolls away with the table, which is why the rows draw their own card. */
    above: ReactNode;
    below?: ReactNode;
  };

export function PlanTable({
  plan,
  wind,
  selectedId,
  onPress,
  onMove,
  above,
  below,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { waypoints } = plan;
  const card = { backgroundColor: colors.surface, borderColor: colors.line };
  return (
    <WaypointList
      waypoints={waypoints}
      selectedId={selectedId}
      onMove={onMove}
      head={
        <View style={styles.above}>
          {above}
          <View style={[cardSlices.each, cardSlices.first, card]}>
            <PlanHead plan={plan} wind={wind} gripped={onMove !== undefined} />
          </View>
        </View>
      }
      foot={
        <View style={styles.below}>
          {below}
          <PlanSources plan={plan} withWind={wind !== undefined} />
        </View>
      }
      rowStyle={(index) => [
        styles.row,
        card,
        waypoints[index].gate && { backgroundColor: colors.raised },
        index === waypoints.length - 1 && [cardSlices.last, styles.last],
      ]}
      drawRow={(index, grip) => (
        <PlanLine
          plan={plan}
          index={index}
          wind={wind}
          selected={waypoints[index].id === selectedId}
          grip={grip}
          onPress={onPress}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  above: { gap: space.md },
  below: { gap: space.md, paddingVertical: space.md },
  row: { borderLeftWidth: 1, borderRightWidth: 1 },
  last: { borderBottomWidth: 1, overflow: 'hidden' },
});
