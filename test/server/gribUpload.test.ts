import { once } from 'node:events';
import { request } from 'node:http';
import { gzipSync } from 'node:zlib';

import fc from 'fast-check';

import { MAX_GRIB_BYTES, WIND_ERROR_CODES, windGridSchema } from '../../contract/wind';
import { ALLOWANCE, createDecoder } from '../../server/wind/decoder';
import { boundedQueue } from '../../server/wind/queue';
import { ccsds, complex, png } from '../grib/packings';
import { gribWind } from '../grib/write';
import { startServer } from '../startServer';

jest.setTimeout(60_000);

const ZEROS_40_MB_BZ2 = Buffer.from(
  'QlpoOTFBWSZTWVfG138BQUFAgMAAAAEACCAAMMwFKaZAkCbFAkCeLuSKcKEgr42u/g==',
  'base64',
);
const repeated = (part, times) => Buffer.concat(new Array(times).fill(part));
const gzipPastLimit = repeated(gzipSync(Buffer.alloc(2 ** 20)), 201);

const wind = (options?) =>
  gribWind(
    (lat, lon) => (lon === 1 ? null : lat - 50),
    (_lat, lon) => lon,
    options,
  );

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

async function upload(body, query = '') {
  const response = await fetch(`${server.origin}/grib${query}`, {
    method: 'POST',
    body,
    duplex: 'half',
  });
  return { status: response.status, ...(await response.json()) };
}

const tooLarge = (limit) => ({
  status: 413,
  error: { code: 'gribTooLarge', message: expect.stringContaining(limit) },
});

test('an upload is cropped to the grid lines around the box', async () => {
  expect(await upload(wind(), '?bbox=-0.5,50.2,0.5,50.8')).toMatchObject({
    status: 200,
    bbox: [-1, 50, 1, 51],
    u: [[0, 0, null, 1, 1, null]],
    v: [[-1, 0, null, -1, 0, null]],
  });
  expect(await upload(wind(), '?bbox=1,2,3')).toMatchObject({ status: 400 });
});

test.each(['', '<html>No GRIB data for this run</html>'])('%j is not GRIB', async (body) => {
  expect(await upload(body)).toMatchObject({ status: 422, error: { code: 'notGrib' } });
});

test('a file past 50 MB is refused, whether or not it announces its length', async () => {
  const file = new Blob([Buffer.alloc(MAX_GRIB_BYTES + 1)]);
  expect(await upload(file)).toEqual(tooLarge('50 MB'));
  expect(await upload(file.stream())).toEqual(tooLarge('50 MB'));
});

test('a field past ten million points is refused by its header', async () => {
  const file = wind({ edition: 1 });
  for (const at of [42, 44]) file.writeUInt16BE(3163, at);
  expect(await upload(file)).toEqual(tooLarge('10 million points'));
});

test.each([
  ['gzip', gzipPastLimit],
  ['bzip2', repeated(ZEROS_40_MB_BZ2, 1000)],
])(
  'a small %s that unpacks past 200 MB is refused while health answers',
  async (_name, archive) => {
    let answer;
    let healthy = 0;
    void upload(archive).then((result) => (answer = result));
    while (!answer)
      healthy += Number((await (await fetch(`${server.origin}/health`)).json()).status === 'ok');
    expect(answer).toEqual(tooLarge('200 MB unpacked'));
    expect(healthy).toBeGreaterThan(3);
  },
);

test.each([
  ['edition 1', wind({ edition: 1 })],
  ['simple', wind()],
  ['complex', wind({ packing: complex(2), bitmap: false })],
  ['PNG', wind({ packing: png })],
  ['CCSDS', wind({ packing: ccsds })],
  ['gzip', gzipSync(wind())],
])('a mutated %s file gives a grid or a reason', async (_name, original) => {
  const change = fc.tuple(fc.noBias(fc.nat(original.length - 1)), fc.nat(255));
  await fc.assert(
    fc.asyncProperty(
      fc.array(change, { minLength: 1, maxLength: 4 }),
      fc.boolean(),
      async (changes, both) => {
        const file = Buffer.from(original);
        // The same change to U and V keeps them a pair, and so gets further.
        const twin = both ? Math.max(0, original.lastIndexOf('GRIB')) : 0;
        for (const [at, byte] of changes) file[at] = file[(at + twin) % file.length] = byte;
        const answer = await upload(file);
        if (answer.status === 200) return void windGridSchema.parse(answer);
        expect([413, 422]).toContain(answer.status);
        expect(WIND_ERROR_CODES).toContain(answer.error.code);
        expect(answer.error.message).not.toMatch(/seconds|memory/);
      },
    ),
    { seed: 7, numRuns: 100 },
  );
  expect((await fetch(`${server.origin}/health`)).status).toBe(200);
});

test.each([
  ['seconds of decoding', { ...ALLOWANCE, seconds: 0 }],
  ['MB of memory', { ...ALLOWANCE, memoryMb: 20 }],
])('a job is ended when it is past its %s', async (limit, allowance) => {
  const job = createDecoder(allowance)('upload', { bytes: repeated(ZEROS_40_MB_BZ2, 6) });
  await expect(job).rejects.toMatchObject(tooLarge(limit).error);
});

test('a full queue refuses at once, and has room again after a failure', async () => {
  const admit = boundedQueue(3);
  const failing = admit(2, () => Promise.reject(new Error('cut')));
  const refused = admit(2, async () => 'second');
  await expect(failing).rejects.toThrow('cut');
  await expect(refused).rejects.toMatchObject({ status: 429, code: 'busy' });
  expect(await admit(3, async () => 'third')).toBe('third');
});

test('stalled uploads are dropped, and those that they kept out are told when to return', async () => {
  const own = await startServer({ uploadSilenceMs: 1500 });
  const post = () => fetch(`${own.origin}/grib`, { method: 'POST', body: wind() });
  const headers = { 'Content-Length': MAX_GRIB_BYTES, Expect: '100-continue' };
  const stalled = [1, 2, 3, 4].map(() =>
    request(`${own.origin}/grib`, { method: 'POST', headers }),
  );
  const dropped = Promise.all(stalled.map((each) => once(each, 'error')));
  await Promise.all(stalled.map((each) => once(each, 'continue')));

  const refused = await post();
  expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '10']);
  await dropped;
  expect((await post()).status).toBe(200);
  own.stop();
});

test('a cancelled job stops, whether it runs or waits, and the next one is decoded', async () => {
  const decode = createDecoder(ALLOWANCE);
  const canceller = new AbortController();
  const slow = { bytes: repeated(ZEROS_40_MB_BZ2, 6) };
  const cancelled = Promise.allSettled([1, 2].map(() => decode('upload', slow, canceller.signal)));
  const next = decode('upload', { bytes: wind() });
  setImmediate(() => canceller.abort());

  expect((await cancelled).map(({ reason }) => reason.name)).toEqual(['AbortError', 'AbortError']);
  expect(JSON.parse(await next).source).toBe('import');
});
