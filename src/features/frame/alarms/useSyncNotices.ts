import { useStore } from 'zustand';

import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { pauseOf } from '../../settings/sync/syncWords';
import type { Notice } from './useNotices';

export function useSyncNotices(): Notice[] {
  const { t } = useWording();
  const { sync } = useServices();
  const { openSyncSettings } = useOpenScreen();
  const pause = useStore(sync.state, ({ status }) => pauseOf(status));
  const count = useStore(sync.state, ({ waitingCount }) => waitingCount);
  if (!pause) return [];
  const waiting = count > 0 ? t('sync.waiting', { count }) : t('sync.noneWaiting');
  return [
    {
      id: 'syncPaused',
      icon: 'cloud-alert-outline',
      color: 'warning',
      title: t('sync.state.paused'),
      detail: `${t(`sync.pause.${pause}`)} · ${waiting}`,
      // The others need a decision before a retry can help.
      ...(pause === 'unknownCursor'
        ? { actionIcon: 'refresh', onPress: sync.retry }
        : { actionIcon: 'chevron-right', onPress: openSyncSettings }),
    },
  ];
}
