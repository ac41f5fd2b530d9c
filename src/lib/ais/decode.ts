// The bit positions are those of ITU-R M.1371.
import type { AisMessage } from '../nmea/messages';
import { BITS_PER_CHARACTER, isPayload, readCharacters, readSigned, readUnsigned } from './bits';

/** Positions come in ten-thousandths of a minute. */
const UNITS_PER_DEGREE = 600_000;
const UNKNOWN_SOG = 1023;
/** The time stamps above this one tell how a position was got without a fix. */
const UNKNOWN_SECOND = 60;
const MAX_MMSI = 999_999_999;
const NAME_CHARACTERS = 20;
const CALL_SIGN_CHARACTERS = 7;

type Layout = {
  /** Counted without regard to the fill bits, which receivers often state wrongly. */
  leastBits: number;
  read(message: AisMessage, payload: string, bits: number): void;
};

function tidy(text: string): string | null {
  return text.trimEnd() || null;
}

function readText(payload: string, start: number, characters: number): string {
  return readCharacters(payload, start, start + characters * BITS_PER_CHARACTER);
}

/** Longitude 181 and latitude 91 mean unknown. */
function readPosition(message: AisMessage, payload: string, start: number): void {
  const lon = readSigned(payload, start, 28) / UNITS_PER_DEGREE;
  const lat = readSigned(payload, start + 28, 27) / UNITS_PER_DEGREE;
  if (lon < -180 || lon > 180 || lat < -90 || lat > 90) return;
  message.lat = lat;
  message.lon = lon;
}

/** Speed, position, course and heading, which classes A and B send in the same order. */
function readMovement(message: AisMessage, payload: string, start: number): void {
  const sogTenths = readUnsigned(payload, start, 10);
  const cogTenths = readUnsigned(payload, start + 66, 12);
  const headingDeg = readUnsigned(payload, start + 78, 9);
  readPosition(message, payload, start + 11);
  if (sogTenths !== UNKNOWN_SOG) message.sogKn = sogTenths / 10;
  if (cogTenths < 3600) message.cogDeg = cogTenths / 10;
  if (headingDeg < 360) message.headingDeg = headingDeg;
  message.unmeasured = readUnsigned(payload, start + 87, 6) > UNKNOWN_SECOND;
}

const CLASS_A_POSITION: Layout = {
  leastBits: 168,
  read(message, payload) {
    message.navStatus = readUnsigned(payload, 38, 4);
    readMovement(message, payload, 50);
  },
};

const CLASS_A_STATIC: Layout = {
  // The standard says 424, but many transponders leave off the end of the destination.
  leastBits: 420,
  read(message, payload) {
    message.callSign = tidy(readText(payload, 70, CALL_SIGN_CHARACTERS));
    message.name = tidy(readText(payload, 112, NAME_CHARACTERS));
    message.shipType = readUnsigned(payload, 232, 8) || null;
  },
};

const RESCUE_AIRCRAFT: Layout = {
  leastBits: 168,
  read(message, payload) {
    // In whole knots, unlike a ship's.
    const sogKn = readUnsigned(payload, 50, 10);
    const cogTenths = readUnsigned(payload, 116, 12);
    readPosition(message, payload, 61);
    if (sogKn !== UNKNOWN_SOG) message.sogKn = sogKn;
    if (cogTenths < 3600) message.cogDeg = cogTenths / 10;
  },
};

const SAFETY_BROADCAST: Layout = {
  leastBits: 40,
  read(message, payload, bits) {
    message.text = tidy(readCharacters(payload, 40, bits));
  },
};

const CLASS_B_POSITION: Layout = {
  leastBits: 168,
  read(message, payload) {
    readMovement(message, payload, 46);
  },
};

const CLASS_B_EXTENDED: Layout = {
  leastBits: 312,
  read(message, payload) {
    readMovement(message, payload, 46);
    message.name = tidy(readText(payload, 143, NAME_CHARACTERS));
    message.shipType = readUnsigned(payload, 263, 8) || null;
  },
};

const AID_TO_NAVIGATION: Layout = {
  leastBits: 272,
  read(message, payload, bits) {
    const name = readText(payload, 43, NAME_CHARACTERS);
    const extension = name.length === NAME_CHARACTERS ? readCharacters(payload, 272, bits) : '';
    message.name = tidy(name + extension);
    readPosition(message, payload, 164);
  },
};

/** Type 24 comes as two messages, told apart by their part number. */
const CLASS_B_STATIC_PARTS: (Layout | undefined)[] = [
  {
    leastBits: 160,
    read(message, payload) {
      message.name = tidy(readText(payload, 40, NAME_CHARACTERS));
    },
  },
  {
    leastBits: 162,
    read(message, payload) {
      message.shipType = readUnsigned(payload, 40, 8) || null;
      message.callSign = tidy(readText(payload, 90, CALL_SIGN_CHARACTERS));
    },
  },
];

const LAYOUTS: Partial<Record<number, Layout>> = {
  1: CLASS_A_POSITION,
  2: CLASS_A_POSITION,
  3: CLASS_A_POSITION,
  5: CLASS_A_STATIC,
  9: RESCUE_AIRCRAFT,
  14: SAFETY_BROADCAST,
  18: CLASS_B_POSITION,
  19: CLASS_B_EXTENDED,
  21: AID_TO_NAVIGATION,
};

/** Null for a type that is not read, and for a payload that is damaged or too short for its type. */
export function decodeAis(payload: string, fillBits: number, own: boolean): AisMessage | null {
  const type = readUnsigned(payload, 0, 6);
  const layout = type === 24 ? CLASS_B_STATIC_PARTS[readUnsigned(payload, 38, 2)] : LAYOUTS[type];
  const bits = payload.length * BITS_PER_CHARACTER;
  if (!layout || bits < layout.leastBits || !isPayload(payload)) return null;
  const mmsi = readUnsigned(payload, 8, 30);
  if (mmsi > MAX_MMSI) return null;

  const message: AisMessage = {
    kind: 'ais',
    own,
    type,
    mmsi: String(mmsi).padStart(9, '0'),
    lat: null,
    lon: null,
    sogKn: null,
    cogDeg: null,
    headingDeg: null,
    unmeasured: false,
    navStatus: null,
    shipType: null,
    name: null,
    callSign: null,
    text: null,
  };
  layout.read(message, payload, bits - fillBits);
  return message;
}
