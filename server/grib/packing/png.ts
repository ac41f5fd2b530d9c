import { PNG } from 'pngjs';

import { damaged } from '../error';

/** By PNG colour type. Values of 24 or 32 bits are spread over the channels, highest byte first. */
const CHANNELS: Partial<Record<number, number>> = { 0: 1, 2: 3, 6: 4 };

/** Template 5.41. */
export function unpackPng(data: Buffer, count: number): Uint32Array {
  // Checked first, because the library sizes its buffers by this header, and not at all if interlaced.
  const channels = CHANNELS[data[25]];
  const interlaced = data[28] !== 0;
  if (data.readUInt32BE(16) * data.readUInt32BE(20) !== count || !channels || interlaced) {
    throw damaged('a PNG image does not fit its field');
  }
  const rgba = PNG.sync.read(data, { skipRescale: true }).data;
  const values = new Uint32Array(count);
  for (let i = 0; i < count; i++) {
    for (let channel = 0; channel < channels; channel++) {
      values[i] = values[i] * 256 + rgba[i * 4 + channel];
    }
  }
  return values;
}
