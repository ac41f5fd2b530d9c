import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import type { CallPosition } from '../../i18n/mayday';
import { MINUTE_MS } from '../../lib/measures';

/** Long enough to read the call once. After that the boat may be cables away. */
const PRESENT_FOR_MS = 2 * MINUTE_MS;

/** The fix as it was when the screen came into view, so that no figure changes as it is read. */
export function useHeldPosition(): { held: CallPosition | null; refresh: () => void } {
  const { state } = useServices().position;
  const now = useNow();
  const [{ fix, live }, hold] = useState(state.getState);
  const refresh = useCallback(() => hold(state.getState()), [state]);
  useFocusEffect(refresh);

  const anyFix = useStore(state, (present) => present.fix !== null);
  if (!fix && anyFix) refresh();

  if (!fix) return { held: null, refresh };
  const ageMs = now - fix.t;
  return { held: { fix, ageMs, old: !live || ageMs >= PRESENT_FOR_MS }, refresh };
}
