import type { ReactNode } from 'react';

import { latLonSchema, markSchema } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { FormSheet, PositionField, TextField, useSchemaForm } from '../../ui';

const schema = markSchema.pick({ name: true, note: true }).extend({ position: latLonSchema });

type Props = { onClose: () => void };

/** Takes down a distress position heard by radio. */
export function HeardSheet({ onClose }: Props): ReactNode {
  const { t } = useWording();
  const { distressPositions } = useServices();
  const form = useSchemaForm(schema, { name: null, note: '' });
  const { control } = form;
  return (
    <FormSheet
      title={t('distress.heard.title')}
      form={form}
      onSave={distressPositions.add}
      onClose={onClose}
    >
      <PositionField control={control} name="position" label={t('common.position')} autoFocus />
      <TextField
        control={control}
        name="name"
        label={t('distress.heard.name')}
        optional
        clean={(text) => text.trim()}
      />
      <TextField control={control} name="note" label={t('distress.heard.note')} />
    </FormSheet>
  );
}
