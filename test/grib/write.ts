import { octets, simple, type Packing } from './packings';

type ValueAt = (lat: number, lon: number) => number | null;

export function all(value: number): ValueAt {
  return () => value;
}

const DEFAULTS = {
  edition: 2,
  run: '2027-06-01T00:00:00.000Z',
  hours: 0,
  /** Latitude and longitude of the first and the last point in the file. */
  first: [52, -4],
  last: [48, 3],
  columns: 8,
  rows: 5,
  /** 0x20 runs by columns, and 0x10 turns back at the end of each line. */
  scan: 0,
  gridType: 0,
  table: 2,
  centre: 7,
  /** Otherwise the packing itself holds the missing values. */
  bitmap: true,
};

type FieldOptions = Partial<typeof DEFAULTS> & {
  level?: [type: number, value: number];
  packing?: Packing;
};
type Field = typeof DEFAULTS & FieldOptions;

function pointsOf({ first, last, columns, rows, scan }: Field): [number, number][] {
  const length = scan & 0x20 ? rows : columns;
  return Array.from({ length: columns * rows }, (_, i) => {
    const line = Math.floor(i / length);
    const along = scan & 0x10 && line % 2 ? length - 1 - (i % length) : i % length;
    const [row, column] = scan & 0x20 ? [along, line] : [line, along];
    return [
      first[0] + ((last[0] - first[0]) * row) / (rows - 1),
      first[1] + ((last[1] - first[1]) * column) / (columns - 1),
    ];
  });
}

function scanOf({ first, last, scan }: Field): number {
  return scan | (last[1] < first[1] ? 0x80 : 0) | (last[0] > first[0] ? 0x40 : 0);
}

function section(
  lengthBytes: number,
  head: (number | number[])[],
  body: Uint8Array = Buffer.alloc(0),
): Buffer {
  const bytes = head.flat();
  return Buffer.concat([
    Buffer.from([...octets(lengthBytes, lengthBytes + bytes.length + body.length), ...bytes]),
    body,
  ]);
}

type Content = {
  reference: number;
  bitmap: Buffer | null;
  packed: ReturnType<Packing>;
  date: number[];
};

function edition1(
  parameter: number,
  field: Field,
  { reference, bitmap, packed, date }: Content,
): Buffer {
  const [year, month, day, hour, minute] = date;
  const [levelType, level] = field.level ?? [105, 10];
  const corner = ([lat, lon]: number[]): number[] =>
    [lat, lon > 180 ? lon - 360 : lon].flatMap((deg) => octets(3, deg * 1000));
  const what = [
    field.table,
    field.centre,
    0,
    255,
    bitmap ? 0xc0 : 0x80,
    parameter,
    levelType,
    ...octets(2, level),
  ];
  const when = [
    year - 2000,
    month,
    day,
    hour,
    minute,
    1,
    ...octets(2, field.hours),
    10,
    0,
    0,
    0,
    21,
  ];
  // Sixteen to the power of six makes the fraction a whole number.
  const ibmFloat = [reference < 0 ? 0xc6 : 0x46, ...octets(3, Math.abs(reference))];
  const size = [field.columns, field.rows].flatMap((n) => octets(2, n));
  const body = Buffer.concat([
    section(3, [what, when, 0, octets(2, 1)]),
    section(3, [
      [0, 255, field.gridType],
      size,
      corner(field.first),
      0,
      corner(field.last),
      [0, 0, 0, 0, scanOf(field), 0, 0, 0, 0],
    ]),
    ...(bitmap ? [section(3, [0, 0, 0], bitmap)] : []),
    section(3, [0, 0, 0, ibmFloat, packed.width], packed.data),
  ]);
  return Buffer.concat([Buffer.from([...octets(3, body.length + 12), 1]), body]);
}

function edition2(
  parameter: number,
  field: Field,
  { reference, bitmap, packed, date }: Content,
  count: number,
): Buffer {
  const { columns, rows } = field;
  const [levelType, level] = field.level ?? [103, 10];
  const corner = ([lat, lon]: number[]): number[] =>
    [lat, (lon + 360) % 360].flatMap((deg) => octets(4, deg * 1e6));
  const float = Buffer.alloc(4);
  float.writeFloatBE(reference);
  return sections2([
    section(4, [[1, 0, field.centre, 0, 0, 2, 0, 1], octets(2, date[0]), date.slice(1), 0, 1]),
    section(4, [
      [3, 0, ...octets(4, columns * rows), 0, 0, 0, field.gridType, 6, ...Buffer.alloc(15)],
      [columns, rows, 0, 0].flatMap((n) => octets(4, n)),
      [...corner(field.first), 0, ...corner(field.last), ...Buffer.alloc(8), scanOf(field)],
    ]),
    section(4, [
      [4, 0, 0, 0, 0, 2, parameter, 2, 0, 0, 0, 0, 0, 1],
      octets(4, field.hours),
      [levelType, 0, ...octets(4, level)],
      [255, 0, 0, 0, 0, 0],
    ]),
    section(4, [
      5,
      octets(4, count),
      [0, packed.template, ...float, 0, 0, 0, 1, packed.width],
      packed.settings,
    ]),
    bitmap ? section(4, [6, 0], bitmap) : section(4, [6, 255]),
    section(4, [7], packed.data),
  ]);
}

function sections2(sections: Buffer[]): Buffer {
  const body = Buffer.concat(sections);
  return Buffer.concat([Buffer.from([0, 0, 0, 2, 0, 0, ...octets(6, body.length + 20)]), body]);
}

function message(content: Buffer): Buffer {
  return Buffer.concat([Buffer.from('GRIB'), content, Buffer.from('7777')]);
}

/** One message, with values to 0.1. */
export function gribField(parameter: number, valueAt: ValueAt, options: FieldOptions = {}): Buffer {
  const field = { ...DEFAULTS, ...options };
  const tenths = pointsOf(field)
    .map((point) => valueAt(...point))
    .map((value) => value && Math.round(value * 10));
  const reference = tenths.reduce<number>((least, n) => Math.min(least, n ?? least), 10_000);
  const bitmap =
    field.bitmap && tenths.includes(null) ? Buffer.alloc(Math.ceil(tenths.length / 8)) : null;
  if (bitmap) tenths.forEach((n, i) => (bitmap[i >> 3] |= n === null ? 0 : 0x80 >> (i & 7)));
  const numbers = tenths
    .filter((n) => !bitmap || n !== null)
    .map((n) => (n === null ? n : n - reference));
  const date = field.run.split(/\D/, 6).map(Number);
  const content = { reference, bitmap, packed: (field.packing ?? simple())(numbers), date };
  return message(
    (field.edition === 1 ? edition1 : edition2)(parameter, field, content, numbers.length),
  );
}

/** U and V, a message each. */
export function gribWind(u: ValueAt, v: ValueAt, options: FieldOptions = {}): Buffer {
  const first = options.edition === 1 ? 33 : 2;
  return Buffer.concat([gribField(first, u, options), gribField(first + 1, v, options)]);
}

/** Two edition 2 messages as one, in which the second field takes over the grid and the bitmap. */
export function sharedMessage(first: Buffer, second: Buffer): Buffer {
  const sections = [first.subarray(16, -4)];
  for (let at = 16; at < second.length - 4; at += second.readUInt32BE(at)) {
    if (second[at + 4] === 6) sections.push(section(4, [6, 254]));
    else if (second[at + 4] > 3) sections.push(second.subarray(at, at + second.readUInt32BE(at)));
  }
  return message(sections2(sections));
}
