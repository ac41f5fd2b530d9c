import { createTiles } from '../../src/device/tiles';

test.each([{}, { baseUrl: '', seamarksUrl: '', mapboxToken: '' }])(
  'a build with the settings %j uses the public servers and has no satellite view',
  (settings) => {
    expect(createTiles(settings).templates).toEqual({
      base: 'https://tile.openstreetmap.org/{z}/{x}/{y}.png',
      seamarks: 'https://tiles.openseamap.org/seamark/{z}/{x}/{y}.png',
      satellite: null,
    });
  },
);

test('a build can name its own servers and a Mapbox token', () => {
  const base = 'https://tiles.example/base/{z}/{x}/{y}.png';
  const seamarks = 'https://tiles.example/seamarks/{z}/{x}/{y}.png';
  expect(
    createTiles({ baseUrl: base, seamarksUrl: seamarks, mapboxToken: 'TOKEN' }).templates,
  ).toEqual({
    base,
    seamarks,
    satellite: 'https://api.mapbox.com/v4/mapbox.satellite/{z}/{x}/{y}@2x.jpg90?access_token=TOKEN',
  });
});
