import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';

import type { LatLon } from '../../../../contract/records';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import type { AnchorWatch } from '../../../lib/anchor/swing';
import { metresBetween } from '../../../lib/geo/sphere';
import { useToast } from '../../../ui';

/** The swing circle as the controls have it. */
export type CircleDraft = AnchorWatch & {
  /** How far its anchor lies from that of the running watch, in whole metres. */
  movedM: number;
  /** It differs from the circle that is being watched. */
  pending: boolean;
  move(to: LatLon): void;
  setRadius(radiusM: number): void;
  apply(): void;
  discard(): void;
};

/** A running watch changes only on `apply`, since a stray finger could otherwise end its alarm. */
export function useCircleDraft(): CircleDraft {
  const { t } = useWording();
  const toast = useToast();
  const { anchor } = useServices();
  const watch = useStore(anchor.state);
  const [changes, setChanges] = useState<Partial<AnchorWatch>>({});
  const { point, radiusM } = { ...watch, ...changes };
  const movedM = point && watch.point ? Math.round(metresBetween(watch.point, point)) : 0;
  const pending = movedM > 0 || radiusM !== watch.radiusM;
  const discard = (): void => setChanges({});

  // Or the skipper might go to sleep relying on a radius that was never applied.
  const leave = useLatestCallback(() => {
    if (pending) toast({ text: t('anchor.change.discarded'), atTop: true });
    discard();
  });
  useFocusEffect(useCallback(() => leave, [leave]));

  return {
    point,
    radiusM,
    movedM,
    pending,
    move: (to) => setChanges({ ...changes, point: to }),
    setRadius(metres) {
      if (watch.point) setChanges({ ...changes, radiusM: metres });
      else anchor.setRadius(metres);
    },
    apply() {
      if (point) anchor.move(point, radiusM);
      discard();
    },
    discard,
  };
}
