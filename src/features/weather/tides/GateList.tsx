import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWording } from '../../../hooks/useWording';
import { joined } from '../../../i18n/joined';
import { gateStateAt, gateWindows, NEAR_GATE_NM } from '../../../lib/tide/gates';
import { overlap, spanOf } from '../../../lib/tide/prediction';
import { backendText } from '../../../presenters/backendText';
import { lackText, ruleText } from '../../../presenters/tideText';
import { unsteadyText } from '../../../presenters/unsteadyText';
import { figureStyles, space } from '../../../theme';
import { Card, Note, Text } from '../../../ui';
import type { GateView } from './useGates';
import type { ShownDays } from './useShownDays';

function GateRow({ point, tide, problem, days }: GateView & Pick<Props, 'days'>): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { span, nowMs } = days;
  const state = tide && gateStateAt(point.gate, tide, nowMs);
  const windows = (tide ? gateWindows(point.gate, tide) : []).filter(
    (open) => open.toMs >= nowMs && overlap(open, span),
  );
  const endMs = tide ? spanOf(tide).toMs : Infinity;
  const unsteady = unsteadyText(point.gate.reference, tide, wording);

  return (
    <View style={styles.gate} testID="tide-gate">
      <View style={styles.line}>
        <Text variant="strong" style={styles.fill}>
          {point.name}
        </Text>
        {state && (
          <Text variant="captionStrong" color={state === 'open' ? 'starboard' : 'port'}>
            {t(`tides.gates.${state}`)}
          </Text>
        )}
      </View>
      <Text variant="caption" color="muted">
        {joined(ruleText(point.gate, wording), tide && tide.name)}
      </Text>
      {windows.map(({ fromMs, toMs }) => (
        <View key={fromMs} accessible style={styles.line}>
          <Text style={styles.fill}>{format.date(fromMs)}</Text>
          <Text style={figureStyles.xs}>{[fromMs, toMs].map(format.time).join('–')}</Text>
        </View>
      ))}
      {endMs < span.toMs && (
        <Text variant="caption" color="warning">
          {t('tides.storedUntil', { date: format.date(endMs), time: format.time(endMs) })}
        </Text>
      )}
      {unsteady && (
        <Text variant="captionStrong" color="warning">
          {unsteady}
        </Text>
      )}
      {!tide && (
        <Text variant="captionStrong" color="warning">
          {problem && problem !== 'unreachable'
            ? backendText(problem, wording)
            : lackText(problem, wording)}
        </Text>
      )}
    </View>
  );
}

type Props = { gates: GateView[]; days: ShownDays };

export function GateList({ gates, days }: Props): ReactNode {
  const { t, format } = useWording();
  if (gates.length === 0) {
    return (
      <Note
        text={t('tides.gates.none', { distance: format.exact(NEAR_GATE_NM, 'distance').text })}
      />
    );
  }
  return (
    <Card list title={t('tides.gates.title')}>
      {gates.map((gate) => (
        <GateRow key={gate.point.id} {...gate} days={days} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  gate: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
});
