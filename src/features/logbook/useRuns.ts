import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { LogEntry } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';

/** The distance run, by id, for the entries that were stored without it. */
export function useRuns(entries: readonly LogEntry[]): ReadonlyMap<string, number> {
  const { logbook } = useServices();
  const [runs, setRuns] = useState<ReadonlyMap<string, number>>(new Map());
  const measure = useLatestCallback(() => logbook.measure(entries));
  // A long track is read again only when these change.
  const lacking = entries.flatMap(({ id, t, runNm }) => (runNm === undefined ? id + t : [])).join();

  useEffect(() => {
    let wanted = true;
    if (lacking) void measure().then((read) => wanted && setRuns(read));
    return () => {
      wanted = false;
    };
  }, [measure, lacking]);

  return runs;
}
