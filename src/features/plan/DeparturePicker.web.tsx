import type { ReactNode } from 'react';
import { DayPicker } from 'react-day-picker';
import { de } from 'react-day-picker/locale/de';
import { enGB } from 'react-day-picker/locale/en-GB';
import { es } from 'react-day-picker/locale/es';
import { fr } from 'react-day-picker/locale/fr';
import { pt } from 'react-day-picker/locale/pt';
import { useController, type Control } from 'react-hook-form';

import { useNow } from '../../hooks/useNow';
import { useWording } from '../../hooks/useWording';
import { MINUTE_MS } from '../../lib/measures';
import { TimeOfDayField } from '../../ui';
import { CalendarStyle } from './CalendarStyle';
import type { DepartureValues } from './departureForm';

const LOCALES = { en: enGB, de, es, pt, fr };

type Props = { control: Control<DepartureValues> };

/** A browser's own picker follows neither the app's language, nor its clock, nor its night colours. */
export function DeparturePicker({ control }: Props): ReactNode {
  const { t, language } = useWording();
  const { field } = useController({ control, name: 'dayMs' });
  const today = new Date(useNow(MINUTE_MS));
  const day = new Date(field.value);
  return (
    <>
      <TimeOfDayField control={control} name="time" label={t('plan.departure.time')} />
      <CalendarStyle />
      <DayPicker
        mode="single"
        required
        navLayout="around"
        fixedWeeks
        showOutsideDays
        locale={LOCALES[language]}
        today={today}
        defaultMonth={day}
        selected={day}
        disabled={{ before: today }}
        onSelect={(picked) => field.onChange(picked.getTime())}
      />
    </>
  );
}
