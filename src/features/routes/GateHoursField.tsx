import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import { MAX_GATE_HOURS } from '../../../contract/records';
import { useWording } from '../../hooks/useWording';
import { parseGateHours } from '../../i18n/parse/hours';
import { HOUR_MS } from '../../lib/measures';
import { signedHours } from '../../presenters/tideText';
import { IconButton, Input, useTypedText } from '../../ui';
import type { WaypointValues } from './waypointForm';

const EDGES = {
  opens: { name: 'gate.hoursBefore', sign: -1 },
  closes: { name: 'gate.hoursAfter', sign: 1 },
} as const;

type Props = { control: Control<WaypointValues>; edge: keyof typeof EDGES; onEdit: () => void };

/** One end of a gate's window in signed hours. A phone's keypad has no minus, so a button has. */
export function GateHoursField({ control, edge, onEdit }: Props): ReactNode {
  const { t, format } = useWording();
  const { name, sign } = EDGES[edge];
  const reference = useWatch({ control, name: 'gate.reference' });
  const { field, fieldState } = useController({
    control,
    name,
    rules: { deps: EDGES.closes.name },
  });
  const turn = t(`tides.short.${reference}`);
  const label = t(`tides.form.${edge}`, { turn });
  // Adding 0 keeps −0 out of the record.
  const turned = (hours: number): number => sign * hours + 0;
  const hours = typeof field.value === 'number' ? turned(field.value) : null;

  const typed = useTypedText<number>(
    field,
    (stored) => signedHours(turned(stored)),
    (text) => {
      const read = parseGateHours(text, [reference, turn]);
      return read === null ? text : turned(read);
    },
  );

  function change(text: string): void {
    typed.onChangeText(text);
    onEdit();
  }

  function hint(): string {
    if (hours === null) return t('tides.form.notHours');
    if (hours === 0) return t(`tides.long.${reference}`);
    const duration = format.duration(Math.abs(hours) * HOUR_MS).text;
    return t(`tides.form.${hours < 0 ? 'before' : 'after'}.${reference}`, { duration });
  }

  function error(): string {
    if (hours === null) return t('tides.form.notHours');
    return fieldState.error?.type === 'custom'
      ? t('tides.form.neverOpen')
      : t('tides.form.tooMany', { limit: MAX_GATE_HOURS });
  }

  return (
    <Input
      {...typed}
      onChangeText={change}
      label={label}
      inputMode="decimal"
      hint={hint()}
      error={fieldState.error && error()}
      trailing={
        <IconButton
          immediate
          icon="plus-minus-variant"
          label={t('tides.form.sign', { field: label })}
          disabled={!hours}
          onPress={() => hours && change(signedHours(-hours))}
        />
      }
    />
  );
}
