import type { Reading } from '../ports';
import type { Guidance } from './guidance';
import { doubtNm } from './reach';

/** Well under the right angle that raises an offer, so that a yaw does not make it flicker. */
const WITHDRAWN_DEG = 60;

/** Whether to offer the next waypoint. An offer that is `standing` lasts until the boat turns back. */
export function offersNext(guidance: Guidance, boat: Reading, standing: boolean): boolean {
  const { correction, cutsTurn, toWaypoint } = guidance;
  return standing
    ? correction !== null && correction.deg > WITHDRAWN_DEG
    : cutsTurn && toWaypoint.distanceNm > doubtNm(boat);
}
