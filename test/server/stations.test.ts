import { stationsById } from '@neaps/tide-database';

import { SPELLINGS } from '../../server/tides/spellings';
import { distanceToNm, findStation, usableStations } from '../../server/tides/stations';

const at = async (lat, lon, station?) =>
  (await findStation({ lat, lon, days: 1, station })).station;

test.each([
  ['Scarborough', 54.283, -0.39],
  ['Brighton', 50.812, -0.1],
  ['Hastings Pier', 50.85, 0.57],
  ['Teignmouth Pier', 50.54, -3.49],
  ['West Bay Harbour', 50.71, -2.76],
  ['Port Isaac', 50.59, -4.83],
  ['Severn Bridge', 51.57, -2.7],
  ['Büsum', 54.12, 8.86],
  ['Wilhelmshaven, Alter Vorhafen', 53.51, 8.14],
  ['Sciacca', 37.5, 13.08],
  ['Owenga', -44.02, -176.37],
])('%s is found under its own name', async (name, lat, lon) => {
  expect((await at(lat, lon)).name).toBe(name);
});

test('only those seven are named after their ids, and every spelling is needed', async () => {
  const listed = (await usableStations()).flatMap(({ id, name }) =>
    name === stationsById.get(id).name ? [] : stationsById.get(id).name,
  );
  expect(listed.filter((name) => !(name in SPELLINGS))).toHaveLength(7);
  expect(listed).toEqual(expect.arrayContaining(Object.keys(SPELLINGS)));
});

test.each([
  ['Monterey', 36.605, -121.888, 'noaa/9413450'],
  ['Port San Luis', 35.177, -120.76, 'noaa/9412110'],
  ['Andenes', 69.317, 16.15, 'kartverket/ANX'],
  ['Marseille', 43.3, 5.35, 'ticon/marseille-524-fra-refmar'],
  ['Pointe-à-Pitre', 16.233, -61.533, 'ticon/pointe_a_pitre-125-fra-refmar'],
  ['Goleta, off its lagoon', 34.41, -119.83, 'noaa/9411340'],
  ['Brunsbüttel, in the lock', 53.898, 9.15, 'ticon/brunsbttelmpm-5970094-deu-wsv'],
])('%s gets the national authority’s station', async (_, lat, lon, id) => {
  expect((await at(lat, lon)).id).toBe(id);
});

test('no American gauge beats a NOAA station within 3 NM of it', async () => {
  const all = (await usableStations()).filter((station) => station.country_code === 'US');
  const official = all.filter(({ id }) => id.startsWith('noaa/'));
  const beside = all
    .filter(({ id }) => id.startsWith('ticon/'))
    .map(({ latitude: lat, longitude: lon }) => ({ lat, lon }))
    .filter((place) =>
      official.some(
        (each) => Math.abs(each.latitude - place.lat) < 0.1 && distanceToNm(each, place) < 3,
      ),
    );
  expect(beside.length).toBeGreaterThan(400);
  for (const { lat, lon } of beside) expect((await at(lat, lon)).id).toMatch(/^noaa|-can-meds$/);
}, 60_000);

test('a research gauge with no national one beside it counts as any other', async () => {
  expect((await at(50.7, -1.5)).name).toBe('Southampton');
});

test('a gate that was stored with a research gauge keeps it', async () => {
  const id = 'ticon/monterey_ca-555a-usa-uhslc_rq';
  expect((await at(36.605, -121.888, id)).id).toBe(id);
});
