import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useServer } from '../../../hooks/useServer';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import type { PlainKey } from '../../../i18n/keys';
import type { BackendProblem } from '../../../lib/backend';
import { mayCall, readServerAddress } from '../../../lib/serverAddress';
import { checkText } from '../../../presenters/backendText';
import { FormSheet, Note, TextField, useSchemaForm, useToast } from '../../../ui';

const schema = z.object({ typed: z.string().trim().min(1).max(2000) });

type Props = { onClose: () => void };

export function AddressSheet({ onClose }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { server } = useServices();
  const toast = useToast();
  const form = useSchemaForm(schema, { typed: useServer().address });
  const shown = readServerAddress(useWatch({ control: form.control, name: 'typed' }));
  const [failed, setFailed] = useState<{ address: string; problem: BackendProblem } | null>(null);
  const isOpen = useRef(false);
  // An address that was discarded must not be taken when a slow server answers after all.
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  function refuse(message: PlainKey): false {
    form.setError('typed', { type: 'custom', message });
    return false;
  }

  async function check({ typed }: z.infer<typeof schema>): Promise<boolean> {
    setFailed(null);
    const address = readServerAddress(typed);
    const { plainHttp } = server;
    if (!address) return refuse('backend.address.invalid');
    if (plainHttp !== 'any' && !mayCall(address, plainHttp)) {
      return refuse(`backend.address.plainHttp.${plainHttp}`);
    }
    const found = await server.find(address);
    if (!isOpen.current || form.getValues('typed').trim() !== typed) return false;
    if (found.ok) server.choose(found.value);
    else setFailed({ address, problem: found.problem });
    return found.ok;
  }

  function saveUnchecked(address: string): void {
    server.choose(address);
    onClose();
    toast({ text: t('backend.address.changed') });
  }

  return (
    <FormSheet
      title={t('backend.address.title')}
      form={form}
      saveLabel={t(form.formState.isSubmitting ? 'sync.busy' : 'backend.address.check')}
      attempt={check}
      onSave={() => toast({ text: t('backend.address.found') })}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="typed"
        label={t('backend.address.field')}
        hint={t('backend.address.hint', { example: 'alidade.example.org' })}
        inputMode="url"
        autoCapitalize="none"
        autoFocus
      />
      {failed?.address === shown && (
        <Note
          tone="error"
          text={checkText(failed.problem, failed.address, wording)}
          action={{
            label: t('backend.address.saveAnyway'),
            onPress: () => saveUnchecked(failed.address),
          }}
        />
      )}
    </FormSheet>
  );
}
