import type { LatLon } from '../../../contract/records';

/** A target as views see it: projected to the present and judged. Unknown is null. */
export type Target = {
  mmsi: string;
  kind: 'ship' | 'aid' | 'beacon';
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
  /** UTC of the last position report. */
  lastSeen: number;
  lost: boolean;
  rangeNm: number | null;
  bearingDeg: number | null;
  /** Both are null without an own fix, and for a target that is not closing. */
  cpaNm: number | null;
  tcpaMin: number | null;
  /** Inside the collision limits. */
  dangerous: boolean;
  /** A beacon that sends TEST. */
  test: boolean;
  /** Only for a closing target that is selected or dangerous. */
  encounter: Encounter | null;
};

/** Where both boats will be at the closest point of approach. */
export type Encounter = { own: LatLon; target: LatLon; passes: 'ahead' | 'astern' | null };
