import { Path2D } from '@napi-rs/canvas';

import { FONT, inWorld, onTile, type Painter } from './tile';

const BUOYS_FROM_ZOOM = 11;
const LIGHTS_FROM_ZOOM = 13;

const [RED, GREEN, YELLOW, BLACK, WHITE] = ['#d7352c', '#1c9a4b', '#f2c81d', '#22282e', '#ffffff'];

// Outlines as SVG paths, with the position at the origin.
const PILLAR_FOOT = 'M-5 0H5L3 -5H-3Z';
const PILLAR_HEAD = 'M-3 -5H3L1.5 -10H-1.5Z';
const FLARE = 'M1 2L12 8A3 3 0 1 1 8 12Z';

const SHAPES = {
  port: [['M-5 0H4L6 -9H-3Z', RED]],
  starboard: [['M-6 0H5Q5 -6 2 -11Q-3 -7 -6 0Z', GREEN]],
  special: [['M-4.5 0A5.2 5.2 0 1 1 4.5 0Z', YELLOW]],
  north: [
    [PILLAR_FOOT, YELLOW],
    [`${PILLAR_HEAD}M-2.5 -11.5H2.5L0 -15.5ZM-2.5 -16.5H2.5L0 -20.5Z`, BLACK],
  ],
  south: [
    [PILLAR_HEAD, YELLOW],
    [`${PILLAR_FOOT}M-2.5 -15.5H2.5L0 -11.5ZM-2.5 -20.5H2.5L0 -16.5Z`, BLACK],
  ],
  lighthouse: [['M0 -6L1.5 -2H6L2.4 .8L3.7 5L0 2.5L-3.7 5L-2.4 .8L-6 -2H-1.5Z', WHITE]],
};

/** Invented, though laid as in IALA region A, for a boat coming in from the west. */
const SEAMARKS: [shape: keyof typeof SHAPES, lat: number, lon: number, light: string][] = [
  ['lighthouse', 50.6622, -1.5917, 'Oc(2)WRG.20s'],
  ['lighthouse', 50.708, -1.5505, 'Fl(4)WR.15s'],
  ['lighthouse', 50.5765, -1.298, 'Fl.5s'],
  ['port', 50.658, -1.636, 'Fl.R.2.5s'],
  ['port', 50.675, -1.603, 'Fl(2)R.5s'],
  ['port', 50.689, -1.578, 'Fl(3)R.10s'],
  ['starboard', 50.6895, -1.557, 'Fl.G.2.5s'],
  ['north', 50.709, -1.522, 'Q'],
  ['starboard', 50.7105, -1.508, 'Fl.G.5s'],
  ['port', 50.735, -1.508, 'Fl.R.2s'],
  ['special', 50.747, -1.462, 'Fl.Y.4s'],
  ['starboard', 50.731, -1.436, 'Fl(2)G.5s'],
  ['port', 50.754, -1.408, 'Fl.R.5s'],
  ['starboard', 50.742, -1.385, 'Fl(3)G.10s'],
  ['port', 50.7745, -1.362, 'Fl(2)R.5s'],
  ['starboard', 50.7585, -1.343, 'Fl(4)G.15s'],
  ['north', 50.7715, -1.314, 'Q'],
  ['south', 50.783, -1.33, 'Q(6)+LFl.15s'],
  ['north', 50.7735, -1.283, 'VQ'],
  ['port', 50.803, -1.29, 'Fl.R.5s'],
  ['starboard', 50.797, -1.277, 'Q.G'],
  ['special', 50.768, -1.245, 'Fl.Y.4s'],
  ['starboard', 50.826, -1.302, 'Q.G'],
  ['south', 50.772, -1.2, 'Q(6)+LFl.15s'],
  ['port', 50.748, -1.14, 'Fl.R.5s'],
  ['starboard', 50.766, -1.09, 'Fl.G.2.5s'],
];

export const paintSeamarks: Painter = (context, tile) => {
  if (tile.z < BUOYS_FROM_ZOOM) return;
  const detailed = tile.z >= LIGHTS_FROM_ZOOM;
  context.font = `9px ${FONT}`;
  context.strokeStyle = BLACK;
  context.lineWidth = 0.8;
  for (const [shape, lat, lon, light] of SEAMARKS) {
    const { x, y } = onTile(tile, inWorld({ lat, lon }));
    context.save();
    context.translate(x, y);
    if (detailed) {
      context.fillStyle = '#c445b399';
      context.fill(new Path2D(FLARE));
      context.fillStyle = BLACK;
      context.fillText(light, 10, 0);
    } else {
      context.scale(0.75, 0.75);
    }
    for (const [outline, colour] of SHAPES[shape]) {
      const path = new Path2D(outline);
      context.fillStyle = colour;
      context.fill(path);
      context.stroke(path);
    }
    context.restore();
  }
};
