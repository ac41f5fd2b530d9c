import loadOpenJpeg from '@cornerstonejs/codec-openjpeg/decodewasmjs';

import { damaged, unsupported } from '../error';

/** The start of a code stream, and the marker of the image's size that always follows it. */
const STREAM_START = Buffer.from([0xff, 0x4f, 0xff, 0x51]);
/** The library hands back no wider samples. */
const MAX_DEPTH_BITS = 16;

function ignore(): void {}

/** Template 5.40. */
export async function unpackJpeg2000(
  data: Buffer,
  count: number,
): Promise<Uint8Array | Uint16Array> {
  // Checked first, because the library sizes its buffers by this header.
  const stream = data.subarray(data.indexOf(STREAM_START));
  if (stream.readUInt32BE(8) * stream.readUInt32BE(12) !== count || stream.readUInt16BE(40) !== 1) {
    throw damaged('a JPEG 2000 image does not fit its field');
  }
  const depth = stream.readUInt8(42) + 1;
  if (depth > MAX_DEPTH_BITS) throw unsupported(`JPEG 2000 of more than ${MAX_DEPTH_BITS} bits`);

  // An instance for each image, so that a damaged one cannot spoil the next.
  const { J2KDecoder } = await loadOpenJpeg({ print: ignore, printErr: ignore });
  const decoder = new J2KDecoder();
  try {
    decoder.getEncodedBuffer(stream.length).set(stream);
    decoder.decode();
    const bytes = new Uint8Array(decoder.getDecodedBuffer());
    const values = depth > 8 ? new Uint16Array(bytes.buffer) : bytes;
    if (values.length !== count) throw damaged('a JPEG 2000 image cannot be read');
    return values;
  } finally {
    decoder.delete();
  }
}
