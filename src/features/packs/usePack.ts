import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { covers, type ChartPack, type PackRoute } from '../../lib/charts/pack';

type RoutePack = {
  pack: ChartPack | undefined;
  /** The route has been edited, and its corridor now reaches beyond the pack. */
  outgrown: boolean;
  /** In a few words, for a row. */
  standing: string;
};

export function usePack({ id, waypoints }: PackRoute): RoutePack {
  const { t, format } = useWording();
  const pack = useStore(useServices().packs.state, ({ packs }) =>
    packs.find(({ routeId }) => routeId === id),
  );
  const { path, zoomMax } = pack ?? {};
  const outgrown = useMemo(
    () => path !== undefined && zoomMax !== undefined && !covers({ path, zoomMax }, waypoints),
    [path, zoomMax, waypoints],
  );

  function standing(): string {
    if (!pack) return t('packs.standing.none');
    if (outgrown && pack.status !== 'downloading') return t('packs.standing.outgrown');
    if (pack.status === 'done') return t('packs.standing.done');
    // Rounded down, so that a pack with a hole never reads 100 %.
    const percent = format.percent(Math.floor((100 * pack.storedCount) / pack.tileCount)).text;
    return t(`packs.standing.${pack.status}`, { percent });
  }

  return { pack, outgrown, standing: standing() };
}
