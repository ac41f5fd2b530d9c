import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Waypoint } from '../../../contract/records';
import { useLayout } from '../../hooks/useLayout';
import { useWording } from '../../hooks/useWording';
import type { Reckoning } from '../../lib/plan/reckoning';
import { iconSize, space } from '../../theme';
import { Text } from '../../ui';
import { LegFigure, LegHead, useFigureColumn } from '../routes/LegRow';
import { Arrival } from './Arrival';
import { Eta, Forecast, Light, NewDay, WindBelow } from './arrivalParts';
import { GateDetails } from './GateDetails';
import { SpokenRow } from './SpokenRow';

const ETA_WIDTH = { tight: 52, roomy: 62 };
const WIND_WIDTH = 128;

function useEtaWidth(): number {
  return useLayout().split ? ETA_WIDTH.roomy : ETA_WIDTH.tight;
}

type Props = {
  reckoning: Reckoning;
  index: number;
  /** Where the forecast stands, if it is shown. */
  wind?: 'beside' | 'below';
  selected: boolean;
  grip: ReactNode;
  onPress: (waypoint: Waypoint) => void;
};

export function PlanHead({
  reckoning,
  wind,
  gripped,
}: Pick<Props, 'reckoning' | 'wind'> & { gripped: boolean }): ReactNode {
  const { t, format } = useWording();
  const column = useFigureColumn();
  const etaColumn = useFigureColumn(useEtaWidth());
  const head = { variant: 'small', color: 'muted' } as const;
  return (
    <LegHead gripped={gripped}>
      <Text {...head} style={etaColumn}>
        {t('plan.eta')}
      </Text>
      <View style={styles.light} />
      {reckoning.fuel && (
        <Text {...head} style={column}>
          {format.unit('volume')}
        </Text>
      )}
      {wind === 'beside' && (
        <Text {...head} variant="label" style={styles.wind}>
          {t('plan.wind')}
        </Text>
      )}
    </LegHead>
  );
}

export const PlanLine = memo(function PlanLine({
  reckoning,
  index,
  wind,
  selected,
  grip,
  onPress,
}: Props): ReactNode {
  const { format } = useWording();
  const etaWidth = useEtaWidth();
  const { waypoint, leg, fuelL } = reckoning.rows[index];
  const fuel = reckoning.fuel && leg && format.volume(fuelL);

  return (
    <Arrival at={waypoint} index={index}>
      <NewDay />
      <View style={[styles.line, wind === 'below' && styles.airy]}>
        {grip}
        <SpokenRow
          from={reckoning.waypoints[index - 1] ?? reckoning.boat ?? undefined}
          to={waypoint}
          selected={selected}
          gripped={Boolean(grip)}
          onPress={onPress}
          index={index}
          fuel={fuel && fuel.spoken}
          withWind={wind === 'beside'}
        >
          <LegFigure value={<Eta />} width={etaWidth} />
          <View style={styles.light}>
            <Light />
          </View>
          {reckoning.fuel && <LegFigure value={fuel?.value} />}
          {wind === 'beside' && (
            <Text color="muted" style={styles.wind}>
              <Forecast />
            </Text>
          )}
        </SpokenRow>
      </View>
      {wind === 'below' && <WindBelow />}
      {waypoint.gate && <GateDetails place={waypoint} />}
    </Arrival>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  airy: { paddingTop: space.xs },
  light: { width: iconSize.sm, marginRight: -space.sm },
  wind: { minWidth: WIND_WIDTH, textAlign: 'right' },
});
