import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useWording } from '../../hooks/useWording';
import { DAY_MS } from '../../lib/measures';
import { movedTo } from '../../lib/timeOfDay';
import { radius, space, useTheme } from '../../theme';
import { IconButton, Text } from '../../ui';
import { daysOf, type EntryTimes, type EntryValues } from './entryForm';

type Props = { control: Control<EntryValues>; times: EntryTimes };

/** An entry's date. It follows the typed time until it is stepped, up to a day beyond the trip. */
export function DayField({ control, times }: Props): ReactNode {
  const { t, format } = useWording();
  const { colors } = useTheme();
  const { field } = useController({ control, name: 'days', rules: { deps: 'time' } });
  const days = daysOf({ time: useWatch({ control, name: 'time' }), days: field.value }, times);
  const startMs = movedTo(times.oldMs, '00:00', days);
  const label = t('plan.departure.date');
  return (
    <View role="group" aria-label={label} style={styles.field}>
      <Text aria-hidden variant="captionStrong" color="muted">
        {label}
      </Text>
      <View style={[styles.box, { backgroundColor: colors.surface, borderColor: colors.muted }]}>
        <IconButton
          immediate
          icon="chevron-left"
          label={t('logbook.entry.dayBefore')}
          disabled={startMs + DAY_MS <= times.trip.fromMs}
          onPress={() => field.onChange(days - 1)}
        />
        <Text testID="entry-date" aria-live="polite" style={styles.date}>
          {format.date(movedTo(times.oldMs, '12:00', days))}
        </Text>
        <IconButton
          immediate
          icon="chevron-right"
          label={t('logbook.entry.dayAfter')}
          disabled={startMs > times.trip.toMs}
          onPress={() => field.onChange(days + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, gap: space.xs },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius.sm },
  date: { flex: 1, textAlign: 'center' },
});
