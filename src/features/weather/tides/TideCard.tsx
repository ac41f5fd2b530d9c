import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LatLon } from '../../../../contract/records';
import type { TideCache } from '../../../../contract/tides';
import { useWording } from '../../../hooks/useWording';
import { joined } from '../../../i18n/joined';
import { MINUTE_MS } from '../../../lib/measures';
import { gateWindows, knownSpan } from '../../../lib/tide/gates';
import { isNegligible, NEGLIGIBLE_RANGE_M, overlap, spanOf } from '../../../lib/tide/prediction';
import { offsetText, stationText } from '../../../presenters/tideText';
import { space } from '../../../theme';
import { Card, IconButton, Note, Text } from '../../../ui';
import { TideCurve } from './TideCurve';
import type { GateView } from './useGates';
import type { ShownDays } from './useShownDays';

/** Further gates are only listed. */
const MAX_LANES = 3;

type Props = { tide: TideCache; place: LatLon; gates: GateView[]; days: ShownDays };

export function TideCard({ tide, place, gates, days }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { span, nowMs } = days;
  const lanes = gates.flatMap(({ point, tide: own }) => {
    const known = own && !point.gate.reversed && overlap(knownSpan(point.gate, own), span);
    if (!known) return [];
    const windows = gateWindows(point.gate, own).flatMap((open) => {
      const shown = overlap(open, span);
      return shown ? { ...open, ...shown } : [];
    });
    return { name: point.name, known, windows };
  });
  const ageMs = nowMs - Date.parse(tide.fetchedAt);
  const endMs = spanOf(tide).toMs;

  return (
    <Card testID="tide-card">
      <View>
        <Text role="heading" aria-level={2} variant="heading">
          {t('tides.at', { station: tide.name })}
        </Text>
        <Text variant="caption" color="muted">
          {stationText(tide, place, wording)}
        </Text>
      </View>
      {isNegligible(tide) && (
        <Note
          text={t('tides.negligibleRange', { range: format.height(NEGLIGIBLE_RANGE_M).text })}
        />
      )}
      <TideCurve
        key={days.shift}
        tide={tide}
        place={place}
        span={span}
        lanes={lanes.slice(0, MAX_LANES)}
        nowMs={nowMs}
      />
      <View style={styles.stepper}>
        <IconButton
          immediate
          icon="chevron-left"
          label={t('tides.earlier')}
          disabled={days.shift === 0}
          onPress={() => days.step(-1)}
        />
        <Text variant="captionStrong" style={styles.dates}>
          {joined(
            `${format.date(span.fromMs)} – ${format.date(span.toMs)}`,
            offsetText(span, wording),
          )}
        </Text>
        <IconButton
          immediate
          icon="chevron-right"
          label={t('tides.later')}
          disabled={!days.hasLater}
          onPress={() => days.step(1)}
        />
      </View>
      <View style={styles.smallPrint}>
        <Text variant="captionStrong" testID="tide-age">
          {joined(
            ageMs < MINUTE_MS
              ? t('tides.fetchedNow')
              : t('tides.fetched', { age: format.age(ageMs) }),
            t('tides.storedUntil', { date: format.date(endMs), time: format.time(endMs) }),
          )}
        </Text>
        <Text variant="caption" color="muted">
          {t('tides.notOfficial')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  dates: { flex: 1, textAlign: 'center' },
  smallPrint: { gap: space.xs },
});
