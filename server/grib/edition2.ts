// Offsets count from 0, so each is one less than its octet number in WMO's Manual on Codes.
import { readSigned } from './bits';
import { damaged, unsupported } from './error';
import type { Found, Level, Product, Quantity, Span } from './field';
import { gridBetween, type Grid } from './grid';
import { dateMs, leadEndMs } from './time';

const SECTION = { identity: 1, grid: 3, product: 4, packing: 5, bitmap: 6, data: 7 };
const METEOROLOGY = 0;
const MOMENTUM = 2;
const QUANTITIES: Quantity[] = ['direction', 'speed', 'u', 'v'];
const PRODUCT = { instant: 0, member: 1, ofEnsemble: 2, overTime: 8 };
/** Code table 4.3: these fields hold the wind's likely error under the wind's own number. */
const ERROR_ESTIMATES = [6, 7];
const LEVEL_TYPE = { ground: 1, seaLevel: 101, aboveSea: 102, aboveGround: 103 };
/** Latitude and longitude; and Gaussian, whose rows are as good as evenly spaced. */
const REGULAR_GRIDS = [0, 40];
const BITMAP = { follows: 0, asBefore: 254, none: 255 };
const MISSING = 0xffffffff;

function levelOf(section: Buffer): Level | null {
  const type = section[22];
  if (type === LEVEL_TYPE.ground || type === LEVEL_TYPE.seaLevel) return 'surface';
  if (type !== LEVEL_TYPE.aboveGround && type !== LEVEL_TYPE.aboveSea) return null;
  const decimals = section[23] === 0xff ? 0 : readSigned(section, 23, 1);
  const scaledHeight = section.readUInt32BE(24);
  if (scaledHeight === 0 && section[28] !== type) return 'surface';
  return scaledHeight === 10 ** (decimals + 1) ? '10m' : null;
}

/** Of the statistics only a mean is still a wind: a spread or a maximum of U is not. */
function isWindItself(section: Buffer, template: number): boolean {
  if (ERROR_ESTIMATES.includes(section[11])) return false;
  if (template === PRODUCT.ofEnsemble) return section[34] <= 1;
  if (template === PRODUCT.overTime) return section[46] === 0;
  return template === PRODUCT.instant || template === PRODUCT.member;
}

function readProduct(identity: Buffer, section: Buffer): Product | null {
  const template = section.readUInt16BE(7);
  const quantity = section[9] === MOMENTUM && QUANTITIES.at(section[10]);
  const level = quantity && isWindItself(section, template) && levelOf(section);
  if (!quantity || !level) return null;
  const runMs = dateMs(identity.readUInt16BE(12), identity.subarray(14, 19));
  const validMs =
    template === PRODUCT.overTime
      ? dateMs(section.readUInt16BE(34), section.subarray(36, 41))
      : leadEndMs(2, runMs, section[17], readSigned(section, 18, 4));
  return { quantity, level, member: template === PRODUCT.member ? section[35] : 0, runMs, validMs };
}

function readGrid(section: Buffer): Grid | null {
  if (section[5] !== 0 || !REGULAR_GRIDS.includes(section.readUInt16BE(12))) return null;
  const [columns, rows, angle, parts] = [30, 34, 38, 42].map((at) => section.readUInt32BE(at));
  const scan = section.readUInt8(71);
  const staggered = (scan & 0x0f) !== 0;
  if (columns === MISSING || rows === MISSING || staggered) return null;
  const perDegree = [angle, parts].some((n) => n === 0 || n === MISSING) ? 1e6 : parts / angle;
  const degrees = (at: number): number => readSigned(section, at, 4) / perDegree;
  const grid = gridBetween({
    columns,
    rows,
    first: { lat: degrees(46), lon: degrees(50) },
    last: { lat: degrees(55), lon: degrees(59) },
    scan,
  });
  if (columns * rows !== section.readUInt32BE(6)) throw damaged('a grid miscounts its points');
  return grid;
}

function* sectionsOf(file: Buffer, [start, end]: Span): Generator<[number, Span]> {
  for (let at = start + 16; at < end;) {
    const next = at + file.readUInt32BE(at);
    if (next < at + 5 || next > end) throw damaged('a section overruns its message');
    yield [file[at + 4], [at, next]];
    at = next;
  }
}

/**
 * The span leaves out the message's end mark. A message may hold several fields, and each section
 * stays in force until it is repeated.
 */
export function* edition2Wind(file: Buffer, message: Span): Generator<Found> {
  if (file[message[0] + 6] !== METEOROLOGY) return;
  const inForce = new Map<number, Span>();
  let lastBitmap: Span | null = null;

  function spanOf(number: number): Span {
    const span = inForce.get(number);
    if (!span) throw damaged(`section ${number} is missing`);
    return span;
  }
  const section = (number: number): Buffer => file.subarray(...spanOf(number));

  function bitmapInForce(): Span | null {
    const kind = section(SECTION.bitmap)[5];
    if (kind === BITMAP.none) return null;
    if (kind !== BITMAP.follows && kind !== BITMAP.asBefore)
      throw unsupported('a predefined bitmap');
    if (!lastBitmap) throw damaged('a bitmap is missing');
    return lastBitmap;
  }

  for (const [number, [start, end]] of sectionsOf(file, message)) {
    inForce.set(number, [start, end]);
    if (number === SECTION.bitmap && file[start + 5] === BITMAP.follows)
      lastBitmap = [start + 6, end];
    if (number !== SECTION.data) continue;
    const product = readProduct(section(SECTION.identity), section(SECTION.product));
    if (!product) continue;
    const grid = readGrid(section(SECTION.grid));
    const packing = spanOf(SECTION.packing);
    yield grid
      ? { ...product, edition: 2, grid, packing, bitmap: bitmapInForce(), data: [start + 5, end] }
      : 'projected';
  }
}
