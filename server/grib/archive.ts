import { gunzipSync } from 'node:zlib';

import bzip from 'seek-bzip';

import { MAX_GRIB_UNPACKED_MB } from '../../contract/wind';
import { cutShort, tooLarge } from './error';

const MAX_BYTES = MAX_GRIB_UNPACKED_MB * 2 ** 20;
const LIMIT = `${MAX_GRIB_UNPACKED_MB} MB unpacked`;

function fromGzip(archive: Buffer): Buffer {
  try {
    return gunzipSync(archive, { maxOutputLength: MAX_BYTES, chunkSize: 2 ** 20 });
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'ERR_BUFFER_TOO_LARGE') throw tooLarge(LIMIT);
    throw code === 'Z_BUF_ERROR' ? cutShort() : error;
  }
}

function fromBzip2(archive: Buffer): Buffer {
  // The system lends memory only for the part that gets written.
  const file = Buffer.allocUnsafeSlow(MAX_BYTES);
  let taken = 0;
  let written = 0;

  function readByte(): number {
    if (taken === archive.length) throw cutShort();
    return archive[taken++];
  }
  function read(target: Buffer, offset: number, length: number): number {
    for (let i = 0; i < length; i++) target[offset + i] = readByte();
    return length;
  }
  function writeByte(byte: number): void {
    if (written === MAX_BYTES) throw tooLarge(LIMIT);
    file[written++] = byte;
  }

  bzip.decode({ readByte, read, eof: () => taken === archive.length }, { writeByte }, true);
  return file.subarray(0, written);
}

/** Undoes gzip or bzip2, which it knows by the content: an upload has no name. */
export function unpackArchive(bytes: Buffer): Buffer {
  if (bytes[0] === 0x1f && bytes[1] === 0x8b) return fromGzip(bytes);
  return bytes.toString('latin1', 0, 3) === 'BZh' ? fromBzip2(bytes) : bytes;
}
