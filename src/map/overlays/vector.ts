import type { Feature } from 'geojson';

import type { LatLon } from '../../../contract/records';
import { reliableCourseDeg } from '../../lib/fix';
import { destination } from '../../lib/geo/sphere';
import type { Reading } from '../../lib/ports';
import { lineFeature } from '../features';

/** Six minutes, as on a radar plot, for every vessel: so the lines' lengths compare. */
const VECTOR_HOURS = 0.1;

/** The line to where a vessel will be, or nothing if it has no course to speak of. */
export function courseVector(
  position: LatLon,
  motion: Pick<Reading, 'sogKn' | 'cogDeg'>,
  look: string,
): Feature[] {
  const courseDeg = reliableCourseDeg(motion);
  if (courseDeg === null || motion.sogKn === null) return [];
  const ahead = destination(position, courseDeg, motion.sogKn * VECTOR_HOURS);
  return [lineFeature(position, ahead, { look })];
}
