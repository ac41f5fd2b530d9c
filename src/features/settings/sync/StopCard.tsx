import { useState, type ReactNode } from 'react';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { Card, ConfirmSheet, Row, useToast } from '../../../ui';
import { useSyncTask } from './useSyncTask';

type Ending = 'stopHere' | 'eraseServerCopy';

export function StopCard(): ReactNode {
  const { t } = useWording();
  const { sync } = useServices();
  const toast = useToast();
  const { busy, run, note } = useSyncTask();
  const [asking, setAsking] = useState<Ending | null>(null);

  async function end(ending: Ending): Promise<void> {
    if (await run(sync[ending])) toast({ text: t(`sync.${ending}.done`) });
  }

  return (
    <>
      {note}
      <Card list>
        <Row
          icon="cloud-off-outline"
          title={t('sync.stopHere.action')}
          disabled={busy}
          onPress={() => setAsking('stopHere')}
        />
        <Row
          icon="trash-can-outline"
          color="port"
          title={t('sync.eraseServerCopy.action')}
          disabled={busy}
          onPress={() => setAsking('eraseServerCopy')}
        />
      </Card>
      {asking && (
        <ConfirmSheet
          title={t(`sync.${asking}.question`)}
          text={t(`sync.${asking}.text`)}
          confirmLabel={t(`sync.${asking}.confirm`)}
          destructive={asking === 'eraseServerCopy'}
          onConfirm={() => end(asking)}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}
