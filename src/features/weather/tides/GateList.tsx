import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServerRemedy } from '../../../hooks/useServer';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { joined } from '../../../i18n/joined';
import {
  doubtfulWindowAt,
  gateStateAt,
  gateTarget,
  gateWindows,
  NEAR_GATE_NM,
} from '../../../lib/tide/gates';
import { overlap, spanOf } from '../../../lib/tide/prediction';
import { backendText } from '../../../presenters/backendText';
import { timeNear } from '../../../presenters/gateText';
import { ruleText } from '../../../presenters/tideText';
import { unsteadyText } from '../../../presenters/unsteadyText';
import { figureStyles, space } from '../../../theme';
import { Card, Note, Text } from '../../../ui';
import type { GateView } from './useGates';
import type { ShownDays } from './useShownDays';

function GateRow({ point, tide, problem, days }: GateView & Pick<Props, 'days'>): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { tides } = useServices();
  const remedy = useServerRemedy(problem, () => tides.retry(gateTarget(point)));
  const { span, nowMs } = days;
  const state = tide && gateStateAt(point.gate, tide, nowMs);
  const stored = tide ? gateWindows(point.gate, tide) : [];
  const doubtful = state ? null : doubtfulWindowAt(stored, nowMs);
  const windows = stored.filter((open) => open.toMs >= nowMs && overlap(open, span));
  const endMs = tide ? spanOf(tide).toMs : Infinity;
  const inDoubt = doubtful !== null || windows.some(({ doubtMs }) => doubtMs);
  const unsteady = inDoubt && unsteadyText(point.gate.reference, tide, wording);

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
        {doubtful && (
          <Text variant="captionStrong" color="warning">
            {t('tides.gates.uncertainNow')}
          </Text>
        )}
      </View>
      <Text variant="caption" color="muted">
        {joined(ruleText(point.gate, wording), tide && tide.name)}
      </Text>
      {windows.map(({ fromMs, toMs, doubtMs }) => (
        <View key={fromMs} accessible style={styles.line}>
          <View style={styles.fill}>
            <Text>{format.dayAndMonth(fromMs)}</Text>
            {doubtMs > 0 && (
              <Text variant="captionStrong" color="warning">
                {t('tides.gates.uncertain')}
              </Text>
            )}
          </View>
          <Text color={doubtMs ? 'warning' : 'text'} style={[figureStyles.xs, styles.times]}>
            {`${format.time(fromMs)}–${timeNear(toMs, fromMs, wording)}`}
          </Text>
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
      {point.gate.reversed && (
        <Text variant="captionStrong" color="warning">
          {t('tides.gates.reversed')}
        </Text>
      )}
      {!tide && !problem && <Note text={t('tides.loading')} />}
      {!tide && problem && (
        <Note tone="warning" text={backendText(problem, wording)} action={remedy} />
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
  times: { flexShrink: 1, textAlign: 'right' },
});
