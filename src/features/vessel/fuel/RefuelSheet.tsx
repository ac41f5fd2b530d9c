import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useStore } from 'zustand';

import type { FuelEntry } from '../../../../contract/records';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import type { Refuel } from '../../../lib/fuel/tank';
import { FormSheet, QuantityField, SwitchField, useSchemaForm, useToast } from '../../../ui';
import { OfferCards } from './OfferCards';
import { RefuelPreview } from './RefuelPreview';

const LEAST_REFUEL_L = 0.1;

/** With an entry, it corrects that refuel. */
type Props = { entry?: FuelEntry; tankL: number; onClose: () => void };

export function RefuelSheet({ entry, tankL, onClose }: Props): ReactNode {
  const { t, format } = useWording();
  const { fuel } = useServices();
  const toast = useToast();
  const tank = useStore(fuel.state, (now) => (entry ? fuel.tankBefore(entry.id) : now.tank));
  const recorded = entry?.event.kind === 'refuel' ? entry.event : undefined;
  const litresSchema = z.number().min(LEAST_REFUEL_L).max(tankL);
  const form = useSchemaForm(z.object({ litres: litresSchema, toFull: z.boolean() }), {
    litres: recorded?.litres,
    toFull: recorded?.toFull ?? true,
  });
  const [litres, toFull] = useWatch({ control: form.control, name: ['litres', 'toFull'] });

  function save(taken: Refuel): void {
    if (entry && recorded) {
      fuel.correct(entry, taken);
      return toast({
        text: t('vessel.refuels.corrected'),
        onUndo: () => fuel.correct(entry, recorded),
      });
    }
    const id = fuel.refuel(taken);
    toast({
      text: t('vessel.refuel.recorded', { volume: format.exact(taken.litres, 'volume').text }),
      onUndo: () => fuel.remove(id),
    });
  }

  return (
    <FormSheet
      title={t(entry ? 'vessel.refuels.correct' : 'vessel.refuel.title')}
      form={form}
      saveLabel={t(entry ? 'common.save' : 'vessel.refuel.save')}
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
      {tank && !entry && <OfferCards factor={tank.calibrationFactor} />}
      {tank && (
        <RefuelPreview
          tank={tank}
          tankL={tankL}
          litres={litresSchema.safeParse(litres).data ?? null}
          toFull={toFull}
        />
      )}
    </FormSheet>
  );
}
