import { BitReader } from '../bits';
import { damaged, unsupported } from '../error';

export function unpackSimple(data: Buffer, count: number, width: number): Float32Array {
  const bits = new BitReader(data);
  const values = new Float32Array(count);
  for (let i = 0; i < count; i++) values[i] = bits.read(width);
  return values;
}

/** Template 5.4: plain floating-point numbers. Precision 1 is single, and 2 double. */
export function unpackFloats(data: Buffer, count: number, precision: number): Float32Array {
  if (precision !== 1 && precision !== 2) throw unsupported('128-bit numbers');
  if (data.length < count * precision * 4) throw damaged('a field has too few values');
  return new Float32Array(count).map((_, i) =>
    precision === 1 ? data.readFloatBE(i * 4) : data.readDoubleBE(i * 8),
  );
}
