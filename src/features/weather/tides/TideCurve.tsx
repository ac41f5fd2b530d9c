import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import type { LatLon } from '../../../../contract/records';
import type { TideCache } from '../../../../contract/tides';
import { useWording } from '../../../hooks/useWording';
import { joined } from '../../../i18n/joined';
import { clamp, MINUTE_MS } from '../../../lib/measures';
import { levelAt, spanOf, type Span } from '../../../lib/tide/prediction';
import { space, touch } from '../../../theme';
import { Button, Figure, steppedByKeys } from '../../../ui';
import { AXIS_WIDTH, plotHeight, TidePlot, type Lane } from './TidePlot';

const STEP_MS = 10 * MINUTE_MS;
const READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type Props = { tide: TideCache; place: LatLon; span: Span; lanes: Lane[]; nowMs: number };

/** The curve, and the height at the moment that a finger or the arrow keys pick on it. */
export function TideCurve(props: Props): ReactNode {
  const { tide, span, lanes, nowMs } = props;
  const { t, format } = useWording();
  const [width, setWidth] = useState(0);
  const [pickedMs, setPickedMs] = useState<number | null>(null);
  const lastMs = Math.min(span.toMs, spanOf(tide).toMs);
  const cursorMs = clamp(pickedMs ?? nowMs, span.fromMs, lastMs);
  const height = format.height(levelAt(tide, cursorMs)?.heightM ?? null);
  const when = joined(
    cursorMs === nowMs ? t('tides.now') : format.date(cursorMs),
    format.time(cursorMs),
  );

  const pick = (atMs: number): void => setPickedMs(Math.round(atMs / STEP_MS) * STEP_MS);
  const step = (steps: number): void => pick(cursorMs + steps * STEP_MS);
  const minutesTo = (atMs: number): number => Math.round((atMs - span.fromMs) / MINUTE_MS);

  function followFinger({ nativeEvent }: GestureResponderEvent): void {
    const share = (nativeEvent.locationX - AXIS_WIDTH) / (width - AXIS_WIDTH);
    pick(span.fromMs + share * (span.toMs - span.fromMs));
  }

  return (
    <>
      <View style={styles.reading}>
        <Figure
          label={when}
          value={height.value}
          unit={height.unit}
          size="lg"
          style={styles.figure}
          testID="tide-height"
        />
        {cursorMs !== nowMs && span.fromMs <= nowMs && (
          <Button variant="secondary" label={t('tides.now')} onPress={() => setPickedMs(null)} />
        )}
      </View>
      <View
        {...steppedByKeys(step)}
        accessible
        role="slider"
        aria-label={t('tides.curve')}
        aria-valuemin={0}
        aria-valuemax={minutesTo(lastMs)}
        aria-valuenow={minutesTo(cursorMs)}
        aria-valuetext={joined(when, height.spoken)}
        accessibilityActions={READER_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          step(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onStartShouldSetResponder={() => true}
        onResponderGrant={followFinger}
        onResponderMove={followFinger}
        // The finger was only scrolling the page.
        onResponderTerminate={() => setPickedMs(null)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.frame, { height: plotHeight(lanes.length) }]}
        testID="tide-curve"
      >
        {width > AXIS_WIDTH && <TidePlot {...props} width={width} cursorMs={cursorMs} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  reading: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: touch.hurried },
  figure: { flex: 1 },
  frame: { cursor: 'pointer', userSelect: 'none' },
});
