import { useEffect, useState } from 'react';

import type { Track } from '../../../../contract/records';
import { useServices } from '../../../hooks/useServices';
import type { Line } from '../../../lib/track/line';

const NO_LINE: Line = [];

/** The trip's outline at once, and its finer line when the points have been read. */
export function useTripLine(trip: Track | undefined): Line {
  const { trips } = useServices();
  const [read, setRead] = useState<{ id: string; line: Line } | null>(null);
  const line = read && read.id === trip?.id ? read.line : null;

  useEffect(() => {
    if (!trip || line) return;
    let wanted = true;
    void trips.readLine(trip).then((whole) => wanted && setRead({ id: trip.id, line: whole }));
    return () => {
      wanted = false;
    };
  }, [trips, trip, line]);

  return line ?? trip?.summary?.outline ?? NO_LINE;
}
