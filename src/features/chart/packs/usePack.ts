import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { covers, isSamePassage } from '../../../lib/charts/extent';
import { dateOf, hasOnlySeamarks, type ChartPack, type PackRoute } from '../../../lib/charts/pack';

type RoutePack = {
  /** The route's own, or else that of the route which it reverses or copies. */
  pack: ChartPack | undefined;
  /** The route has been edited, and its corridor now reaches beyond the pack. */
  outgrown: boolean;
  /** In a few words, for a row. */
  standing: string;
  /** When its tiles were stored. Null until it has been whole. */
  dated: string | null;
};

function useRoutePack({ id, waypoints }: PackRoute): ChartPack | undefined {
  const { state } = useServices().packs;
  const own = useStore(state, ({ packs }) => packs.find(({ routeId }) => routeId === id));
  // These two stay the same while a download counts up.
  const paths = useStore(
    state,
    useShallow(({ packs }) => (own ? [] : packs.map(({ path }) => path))),
  );
  const zooms = useStore(
    state,
    useShallow(({ packs }) => packs.map(({ zoomMax }) => zoomMax)),
  );
  const same = useMemo(
    () => paths.filter((path, index) => isSamePassage({ path, zoomMax: zooms[index] }, waypoints)),
    [paths, zooms, waypoints],
  );
  const other = useStore(state, ({ packs }) => {
    const fitting = packs.filter(({ path }) => same.includes(path));
    return fitting.find(({ status }) => status === 'done') ?? fitting.at(0);
  });
  return own ?? other;
}

export function usePack(route: PackRoute): RoutePack {
  const { t, format } = useWording();
  const pack = useRoutePack(route);
  const { waypoints } = route;
  const { path, zoomMax } = pack ?? {};
  const outgrown = useMemo(
    () => path !== undefined && zoomMax !== undefined && !covers({ path, zoomMax }, waypoints),
    [path, zoomMax, waypoints],
  );

  function standing(): string {
    if (!pack) return t('packs.standing.none');
    const { status, update } = pack;
    if (outgrown && status !== 'downloading') return t('packs.standing.outgrown');
    if (status === 'done') {
      return t(hasOnlySeamarks(pack) ? 'packs.standing.seamarksDone' : 'packs.standing.done');
    }
    if (update && status === 'failed') return t('packs.standing.updateFailed');
    if (pack.failure === 'noSeamarks') return t('packs.standing.noSeamarks');
    // Rounded down, so that a pack with a hole never reads 100 %.
    const percent = format.percent(Math.floor((100 * pack.storedCount) / pack.tileCount)).text;
    return t(`packs.standing.${update ? 'updating' : status}`, { percent });
  }

  function dated(): string | null {
    if (!pack || (pack.status !== 'done' && !pack.update)) return null;
    const storedAt = dateOf(pack);
    return storedAt === null
      ? t('packs.undated')
      : t('packs.dated', { date: format.date(storedAt) });
  }

  return { pack, outgrown, standing: standing(), dated: dated() };
}
