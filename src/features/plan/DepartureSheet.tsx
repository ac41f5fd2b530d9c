import type { ReactNode } from 'react';

import type { Route } from '../../../contract/records';
import { useWording } from '../../hooks/useWording';
import { Button, FormSheet, useSchemaForm } from '../../ui';
import { departureOf, departureSchema, departureValues } from './departureForm';
import { DeparturePicker } from './DeparturePicker';
import { useSetDeparture } from './useSetDeparture';

type Props = { route: Route; departureMs: number; onClose: () => void };

export function DepartureSheet({ route, departureMs, onClose }: Props): ReactNode {
  const { t } = useWording();
  const setDeparture = useSetDeparture(route);
  const form = useSchemaForm(departureSchema, departureValues(departureMs));

  function leaveNow(): void {
    setDeparture(null);
    onClose();
  }

  return (
    <FormSheet
      title={t('plan.departure.title')}
      form={form}
      onSave={(values) => setDeparture(departureOf(values))}
      onClose={onClose}
    >
      <DeparturePicker control={form.control} />
      {route.departureAt && (
        <Button
          variant="secondary"
          icon="clock-outline"
          label={t('plan.departure.now')}
          onPress={leaveNow}
        />
      )}
    </FormSheet>
  );
}
