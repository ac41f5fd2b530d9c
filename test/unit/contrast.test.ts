import { rasterPaint } from '../../src/map/rasterPaint';
import { THEMES } from '../../src/theme/palettes';

const TEXT = ['text', 'muted', 'accent', 'port', 'starboard', 'warning'];
const GROUNDS = ['background', 'surface', 'raised'];
const PAIRS = [
  ...TEXT.flatMap((ink) => GROUNDS.map((ground) => [ink, ground])),
  ['onAccent', 'accent'],
  ['onAlarm', 'alarm'],
];

// Relative luminance and contrast as WCAG 2 defines them.
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const levels = [luminance(one) + 0.05, luminance(other) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
}

test('the measure gives the known ratios', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(contrast('#777777', '#ffffff')).toBeCloseTo(4.48);
});

describe.each(Object.values(THEMES))('the $palette palette', ({ colors, chart }) => {
  test.each(PAIRS)('%s can be read on %s', (ink, ground) => {
    expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['label', 'ais', 'danger', 'stale'])('%s names can be read on the chart', (ink) => {
    expect(contrast(chart[ink], chart.halo)).toBeGreaterThanOrEqual(4.5);
  });

  test('the built-in shore is plain to see, and its land differs from its water', () => {
    expect(contrast(chart.shore, chart.missingTile)).toBeGreaterThanOrEqual(3);
    expect(contrast(chart.land, chart.missingTile)).toBeGreaterThanOrEqual(1.2);
  });

  test.each(['route', 'boat'])('the %s stands out on the chart', (ink) => {
    expect(contrast(chart[ink], chart.halo)).toBeGreaterThanOrEqual(3);
    expect(contrast(chart[ink], chart.missingTile)).toBeGreaterThanOrEqual(3);
  });
});

test('nothing at night comes near white', () => {
  const { colors, chart } = THEMES.night;
  const glaring = Object.entries({ ...colors, ...chart }).filter(([, hex]) => luminance(hex) > 0.7);
  expect(glaring).toEqual([]);
});

describe('tiles at night', () => {
  /** What MapLibre's raster shader makes of a colour. */
  function shown(layer, hex) {
    const paint = rasterPaint(layer, true);
    expect([paint['raster-hue-rotate'], paint['raster-contrast']]).toEqual([180, 0]);
    const [low, high] = [paint['raster-brightness-min'], paint['raster-brightness-max']];
    const levels = [...Buffer.from(hex.slice(1), 'hex')].map((byte) => byte / 255);
    const mean = (levels[0] + levels[1] + levels[2]) / 3;
    const turned = levels.map(
      (level) => mean - (level - mean) / (1.001 - paint['raster-saturation']),
    );
    return Buffer.from(
      Uint8ClampedArray.from(turned, (level) => (low + (high - low) * level) * 255),
    );
  }
  const seen = (layer, hex) => `#${shown(layer, hex).toString('hex')}`;
  const [LAND, WATER] = ['#f2efe9', '#aad3df'];

  test.each([
    ["OpenStreetMap's towns", 'base', '#222222', LAND],
    ['its hamlets', 'base', '#666666', LAND],
    ["NOAA's lettering ashore", 'base', '#000000', '#f4e8c1'],
    ['its soundings in shoal water', 'base', '#000000', '#d1ddef'],
    ['a light characteristic', 'seamarks', '#000000', WATER],
  ])('%s reach 3:1', (_, layer, ink, ground) => {
    expect(contrast(seen(layer, ink), seen('base', ground))).toBeGreaterThanOrEqual(3);
  });

  test.each(['route', 'track', 'ais', 'boat', 'danger', 'stale'])(
    'what is drawn as %s stands out on their water',
    (ink) => expect(contrast(THEMES.night.chart[ink], seen('base', WATER))).toBeGreaterThan(3),
  );

  test('land and water are dark, and still apart', () => {
    const [land, water] = [LAND, WATER].map((ground) => seen('base', ground));
    expect(contrast(water, '#000000')).toBeLessThan(1.6);
    expect(contrast(land, water)).toBeGreaterThan(1.3);
  });

  test.each([
    ['#d40000', 0],
    ['#00d400', 1],
  ])('a buoy in %s keeps its colour', (buoy, channel) => {
    const levels = [...shown('seamarks', buoy)];
    const [own] = levels.splice(channel, 1);
    expect(own).toBeGreaterThan(3 * Math.max(...levels));
  });
});
