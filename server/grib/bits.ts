import { damaged } from './error';

export const MAX_WIDTH_BITS = 32;

/** GRIB writes a negative number as a sign bit and a magnitude, not as two's complement. */
export function readSigned(bytes: Buffer, at: number, length: number): number {
  const value = bytes.readUIntBE(at, length);
  const signBit = 2 ** (length * 8 - 1);
  return value >= signBit ? signBit - value : value;
}

/** Reads unsigned numbers, highest bit first. */
export class BitReader {
  private position = 0;

  constructor(private readonly bytes: Uint8Array) {}

  read(width: number): number {
    // With up to seven bits to skip, only 25 are sure to lie within four bytes.
    if (width > 25) {
      if (width > MAX_WIDTH_BITS) throw damaged('a value is too wide');
      return this.read(width - 16) * 0x10000 + this.read(16);
    }
    if (width === 0) return 0;
    const word = this.peek();
    this.skip(width);
    return word >>> (32 - width);
  }

  /** Counts the zeros before the next one, and passes that too. */
  readUnary(): number {
    const start = this.position;
    let word = this.peek();
    for (; word === 0; word = this.peek()) this.skip(24);
    this.skip(Math.clz32(word) + 1);
    return this.position - start - 1;
  }

  skipToByte(): void {
    this.skip(-this.position & 7);
  }

  private peek(): number {
    const { bytes, position } = this;
    const at = position >>> 3;
    const word = (bytes[at] << 24) | (bytes[at + 1] << 16) | (bytes[at + 2] << 8) | bytes[at + 3];
    return word << (position & 7);
  }

  private skip(width: number): void {
    this.position += width;
    if (this.position > this.bytes.length * 8) throw damaged('a field has too few values');
  }
}
