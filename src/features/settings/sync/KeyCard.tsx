import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { groupSyncKey } from '../../../../contract/sync';
import { useWording } from '../../../hooks/useWording';
import { figureStyles, radius, space, useTheme } from '../../../theme';
import { Button, Card, Columns, Text, useToast } from '../../../ui';
import { useShareText } from '../../files/useShareText';

type Props = { syncKey: string };

export function KeyCard({ syncKey }: Props): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  const toast = useToast();
  const { shareText, choiceSheet } = useShareText();
  const grouped = groupSyncKey(syncKey);

  async function copy(): Promise<void> {
    const copied = await setStringAsync(grouped).catch(() => false);
    toast({ text: t(copied ? 'share.copied' : 'sync.key.copyFailed') });
  }

  function share(): void {
    shareText({ subject: t('sync.key.title'), body: t('sync.key.message', { key: grouped }) });
  }

  return (
    <Card title={t('sync.key.title')}>
      <Text selectable testID="sync-key" style={[styles.key, { backgroundColor: colors.raised }]}>
        {grouped}
      </Text>
      <Text variant="caption" color="muted">
        {t('sync.key.hint')}
      </Text>
      <Columns minWidth={130}>
        <Button icon="content-copy" variant="secondary" label={t('sync.key.copy')} onPress={copy} />
        <Button
          icon="share-variant-outline"
          variant="secondary"
          label={t('sync.key.share')}
          onPress={share}
        />
      </Columns>
      {choiceSheet}
    </Card>
  );
}

const styles = StyleSheet.create({
  key: {
    ...figureStyles.sm,
    letterSpacing: 1,
    textAlign: 'center',
    padding: space.lg,
    borderRadius: radius.sm,
  },
});
