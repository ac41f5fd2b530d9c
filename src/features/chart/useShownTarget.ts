import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { useDismissKey, useSheetOpen } from '../../ui';

/** The MMSI whose card stands beside the chart, and whose encounter is drawn on it. */
export function useShownTarget(): [string | null, (mmsi: string | null) => void] {
  const { helm, lookout } = useServices();
  const [mmsi, setMmsi] = useState<string | null>(null);
  const open = useIsFocused() && mmsi !== null;
  const covered = useSheetOpen(open);

  useFocusEffect(useCallback(() => lookout.select(mmsi), [lookout, mmsi]));
  useDismissKey(open && !covered, () => setMmsi(null));
  // A MOB or a go-to needs the instruments whose place the card takes.
  useEffect(
    () =>
      helm.state.subscribe(({ goTo }, before) => {
        if (goTo?.kind !== before.goTo?.kind) setMmsi(null);
      }),
    [helm],
  );
  return [mmsi, setMmsi];
}
