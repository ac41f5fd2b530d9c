import type { Tone } from '../lib/ports';

export const TONE_FILES: Record<Tone, number> = {
  distress: require('../../assets/sounds/distress.wav'),
  collision: require('../../assets/sounds/collision.wav'),
  anchor: require('../../assets/sounds/anchor.wav'),
  warning: require('../../assets/sounds/warning.wav'),
  waypoint: require('../../assets/sounds/waypoint.wav'),
};
