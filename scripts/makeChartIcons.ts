// Draws the chart's symbols as the signed distance fields that MapLibre can colour and outline.
import { createCanvas } from '@napi-rs/canvas';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { segmentGapPx } from '../src/map/hit';
import type { IconName } from '../src/map/icons';

const SIZE_PX = 80;
/** MapLibre finds the edge at this opacity, and expects it to fade by an eighth a pixel. */
const EDGE_OPACITY = 0.75;
const FADE_PX = 8;

/** Corners as "x,y" from the middle, pointing north. */
const OUTLINES: Record<IconName, string> = {
  boat: '0,-32 21,25 0,13 -21,25',
  ship: '0,-23 12,15 -12,15',
  diamond: '0,-13 13,0 0,13 -13,0',
  cross: '0,-4 13,-17 17,-13 4,0 17,13 13,17 0,4 -13,17 -17,13 -4,0 -17,-13 -13,-17',
};

/** Positive inside the outline. */
function depthPx(corners: number[][], x: number, y: number): number {
  let gapPx = Infinity;
  let inside = false;
  corners.forEach(([ax, ay], i) => {
    const [bx, by] = corners[(i + 1) % corners.length];
    gapPx = Math.min(gapPx, segmentGapPx({ x: ax - x, y: ay - y }, { x: bx - ax, y: by - ay }));
    if (ay > y !== by > y && x < ax + ((y - ay) * (bx - ax)) / (by - ay)) inside = !inside;
  });
  return inside ? gapPx : -gapPx;
}

for (const [name, outline] of Object.entries(OUTLINES)) {
  const corners = outline.split(' ').map((corner) => corner.split(',').map(Number));
  const canvas = createCanvas(SIZE_PX, SIZE_PX);
  const context = canvas.getContext('2d');
  const image = context.createImageData(SIZE_PX, SIZE_PX);
  const middle = (SIZE_PX - 1) / 2;
  for (let i = 0; i < SIZE_PX * SIZE_PX; i++) {
    const depth = depthPx(corners, (i % SIZE_PX) - middle, Math.floor(i / SIZE_PX) - middle);
    image.data[i * 4 + 3] = 255 * (EDGE_OPACITY + depth / FADE_PX);
  }
  context.putImageData(image, 0, 0);
  writeFileSync(join(__dirname, '../src/map/icons', `${name}.png`), canvas.toBuffer('image/png'));
}
