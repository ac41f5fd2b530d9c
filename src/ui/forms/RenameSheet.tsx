import type { ReactNode } from 'react';
import { z } from 'zod';

import { nameSchema } from '../../../contract/records';
import { useWording } from '../../hooks/useWording';
import { FormSheet } from './FormSheet';
import { TextField } from './TextField';
import { useSchemaForm } from './useSchemaForm';

const schema = z.object({ name: nameSchema });

type Props = { title: string; name: string; onSave: (name: string) => void; onClose: () => void };

export function RenameSheet({ title, name, onSave, onClose }: Props): ReactNode {
  const { t } = useWording();
  const form = useSchemaForm(schema, { name });
  return (
    <FormSheet title={title} form={form} onSave={(values) => onSave(values.name)} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label={t('common.name')}
        autoFocus
        selectTextOnFocus
      />
    </FormSheet>
  );
}
