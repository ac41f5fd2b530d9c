import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

const CHUNK_BYTES = 64 * 1024;
const LONGEST_WORD_BYTES = 64;
const FIRST_NON_ASCII = 0x80;

/** `start` is the offset of its first byte. */
type Chunk = { text: string; start: number };

/** After a plain character where one is near, so that no letter lies in two chunks. */
function chunkEnd(bytes: Uint8Array, start: number): number {
  const least = start + CHUNK_BYTES;
  const ahead = bytes.subarray(least, least + LONGEST_WORD_BYTES);
  return least + ahead.findIndex((byte) => byte < FIRST_NON_ASCII) + 1;
}

/**
 * A file's text, in at least one chunk. Older Windows programs write Windows-1252 without saying so.
 * Read as UTF-8, its accented letters break, where those of true UTF-8 merge several bytes into one.
 */
export function* textChunks(bytes: Uint8Array): Generator<Chunk> {
  const stated = new TextDecoder(getEncoding(bytes, { defaultEncoding: 'utf-8' }));
  let mergedBytes = 0;

  function decode(chunk: Uint8Array): string {
    const text = stated.decode(chunk, { stream: true });
    if (stated.encoding !== 'utf-8') return text;
    const merged = chunk.length - text.length;
    const broken = text.split('\ufffd').length - 1;
    if (broken > mergedBytes + merged) return new TextDecoder('windows-1252').decode(chunk);
    mergedBytes += merged;
    return text;
  }

  let start = 0;
  do {
    const end = chunkEnd(bytes, start);
    yield { text: decode(bytes.subarray(start, end)), start };
    start = end;
  } while (start < bytes.length);
}
