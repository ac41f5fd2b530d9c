import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useShortcuts } from '../../hooks/useShortcuts';
import { useWording } from '../../hooks/useWording';
import type { Notice } from '../alarms/useNotices';
import { pauseOf } from './syncWords';

export function useSyncNotices(): Notice[] {
  const { t } = useWording();
  const { sync } = useServices();
  const { openSyncSettings } = useShortcuts();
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
      // The other two need a decision before a retry can help.
      ...(pause === 'unknownCursor'
        ? { actionIcon: 'refresh', onPress: sync.retry }
        : { actionIcon: 'chevron-right', onPress: openSyncSettings }),
    },
  ];
}
