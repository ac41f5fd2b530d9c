import type { Track } from '../../../contract/records';

/** An imported track may have no times. Its start and end are then the moment of the import. */
export function isUntimed({ summary }: Track): boolean {
  return summary?.durationMs === null;
}
