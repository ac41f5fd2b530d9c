import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Waypoint } from '../../../contract/records';
import { useLayout } from '../../hooks/useLayout';
import { useWording } from '../../hooks/useWording';
import { UNKNOWN } from '../../i18n/numerals';
import type { Plan } from '../../lib/plan/plan';
import type { Reckoning } from '../../lib/plan/reckoning';
import { newDayText, planWindText } from '../../presenters/planText';
import { iconSize, space } from '../../theme';
import { Icon, Text } from '../../ui';
import { LegFigure, LegHead, useFigureColumn } from '../routes/LegRow';
import { GateDetails } from './GateDetails';
import { Timed } from './ShownPlan';
import { SpokenRow } from './SpokenRow';

const LIGHT_ICONS = {
  day: { name: 'weather-sunny', color: 'warning' },
  twilight: { name: 'weather-sunset', color: 'warning' },
  night: { name: 'weather-night', color: 'muted' },
} as const;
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
  const wording = useWording();
  const { t, format } = wording;
  const etaWidth = useEtaWidth();
  const { waypoint, leg, fuelL } = reckoning.rows[index];
  const fuel = reckoning.fuel && leg && format.volume(fuelL);

  function drawNewDay(plan: Plan): ReactNode {
    const day = newDayText(plan, index, wording);
    return (
      day && (
        <Text variant="captionStrong" color="accent" style={styles.day}>
          {day}
        </Text>
      )
    );
  }

  const drawEta = ({ rows }: Plan): string => format.time(rows[index].etaMs);

  function drawLight({ rows }: Plan): ReactNode {
    const { light } = rows[index];
    return light && <Icon {...LIGHT_ICONS[light]} size="sm" />;
  }

  function drawWind({ rows }: Plan): ReactNode {
    const reading = rows[index].wind;
    const forecast = reading && planWindText(reading, wording);
    if (wind === 'beside') return forecast ?? UNKNOWN;
    return (
      forecast && (
        <Text variant="caption" color="muted" style={styles.below}>
          {`${t('plan.wind')} ${forecast}`}
        </Text>
      )
    );
  }

  function drawGate({ rows }: Plan): ReactNode {
    const { gate } = rows[index];
    return gate && <GateDetails gate={gate} place={waypoint} />;
  }

  return (
    <>
      <Timed>{drawNewDay}</Timed>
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
          <LegFigure value={<Timed>{drawEta}</Timed>} width={etaWidth} />
          <View style={styles.light}>
            <Timed>{drawLight}</Timed>
          </View>
          {reckoning.fuel && <LegFigure value={fuel?.value} />}
          {wind === 'beside' && (
            <Text color="muted" style={styles.wind}>
              <Timed>{drawWind}</Timed>
            </Text>
          )}
        </SpokenRow>
      </View>
      {wind === 'below' && <Timed>{drawWind}</Timed>}
      {waypoint.gate && <Timed>{drawGate}</Timed>}
    </>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  airy: { paddingTop: space.xs },
  day: { paddingHorizontal: space.lg, paddingTop: space.sm },
  light: { width: iconSize.sm, marginRight: -space.sm },
  wind: { minWidth: WIND_WIDTH, textAlign: 'right' },
  // Drawn up to its waypoint, whose touch target is taller than its words.
  below: {
    marginTop: -space.xs,
    pointerEvents: 'none',
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
});
