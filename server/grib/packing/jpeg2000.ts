import loadOpenJpeg from '@cornerstonejs/codec-openjpeg/decodewasmjs';

import { MAX_WIDTH_BITS } from '../bits';
import { damaged, unsupported } from '../error';

/** The start of a code stream, and the marker of the image's size that always follows it. */
const STREAM_START = Buffer.from([0xff, 0x4f, 0xff, 0x51]);
/** The library hands back no wider samples. */
const MAX_DEPTH_BITS = 16;
const DEPTH_OFFSET = 42;
const MARKER = { quantisation: 0xff5c, componentQuantisation: 0xff5d, data: 0xff93 };

let library: ReturnType<typeof loadOpenJpeg> | null = null;

function ignore(): void {}

/**
 * The same image without its lowest bits, which are far below a forecast's 0.1 m/s. Bit planes are
 * coded from the top, so it is enough to lower the depth and each band's exponent in the headers.
 */
function narrowed(original: Buffer, droppedBits: number): Buffer {
  const stream = Buffer.from(original);
  const tiled = [8, 12].some((size) => stream.readUInt32BE(size + 16) < stream.readUInt32BE(size));
  if (tiled) throw unsupported(`tiled JPEG 2000 of more than ${MAX_DEPTH_BITS} bits`);
  stream[DEPTH_OFFSET] -= droppedBits;
  for (let at = 2, end; stream.readUInt16BE(at) !== MARKER.data; at = end) {
    const marker = stream.readUInt16BE(at);
    end = at + 2 + stream.readUInt16BE(at + 2);
    if (marker !== MARKER.quantisation && marker !== MARKER.componentQuantisation) continue;
    const style = at + (marker === MARKER.quantisation ? 4 : 5);
    const bytesEach = stream[style] & 0x1f ? 2 : 1;
    for (let band = style + 1; band < end; band += bytesEach) {
      stream[band] = Math.max(0, stream[band] - (droppedBits << 3));
    }
  }
  return stream;
}

/** Template 5.40. */
export async function unpackJpeg2000(data: Buffer, count: number): Promise<Float32Array> {
  // Checked first, because the library sizes its buffers by this header.
  const stream = data.subarray(data.indexOf(STREAM_START));
  if (stream.readUInt32BE(8) * stream.readUInt32BE(12) !== count || stream.readUInt16BE(40) !== 1) {
    throw damaged('a JPEG 2000 image does not fit its field');
  }
  const depth = stream.readUInt8(DEPTH_OFFSET) + 1;
  if (depth > MAX_WIDTH_BITS) throw unsupported('signed or overlong JPEG 2000 samples');
  const droppedBits = Math.max(0, depth - MAX_DEPTH_BITS);

  library ??= loadOpenJpeg({ print: ignore, printErr: ignore });
  const { J2KDecoder } = await library;
  const decoder = new J2KDecoder();
  try {
    decoder
      .getEncodedBuffer(stream.length)
      .set(droppedBits ? narrowed(stream, droppedBits) : stream);
    decoder.decode();
    const bytes = new Uint8Array(decoder.getDecodedBuffer());
    decoder.delete();
    const values = depth > 8 ? new Uint16Array(bytes.buffer) : bytes;
    if (values.length !== count) throw damaged('a JPEG 2000 image cannot be read');
    const unit = 2 ** droppedBits;
    return new Float32Array(values).map((value) => value * unit);
  } catch (error) {
    // A damaged image may have spoiled the library's memory.
    library = null;
    throw error;
  }
}
