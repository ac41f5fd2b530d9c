import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { chartListSchema } from '../../contract/charts';
import { NO_CHARTS } from '../../server/charts/charts';
import { creditOf } from '../../server/charts/credit';
import { folderCharts } from '../../server/charts/folder';
import { writeMbtiles } from '../mbtiles';
import { startServer } from '../startServer';

jest.setTimeout(60_000);

const png = (text) => Buffer.from(`\x89PNG${text}IEND`, 'latin1');
const jpeg = (text) => Buffer.from(`\xff\xd8\xff${text}\xff\xd9`, 'latin1');
const webp = (text) => Buffer.from(`RIFF....WEBP${text}`, 'latin1');

const folder = mkdtempSync(path.join(tmpdir(), 'alidade-chart-test-'));
const at = (name) => path.join(folder, name);

let nowMs = 0;
let server;
let warn;
beforeAll(async () => {
  server = await startServer({ charts: folderCharts(folder, { now: () => nowMs }) });
  await list();
});
afterAll(() => server.stop());
beforeEach(() => {
  for (const name of ['base/channel', 'seamarks']) mkdirSync(at(name), { recursive: true });
  warn = jest.spyOn(console, 'warn').mockImplementation();
});
afterEach(() => {
  rmSync(folder, { recursive: true });
  warn.mockRestore();
});

/** Asks a while after the last change, and again for as long as files are being read. */
async function settle() {
  nowMs += 2000;
  while ((await fetch(`${server.origin}/charts/base/0/9/9`)).status === 503);
}

async function list() {
  await settle();
  return chartListSchema.parse(await (await fetch(`${server.origin}/charts`)).json());
}

async function tile(address) {
  await settle();
  const response = await fetch(`${server.origin}/charts/${address}`);
  const bytes = Buffer.from(await response.arrayBuffer());
  return response.ok ? [response.headers.get('content-type'), bytes] : response.status;
}

test('every layout gives the same tiles, typed by their bytes, whatever the metadata says', async () => {
  const layouts = ['indexed', 'unindexed', 'view', 'unindexedView'];
  const metadata = { scheme: 'xyz', format: 'png', minzoom: '0', bounds: '1,2,3,4' };
  for (const [x, layout] of layouts.entries()) {
    const tiles = [png, jpeg, webp].map((image, y) => [`9/${x}/${y}`, image(layout)]);
    writeMbtiles(at(`base/channel/${layout}.MBTiles`), tiles, { layout, metadata });
  }

  for (const [x, layout] of layouts.entries()) {
    expect(await tile(`base/9/${x}/0`)).toEqual(['image/png', png(layout)]);
    expect(await tile(`base/9/${x}/1.png`)).toEqual(['image/jpeg', jpeg(layout)]);
    expect(await tile(`base/9/${x}/2?v=1`)).toEqual(['image/webp', webp(layout)]);
    expect(await tile(`base/9/${x}/3`)).toBe(404);
    expect(await tile(`seamarks/9/${x}/0`)).toBe(404);
  }
  expect(warn).not.toHaveBeenCalled();
});

test('the list has the zooms and bounds of the tiles, with a box on each side of 180°', async () => {
  const tiles = ['1/1/1', '3/7/4', '3/0/4', '3/1/5', '3/8/0'].map((address) => [address, png('')]);
  const metadata = {
    name: 'Fiji',
    maxzoom: '14',
    attribution: '&copy; <a href="https://a.test/">A</a>',
  };
  writeMbtiles(at('seamarks/fiji.mbtiles'), tiles, { metadata });
  writeMbtiles(at('base/Île de Ré.mbtiles'), [['0/0/0', png('')]], { metadata: null });

  const [fiji, re] = (await list()).charts;
  const near = (bbox) => bbox.map((deg) => expect.closeTo(deg, 2));
  expect(fiji).toEqual({
    layer: 'seamarks',
    name: 'Fiji',
    credit: { text: '© A', url: 'https://a.test/' },
    cover: [
      { zoom: 1, bbox: near([0, -85.05, 180, 0]) },
      { zoom: 3, bbox: near([-180, -66.51, -90, 0]) },
      { zoom: 3, bbox: near([135, -40.98, 180, 0]) },
    ],
  });
  expect(re).toMatchObject({ layer: 'base', credit: { text: 'Île de Ré', url: null } });
});

test('the more detailed file wins, and the other fills its holes', async () => {
  const fine = [
    ['9/1/1', png('fine')],
    ['9/1/2', Buffer.alloc(0)],
    ['15/1/1', png('fine')],
  ];
  writeMbtiles(at('base/harbour.mbtiles'), fine);
  writeMbtiles(
    at('base/coast.mbtiles'),
    ['9/1/1', '9/1/2'].map((place) => [place, png('coarse')]),
  );

  expect(await tile('base/9/1/1')).toEqual(['image/png', png('fine')]);
  expect(await tile('base/9/1/2')).toEqual(['image/png', png('coarse')]);
});

test('a file counts from when it is whole until it is removed, and each bad one is logged once', async () => {
  const tiles = Array.from({ length: 20 }, (_, x) => [`9/${x}/1`, png('x'.repeat(5000))]);
  writeMbtiles(at('whole'), tiles);
  const whole = readFileSync(at('whole'));
  writeMbtiles(at('base/vector.mbtiles'), [['0/0/0', gzipSync('tile')]], {
    metadata: { format: 'pbf' },
  });
  writeFileSync(at('base/page.mbtiles'), '<html>'.repeat(100));
  writeFileSync(at('base/readme.txt'), 'Charts');

  for (const length of [20_000, 40_000]) {
    writeFileSync(at('base/solent.mbtiles'), whole.subarray(0, length));
    expect((await list()).charts).toEqual([]);
  }
  const { version } = await list();
  writeFileSync(at('base/solent.mbtiles'), whole);
  expect(await tile('base/9/19/1')).toEqual(['image/png', tiles[19][1]]);
  expect((await list()).version).not.toBe(version);
  rmSync(at('base/solent.mbtiles'));
  expect(await tile('base/9/19/1')).toBe(404);

  expect(warn.mock.calls.flat().sort()).toEqual([
    'The chart base/page.mbtiles is skipped. It is not an MBTiles file.',
    'The chart base/solent.mbtiles is skipped. It is damaged, or not yet fully copied.',
    'The chart base/vector.mbtiles is skipped. It holds vector tiles, and only raster tiles are served.',
  ]);
});

test('damage that shows only in reading a tile drops that file alone', async () => {
  const tiles = Array.from({ length: 200 }, (_, x) => [`9/${x}/1`, png('x'.repeat(3000))]);
  writeMbtiles(at('whole'), tiles);
  const bytes = readFileSync(at('whole'));
  const page = Math.floor(bytes.lastIndexOf('IEND') / 4096) * 4096;
  writeFileSync(at('base/torn.mbtiles'), bytes.fill(0, page, page + 4096));
  writeMbtiles(at('base/sound.mbtiles'), [['8/1/1', png('sound')]]);

  expect((await list()).charts).toHaveLength(2);
  expect([await tile('base/9/199/1'), await tile('base/9/199/1')]).toEqual([404, 404]);
  expect((await list()).charts.map(({ name }) => name)).toEqual(['sound']);
  expect(warn).toHaveBeenCalledTimes(1);
});

test('tiles may be cached, use up none of the limit that sync has, and are never wrongly denied', async () => {
  const answers = { 1: { type: 'image/png', bytes: png('') }, 2: 'unsure' };
  const charts = { ...NO_CHARTS, tile: async ({ z }) => answers[z] ?? null };
  const own = await startServer({ charts, requestsPerMinute: 1 });
  const ask = (address) => fetch(`${own.origin}/charts${address}`);

  const [found, unsure, wrong] = await Promise.all(
    ['/base/1/0/0', '/base/2/0/0', '/base/1/-1/0'].map(ask),
  );
  expect(found.headers.get('cache-control')).toBe('public, max-age=86400');
  expect(found.headers.get('access-control-allow-origin')).toBe('*');
  expect([unsure.status, unsure.headers.get('retry-after'), wrong.status]).toEqual([
    503,
    '10',
    400,
  ]);
  expect(await (await ask('')).json()).toEqual({ version: '', charts: [] });
  await own.stop();
});

test('a credit is text, and links only to the web', () => {
  expect(creditOf('<a href="javascript:go()">NOAA</a><br>&amp; SHOM', 'Chart')).toEqual({
    text: 'NOAA & SHOM',
    url: null,
  });
});
