import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import { noteSchema } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { FormSheet, TextField, useSchemaForm } from '../../ui';

const schema = z.object({ text: noteSchema.trim().min(1) });

type Props = { onClose: () => void };

export function NoteSheet({ onClose }: Props): ReactNode {
  const { t } = useWording();
  const { logbook } = useServices();
  const [tapped] = useState(logbook.stamp);
  const form = useSchemaForm(schema, { text: '' });
  return (
    <FormSheet
      title={t('logbook.custom')}
      form={form}
      onSave={({ text }) => logbook.add({ type: 'custom' }, text, tapped)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="text"
        label={t('logbook.entry.what')}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
