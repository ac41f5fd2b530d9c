export type PaletteName = 'day' | 'dark' | 'night';

const day = {
  background: '#f3f6fa',
  surface: '#ffffff',
  raised: '#e9eff6',
  line: '#d3dde8',
  text: '#0f2438',
  muted: '#4a627a',
  accent: '#006ba6',
  onAccent: '#ffffff',
  /** Also the colour of errors and dangers in text, as `alarm` is only a ground. */
  port: '#c4161c',
  /** Also the colour of all being well. */
  starboard: '#08783e',
  warning: '#8a5200',
  alarm: '#c4161c',
  onAlarm: '#ffffff',
  /** Lies between a sheet and what it covers. */
  scrim: '#0f243873',
};

type Colors = typeof day;
export type ColorName = keyof Colors;

const dark: Colors = {
  background: '#0a1521',
  surface: '#132335',
  raised: '#1c3147',
  line: '#2b4159',
  text: '#f1f5f9',
  muted: '#a3b7cb',
  accent: '#54b0f5',
  onAccent: '#06121e',
  port: '#ff6b6b',
  starboard: '#4ade80',
  warning: '#fbbf47',
  alarm: '#c81e25',
  onAlarm: '#ffffff',
  scrim: '#02070ca6',
};

const night: Colors = {
  background: '#000000',
  surface: '#0c0806',
  raised: '#1a110b',
  line: '#38261a',
  text: '#d9a066',
  muted: '#ab7c4e',
  accent: '#d9a066',
  onAccent: '#000000',
  port: '#f0524a',
  starboard: '#3fa860',
  warning: '#d9a066',
  alarm: '#7d1111',
  onAlarm: '#ffc9a8',
  scrim: '#000000b3',
};

/** What is drawn over the tiles. These stay light under the dark palette, so it shares the day's. */
const dayChart = {
  route: '#b5179e',
  track: '#9a4a08',
  ais: '#14665c',
  boat: '#006ba6',
  poorFix: '#d17a00',
  danger: '#c4161c',
  /** A stale boat or a lost target. */
  stale: '#5f6b76',
  label: '#0f2438',
  halo: '#ffffff',
  missingTile: '#c9ced3',
  /** The built-in coast. Its water is `missingTile`. */
  land: '#f1ecdd',
  shore: '#5c6b75',
};

export type ChartColors = typeof dayChart;

const nightChart: ChartColors = {
  route: '#b456a0',
  track: '#9c6a35',
  ais: '#3f8a78',
  boat: '#d9a066',
  poorFix: '#e08a00',
  danger: '#f0524a',
  stale: '#7d756c',
  label: '#ab7c4e',
  halo: '#000000',
  missingTile: '#121212',
  land: '#2e2416',
  shore: '#80694a',
};

export type Theme = { palette: PaletteName; colors: Colors; chart: ChartColors };

export const THEMES: Record<PaletteName, Theme> = {
  day: { palette: 'day', colors: day, chart: dayChart },
  dark: { palette: 'dark', colors: dark, chart: dayChart },
  night: { palette: 'night', colors: night, chart: nightChart },
};
