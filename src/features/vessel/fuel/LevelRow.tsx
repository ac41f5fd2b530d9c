import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import { tankSchema } from '../../../../contract/records';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { FormSheet, Note, QuantityField, Row, useSchemaForm } from '../../../ui';

type Props = { tankL: number };

function LevelSheet({ tankL, onClose }: Props & { onClose: () => void }): ReactNode {
  const { t, format } = useWording();
  const { fuel } = useServices();
  const form = useSchemaForm(z.object({ levelL: tankSchema.shape.levelL.max(tankL) }), {
    levelL: undefined,
  });
  return (
    <FormSheet
      title={t('vessel.level.title')}
      form={form}
      onSave={({ levelL }) => fuel.setLevel(levelL)}
      onClose={onClose}
    >
      <QuantityField
        control={form.control}
        name="levelL"
        label={t('vessel.level.now')}
        hint={t('vessel.level.holds', { capacity: format.volume(tankL).text })}
        measure="volume"
        autoFocus
      />
      <Note text={t('vessel.level.skipsCalibration')} />
    </FormSheet>
  );
}

export function LevelRow({ tankL }: Props): ReactNode {
  const { t } = useWording();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        icon="gauge"
        title={t('vessel.level.title')}
        subtitle={t('vessel.level.when')}
        onPress={() => setOpen(true)}
      />
      {open && <LevelSheet tankL={tankL} onClose={() => setOpen(false)} />}
    </>
  );
}
