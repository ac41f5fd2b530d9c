import type { ReactNode } from 'react';

import { useWording } from '../../hooks/useWording';
import { Button } from '../Button';
import { Text } from '../Text';
import { Sheet } from './Sheet';

type Props = {
  title: string;
  text: string;
  /** Names the action, never just "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => void;
  /** Called whichever way the question is answered. */
  onClose: () => void;
  children?: ReactNode;
};

export function ConfirmSheet({
  title,
  text,
  confirmLabel,
  cancelLabel,
  destructive,
  onConfirm,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useWording();

  function confirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            onPress={confirm}
          />
          <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onClose} />
        </>
      }
    >
      <Text color="muted">{text}</Text>
      {children}
    </Sheet>
  );
}
