import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { LatLon } from '../../../contract/records';
import { stationNameFit } from '../../../contract/search';
import type { StationList, TideStation } from '../../../contract/tides';
import { useServer } from '../../hooks/useServer';
import { useServices } from '../../hooks/useServices';
import type { Answer, BackendProblem } from '../../lib/backend';

const TYPING_PAUSE_MS = 250;

type Search = {
  stations: TideStation[];
  searching: boolean;
  problem: BackendProblem | null;
  retry: () => void;
};

/** The server's stations of that name. Until it answers, or if it does not, the stored ones. */
export function useStationSearch(name: string, { lat, lon }: LatLon): Search {
  const { tides } = useServices();
  const { stored } = useStore(tides.state);
  const { address, hasServer } = useServer();
  const query = `${address} ${name}`;
  const [last, setLast] = useState<{ query: string; answer: Answer<StationList> } | null>(null);
  const answer = last?.query === query ? last.answer : null;
  const searching = name !== '' && !answer;

  useEffect(() => {
    if (!searching) return;
    let wanted = true;
    const timer = setTimeout(async () => {
      const fresh = await tides.search(name, { lat, lon });
      if (wanted) setLast({ query, answer: fresh });
    }, TYPING_PAUSE_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [tides, searching, query, name, lat, lon]);

  const refusal = answer && !answer.ok ? answer.problem : null;
  return {
    stations: answer?.ok
      ? answer.value.stations
      : stored.map(({ tide }) => tide).filter((tide) => stationNameFit(tide.name, name) > 0),
    searching,
    problem: hasServer ? refusal : 'noServer',
    retry: () => setLast(null),
  };
}
