import { PNG } from 'pngjs';

/** `settings` is the template from octet 21 on. */
type Packed = { template: number; width: number; settings: number[]; data: Uint8Array };
/** Null is a missing value, which only complex packing can hold. */
export type Packing = (numbers: (number | null)[]) => Packed;

const WIDTH = 16;
const HIGHEST = 2 ** WIDTH - 1;

/** Highest byte first, and negative as a sign bit with a magnitude. */
export function octets(length: number, value: number): number[] {
  const bytes = Buffer.alloc(length);
  bytes.writeUIntBE(Math.round(Math.abs(value)), 0, length);
  if (value < 0) bytes[0] |= 0x80;
  return [...bytes];
}

const binary = (value: number, width: number): string =>
  width ? value.toString(2).padStart(width, '0') : '';
const unary = (value: number): string => '0'.repeat(value) + '1';

function toBytes(bits: string[]): Buffer {
  return Buffer.from(
    (bits.join('').match(/.{1,8}/g) ?? []).map((byte) => parseInt(byte.padEnd(8, '0'), 2)),
  );
}

function chunks<T>(items: T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, i) =>
    items.slice(i * size, (i + 1) * size),
  );
}

export function simple(width = WIDTH): Packing {
  return (numbers) => ({
    template: 0,
    width,
    settings: [0],
    data: toBytes(numbers.map((n) => binary(Number(n), width))),
  });
}

/** With `order` above 0, as differences of that order. */
export function complex(order: number): Packing {
  const groupLength = 5;
  return (numbers) => {
    const present = numbers.filter((n) => n !== null);
    let differences = present;
    for (let pass = 0; pass < order; pass++)
      differences = differences.map((n, i, all) => n - all[i - 1]);
    const least = order && Math.min(...differences.slice(order));
    const stored = differences.map((n, i) => (i < order ? 0 : n - least));
    const groups = chunks(
      numbers.map((n) => (n === null ? null : Number(stored.shift()))),
      groupLength,
    ).map((members) => {
      const known = members.filter((n) => n !== null);
      const base = Math.min(...known, HIGHEST);
      const width =
        new Set(members).size === 1 ? 0 : 32 - Math.clz32(Math.max(...known) - base + 1);
      return {
        base,
        width,
        bits: members.map((n) => binary(n === null ? 2 ** width - 1 : n - base, width)),
      };
    });
    return {
      template: order ? 3 : 2,
      width: WIDTH,
      settings: [
        [0, 1, Number(present.length < numbers.length), ...Buffer.alloc(8)],
        [...octets(4, groups.length), 0, 5],
        [...octets(4, groupLength), 1, ...octets(4, groups[groups.length - 1].bits.length), 0],
        order ? [order, 3] : [],
      ].flat(),
      data: Buffer.concat([
        Buffer.from(order ? [...present.slice(0, order), least].flatMap((n) => octets(3, n)) : []),
        toBytes(groups.map(({ base }) => binary(base, WIDTH))),
        toBytes(groups.map(({ width }) => binary(width, 5))),
        toBytes(groups.flatMap(({ bits }) => bits)),
      ]),
    };
  };
}

export const png: Packing = (numbers) => {
  const image = new PNG({ width: numbers.length, height: 1 });
  image.data = Buffer.from(numbers.flatMap((n) => [...octets(3, Number(n)), 255]));
  return { template: 41, width: 24, settings: [0], data: PNG.sync.write(image, { colorType: 2 }) };
};

/** Chooses among all four of the standard's options by the size of the block's codes. */
function riceBlock(codes: number[], reference: string): string {
  const coded = reference ? codes.slice(1) : codes;
  const largest = Math.max(...codes);
  if (largest === 0) return '00000' + reference + unary(0);
  if (largest <= 2) {
    const pairs = chunks(codes, 2).map(([a, b]) => unary(((a + b) * (a + b + 1)) / 2 + b));
    return ['00001', reference, ...pairs].join('');
  }
  if (largest > 100) return ['1111', reference, ...coded.map((n) => binary(n, WIDTH))].join('');
  return [
    '0100',
    reference,
    ...coded.map((n) => unary(n >> 3)),
    ...coded.map((n) => binary(n & 7, 3)),
  ].join('');
}

export const ccsds: Packing = (numbers) => {
  const [blockSize, intervalBlocks] = [8, 3];
  const padded = [...numbers, ...new Array(-numbers.length & (blockSize - 1)).fill(0)];
  const bits = chunks<number>(padded, blockSize * intervalBlocks).flatMap((samples) => {
    const codes = samples.map((sample, i) => {
      const before = samples[i - 1] ?? sample;
      const [step, room] = [Math.abs(sample - before), Math.min(before, HIGHEST - before)];
      return step > room ? room + step : 2 * step - Number(sample < before);
    });
    return chunks(codes, blockSize).map((block, i) =>
      riceBlock(block, i ? '' : binary(samples[0], WIDTH)),
    );
  });
  return {
    template: 42,
    width: WIDTH,
    settings: [0, 14, blockSize, ...octets(2, intervalBlocks)],
    data: toBytes(bits),
  };
};
