import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LatLon } from '../../../contract/records';
import { useWording } from '../../hooks/useWording';
import { joined } from '../../i18n/joined';
import type { PlanGate } from '../../lib/plan/gate';
import { gateText, turnTexts } from '../../presenters/gateText';
import { stationText } from '../../presenters/tideText';
import { space } from '../../theme';
import { Text } from '../../ui';
import { SmallCurve } from '../weather/tides/SmallCurve';

const CURVE_HEIGHT = 52;
const COLORS = {
  open: 'starboard',
  closed: 'port',
  noData: 'warning',
  unsteady: 'warning',
  noEta: 'muted',
} as const;

type Props = { gate: PlanGate; place: LatLon };

export function GateDetails({ gate, place }: Props): ReactNode {
  const wording = useWording();
  return (
    <View testID="plan-gate" style={styles.details}>
      <View style={styles.line}>
        <Text variant="captionStrong" color={COLORS[gate.state]} style={styles.fill}>
          {gateText(gate, wording)}
        </Text>
        {gate.tide && (
          <Text variant="caption" color="muted" style={styles.turns}>
            {turnTexts(gate.tide, gate.arrivalMs, wording).join('\n')}
          </Text>
        )}
      </View>
      {gate.tide && (
        <>
          <SmallCurve tide={gate.tide} atMs={gate.arrivalMs} height={CURVE_HEIGHT} />
          <Text variant="caption" color="muted">
            {joined(gate.tide.name, stationText(gate.tide, place, wording))}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.md },
  line: { flexDirection: 'row', gap: space.sm },
  fill: { flex: 1 },
  turns: { textAlign: 'right' },
});
