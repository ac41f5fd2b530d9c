import { useState, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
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
  // In a browser `selectTextOnFocus` waits for a timer, which quick typing overtakes.
  const [selection, setSelection] = useState<TextInputProps['selection']>({
    start: 0,
    end: name.length,
  });
  return (
    <FormSheet title={title} form={form} onSave={(values) => onSave(values.name)} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label={t('common.name')}
        autoFocus
        selection={selection}
        onSelectionChange={() => setSelection(undefined)}
      />
    </FormSheet>
  );
}
