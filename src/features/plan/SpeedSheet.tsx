import type { ReactNode } from 'react';
import { z } from 'zod';

import { plannedSpeedSchema, type Route } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { FormSheet, QuantityField, useSchemaForm } from '../../ui';

const schema = z.object({ plannedSpeedKn: plannedSpeedSchema });

type Props = { route: Route; speedKn: number; onClose: () => void };

export function SpeedSheet({ route, speedKn, onClose }: Props): ReactNode {
  const { t } = useWording();
  const { routes } = useServices();
  const form = useSchemaForm(schema, { plannedSpeedKn: speedKn });
  return (
    <FormSheet
      title={t('plan.plannedSpeed')}
      form={form}
      onSave={(values) => routes.save({ ...route, ...values })}
      onClose={onClose}
    >
      <QuantityField
        control={form.control}
        name="plannedSpeedKn"
        measure="speed"
        label={t('plan.speed')}
        autoFocus
      />
    </FormSheet>
  );
}
