// A payload carries six bits in each character. Fields are read straight from the characters that
// hold them, since unpacking all of it first would cost more than the reading does.

export const BITS_PER_CHARACTER = 6;

const FOREIGN_CHARACTER = /[^0-W`-w]/;
/** The text alphabet by six-bit value. "@" ends a text. */
const ALPHABET = '@ABCDEFGHIJKLMNOPQRSTUVWXYZ[\\]^_ !"#$%&\'()*+,-./0123456789:;<=>?';

export function isPayload(payload: string): boolean {
  return !FOREIGN_CHARACTER.test(payload);
}

/** A field of up to 30 bits. */
export function readUnsigned(payload: string, start: number, width: number): number {
  let index = (start / 6) | 0;
  let value = 0;
  for (let left = (start % 6) + width; left > 0; left -= 6) {
    const code = payload.charCodeAt(index++);
    // "0" to "W" stand for 0 to 39, and "`" to "w" for 40 to 63.
    const six = code < 96 ? code - 48 : code - 56;
    value = left >= 6 ? (value << 6) | six : (value << left) | (six >> (6 - left));
  }
  return value & ((1 << width) - 1);
}

export function readSigned(payload: string, start: number, width: number): number {
  return (readUnsigned(payload, start, width) << (32 - width)) >> (32 - width);
}

/** The whole characters from bit `start` up to bit `end`, with their padding spaces. */
export function readCharacters(payload: string, start: number, end: number): string {
  let text = '';
  for (let at = start; at + 6 <= end; at += 6) {
    const value = readUnsigned(payload, at, 6);
    if (value === 0) break;
    text += ALPHABET[value];
  }
  return text;
}
