import type { LatLon } from '../../../contract/records';
import type { Sector } from './sector';

/** A target as views see it: projected to the present and judged. Unknown is null. */
export type Target = {
  mmsi: string;
  kind: 'ship' | 'aid' | 'aircraft' | 'beacon';
  name: string | null;
  callSign: string | null;
  /** The AIS codes. */
  shipType: number | null;
  navStatus: number | null;
  /** Null only for a beacon that has no fix yet. */
  position: LatLon | null;
  sogKn: number | null;
  cogDeg: number | null;
  headingDeg: number | null;
  /** Its latest safety broadcast, timed in UTC. */
  safetyText: { text: string; receivedAt: number } | null;
  /** UTC of the last position report. */
  lastSeen: number;
  lost: boolean;
  /** The age of a beacon's last report, once it has missed one. */
  silentMs: number | null;
  rangeNm: number | null;
  bearingDeg: number | null;
  /** Null while the own boat is too slow to tell where its bow points. */
  sector: Sector | null;
  /** Both are null without an own fix, and for a target that is not closing. */
  cpaNm: number | null;
  tcpaMin: number | null;
  /** Inside the collision limits, or alarming when the own fix was lost. */
  dangerous: boolean;
  /** Its alarm still stands, but it is outside the limits. */
  clearing: boolean;
  /** It and the own boat both seem at rest, yet they are coming together. */
  drifting: boolean;
  /** A beacon that sends TEST. */
  test: boolean;
  /** Only for a closing target that is selected or dangerous. */
  encounter: Encounter | null;
};

/** Where to look for a target. */
export type Whereabouts = Pick<Target, 'rangeNm' | 'bearingDeg' | 'sector'>;

/** Where both boats will be at the closest point of approach. */
export type Encounter = { own: LatLon; target: LatLon; passes: 'ahead' | 'astern' | null };
