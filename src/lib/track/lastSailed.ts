import type { Track } from '../../../contract/records';

/** The saved trip that began last, of those that were recorded and not imported. */
export function lastSailed(tracks: readonly Track[]): Track | undefined {
  return tracks
    .filter(({ aboard }) => aboard)
    .sort((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt))
    .at(-1);
}
