import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useEnterAddress, useServer } from '../../../hooks/useServer';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { space } from '../../../theme';
import { Button, Card, Icon, Note, Text } from '../../../ui';
import { pauseOf, problemText } from './syncWords';
import { useSyncSummary } from './useSyncSummary';
import { useSyncTask } from './useSyncTask';

const shortAddress = (address: string): string => address.replace('https://', '');

export function StatusCard(): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { sync, server } = useServices();
  const inUse = useServer();
  const enterAddress = useEnterAddress();
  const { status, address, syncedAt, waitingCount, setAsideCount } = useStore(sync.state);
  const { icon, label } = useSyncSummary();
  const { busy, run, note } = useSyncTask();
  const pause = pauseOf(status);
  const upToDate = status.phase === 'inSync' && waitingCount === 0;
  const failed = 'reason' in status;

  return (
    <Card testID="sync-status">
      <View style={styles.head}>
        <Icon name={icon} size="lg" color={pause ? 'warning' : 'accent'} />
        <View style={styles.words}>
          <Text variant="heading">{upToDate ? t('sync.upToDate') : label}</Text>
          <Text variant="caption" color="muted">
            {syncedAt === null
              ? t('sync.never')
              : t('sync.last', { date: format.date(syncedAt), time: format.time(syncedAt) })}
          </Text>
          <Text variant="caption" color="muted">
            {waitingCount > 0 ? t('sync.waiting', { count: waitingCount }) : t('sync.noneWaiting')}
          </Text>
        </View>
      </View>
      {failed && (
        <Note
          tone={pause ? 'warning' : 'info'}
          text={problemText(status.reason, wording)}
          action={inUse.hasServer ? undefined : enterAddress}
        />
      )}
      {setAsideCount > 0 && <Note text={t('sync.setAside', { count: setAsideCount })} />}
      {pause === 'unknownKey' && (
        <>
          <Button
            label={t('sync.registerAgain')}
            disabled={busy}
            onPress={() => run(sync.registerAgain)}
          />
          {note}
        </>
      )}
      {pause === 'otherServer' ? (
        <>
          {inUse.hasServer && (
            <Button
              label={t('sync.moveKey', { address: shortAddress(inUse.address) })}
              disabled={busy}
              onPress={() => run(sync.moveKey)}
            />
          )}
          {note}
          {address ? (
            <Button
              variant="secondary"
              label={t('sync.goBack', { address: shortAddress(address) })}
              disabled={busy}
              onPress={() => server.choose(address)}
            />
          ) : null}
        </>
      ) : (
        <Button
          icon="refresh"
          variant="secondary"
          label={t(failed ? 'common.retry' : 'sync.now')}
          disabled={busy || status.phase === 'syncing' || status.phase === 'starting'}
          onPress={sync.retry}
          testID="sync-now"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
