import { MAX_SYNC_REQUEST_MB, SYNC_QUOTA_MB } from '../../../../contract/sync';
import type { Wording } from '../../../i18n/wording';
import { backendText } from '../../../presenters/backendText';
import type { SyncProblem, SyncStatus } from '../../../services/sync/types';

type Pause = 'unknownKey' | 'unknownCursor' | 'otherServer' | 'quotaFull';

/** Why sync needs the skipper, if it does. Being offline is normal at sea, and needs nobody. */
export function pauseOf(status: SyncStatus): Pause | null {
  if (status.phase === 'paused') return status.reason;
  return status.phase === 'waiting' && status.reason === 'quotaFull' ? status.reason : null;
}

export function problemText(problem: SyncProblem | Pause, wording: Wording): string {
  const { t, format } = wording;
  switch (problem) {
    case 'notAKey':
    case 'storage':
    case 'noServer':
    case 'otherServer':
    case 'unknownKey':
    case 'unknownCursor':
      return t(`sync.problems.${problem}`);
    case 'quotaFull':
      return t('sync.problems.quotaFull', { size: format.number(SYNC_QUOTA_MB) });
    case 'pushTooLarge':
      return t('sync.problems.pushTooLarge', { size: format.number(MAX_SYNC_REQUEST_MB) });
    default:
      return backendText(problem, wording);
  }
}
