import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Waypoint } from '../../../contract/records';
import { useWording } from '../../hooks/useWording';
import { joined } from '../../i18n/joined';
import { UNKNOWN } from '../../i18n/numerals';
import type { Plan } from '../../lib/plan/plan';
import {
  legSpeedText,
  lightText,
  newDayText,
  planWindText,
  stopText,
} from '../../presenters/planText';
import { iconSize, space, touch } from '../../theme';
import { Icon, Text } from '../../ui';
import { LegFigure, LegHead, LegRow, useFigureColumn } from '../routes/LegRow';
import { GateDetails } from './GateDetails';

const LIGHT_ICONS = {
  day: { name: 'weather-sunny', color: 'warning' },
  twilight: { name: 'weather-sunset', color: 'warning' },
  night: { name: 'weather-night', color: 'muted' },
} as const;
const ETA_WIDTH = 50;
const FUEL_WIDTH = 34;
const WIND_WIDTH = 128;

type Props = {
  plan: Plan;
  index: number;
  /** Where the forecast is drawn. Left out to hide it. */
  wind?: 'beside' | 'below';
  selected: boolean;
  grip: ReactNode;
  onPress: (waypoint: Waypoint) => void;
};

export function PlanHead({
  plan,
  wind,
  gripped,
}: Pick<Props, 'plan' | 'wind'> & { gripped: boolean }): ReactNode {
  const { t, format } = useWording();
  const column = useFigureColumn(FUEL_WIDTH);
  const etaColumn = useFigureColumn(ETA_WIDTH);
  const head = { variant: 'small', color: 'muted' } as const;
  return (
    <LegHead gripped={gripped}>
      <Text {...head} style={etaColumn}>
        {t('plan.eta')}
      </Text>
      <View style={styles.light} />
      {plan.fuel && (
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
  plan,
  index,
  wind,
  selected,
  grip,
  onPress,
}: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const row = plan.rows[index];
  const newDay = newDayText(plan, index, wording);
  const eta = format.time(row.etaMs);
  const fuel = plan.fuel && row.leg && format.volume(row.fuelL);
  const stop = stopText(row, wording);
  const forecast = row.wind && planWindText(row.wind, wording);
  const remarks = [
    wind === 'below' && forecast && `${t('plan.wind')} ${forecast}`,
    legSpeedText(row, plan, wording),
    row.waypoint.note,
  ].filter(Boolean);
  const below = [styles.below, Boolean(grip) && styles.pastGrip];

  return (
    <>
      {newDay && (
        <Text variant="captionStrong" color="accent" style={styles.day}>
          {newDay}
        </Text>
      )}
      <View style={[styles.line, wind === 'below' && styles.airy]}>
        {grip}
        <LegRow
          from={plan.rows[index - 1]?.waypoint ?? plan.boat ?? undefined}
          to={row.waypoint}
          selected={selected}
          gripped={Boolean(grip)}
          onPress={onPress}
          spokenMore={joined(
            `${t('plan.eta')} ${eta}`,
            row.light && lightText(row.light, wording),
            fuel && fuel.spoken,
            wind === 'beside' && forecast && `${t('plan.wind')} ${forecast}`,
          )}
        >
          <LegFigure value={eta} width={ETA_WIDTH} />
          <View style={styles.light}>
            {row.light && <Icon {...LIGHT_ICONS[row.light]} size="sm" />}
          </View>
          {plan.fuel && <LegFigure value={fuel?.value} width={FUEL_WIDTH} />}
          {wind === 'beside' && (
            <Text color="muted" style={styles.wind}>
              {forecast ?? UNKNOWN}
            </Text>
          )}
        </LegRow>
      </View>
      {remarks.length > 0 && (
        <Text variant="caption" color="muted" style={below}>
          {remarks.join('\n')}
        </Text>
      )}
      {row.gate && <GateDetails gate={row.gate} place={row.waypoint} />}
      {stop && (
        <Text testID="plan-stop" variant="captionStrong" style={below}>
          {stop}
        </Text>
      )}
      {row.exitGate && <GateDetails gate={row.exitGate} place={row.waypoint} leaving />}
    </>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  airy: { paddingTop: space.xs },
  pastGrip: { paddingLeft: touch.normal },
  day: { paddingHorizontal: space.lg, paddingTop: space.sm },
  light: { width: iconSize.sm },
  wind: { minWidth: WIND_WIDTH, textAlign: 'right' },
  below: {
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
});
