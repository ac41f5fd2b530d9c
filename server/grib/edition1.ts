// Offsets count from 0, so each is one less than its octet number in WMO's Manual on Codes.
import { readSigned } from './bits';
import { cutShort, damaged, unsupported } from './error';
import type { Found, Level, Product, Quantity, Span } from './field';
import { gridBetween, type Grid } from './grid';
import { dateMs, leadEndMs } from './time';

type Quantities = Partial<Record<number, Quantity>>;

const WMO_QUANTITIES: Quantities = { 31: 'direction', 32: 'speed', 33: 'u', 34: 'v' };
const ECMWF_QUANTITIES: Quantities = { 131: 'u', 132: 'v', 165: 'u', 166: 'v' };
const ECMWF_TABLE = 128;
const HARMONIE_TABLE = 253;
const NCEP_CENTRE = 7;

const LEVEL_TYPE = { ground: 1, seaLevel: 102, aboveGround: 105 };
/** Latitude and longitude; and Gaussian, whose rows are as good as evenly spaced. */
const REGULAR_GRIDS = [0, 4];
const UNEVEN_ROWS = 0xffff;
const LONG_MESSAGE = 0x800000;
const LONG_UNIT_BYTES = 120;

/** Where each section starts. */
type Layout = { product: number; grid: number | null; bitmap: number | null; data: number };

function lengthAt(file: Buffer, at: number): number {
  if (at + 3 > file.length) throw cutShort();
  return file.readUIntBE(at, 3);
}

function layoutOf(file: Buffer, start: number): Layout {
  const after = (section: number): number => section + lengthAt(file, section);
  const product = start + 8;
  const flags = file[product + 7];
  const grid = flags & 0x80 ? after(product) : null;
  const bitmap = flags & 0x40 ? after(grid ?? product) : null;
  return { product, grid, bitmap, data: after(bitmap ?? grid ?? product) };
}

export function edition1Length(file: Buffer, start: number): number {
  const stated = lengthAt(file, start + 4);
  if (stated < LONG_MESSAGE) return stated;
  // ECMWF counts long messages in larger units, with the excess in place of the data's length.
  const excess = lengthAt(file, layoutOf(file, start).data);
  return excess < LONG_UNIT_BYTES ? (stated - LONG_MESSAGE) * LONG_UNIT_BYTES - excess + 4 : stated;
}

/** From 128 on, tables are a centre's own: in ECMWF's, 33 and 34 are snow and sea temperature. */
function quantitiesOf(table: number, centre: number): Quantities {
  if (table < ECMWF_TABLE || table === HARMONIE_TABLE) return WMO_QUANTITIES;
  return table === ECMWF_TABLE && centre !== NCEP_CENTRE ? ECMWF_QUANTITIES : {};
}

function levelOf(type: number, heightM: number): Level | null {
  if (type === LEVEL_TYPE.ground || type === LEVEL_TYPE.seaLevel) return 'surface';
  if (type !== LEVEL_TYPE.aboveGround) return null;
  if (heightM === 0) return 'surface';
  return heightM === 10 ? '10m' : null;
}

/** Code table 5. Null for sums, differences and climate means, which are no wind at a time. */
function leadOf(section: Buffer): number | null {
  const indicator = section[20];
  if (indicator <= 1) return section[18];
  if (indicator <= 3) return section[19];
  return indicator === 10 ? section.readUInt16BE(18) : null;
}

function readProduct(section: Buffer): Product | null {
  const quantity = quantitiesOf(section[3], section[4])[section[8]];
  const level = levelOf(section[9], section.readUInt16BE(10));
  const lead = leadOf(section);
  if (!quantity || !level || lead === null) return null;
  const runMs = dateMs((section[24] - 1) * 100 + section[12], section.subarray(13, 17));
  return { quantity, level, member: 0, runMs, validMs: leadEndMs(1, runMs, section[17], lead) };
}

function readGrid(section: Buffer): Grid | null {
  const [columns, rows] = [section.readUInt16BE(6), section.readUInt16BE(8)];
  if (!REGULAR_GRIDS.includes(section[5]) || [columns, rows].includes(UNEVEN_ROWS)) return null;
  const degrees = (at: number): number => readSigned(section, at, 3) / 1000;
  return gridBetween({
    columns,
    rows,
    first: { lat: degrees(10), lon: degrees(13) },
    last: { lat: degrees(17), lon: degrees(20) },
    scan: section[27] & 0xe0,
  });
}

/** The span leaves out the message's end mark. */
export function edition1Wind(file: Buffer, [start, end]: Span): Found[] {
  const layout = layoutOf(file, start);
  const valuesStart = layout.data + 11;
  if (valuesStart > end) throw damaged('a section overruns its message');
  const product = readProduct(file.subarray(layout.product, end));
  if (!product) return [];
  const grid = layout.grid && readGrid(file.subarray(layout.grid, end));
  if (!grid) return ['projected'];
  if (layout.bitmap && file.readUInt16BE(layout.bitmap + 4) !== 0) {
    throw unsupported('a predefined bitmap');
  }
  return [
    {
      ...product,
      edition: 1,
      grid,
      packing: [layout.product, layout.data],
      bitmap: layout.bitmap ? [layout.bitmap + 6, layout.data] : null,
      data: [layout.data, end],
    },
  ];
}
