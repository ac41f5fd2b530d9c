import { BitReader, readSigned } from '../bits';
import { damaged } from '../error';

type Groups = { bases: Uint32Array; widths: Uint32Array; lengths: Uint32Array };

function readGroups(bits: BitReader, section: Buffer, groupCount: number): Groups {
  function list(width: number, least: number, factor: number): Uint32Array {
    const numbers = new Uint32Array(groupCount).map(() => least + bits.read(width) * factor);
    bits.skipToByte();
    return numbers;
  }
  const bases = list(section[19], 0, 1);
  const widths = list(section[36], section[35], 1);
  const lengths = list(section.readUInt8(46), section.readUInt32BE(37), section[41]);
  lengths[groupCount - 1] = section.readUInt32BE(42);
  return { bases, widths, lengths };
}

/** Turns differences back into values. The data starts with the first values and the least difference. */
function createSummer(data: Buffer, order: number, bytesEach: number): (packed: number) => number {
  if (order === 0) return (packed) => packed;
  if (order > 2) throw damaged('the order of differencing is unknown');
  const leading = (index: number): number =>
    bytesEach && readSigned(data, index * bytesEach, bytesEach);
  const leastDifference = leading(order);
  let seen = 0;
  let last = 0;
  let slope = 0;
  return (packed) => {
    const value = seen < order ? leading(seen++) : last + slope + packed + leastDifference;
    if (order === 2) slope = value - last;
    last = value;
    return value;
  };
}

/** Templates 5.2 and, with differencing, 5.3. A missing value becomes NaN. */
export function unpackComplex(
  data: Buffer,
  count: number,
  section: Buffer,
  differenced: boolean,
): Float32Array {
  const values = new Float32Array(count);
  const groupCount = section.readUInt32BE(31);
  if (groupCount === 0 || data.length === 0) {
    if (section[19] === 0) return values;
    throw damaged('a field has no values');
  }
  const missingCodes = section[22];
  if (groupCount > count || missingCodes > 2) throw damaged('a field has impossible groups');

  const [order, bytesEach] = differenced ? [section[47], section.readUInt8(48)] : [0, 0];
  const restore = createSummer(data, order, bytesEach);
  const bits = new BitReader(data.subarray(order && (order + 1) * bytesEach));
  const { bases, widths, lengths } = readGroups(bits, section, groupCount);
  if (lengths.reduce((sum, length) => sum + length, 0) !== count) {
    throw damaged('the groups of a field do not add up');
  }

  let at = 0;
  for (let group = 0; group < groupCount; group++) {
    const base = bases[group];
    const width = widths[group];
    // The highest one or two codes mean "missing". A group with no width says so by its base.
    const firstMissing = 2 ** (width || section[19]) - missingCodes;
    for (const end = at + lengths[group]; at < end; at++) {
      const offset = bits.read(width);
      values[at] = (width ? offset : base) >= firstMissing ? NaN : restore(base + offset);
    }
  }
  return values;
}
