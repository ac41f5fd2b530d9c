import type { LatLon } from '../../../contract/records';
import { METRES_PER_NM, SECOND_MS } from '../measures';
import { readCourseDeg, readMagnitude, readPosition, readTime } from './fields';
import type { FixMessage } from './messages';
import type { Sentence } from './sentences';

/** Spans a missed round of a receiver that sends every 2 s, yet lets no figure stay frozen. */
const CARRY_OVER_MS = 5 * SECOND_MS;
/** A common figure for a receiver's range error. */
const METRES_PER_HDOP = 5;
/** GGA's qualities that are no measurement: no fix, dead reckoning, typed in, demo mode. */
const VOID_QUALITIES = [0, 6, 7, 8];
const VALID_STATUS = 'A';
const VOID_MODE = 'N';

type Motion = Pick<FixMessage, 'sogKn' | 'cogDeg'>;
const UNKNOWN_MOTION: Motion = { sogKn: null, cogDeg: null };

function readVtgMotion(fields: Sentence): Motion {
  const kmh = readMagnitude(fields[7]);
  return {
    sogKn: readMagnitude(fields[5]) ?? (kmh === null ? null : (kmh * 1000) / METRES_PER_NM),
    cogDeg: readCourseDeg(fields[1]),
  };
}

/**
 * Makes fixes of RMC, GGA, GLL and VTG. No one of them holds position, motion and accuracy, so each
 * fix borrows what its own sentence has no field for from those just before it.
 */
export function createFixReader(
  monotonic: () => number,
): (type: string, fields: Sentence) => FixMessage | null {
  let motion = UNKNOWN_MOTION;
  let motionAt = -Infinity;
  let accuracyM: number | null = null;
  let accuracyAt = -Infinity;

  function fixAt(position: LatLon, receiverTime: number | null): FixMessage {
    const oldest = monotonic() - CARRY_OVER_MS;
    return {
      kind: 'fix',
      ...position,
      ...(motionAt > oldest ? motion : UNKNOWN_MOTION),
      accuracyM: accuracyAt > oldest ? accuracyM : null,
      receiverTime,
    };
  }

  function readRmc(fields: Sentence): FixMessage | null {
    const position = readPosition(fields, 3);
    if (!position || fields[2] !== VALID_STATUS || fields[12] === VOID_MODE) return null;
    motion = { sogKn: readMagnitude(fields[7]), cogDeg: readCourseDeg(fields[8]) };
    motionAt = monotonic();
    return fixAt(position, readTime(fields[9], fields[1]));
  }

  function readGga(fields: Sentence): FixMessage | null {
    const position = readPosition(fields, 2);
    if (!position || VOID_QUALITIES.includes(readMagnitude(fields[6]) ?? 0)) return null;
    const hdop = readMagnitude(fields[8]);
    // Gateways that have no HDOP send 0.
    accuracyM = hdop ? hdop * METRES_PER_HDOP : null;
    accuracyAt = monotonic();
    return fixAt(position, null);
  }

  function readGll(fields: Sentence): FixMessage | null {
    const position = readPosition(fields, 1);
    // Before NMEA 2.0 it had no status.
    const status = fields[6] || VALID_STATUS;
    if (!position || status !== VALID_STATUS || fields[7] === VOID_MODE) return null;
    return fixAt(position, null);
  }

  function noteVtg(fields: Sentence): void {
    if (fields.length < 7 || fields[9] === VOID_MODE) return;
    motion = readVtgMotion(fields);
    motionAt = monotonic();
  }

  return (type, fields) => {
    if (type === 'RMC') return readRmc(fields);
    if (type === 'GGA') return readGga(fields);
    if (type === 'GLL') return readGll(fields);
    if (type === 'VTG') noteVtg(fields);
    return null;
  };
}
