import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEnterAddress } from '../../../hooks/useServer';
import { useWording } from '../../../hooks/useWording';
import type { GridHead } from '../../../lib/wind/grid';
import type { Moment } from '../../../lib/wind/outlook';
import { sourceText } from '../../../presenters/windText';
import { space, useTheme } from '../../../theme';
import { IconButton, SliderTrack, Text } from '../../../ui';
import { useWindLayer } from '../../chart/useWindLayer';
import type { lackOf } from './useWindGrids';

type Props = {
  moments: Moment[];
  index: number;
  /** Those that the barbs in view come from, the best first. */
  sources: GridHead[];
  nowMs: number;
  /** What to say if there are no moments. */
  lack: ReturnType<typeof lackOf>;
  onPick: (index: number) => void;
};

/** Says for when and from where the chart's barbs are, and moves them through time. */
export function WindBar({ moments, index, sources, nowMs, lack, onPick }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const setLayer = useWindLayer();
  const enterAddress = useEnterAddress();
  const moment = moments.at(index);
  const ground = {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    paddingLeft: insets.left + space.md,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  };

  function titleOf({ utcMs }: Moment): string {
    if (utcMs === nowMs) return t('wind.chart.now');
    const when = { date: format.date(utcMs), time: format.time(utcMs) };
    return t(utcMs < nowMs ? 'wind.chart.past' : 'wind.chart.later', when);
  }
  const title = moment ? titleOf(moment) : t(`wind.lack.${lack}`);

  return (
    <View testID="wind-bar" style={[styles.bar, ground]}>
      <View style={styles.body}>
        <View style={moments.length > 1 ? styles.overTrack : styles.alone}>
          <Text variant="captionStrong" color={moment && moment.utcMs < nowMs ? 'warning' : 'text'}>
            {title}
          </Text>
          {[...new Set(sources.map((head) => sourceText(head, nowMs, wording)))].map((source) => (
            <Text key={source} variant="small" color="muted">
              {source}
            </Text>
          ))}
        </View>
        {moments.length > 1 && (
          <SliderTrack
            label={t('wind.chart.time')}
            value={index}
            valueText={title}
            min={0}
            max={moments.length - 1}
            step={1}
            onChange={onPick}
          />
        )}
      </View>
      {!moment && lack === 'noServer' && <IconButton icon="cog-outline" {...enterAddress} />}
      <IconButton icon="close" label={t('wind.chart.hide')} onPress={() => setLayer(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
  },
  body: { flex: 1 },
  // The track's touch area reaches up over the words, which keeps the bar low on a small chart.
  overTrack: { paddingTop: space.xs, marginBottom: -space.md },
  alone: { paddingVertical: space.sm },
});
