import type { Reading } from '../ports';

/** The boat's own position, from RMC, GGA or GLL. Its accuracy is an estimate from HDOP. */
export type FixMessage = Reading & {
  kind: 'fix';
  talker: string;
  type: string;
  /** By the receiver's clock. The date is left out: old receivers are 19.6 years off. */
  timeOfDayMs: number | null;
};

/** From VTG. */
export type VelocityMessage = {
  kind: 'velocity';
  talker: string;
  sogKn: number;
  cogDeg: number | null;
};

/** Every AIS type has this one shape. What a type lacks, or sends as unknown, is null. */
export type AisMessage = {
  kind: 'ais';
  /** Sent by the boat's own transponder (VDO). */
  own: boolean;
  type: number;
  /** Nine digits. */
  mmsi: string;
  /** Both are known, or neither is. */
  lat: number | null;
  lon: number | null;
  sogKn: number | null;
  cogDeg: number | null;
  headingDeg: number | null;
  /** The station says that its position is typed in, dead-reckoned or left over. */
  unmeasured: boolean;
  navStatus: number | null;
  shipType: number | null;
  name: string | null;
  callSign: string | null;
  /** The safety broadcast of type 14. */
  text: string | null;
};

export type Depth = { depthM: number; below: 'surface' | 'keel' | 'transducer' };

/** From DPT or DBT. The sender is talker and type, such as "SDDPT". */
export type DepthMessage = Depth & { kind: 'depth'; sender: string };

export type Message = FixMessage | VelocityMessage | AisMessage | DepthMessage;
