import { useState, type ReactNode } from 'react';

import { useWording } from '../../../hooks/useWording';
import type { SyncProblem } from '../../../services/sync/types';
import { Note } from '../../../ui';
import { problemText } from './syncWords';

type SyncTask = {
  busy: boolean;
  /** Resolves to whether it succeeded. */
  run(task: () => Promise<SyncProblem | null>): Promise<boolean>;
  /** To be rendered: it says that the task is running, or why it failed. */
  note: ReactNode;
};

export function useSyncTask(): SyncTask {
  const wording = useWording();
  const [outcome, setOutcome] = useState<SyncProblem | 'busy' | null>(null);
  return {
    busy: outcome === 'busy',
    async run(task) {
      setOutcome('busy');
      const problem = await task();
      setOutcome(problem);
      return problem === null;
    },
    note:
      outcome === 'busy' ? (
        <Note text={wording.t('sync.busy')} />
      ) : (
        outcome && <Note tone="error" text={problemText(outcome, wording)} />
      ),
  };
}
