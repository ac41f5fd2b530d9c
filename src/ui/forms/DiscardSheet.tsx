import type { ReactNode } from 'react';

import { useWording } from '../../hooks/useWording';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

type Props = { onDiscard: () => void; onClose: () => void };

export function DiscardSheet({ onDiscard, onClose }: Props): ReactNode {
  const { t } = useWording();
  return (
    <ConfirmSheet
      title={t('common.discard.title')}
      text={t('common.discard.body')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.keep')}
      destructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
