import type { ReactNode } from 'react';

import { useWording } from '../../../hooks/useWording';
import { Button, Gauge, Sheet } from '../../../ui';

type Props = { title: string; done: number; onCancel: () => void };

export function ProgressSheet({ title, done, onCancel }: Props): ReactNode {
  const { t } = useWording();
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
    >
      <Gauge thick fraction={done} label={title} />
    </Sheet>
  );
}
