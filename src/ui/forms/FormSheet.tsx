import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { useWording } from '../../hooks/useWording';
import { Button } from '../Button';
import { Sheet } from '../sheets/Sheet';
import { DiscardSheet } from './DiscardSheet';
import { SubmitForm } from './Input';
import { useSheetGuard } from './useSheetGuard';

type Props<Values extends FieldValues> = {
  title: string;
  form: UseFormReturn<Values>;
  /** Gets valid values only. The sheet closes afterwards. */
  onSave: (values: Values) => void;
  /** Comes before `onSave`, for what a server may refuse. False keeps the sheet open. */
  attempt?: (values: Values) => Promise<boolean>;
  onClose: () => void;
  saveLabel?: string;
  /** Something other than a field stands in the way, and the sheet says what. */
  blocked?: boolean;
  children: ReactNode;
};

/** A sheet of fields with its save button. It asks before typed text is lost. */
export function FormSheet<Values extends FieldValues>({
  title,
  form,
  onSave,
  attempt,
  onClose,
  saveLabel,
  blocked,
  children,
}: Props<Values>): ReactNode {
  const { t } = useWording();
  const state = useFormState({ control: form.control });
  const { isDirty } = state;
  const [asking, setAsking] = useState(false);
  // Reading it subscribes to it, and a sheet that closes at once need not render first.
  const attempting = attempt && state.isSubmitting;
  const release = useSheetGuard(isDirty, () => setAsking(true));

  const submit = form.handleSubmit(async (values) => {
    if (blocked || (attempt && !(await attempt(values)))) return;
    release();
    onSave(values);
    onClose();
  });

  return (
    <>
      <Sheet
        title={title}
        onClose={isDirty ? () => setAsking(true) : onClose}
        footer={
          <Button
            label={saveLabel ?? t('common.save')}
            disabled={blocked || attempting}
            onPress={submit}
          />
        }
      >
        <SubmitForm value={attempting ? undefined : submit}>{children}</SubmitForm>
      </Sheet>
      {asking && <DiscardSheet onDiscard={onClose} onClose={() => setAsking(false)} />}
    </>
  );
}
