import type { ReactNode } from 'react';

import { useEnterAddress, useServer } from '../../../hooks/useServer';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { Button, Card, Columns, Icon, Note, Text } from '../../../ui';
import { useSyncTask } from './useSyncTask';

type Props = { onJoin: () => void };

export function StartCard({ onJoin }: Props): ReactNode {
  const { t } = useWording();
  const { sync } = useServices();
  const { hasServer } = useServer();
  const enterAddress = useEnterAddress();
  const { busy, run, note } = useSyncTask();
  return (
    <Card>
      <Icon name="devices" size="lg" color="accent" />
      <Text role="heading" aria-level={2} variant="heading">
        {t('sync.start.title')}
      </Text>
      {hasServer ? (
        <>
          <Text color="muted">{t('sync.start.text')}</Text>
          <Columns minWidth={220}>
            <Button
              icon="key-plus"
              label={t('sync.start.create')}
              disabled={busy}
              onPress={() => run(sync.createKey)}
            />
            <Button
              icon="form-textbox"
              variant="secondary"
              label={t('sync.join.title')}
              disabled={busy}
              onPress={onJoin}
            />
          </Columns>
          {note}
        </>
      ) : (
        <Note tone="warning" text={t('sync.problems.noServer')} action={enterAddress} />
      )}
    </Card>
  );
}
