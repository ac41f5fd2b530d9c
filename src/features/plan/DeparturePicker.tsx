import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';

import { useWording } from '../../hooks/useWording';
import { useTheme } from '../../theme';
import { Card, Row } from '../../ui';
import { departureOf, departureValues, type DepartureValues } from './departureForm';

/** iOS takes its clock from the region, and each of these counts 24 hours. */
const WHEEL_LOCALES = { en: 'en-GB', de: 'de-DE', es: 'es-ES', pt: 'pt-PT', fr: 'fr-FR' };

type Props = { control: Control<DepartureValues> };

export function DeparturePicker({ control }: Props): ReactNode {
  const { t, format, language } = useWording();
  const { palette, colors } = useTheme();
  const day = useController({ control, name: 'dayMs' }).field;
  const time = useController({ control, name: 'time' }).field;
  const utcMs = departureOf({ dayMs: day.value, time: time.value });

  function onValueChange(_: unknown, picked: Date): void {
    const values = departureValues(picked.getTime());
    day.onChange(values.dayMs);
    time.onChange(values.time);
  }
  const picker = { value: new Date(utcMs), onValueChange };

  if (Platform.OS === 'ios') {
    // Only the wheels take a text colour, which the night palette needs.
    return (
      <DateTimePicker
        {...picker}
        mode="datetime"
        display="spinner"
        locale={WHEEL_LOCALES[language]}
        themeVariant={palette === 'day' ? 'light' : 'dark'}
        textColor={colors.text}
        style={styles.wheels}
      />
    );
  }

  const open = (mode: 'date' | 'time'): void =>
    DateTimePickerAndroid.open({ ...picker, mode, is24Hour: true });
  return (
    <Card list>
      <Row
        icon="calendar"
        title={t('plan.departure.date')}
        subtitle={format.date(utcMs)}
        onPress={() => open('date')}
      />
      <Row
        icon="clock-outline"
        title={t('plan.departure.time')}
        subtitle={format.time(utcMs)}
        onPress={() => open('time')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
