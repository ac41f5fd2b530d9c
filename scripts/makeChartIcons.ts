// Draws the chart's symbols as the signed distance fields that MapLibre can colour and outline.
import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { segmentGapPx } from '../src/map/hit';
import type { IconName } from '../src/map/icons';
import { GLYPHS } from '../src/map/icons/glyphs';

const SIZE_PX = 80;
const GLYPH_PX = 32;
/** A glyph's edge is traced in a picture this many times finer. */
const FINENESS = 6;
const FONT_FILE =
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf';
/** MapLibre finds the edge at this opacity, and expects it to fade by an eighth a pixel. */
const EDGE_OPACITY = 0.75;
const FADE_PX = 8;

/** Corners as "x,y" from the middle, pointing north. */
const OUTLINES: Record<Exclude<IconName, keyof typeof GLYPHS>, string> = {
  boat: '0,-32 21,25 0,13 -21,25',
  ship: '0,-23 12,15 -12,15',
  aircraft:
    '0,-20 3,-16 3,-6 20,3 20,7 3,3 3,12 8,16 8,19 0,17 -8,19 -8,16 -3,12 -3,3 -20,7 -20,3 -3,-6 -3,-16',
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

type Depth = (x: number, y: number) => number;

function glyphDepth(codePoint: number): Depth {
  const side = SIZE_PX * FINENESS;
  const context = createCanvas(side, side).getContext('2d');
  const glyph = String.fromCodePoint(codePoint);
  context.font = `${GLYPH_PX * FINENESS}px Glyphs`;
  context.textAlign = 'center';
  const box = context.measureText(glyph);
  context.fillText(
    glyph,
    side / 2,
    (side + box.actualBoundingBoxAscent - box.actualBoundingBoxDescent) / 2,
  );
  const { data } = context.getImageData(0, 0, side, side);
  const inked = (pixel: number): boolean => data[pixel * 4 + 3] > 127;
  const edge = Array.from({ length: side * side }, (_, pixel) => pixel).filter(
    (pixel) => inked(pixel) !== inked(pixel + 1) || inked(pixel) !== inked(pixel + side),
  );
  return (x, y) => {
    const [column, row] = [x, y].map((px) => Math.round(px * FINENESS + side / 2));
    const gaps = edge.map(
      (pixel) => ((pixel % side) - column) ** 2 + (Math.floor(pixel / side) - row) ** 2,
    );
    return ((inked(row * side + column) ? 1 : -1) * Math.sqrt(Math.min(...gaps))) / FINENESS;
  };
}

function writeIcon(name: string, depthAt: Depth): void {
  const canvas = createCanvas(SIZE_PX, SIZE_PX);
  const context = canvas.getContext('2d');
  const image = context.createImageData(SIZE_PX, SIZE_PX);
  const middle = (SIZE_PX - 1) / 2;
  for (let i = 0; i < SIZE_PX * SIZE_PX; i++) {
    const depth = depthAt((i % SIZE_PX) - middle, Math.floor(i / SIZE_PX) - middle);
    image.data[i * 4 + 3] = 255 * (EDGE_OPACITY + depth / FADE_PX);
  }
  context.putImageData(image, 0, 0);
  writeFileSync(join(__dirname, '../src/map/icons', `${name}.png`), canvas.toBuffer('image/png'));
}

for (const [name, outline] of Object.entries(OUTLINES)) {
  const corners = outline.split(' ').map((corner) => corner.split(',').map(Number));
  writeIcon(name, (x, y) => depthPx(corners, x, y));
}

GlobalFonts.registerFromPath(require.resolve(FONT_FILE), 'Glyphs');
for (const [name, glyph] of Object.entries(GLYPHS)) writeIcon(name, glyphDepth(glyphMap[glyph]));
