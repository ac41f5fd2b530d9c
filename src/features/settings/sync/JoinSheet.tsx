import { useEffect, useRef, useState, type ReactNode } from 'react';
import { z } from 'zod';

import { syncKeySchema } from '../../../../contract/sync';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import type { PlainKey } from '../../../i18n/keys';
import type { SyncProblem } from '../../../services/sync/types';
import { FormSheet, Note, TextField, useSchemaForm, useToast } from '../../../ui';
import { problemText } from './syncWords';

const schema = z.object({ key: z.string().trim().min(1) });

const KEY_ERRORS: Partial<Record<SyncProblem, PlainKey>> = {
  notAKey: 'sync.problems.notAKey',
  unknownKey: 'sync.join.unknown',
};

/** Messaging apps copy a whole message, with the words around the key. */
function keyWithin(text: string): string {
  return text.split(/\s/).find((word) => syncKeySchema.safeParse(word).success) ?? text;
}

type Props = { onClose: () => void };

export function JoinSheet({ onClose }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { sync } = useServices();
  const toast = useToast();
  const form = useSchemaForm(schema, { key: '' });
  const [trouble, setTrouble] = useState<SyncProblem | null>(null);
  const attempt = useRef<AbortController | null>(null);
  // A key that was discarded must not be joined when a slow server answers after all.
  useEffect(() => () => attempt.current?.abort(), []);

  async function join({ key }: z.infer<typeof schema>): Promise<boolean> {
    setTrouble(null);
    attempt.current = new AbortController();
    const problem = await sync.join(key, attempt.current.signal);
    if (problem === 'cancelled') return false;
    const message = problem && KEY_ERRORS[problem];
    if (message) form.setError('key', { type: 'custom', message });
    else setTrouble(problem);
    return problem === null;
  }

  return (
    <FormSheet
      title={t('sync.join.title')}
      form={form}
      saveLabel={t(form.formState.isSubmitting ? 'sync.busy' : 'sync.join.confirm')}
      attempt={join}
      onSave={() => toast({ text: t('sync.join.done') })}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="key"
        label={t('sync.key.title')}
        hint={t('sync.join.hint')}
        clean={keyWithin}
        autoCapitalize="characters"
        autoFocus
      />
      {trouble && <Note tone="error" text={problemText(trouble, wording)} />}
      <Note text={t('sync.join.merges')} />
    </FormSheet>
  );
}
