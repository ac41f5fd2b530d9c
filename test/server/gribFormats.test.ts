import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import loadOpenJpeg from '@cornerstonejs/codec-openjpeg/wasmjs';

import { windGridSchema } from '../../contract/wind';
import { importFile } from '../../server/wind/importFile';
import { ccsds, complex, png, simple } from '../grib/packings';
import { all, gribField, gribWind, sharedMessage } from '../grib/write';

/** `gribWind(all(0), all(-5))` through bzip2, which Node cannot write. */
const NORTHERLY_BZ2 = Buffer.from(
  'QlpoOTFBWSZTWWX4S2sAAJN/h//RQiAwQgDAEOQSAACEAgBRAAAEAAgAALAAuAwwTAmAhoyaYGGCYEwENGTTAKpqRGhP0poNNMgep6nqRi8l3yybm9k94s4tnHA0RdGaVXZBzSqXRxXWckoyQ6JVU/EF5TNKUyQaIrulHixWdUrejC+GeKrQ825h0dm5XBK2Ryfqzg7rKsjgjwfT2YK5q0XaMWsao1Q2atmGzq+2zq/xdyRThQkGX4S2sA==',
  'base64',
);

// Row by row it goes from constant to rough, so that each packing uses all its ways of coding.
const u = (lat, lon) => [0, 0.1, 0.9, -11, 3][Math.abs(52 - lat) % 5] * (lon % 3) + 2;
const v = (lat, lon) => lat - 50 + lon / 10;
const atSea = (valueAt) => (lat, lon) => (lat === 52 || lon === 1 ? null : valueAt(lat, lon));

function expectWind(grid, wantedU, wantedV) {
  const { bbox, columns, rows } = windGridSchema.parse(grid);
  const [west, south, east, north] = bbox;
  const tenths = (value) => (value === null ? null : Math.round(value * 10) + 0);
  const wanted = (valueAt) =>
    grid.u[0].map((_, i) =>
      tenths(
        valueAt(
          south + (Math.floor(i / columns) * (north - south)) / (rows - 1),
          west + ((i % columns) * (east - west)) / (columns - 1),
        ),
      ),
    );
  for (const step of grid.u) expect(step.map(tenths)).toEqual(wanted(wantedU));
  for (const step of grid.v) expect(step.map(tenths)).toEqual(wanted(wantedV));
}

const refusal = (file, bbox?) => importFile(file, bbox).catch(({ code }) => code);

let openJpeg;
beforeAll(async () => (openJpeg = await loadOpenJpeg({ print() {} })));

function jpeg2000(numbers) {
  const encoder = new openJpeg.J2KEncoder();
  const frame = {
    width: numbers.length,
    height: 1,
    bitsPerSample: 16,
    componentCount: 1,
    isSigned: false,
  };
  encoder.getDecodedBuffer(frame).set(new Uint8Array(Uint16Array.from(numbers).buffer));
  encoder.setDecompositions(0);
  encoder.encode();
  return {
    template: 40,
    width: 16,
    settings: [0, 0, 255],
    data: Buffer.from(encoder.getEncodedBuffer()),
  };
}

describe.each([
  ['edition 1', { edition: 1, packing: simple(11) }],
  ['simple', { packing: simple(13) }],
  ['simple in 29 bits', { packing: simple(29) }],
  ['complex', { packing: complex(0) }],
  ['complex with its own missing values', { packing: complex(0), bitmap: false }],
  ['first differences', { packing: complex(1), bitmap: false }],
  ['second differences', { packing: complex(2), bitmap: false }],
  ['JPEG 2000', { packing: jpeg2000 }],
  ['PNG', { packing: png }],
  ['CCSDS', { packing: ccsds }],
])('%s', (_name, options) => {
  test('every value is read', async () => {
    const grid = await importFile(gribWind(u, v, { ...options, hours: 300 }));
    expect(grid).toMatchObject({
      source: 'import',
      runAt: '2027-06-01T00:00:00.000Z',
      times: ['2027-06-13T12:00:00.000Z'],
      bbox: [-4, 48, 3, 52],
    });
    expectWind(grid, u, v);
  });

  test('missing values stay missing', async () => {
    expectWind(await importFile(gribWind(atSea(u), atSea(v), options)), atSea(u), atSea(v));
  });
});

describe.each([1, 2])('edition %i', (edition) => {
  const [uCode, vCode, aboveGround] = edition === 1 ? [33, 34, 105] : [2, 3, 103];

  test.each([
    ['northwards', { first: [48, -4], last: [52, 3] }],
    ['westwards', { first: [52, 3], last: [48, -4] }],
    ['by columns', { scan: 0x20 }],
    ['across 180°', { first: [52, 176], last: [48, 183] }],
  ])('a grid may run %s', async (_name, options) => {
    expectWind(await importFile(gribWind(u, v, { edition, ...options })), u, v);
  });

  test('a field of one value holds it unscaled', async () => {
    const file = gribWind(all(0), all(-0.5), { edition, packing: simple(0) });
    expectWind(await importFile(file), all(0), all(-5));
  });

  test('10 m comes before the surface, and upper levels never count', async () => {
    const at = (level, speed) => gribWind(all(speed), v, { edition, level });
    const upper = [at([100, 10], 40), at([aboveGround, 100], 30)];
    const speedOf = async (...fields) =>
      (await importFile(Buffer.concat([...fields, ...upper]))).u[0][0];
    expect(await refusal(Buffer.concat(upper))).toBe('gribNoWind');
    expect(await speedOf(at([1, 0], 6))).toBe(6);
    expect(await speedOf(at([1, 0], 6), at([aboveGround, 10], 7))).toBe(7);
  });

  test('speed and direction become U and V', async () => {
    const file = Buffer.concat([
      gribField(uCode - 2, all(90), { edition }),
      gribField(uCode - 1, all(5), { edition }),
    ]);
    expectWind(await importFile(file), all(-5), all(0));
  });

  test('each unusable file has its own reason', async () => {
    const file = gribWind(u, v, { edition });
    expect(await refusal(gribField(vCode, v, { edition }))).toBe('gribNoWind');
    expect(await refusal(gribWind(u, v, { edition, gridType: 10 }))).toBe('gribProjected');
    expect(await refusal(file, [10, 48, 12, 52])).toBe('gribOutsideArea');
    for (let length = 1; length < file.length; length++) {
      const reason = length === file.length / 2 ? 'gribNoWind' : 'gribCut';
      expect([length, await refusal(file.subarray(0, length))]).toEqual([length, reason]);
    }
  });
});

test('JPEG 2000 may be deeper than the codec’s 16 bits', async () => {
  // `gribWind(v, v)`, repacked by ecCodes.
  expectWind(await importFile(readFileSync(`${__dirname}/../grib/jpeg2000-24-bit.grib2`)), v, v);
});

test('rows may alternate in direction', async () => {
  expectWind(await importFile(gribWind(u, v, { scan: 0x10 })), u, v);
});

test('U and V may share a message and a bitmap', async () => {
  const file = sharedMessage(gribField(2, atSea(u)), gribField(3, atSea(v)));
  expectWind(await importFile(file), atSea(u), atSea(v));
});

test('ECMWF’s table has its own numbers for wind', async () => {
  const ecmwf = { edition: 1, centre: 98, table: 128, level: [1, 0] };
  expect(await refusal(gribWind(u, v, ecmwf))).toBe('gribNoWind');
  expectWind(
    await importFile(Buffer.concat([gribField(165, u, ecmwf), gribField(166, v, ecmwf)])),
    u,
    v,
  );
});

test('text, padding and other fields are passed over, even unreadable ones', async () => {
  const packing = (numbers) => ({ ...simple()(numbers), template: 200 });
  const gusts = gribField(22, u, { packing, gridType: 30 });
  const file = Buffer.concat([
    Buffer.from('Your GRIB file:\r\n'),
    gusts,
    Buffer.alloc(9),
    gribWind(u, v),
    Buffer.from('\r\n'),
  ]);
  expectWind(await importFile(file), u, v);
  expect(await refusal(gribWind(u, v, { packing }))).toBe('gribUnsupported');
});

test('a file that changes grid is put on the finer one, in order of time', async () => {
  const area = { first: [52, -4], last: [48, 4] };
  const coarse = gribWind(v, v, { ...area, hours: 6, columns: 5, rows: 3 });
  const grid = await importFile(Buffer.concat([coarse, gribWind(v, v, { ...area, columns: 9 })]));
  expect(grid).toMatchObject({
    columns: 9,
    rows: 5,
    times: ['2027-06-01T00:00:00.000Z', '2027-06-01T06:00:00.000Z'],
  });
  expectWind(grid, v, v);
});

test('above a million values the grid is thinned evenly', async () => {
  const area = { first: [60, -20], last: [40, 20], packing: simple(0) };
  const size = (hours) => (hours === 0 ? { columns: 401, rows: 201 } : {});
  const file = Buffer.concat(
    Array.from({ length: 13 }, (_, hours) =>
      gribWind(all(0), all(0), { ...area, ...size(hours), hours }),
    ),
  );
  const { columns, rows, bbox, times } = await importFile(file);
  expect([columns, rows, bbox, times.length]).toEqual([201, 101, [-20, 40, 20, 60], 13]);
  expect(await importFile(file, [0, 50, 1, 51])).toMatchObject({ columns: 11, rows: 11 });
});

test.each([
  ['gzip', gzipSync(gribWind(all(0), all(-5)))],
  ['bzip2', NORTHERLY_BZ2],
])('%s is unpacked, and known when cut', async (_name, archive) => {
  expectWind(await importFile(archive), all(0), all(-5));
  expect(await refusal(archive.subarray(0, 60))).toBe('gribCut');
});
