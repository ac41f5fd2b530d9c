import { METRES_PER_NM } from '../measures';
import { readCourseDeg, readMagnitude, readPosition, readTimeOfDay } from './fields';
import type { FixMessage, VelocityMessage } from './messages';
import type { Sentence } from './sentences';

/** A common figure for a receiver's range error. */
const METRES_PER_HDOP = 5;
/** These are no measurement: no fix, dead reckoning, typed in, demo mode. */
const VOID_QUALITIES = [0, 6, 7, 8];
const VOID_MODES = ['N', 'E', 'M', 'S'];
const VALID_STATUS = 'A';

function fixOf(
  fields: Sentence,
  { positionAt, timeAt }: { positionAt: number; timeAt: number },
  figures: Partial<Pick<FixMessage, 'sogKn' | 'cogDeg' | 'accuracyM'>> = {},
): FixMessage | null {
  const position = readPosition(fields, positionAt);
  return (
    position && {
      kind: 'fix',
      talker: fields[0].slice(0, 2),
      type: fields[0].slice(2),
      timeOfDayMs: readTimeOfDay(fields[timeAt]),
      ...position,
      sogKn: null,
      cogDeg: null,
      accuracyM: null,
      ...figures,
    }
  );
}

export function readRmc(fields: Sentence): FixMessage | null {
  if (fields[2] !== VALID_STATUS || VOID_MODES.includes(fields[12])) return null;
  const velocity = { sogKn: readMagnitude(fields[7]), cogDeg: readCourseDeg(fields[8]) };
  return fixOf(fields, { positionAt: 3, timeAt: 1 }, velocity);
}

export function readGga(fields: Sentence): FixMessage | null {
  if (VOID_QUALITIES.includes(readMagnitude(fields[6]) ?? 0)) return null;
  const hdop = readMagnitude(fields[8]);
  // Gateways that have no HDOP send 0.
  const accuracyM = hdop ? hdop * METRES_PER_HDOP : null;
  return fixOf(fields, { positionAt: 2, timeAt: 1 }, { accuracyM });
}

export function readGll(fields: Sentence): FixMessage | null {
  // Before NMEA 2.0 it had no status.
  const status = fields[6] || VALID_STATUS;
  if (status !== VALID_STATUS || VOID_MODES.includes(fields[7])) return null;
  return fixOf(fields, { positionAt: 1, timeAt: 5 });
}

export function readVtg(fields: Sentence): VelocityMessage | null {
  if (fields.length < 7 || VOID_MODES.includes(fields[9])) return null;
  const kmh = readMagnitude(fields[7]);
  const sogKn = readMagnitude(fields[5]) ?? (kmh === null ? null : (kmh * 1000) / METRES_PER_NM);
  if (sogKn === null) return null;
  return {
    kind: 'velocity',
    talker: fields[0].slice(0, 2),
    sogKn,
    cogDeg: readCourseDeg(fields[1]),
  };
}
