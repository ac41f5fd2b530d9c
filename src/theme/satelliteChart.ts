import { type ChartColors, THEMES } from './palettes';

/** Water is dark from above, and the day's inks would vanish on it. */
export const satelliteChart: ChartColors = {
  ...THEMES.day.chart,
  route: '#ff7ae6',
  track: '#ffc078',
  ais: '#6ee7c8',
  boat: '#8fd0ff',
  poorFix: '#ffb020',
  danger: '#ff6b6b',
  stale: '#a3adb6',
  label: '#ffffff',
  halo: '#0a1521',
  missingTile: '#4b5157',
  land: '#2f3a2a',
  shore: '#c2b897',
};
