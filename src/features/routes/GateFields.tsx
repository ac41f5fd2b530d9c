import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import type { LatLon } from '../../../contract/records';
import { TIDE_KINDS } from '../../../contract/tides';
import { useWording } from '../../hooks/useWording';
import { Columns, Note, Segmented } from '../../ui';
import { GateHoursField } from './GateHoursField';
import { StationChoice } from './StationChoice';
import type { WaypointValues } from './waypointForm';

type Props = { form: UseFormReturn<WaypointValues>; position: LatLon };

/** A gate's station, and the hours from its high or low water in which the gate is open. */
export function GateFields({ form, position }: Props): ReactNode {
  const { t } = useWording();
  const { control } = form;
  const { field: reference } = useController({ control, name: 'gate.reference' });
  const { field: gate } = useController({ control, name: 'gate' });

  function confirmHours(): void {
    const { reversed, ...confirmed } = form.getValues('gate');
    if (reversed) gate.onChange(confirmed);
  }

  return (
    <>
      {gate.value.reversed && (
        <Note
          tone="warning"
          text={t('tides.form.reversed')}
          action={{ label: t('tides.form.confirm'), onPress: confirmHours }}
        />
      )}
      <Segmented
        label={t('tides.form.reference')}
        options={TIDE_KINDS.map((value) => ({ value, label: t(`tides.long.${value}`) }))}
        value={reference.value}
        onChange={reference.onChange}
      />
      <Columns>
        <GateHoursField control={control} edge="opens" onEdit={confirmHours} />
        <GateHoursField control={control} edge="closes" onEdit={confirmHours} />
      </Columns>
      <StationChoice form={form} position={position} />
      <Note text={t('tides.form.advice')} />
    </>
  );
}
