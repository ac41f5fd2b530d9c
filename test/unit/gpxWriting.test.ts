import * as fc from 'fast-check';

import { gpxFile, trackElement } from '../../src/lib/gpx/write';
import { readGpx } from '../readGpx';

function readBack(name, ...parts) {
  const element = trackElement(name, true);
  parts.forEach(element.add);
  return readGpx(gpxFile([element.text()]));
}

test('a name stays text, less the characters that XML cannot carry', () => {
  expect(readBack('B&G <Île> ]]> "⛵" 𝄞\0\b\uffff\ud800').name).toBe('B&G <Île> ]]> "⛵" 𝄞');
});

test('any name gives well-formed XML', () => {
  const unit = fc.oneof(fc.nat(0x7f), fc.nat(0xffff)).map((code) => String.fromCharCode(code));
  fc.assert(
    fc.property(fc.string({ unit }), (name) => {
      expect(readBack(name, [[0, 1, 2, null, null, 0]]).segments).toHaveLength(1);
    }),
    { seed: 5 },
  );
});

test('points may lack times, segments span parts, and degrees are as GPX allows them', () => {
  const point = (lat, lon, segment) => [null, lat, lon, null, null, segment];
  expect(
    readBack('A', [point(1e-7, 180, 0)], [point(1, -0.000001, 0), point(2, 3, 1)]).segments,
  ).toEqual([
    [
      { lat: '0', lon: '-180' },
      { lat: '1', lon: '-0.000001' },
    ],
    [{ lat: '2', lon: '3' }],
  ]);
});
