import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import { callPosition, type CallPosition } from '../../../lib/emergency';

/** The first live fix since the screen came into view, so that no figure changes as it is read. */
export function useHeldPosition(): { held: CallPosition | null; refresh: () => void } {
  const { state } = useServices().position;
  const now = useNow();
  const latest = useStore(state);
  const [held, hold] = useState(latest);
  const refresh = useCallback(() => hold(state.getState()), [state]);
  useFocusEffect(refresh);
  if ((latest.live && !held.live) || (latest.fix && !held.fix)) hold(latest);

  return { held: callPosition(held, latest, now), refresh };
}
