import { readSigned } from './bits';
import { damaged, unsupported } from './error';
import type { Field } from './field';
import { scanGrid } from './grid';
import { unpackCcsds } from './packing/ccsds';
import { unpackComplex } from './packing/complex';
import { unpackJpeg2000 } from './packing/jpeg2000';
import { unpackPng } from './packing/png';
import { unpackFloats, unpackSimple } from './packing/simple';

type Numbers = ArrayLike<number>;

/** A value is (reference + number × 2^binaryScale) / 10^decimalScale. */
type Unpacked = { numbers: Numbers; reference: number; binaryScale: number; decimalScale: number };

const TEMPLATE = {
  simple: 0,
  complex: 2,
  differenced: 3,
  floats: 4,
  jpeg2000: 40,
  png: 41,
  ccsds: 42,
};
/** NCEP's numbers from before WMO adopted these packings. */
const EARLY_TEMPLATES: Partial<Record<number, number>> = {
  40000: TEMPLATE.jpeg2000,
  40010: TEMPLATE.png,
};

/** A sign, a power of 16 and a 24-bit fraction. */
function readIbmFloat(bytes: Buffer, at: number): number {
  const magnitude = (bytes.readUIntBE(at + 1, 3) / 2 ** 24) * 16 ** ((bytes[at] & 0x7f) - 64);
  return bytes[at] & 0x80 ? -magnitude : magnitude;
}

/** ecCodes and NCEP's library write a field of one value with that value, unscaled, as its reference. */
function decimalScaleAt(section: Buffer, at: number, constant: boolean): number {
  return constant ? 0 : readSigned(section, at, 2);
}

function unpackEdition1(product: Buffer, data: Buffer, count: number): Unpacked {
  if (data[3] & 0xc0) throw unsupported('spectral or second-order packing');
  return {
    numbers: unpackSimple(data.subarray(11), count, data[10]),
    reference: readIbmFloat(data, 6),
    binaryScale: readSigned(data, 4, 2),
    decimalScale: decimalScaleAt(product, 26, data[10] === 0),
  };
}

function unpackNumbers(
  template: number,
  section: Buffer,
  data: Buffer,
  count: number,
): Numbers | Promise<Numbers> {
  if (count === 0) return [];
  if (template === TEMPLATE.complex || template === TEMPLATE.differenced) {
    return unpackComplex(data, count, section, template === TEMPLATE.differenced);
  }
  // A field of one value has no width, and no image either.
  const width = section.readUInt8(19);
  if (template === TEMPLATE.simple || width === 0) return unpackSimple(data, count, width);
  if (template === TEMPLATE.ccsds) return unpackCcsds(data, count, section);
  return template === TEMPLATE.png ? unpackPng(data, count) : unpackJpeg2000(data, count);
}

async function unpackEdition2(section: Buffer, data: Buffer, count: number): Promise<Unpacked> {
  const stated = section.readUInt16BE(9);
  const template = EARLY_TEMPLATES[stated] ?? stated;
  if (!Object.values(TEMPLATE).includes(template)) throw unsupported(`packing 5.${template}`);
  if (section.readUInt32BE(5) !== count) throw damaged('a field does not fit its grid');
  if (template === TEMPLATE.floats) {
    const numbers = unpackFloats(data, count, section[11]);
    return { numbers, reference: 0, binaryScale: 0, decimalScale: 0 };
  }
  return {
    numbers: await unpackNumbers(template, section, data, count),
    reference: section.readFloatBE(11),
    binaryScale: readSigned(section, 15, 2),
    decimalScale: decimalScaleAt(
      section,
      17,
      section[19] === 0 && data.every((byte) => byte === 0),
    ),
  };
}

function bitAt(bitmap: Buffer, point: number): number {
  return (bitmap[point >> 3] >> (7 - (point & 7))) & 1;
}

function countPresent(bitmap: Buffer, points: number): number {
  if (bitmap.length * 8 < points) throw damaged('a bitmap does not fit its grid');
  let present = 0;
  for (let point = 0; point < points; point++) present += bitAt(bitmap, point);
  return present;
}

/** The field's values by rows from the south-west, with NaN where it has none. */
export async function readValues(file: Buffer, field: Field): Promise<Float32Array> {
  const points = field.grid.columns * field.grid.rows;
  const bitmap = field.bitmap && file.subarray(...field.bitmap);
  const unpack = field.edition === 1 ? unpackEdition1 : unpackEdition2;
  const { numbers, reference, binaryScale, decimalScale } = await unpack(
    file.subarray(...field.packing),
    file.subarray(...field.data),
    bitmap ? countPresent(bitmap, points) : points,
  );

  const [step, unit] = [2 ** binaryScale, 10 ** -decimalScale];
  const values = new Float32Array(points);
  let point = 0;
  let taken = 0;
  scanGrid(field.grid, (index) => {
    const present = !bitmap || bitAt(bitmap, point++);
    values[index] = present ? (reference + numbers[taken++] * step) * unit : NaN;
  });
  return values;
}
