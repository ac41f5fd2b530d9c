import type { ReactNode } from 'react';

import { latLonSchema, markSchema, type Mark } from '../../../../contract/records';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { FormSheet, PositionField, TextField, useSchemaForm } from '../../../ui';

const schema = markSchema.pick({ name: true, note: true }).extend({ position: latLonSchema });

type Props = { mark?: Mark; onClose: () => void };

/** Takes down a distress position heard by radio, or corrects the one given. */
export function HeardSheet({ mark, onClose }: Props): ReactNode {
  const { t } = useWording();
  const { distressPositions } = useServices();
  const form = useSchemaForm(
    schema,
    mark
      ? { name: mark.name, note: mark.note, position: { lat: mark.lat, lon: mark.lon } }
      : { name: null, note: '' },
  );
  const { control } = form;
  return (
    <FormSheet
      title={t(mark ? 'distress.correct' : 'distress.heard.title')}
      form={form}
      onSave={(heard) =>
        mark ? distressPositions.correct(mark, heard) : distressPositions.add(heard)
      }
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
