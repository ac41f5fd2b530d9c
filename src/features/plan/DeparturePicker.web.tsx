import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { useLatePart } from '../../hooks/useLatePart';
import { useWording } from '../../hooks/useWording';
import { createLatePart } from '../../lib/latePart';
import { LoadFailure, TimeOfDayField } from '../../ui';
import type { DepartureValues } from './departureForm';

const calendar = createLatePart(() => import('./Calendar'));

type Props = { control: Control<DepartureValues> };

/** A browser's own picker follows neither the app's language, nor its clock, nor its night colours. */
export function DeparturePicker({ control }: Props): ReactNode {
  const { t } = useWording();
  const { field } = useController({ control, name: 'dayMs' });
  const loaded = useLatePart(calendar).value;
  return (
    <>
      <TimeOfDayField control={control} name="time" label={t('plan.departure.time')} />
      {loaded && <loaded.Calendar dayMs={field.value} onPick={field.onChange} />}
      <LoadFailure part={calendar} text={t('common.notLoaded.calendar')} />
    </>
  );
}
