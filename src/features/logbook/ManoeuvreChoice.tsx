import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { MANOEUVRES } from '../../../contract/records';
import { useWording } from '../../hooks/useWording';
import { RadioList } from '../../ui';
import type { EntryValues } from './entryForm';
import { ENTRY_ICONS } from './entryIcons';

/** Corrects which manoeuvre it was. */
export function ManoeuvreChoice({ control }: { control: Control<EntryValues> }): ReactNode {
  const { t } = useWording();
  const { value: event, onChange } = useController({ control, name: 'event' }).field;
  if (event.type !== 'manoeuvre') return null;
  return (
    <RadioList
      label={t('logbook.entry.manoeuvre')}
      options={MANOEUVRES.map((value) => ({
        value,
        label: t(`logbook.manoeuvre.${value}`),
        icon: ENTRY_ICONS[value],
      }))}
      value={event.manoeuvre}
      onChange={(manoeuvre) => onChange({ ...event, manoeuvre })}
    />
  );
}
