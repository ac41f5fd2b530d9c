import { wrap360 } from '../../src/lib/geo/angles';
import { destination } from '../../src/lib/geo/sphere';
import type { AisBroadcast } from './aisPayload';
import { type Ship, SHIP_TYPE, type Voyage } from './fleet';
import { afterOneSecond, boundFor, type Motion, type Pilot, shuttlePilot } from './sailing';

// Far more often than real transponders send, so that a page that has just opened fills at once.
const POSITION_EVERY_S = 2;
const PARTICULARS_EVERY_S = 4;

const NAV_STATUS = { underWay: 0, atAnchor: 1, beaconActive: 14 };
const STARBOARD_HAND_MARK = 25;

const COLLISION = { cpaNm: 0.2, tcpaMin: 8, sogKn: 7 };
const BEACON_ASTERN_NM = 0.3;
/** What the panel has called up falls silent after this long. */
const TRIGGERED_LIFE_S = 12 * 60;

/** Yields what it broadcasts in each second. */
export type Station = Generator<AisBroadcast[], void>;

function* transponder(ship: Ship, start: Motion, pilot: Pilot, lifeS = Infinity): Station {
  const classB = ship.shipType === SHIP_TYPE.sailing || ship.shipType === SHIP_TYPE.pleasure;
  const navStatus = start.sogKn > 0 ? NAV_STATUS.underWay : NAV_STATUS.atAnchor;
  const particulars: AisBroadcast[] = classB
    ? [
        { type: 24, part: 'A', ...ship },
        { type: 24, part: 'B', ...ship },
      ]
    : [{ type: 5, ...ship }];

  let motion = start;
  for (let second = 0; second < lifeS; second++) {
    const report = { mmsi: ship.mmsi, ...motion, headingDeg: motion.cogDeg };
    const position: AisBroadcast = classB
      ? { type: 18, ...report }
      : { type: 1, navStatus, ...report };
    yield [
      ...(second % POSITION_EVERY_S === 0 ? [position] : []),
      ...(second % PARTICULARS_EVERY_S === 0 ? particulars : []),
    ];
    motion = afterOneSecond(motion, pilot(motion));
  }
}

const holdCourse: Pilot = ({ cogDeg }) => cogDeg;

export function shipOnVoyage({ lane, sogKn, ...ship }: Voyage): Station {
  const start = boundFor(lane[0], lane[1] ?? lane[0], sogKn);
  return transponder(ship, start, lane.length > 1 ? shuttlePilot(lane, 1) : holdCourse);
}

/** A ship on the opposite course that will pass to port. Each serial is a ship of its own. */
export function shipOnCollisionCourse(own: Motion, serial: number): Station {
  const aheadNm = ((own.sogKn + COLLISION.sogKn) * COLLISION.tcpaMin) / 60;
  const position = destination(
    destination(own, own.cogDeg, aheadNm),
    own.cogDeg - 90,
    COLLISION.cpaNm,
  );
  return transponder(
    {
      name: 'BALTIC TRADER',
      mmsi: String(211_500_000 + serial),
      callSign: 'DQRT',
      shipType: SHIP_TYPE.cargo,
    },
    { ...position, sogKn: COLLISION.sogKn, cogDeg: wrap360(own.cogDeg + 180) },
    holdCourse,
    TRIGGERED_LIFE_S,
  );
}

export function mobBeacon(own: Motion, serial: number): Station {
  const mmsi = String(972_010_000 + serial);
  const position = destination(own, own.cogDeg + 180, BEACON_ASTERN_NM);
  const burst: AisBroadcast[] = [
    { type: 1, mmsi, navStatus: NAV_STATUS.beaconActive, ...position, sogKn: 0 },
    { type: 14, mmsi, text: 'MOB ACTIVE' },
  ];
  return repeating(burst, TRIGGERED_LIFE_S);
}

export function buoy(): Station {
  const position = { lat: 50.7115, lon: -1.592 };
  return repeating([
    { type: 21, mmsi: '992351104', name: 'NORTH HEAD', aidType: STARBOARD_HAND_MARK, ...position },
  ]);
}

function* repeating(burst: AisBroadcast[], lifeS = Infinity): Station {
  for (let second = 0; second < lifeS; second++)
    yield second % PARTICULARS_EVERY_S === 0 ? burst : [];
}
