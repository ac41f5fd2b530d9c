import { z } from 'zod';

import { latLonSchema, type LatLon } from '../../contract/records';
import type { Disk } from './disk';

/** Enough for four hours of constant swinging, or a night of lying quietly. */
export const MAX_TRAIL_POINTS = 1440;

const lineSchema = z.object({ trail: z.array(latLonSchema) });

/** Each line continues the trail, so a night at anchor writes every position about twice at most. */
export type AnchorTrailFile = {
  /** As it was found at the start. */
  saved: LatLon[];
  replace(trail: LatLon[]): void;
  /** Stores the last `count` positions of the trail. */
  extend(trail: LatLon[], count: number): void;
};

export async function openAnchorTrail(disk: Disk): Promise<AnchorTrailFile> {
  const file = disk.file('anchor-trail.jsonl', lineSchema);
  const stored = (await file.read()).flatMap(({ trail }) => trail);
  let storedCount = stored.length;

  function replace(trail: LatLon[]): void {
    storedCount = trail.length;
    file.replace([{ trail }]);
  }

  return {
    saved: stored.slice(-MAX_TRAIL_POINTS),
    replace,
    extend(trail, count) {
      storedCount += count;
      if (storedCount > 2 * MAX_TRAIL_POINTS) replace(trail);
      else file.append({ trail: trail.slice(-count) });
    },
  };
}
