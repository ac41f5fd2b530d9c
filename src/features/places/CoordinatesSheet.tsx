import type { ReactNode } from 'react';
import { z } from 'zod';

import { latLonSchema, type LatLon } from '../../../contract/records';
import { useWording } from '../../hooks/useWording';
import { FormSheet, PositionField, useSchemaForm } from '../../ui';

const schema = z.object({ position: latLonSchema });

type Props = { onEnter: (position: LatLon) => void; onClose: () => void };

export function CoordinatesSheet({ onEnter, onClose }: Props): ReactNode {
  const { t } = useWording();
  const form = useSchemaForm(schema, {});
  return (
    <FormSheet
      title={t('marks.coordinates')}
      form={form}
      saveLabel={t('common.next')}
      onSave={({ position }) => onEnter(position)}
      onClose={onClose}
    >
      <PositionField
        control={form.control}
        name="position"
        label={t('common.position')}
        autoFocus
      />
    </FormSheet>
  );
}
