import { memo, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { PackNote } from '../chart/packs/PackNote';
import { ActiveBadge } from '../routes/ActiveBadge';
import { useActiveRouteId } from '../routes/useActiveRouteId';
import { useMoveWaypoint } from '../routes/useMoveWaypoint';
import { FuelCard } from './FuelCard';
import { PlanInputs } from './PlanInputs';
import { PlanNotes } from './PlanNotes';
import { PlanTable } from './PlanTable';
import { PlanTotals } from './PlanTotals';

type Props = Pick<ComponentProps<typeof PlanTable>, 'reckoning' | 'selectedId' | 'onPress'> & {
  id: string;
  name: string;
};

/** A saved route's plan beside its chart. None of its props changes with the departure. */
export const InspectorTable = memo(function InspectorTable({
  id,
  name,
  ...table
}: Props): ReactNode {
  const { waypoints, fuel } = table.reckoning;
  const { desktop } = useLayout();
  const active = useActiveRouteId() === id;
  const moveWaypoint = useMoveWaypoint(id);
  return (
    <PlanTable
      {...table}
      above={
        <>
          {active && (
            <View style={styles.badge}>
              <ActiveBadge />
            </View>
          )}
          <PlanTotals reckoning={table.reckoning} />
          <PackNote route={{ id, name, waypoints }} />
          <PlanInputs />
          <PlanNotes />
          {(fuel?.lowBy || fuel?.beyondCurve) && <FuelCard fuel={fuel} />}
        </>
      }
      // At the helm, a finger that meant to scroll must not change a saved route.
      onMove={desktop ? moveWaypoint : undefined}
    />
  );
});

const styles = StyleSheet.create({ badge: { flexDirection: 'row' } });
