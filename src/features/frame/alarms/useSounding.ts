import { useStore } from 'zustand';

import { useServices } from '../../../hooks/useServices';

/** Whether any alarm waits to be acknowledged. */
export function useSounding(): boolean {
  return useStore(useServices().alarms.state, ({ alarms }) =>
    alarms.some(({ acknowledged }) => !acknowledged),
  );
}
