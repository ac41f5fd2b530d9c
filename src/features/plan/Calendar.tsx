import type { ReactNode } from 'react';
import { DayPicker } from 'react-day-picker';
import { de } from 'react-day-picker/locale/de';
import { enGB } from 'react-day-picker/locale/en-GB';
import { es } from 'react-day-picker/locale/es';
import { fr } from 'react-day-picker/locale/fr';
import { pt } from 'react-day-picker/locale/pt';

import { useNow } from '../../hooks/useNow';
import { useWording } from '../../hooks/useWording';
import { MINUTE_MS } from '../../lib/measures';
import { CalendarStyle } from './CalendarStyle';

const LOCALES = { en: enGB, de, es, pt, fr };

type Props = { dayMs: number; onPick: (dayMs: number) => void };

/** A month from which to pick a day, in a browser. */
export function Calendar({ dayMs, onPick }: Props): ReactNode {
  const { language } = useWording();
  const today = new Date(useNow(MINUTE_MS));
  const day = new Date(dayMs);
  return (
    <>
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
        onSelect={(picked) => onPick(picked.getTime())}
      />
    </>
  );
}
