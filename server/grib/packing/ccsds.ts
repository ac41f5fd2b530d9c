// The adaptive Rice coding of CCSDS 121.0-B, "Lossless Data Compression".
import { BitReader, MAX_WIDTH_BITS } from '../bits';
import { damaged, unsupported } from '../error';

const FLAG = { signed: 1, predicted: 8, restricted: 16, padded: 32 };
const BLOCK_SIZES = [8, 16, 32, 64];
const SEGMENT_BLOCKS = 64;
const REST_OF_SEGMENT = 4;

type Coding = { width: number; optionWidth: number; blockSize: number; predicted: boolean };

function optionWidthFor(width: number, restricted: boolean): number {
  if (restricted && width <= 4) return width <= 2 ? 1 : 2;
  if (width <= 8) return 3;
  return width <= 16 ? 4 : 5;
}

/** The high parts of all samples come first, then their low bits. */
function readSplit(
  bits: BitReader,
  out: Uint32Array,
  from: number,
  to: number,
  lowWidth: number,
): void {
  const unit = 2 ** lowWidth;
  for (let i = from; i < to; i++) out[i] = bits.readUnary() * unit;
  for (let i = from; i < to; i++) out[i] += bits.read(lowWidth);
}

/** The second extension: one code numbers a pair, counting along the diagonals of equal sum. */
function readPairs(bits: BitReader, out: Uint32Array, from: number, to: number): void {
  for (let second = from | 1; second < to; second += 2) {
    let rest = bits.readUnary();
    let sum = 0;
    while (rest > sum) rest -= ++sum;
    if (second > from) out[second - 1] = sum - rest;
    out[second] = rest;
  }
}

function readZeroBlocks(bits: BitReader, block: number): number {
  const code = bits.readUnary();
  if (code === REST_OF_SEGMENT) return SEGMENT_BLOCKS - (block % SEGMENT_BLOCKS);
  return code < REST_OF_SEGMENT ? code + 1 : code;
}

/** Fills `out`, which is zeroed and a whole number of blocks, with one reference interval. */
function readInterval(bits: BitReader, out: Uint32Array, coding: Coding): void {
  const { width, optionWidth, blockSize, predicted } = coding;
  const uncompressed = 2 ** optionWidth - 1;
  for (let block = 0; block * blockSize < out.length; block++) {
    let from = block * blockSize;
    const to = from + blockSize;
    const option = bits.read(optionWidth);
    const paired = option === 0 && bits.read(1) === 1;
    if (predicted && block === 0) out[from++] = bits.read(width);

    if (paired) readPairs(bits, out, from, to);
    else if (option === 0) block += readZeroBlocks(bits, block) - 1;
    else if (option === uncompressed) for (let i = from; i < to; i++) out[i] = bits.read(width);
    else readSplit(bits, out, from, to, option - 1);
  }
}

/** Steps from the sample before are numbered 0, −1, +1, −2 … while both directions have room. */
function undoPrediction(samples: Uint32Array, highest: number): void {
  for (let i = 1; i < samples.length; i++) {
    const before = samples[i - 1];
    const code = samples[i];
    const room = Math.min(before, highest - before);
    if (code <= 2 * room) samples[i] = code & 1 ? before - (code >>> 1) - 1 : before + (code >>> 1);
    else samples[i] = room === before ? code : highest - code;
  }
}

/** Template 5.42. */
export function unpackCcsds(data: Buffer, count: number, section: Buffer): Uint32Array {
  const intervalBlocks = section.readUInt16BE(23);
  const [width, flags, blockSize] = [section[19], section[21], section[22]];
  if (width > MAX_WIDTH_BITS || !BLOCK_SIZES.includes(blockSize) || intervalBlocks === 0) {
    throw damaged('the CCSDS settings are impossible');
  }
  if (flags & FLAG.signed) throw unsupported('signed CCSDS samples');
  const predicted = Boolean(flags & FLAG.predicted);
  const optionWidth = optionWidthFor(width, Boolean(flags & FLAG.restricted));

  const bits = new BitReader(data);
  const samples = new Uint32Array(Math.ceil(count / blockSize) * blockSize);
  const intervalLength = intervalBlocks * blockSize;
  for (let start = 0; start < count; start += intervalLength) {
    const interval = samples.subarray(start, start + intervalLength);
    readInterval(bits, interval, { width, optionWidth, blockSize, predicted });
    if (predicted) undoPrediction(interval, 2 ** width - 1);
    if (flags & FLAG.padded) bits.skipToByte();
  }
  return samples.subarray(0, count);
}
