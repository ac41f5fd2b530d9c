import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServer } from '../../../hooks/useServer';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { isExposed } from '../../../lib/serverAddress';
import { Card, Note, Row, Text, useToast } from '../../../ui';
import { StatusCard } from '../sync/StatusCard';
import { pauseOf } from '../sync/syncWords';
import { AddressSheet } from './AddressSheet';

export function ServerSettings(): ReactNode {
  const { t } = useWording();
  const { server, sync } = useServices();
  const { address, hasServer } = useServer();
  const toast = useToast();
  const keyWaits = useStore(sync.state, ({ status }) => pauseOf(status) === 'otherServer');
  const [editing, setEditing] = useState(false);
  const { defaultAddress } = server;

  function reset(): void {
    server.choose(defaultAddress);
    toast({ text: t('backend.address.changed'), onUndo: () => server.choose(address) });
  }

  return (
    <>
      <Text color="muted">{t('backend.address.purpose')}</Text>
      <Card list>
        <Row
          testID="server-address"
          icon="server-outline"
          title={t(hasServer ? 'backend.address.title' : 'backend.address.enter')}
          subtitle={hasServer ? address : t('backend.address.none')}
          onPress={() => setEditing(true)}
        />
        {address !== defaultAddress && (
          <Row
            icon="restore"
            title={t(defaultAddress ? 'backend.address.reset' : 'backend.address.remove')}
            subtitle={defaultAddress || undefined}
            onPress={reset}
          />
        )}
      </Card>
      {isExposed(address) && <Note tone="warning" text={t('backend.address.unencrypted')} />}
      {hasServer && keyWaits && <StatusCard />}
      {editing && <AddressSheet onClose={() => setEditing(false)} />}
    </>
  );
}
