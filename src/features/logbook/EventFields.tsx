import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { MANOEUVRES, type Manoeuvre } from '../../../contract/records';
import { useWording } from '../../hooks/useWording';
import { RadioList, TextField } from '../../ui';
import type { EntryValues } from './entryForm';
import { ENTRY_ICONS } from './entryIcons';

/** The engine's entries record its switch, which a correction cannot turn back. */
const BY_HAND: Manoeuvre[] = MANOEUVRES.filter(
  (each) => each !== 'engineOn' && each !== 'engineOff',
);

type Props = { control: Control<EntryValues> };

/** Corrects who took the watch, or which manoeuvre it was. */
export function EventFields({ control }: Props): ReactNode {
  const { t } = useWording();
  const { value: event, onChange } = useController({ control, name: 'event' }).field;
  if (event.type === 'watchChange') {
    return event.names.map((_, place) => (
      <TextField
        key={place}
        control={control}
        name={`event.names.${place}`}
        label={t('common.name')}
      />
    ));
  }
  if (event.type !== 'manoeuvre' || !BY_HAND.includes(event.manoeuvre)) return null;
  return (
    <RadioList
      label={t('logbook.entry.manoeuvre')}
      options={BY_HAND.map((value) => ({
        value,
        label: t(`logbook.manoeuvre.${value}`),
        icon: ENTRY_ICONS[value],
      }))}
      value={event.manoeuvre}
      onChange={(manoeuvre) => onChange({ ...event, manoeuvre })}
    />
  );
}
