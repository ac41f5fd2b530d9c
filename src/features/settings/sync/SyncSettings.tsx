import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { Card, Text } from '../../../ui';
import { JoinSheet } from './JoinSheet';
import { KeyCard } from './KeyCard';
import { StartCard } from './StartCard';
import { StatusCard } from './StatusCard';
import { StopCard } from './StopCard';

export function SyncSettings(): ReactNode {
  const { t } = useWording();
  const { key, status } = useStore(useServices().sync.state);
  const [joining, setJoining] = useState(false);
  return (
    <>
      {status.phase === 'off' ? <StartCard onJoin={() => setJoining(true)} /> : <StatusCard />}
      {key !== null && <KeyCard syncKey={key} />}
      <Card title={t('sync.privacy.title')}>
        <Text>{t('sync.privacy.sent')}</Text>
        <Text>{t('sync.privacy.readable')}</Text>
        <Text color="muted">{t('sync.privacy.kept')}</Text>
      </Card>
      {key !== null && <StopCard />}
      {joining && <JoinSheet onClose={() => setJoining(false)} />}
    </>
  );
}
