import { useStore } from 'zustand';

import type { Backend, BackendProblem } from '../lib/backend';
import { useOpenScreen } from './useOpenScreen';
import { useServices } from './useServices';
import { useWording } from './useWording';

type Action = { label: string; onPress: () => void };

export function useServer(): Pick<Backend, 'address' | 'hasServer'> {
  return useStore(useServices().server.state).backend;
}

/** The button that leads to the server's address in Settings. */
export function useEnterAddress(): Action {
  const { t } = useWording();
  return { label: t('backend.address.enter'), onPress: useOpenScreen().openServerSettings };
}

/** The button beside a problem with the server. */
export function useServerRemedy(
  problem: BackendProblem | null | undefined,
  retry: () => void,
): Action {
  const { t } = useWording();
  const enterAddress = useEnterAddress();
  return problem === 'noServer' ? enterAddress : { label: t('common.retry'), onPress: retry };
}
