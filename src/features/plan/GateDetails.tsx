import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Waypoint } from '../../../contract/records';
import { useWording } from '../../hooks/useWording';
import { joined } from '../../i18n/joined';
import type { PlanGate } from '../../lib/plan/gate';
import { gateText, turnTexts } from '../../presenters/gateText';
import { ruleText, stationText } from '../../presenters/tideText';
import { space } from '../../theme';
import { Text } from '../../ui';
import { GateCurve } from './GateCurve';
import { MissingTide } from './MissingTide';

const COLORS = {
  open: 'starboard',
  closed: 'port',
  noData: 'warning',
  uncertain: 'warning',
  reversed: 'warning',
  noEta: 'muted',
} as const;

type Props = { gate: PlanGate; place: Waypoint; leaving?: boolean };

export function GateDetails({ gate, place, leaving = false }: Props): ReactNode {
  const wording = useWording();
  return (
    <View testID="plan-gate" style={styles.details}>
      <View style={styles.line}>
        <Text variant="captionStrong" color={COLORS[gate.state]} style={styles.text}>
          {gateText(gate, wording)}
        </Text>
        {gate.tide && (
          <Text variant="caption" color="muted" style={styles.text}>
            {turnTexts(gate.tide, gate.arrivalMs, wording).join('\n')}
          </Text>
        )}
      </View>
      {gate.tide && (
        <>
          <GateCurve gate={gate} leaving={leaving} />
          <Text variant="caption" color="muted">
            {joined(
              ruleText(gate.rule, wording),
              gate.tide.name,
              stationText(gate.tide, place, wording),
            )}
          </Text>
        </>
      )}
      {gate.state === 'noData' && (
        <MissingTide
          target={{ lat: place.lat, lon: place.lon, stationId: place.gate?.stationId }}
          atMs={gate.arrivalMs}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
  text: { flexShrink: 1 },
});
