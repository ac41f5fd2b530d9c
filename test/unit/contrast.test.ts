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
