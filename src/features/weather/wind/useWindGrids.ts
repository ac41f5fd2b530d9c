import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';

import type { Bbox } from '../../../../contract/wind';
import { useNow } from '../../../hooks/useNow';
import { useServer } from '../../../hooks/useServer';
import { useServices } from '../../../hooks/useServices';
import type { BackendProblem } from '../../../lib/backend';
import { widened } from '../../../lib/wind/area';
import type { Grid } from '../../../lib/wind/grid';
import { ENSURE_WIND_MS } from '../../../services/weather/wind';

type WindGrids = {
  /** All that have been read, the best first. */
  grids: Grid[];
  loading: boolean;
  /** Why the area's forecast could not be renewed. */
  problem: BackendProblem | null;
  retry(): void;
};

/** Loads an area's wind, and renews it while the screen is in front. */
export function useWindGrids(area: Bbox | null): WindGrids {
  const { wind } = useServices();
  const grids = useStore(wind.state, (state) => state.grids);
  const focused = useIsFocused();
  const round = useNow(ENSURE_WIND_MS);
  const [attempt, setAttempt] = useState(0);
  const { address } = useServer();
  const key = area && [attempt, address, ...widened(area)].join();
  const [answer, setAnswer] = useState<{ key: string; problem: BackendProblem | null }>();
  const ensure = useLatestCallback(async () => area && wind.ensure(area));

  useEffect(() => {
    if (!key || !focused) return;
    let wanted = true;
    void ensure().then((problem) => wanted && setAnswer({ key, problem }));
    return () => {
      wanted = false;
    };
  }, [key, focused, round, ensure]);

  const answered = answer?.key === key;
  return {
    grids,
    loading: !answered,
    problem: answered ? answer.problem : null,
    retry: () => setAttempt(attempt + 1),
  };
}

/** The import that the skipper asked to see alone. */
export function useChosenGrid(): Grid | undefined {
  const { wind } = useServices();
  const { id } = useStore(wind.choice);
  return useStore(wind.state, ({ grids }) => grids.find((grid) => grid.id === id));
}

/** Names the reason for having no wind to show. */
export function lackOf({
  loading,
  problem,
}: WindGrids): 'loading' | 'offline' | 'noServer' | 'none' | 'failed' {
  if (loading) return 'loading';
  if (problem === 'unreachable') return 'offline';
  if (problem === 'noServer') return problem;
  return problem === null || problem === 'noForecast' ? 'none' : 'failed';
}
