import { useStore } from 'zustand';

import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { MINUTE_MS } from '../../../lib/measures';
import type { ColorName } from '../../../theme';
import type { IconName } from '../../../ui';
import { pauseOf } from './syncWords';

type SyncSummary = { icon: IconName; color: ColorName; label: string };

/** The state of sync in a few words. */
export function useSyncSummary(): SyncSummary {
  const { t, format } = useWording();
  const { status, syncedAt, waitingCount } = useStore(useServices().sync.state);
  const today = format.date(useNow(MINUTE_MS));
  const calm = (icon: IconName, label: string): SyncSummary => ({ icon, label, color: 'muted' });

  if (pauseOf(status))
    return { icon: 'cloud-alert-outline', color: 'warning', label: t('sync.state.paused') };
  if (status.phase === 'off') return calm('cloud-off-outline', t('sync.state.off'));
  if (status.phase === 'waiting') return calm('cloud-clock-outline', t('sync.state.waiting'));
  if (status.phase === 'starting') return calm('cloud-lock-outline', t('sync.state.starting'));
  // A routine look for news is over in a moment, and must not make the words flicker.
  if (syncedAt === null || waitingCount > 0)
    return calm('cloud-sync-outline', t('sync.state.syncing'));
  const day = format.date(syncedAt);
  const when = day === today ? format.time(syncedAt) : day;
  return calm('cloud-check-outline', t('sync.state.synced', { when }));
}
