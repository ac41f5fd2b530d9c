import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LatLon } from '../../../contract/records';
import { useLayout } from '../../hooks/useLayout';
import { useServerRemedy } from '../../hooks/useServer';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { gateTarget } from '../../lib/tide/gates';
import { backendText } from '../../presenters/backendText';
import { lackText } from '../../presenters/tideText';
import { space } from '../../theme';
import { Card, EmptyState, Note, Text } from '../../ui';
import { GateList } from './tides/GateList';
import { TideCard } from './tides/TideCard';
import { TurnTable } from './tides/TurnTable';
import { useGates } from './tides/useGates';
import { useShownDays } from './tides/useShownDays';
import { useTides } from './tides/useTides';
import { WindCard } from './wind/WindCard';

type Props = {
  place: LatLon;
  /** The wind was asked for, and leads: under a tide that is still loading it would slip away. */
  windFirst: boolean;
  /** Comes last. */
  children: ReactNode;
};

/** Tide, gates and wind at one place. */
export function PlaceWeather({ place, windFirst, children }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { tides } = useServices();
  const { split } = useLayout();
  const [{ tide, substitute, problem }] = useTides([place]);
  const gates = useGates(place);
  const days = useShownDays(tide);
  const attributions = new Set(
    [tide, ...gates.map((gate) => gate.tide)].flatMap((each) => each?.attribution ?? []),
  );
  const remedy = useServerRemedy(problem, () =>
    [place, ...gates.map(({ point }) => gateTarget(point))].forEach(tides.retry),
  );

  return (
    <>
      <View style={[styles.stack, split && styles.beside]}>
        <View style={[styles.stack, split && styles.main]}>
          {windFirst && <WindCard place={place} />}
          {substitute && problem && (
            <Note tone="warning" text={t('tides.substitute')} action={remedy} />
          )}
          {tide ? (
            <TideCard tide={tide} place={place} gates={gates} days={days} />
          ) : (
            <Card testID="no-tide">
              <EmptyState
                icon="waves"
                title={lackText(problem, wording)}
                text={problem ? backendText(problem, wording) : t('tides.asking')}
                action={problem && problem !== 'noStation' ? remedy : undefined}
              />
            </Card>
          )}
          {split && !windFirst && <WindCard place={place} />}
        </View>
        <View style={[styles.stack, split && styles.side]}>
          <GateList gates={gates} days={days} />
          {!split && !windFirst && <WindCard place={place} />}
          {tide && <TurnTable tide={tide} span={days.span} />}
          {children}
        </View>
      </View>
      {[...attributions].map((source) => (
        <Text key={source} variant="caption" color="muted">
          {t('tides.source', { source })}
        </Text>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  beside: { flexDirection: 'row' },
  main: { flex: 5 },
  side: { flex: 3 },
});
