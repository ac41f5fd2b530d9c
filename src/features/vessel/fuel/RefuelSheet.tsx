import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { Tank } from '../../../../contract/records';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import type { Refuel } from '../../../lib/fuel/tank';
import { FormSheet, QuantityField, SwitchField, useSchemaForm, useToast } from '../../../ui';
import { RefuelPreview } from './RefuelPreview';

const LEAST_REFUEL_L = 0.1;

type Props = { tank: Tank; tankL: number; onClose: () => void };

export function RefuelSheet({ tank, tankL, onClose }: Props): ReactNode {
  const { t, format } = useWording();
  const { fuel } = useServices();
  const toast = useToast();
  const litresSchema = z.number().min(LEAST_REFUEL_L).max(tankL);
  const form = useSchemaForm(z.object({ litres: litresSchema, toFull: z.boolean() }), {
    litres: undefined,
    toFull: true,
  });
  const [litres, toFull] = useWatch({ control: form.control, name: ['litres', 'toFull'] });

  function save(taken: Refuel): void {
    fuel.refuel(taken);
    toast({
      text: t('vessel.refuel.recorded', { volume: format.exact(taken.litres, 'volume').text }),
    });
  }

  return (
    <FormSheet
      title={t('vessel.refuel.title')}
      form={form}
      saveLabel={t('vessel.refuel.save')}
      onSave={save}
      onClose={onClose}
    >
      <QuantityField
        control={form.control}
        name="litres"
        label={t('vessel.refuel.amount')}
        measure="volume"
        autoFocus
      />
      <SwitchField control={form.control} name="toFull" label={t('vessel.refuel.toFull')} />
      <RefuelPreview
        tank={tank}
        tankL={tankL}
        litres={litresSchema.safeParse(litres).data ?? null}
        toFull={toFull}
      />
    </FormSheet>
  );
}
