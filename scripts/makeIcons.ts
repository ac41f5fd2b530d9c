import { createCanvas, Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import { writeFileSync } from 'node:fs';

import { RADIANS_PER_DEGREE } from '../src/lib/measures';

const NAVY = '#0f2438';
const BLUES = { ring: '#54b0f5', arm: '#d6ecfd' };
const WHITE = { ring: '#ffffff', arm: '#ffffff' };

/** The emblem is drawn about the origin, out to this radius. */
const REACH = 120;
const RING_RADIUS = 92;
const BEARING_DEG = 45;

/** A rule with a point at the far end and a boss at the pivot, pointing north. */
const ARM = new Path2D(
  'M0 -120 L12 -96 V-18.4 A22 22 0 0 1 12 18.4 V108 Q12 114 6 114 H-6 Q-12 114 -12 108 ' +
    'V18.4 A22 22 0 0 1 -12 -18.4 V-96 Z',
);
const NORTH_MARK = new Path2D('M0 -80 L12 -52 L0 -58 L-12 -52 Z');

type Icon = {
  sizePx: number;
  /** The emblem's width as a share of the picture's. */
  fill: number;
  inks: typeof BLUES;
  /** The corner radius of a navy ground, as a share of the width. Without it there is no ground. */
  corner?: number;
  /** For a few dozen pixels: a heavier ring and no fine lines. */
  small?: boolean;
};

const ICONS: Record<string, Icon> = {
  'assets/icon': { sizePx: 1024, fill: 0.88, inks: BLUES, corner: 0 },
  // Android's launchers may crop all but the middle 61 %.
  'assets/adaptive-icon': { sizePx: 1024, fill: 0.56, inks: BLUES },
  'assets/splash-icon': { sizePx: 1024, fill: 1, inks: BLUES },
  'assets/notification-icon': { sizePx: 96, fill: 1.08, inks: WHITE, small: true },
  'assets/favicon': { sizePx: 96, fill: 0.96, inks: BLUES, corner: 0.2, small: true },
  'public/icon-192': { sizePx: 192, fill: 0.88, inks: BLUES, corner: 0.2 },
  'public/icon-512': { sizePx: 512, fill: 0.88, inks: BLUES, corner: 0.2 },
  // A web app's launcher may crop all but the middle 80 %.
  'public/icon-maskable': { sizePx: 512, fill: 0.76, inks: BLUES, corner: 0 },
};

function circle(radius: number): Path2D {
  const path = new Path2D();
  path.arc(0, 0, radius, 0, 2 * Math.PI);
  return path;
}

function drawRing(pen: SKRSContext2D, { inks, small }: Icon): void {
  pen.fillStyle = pen.strokeStyle = inks.ring;
  pen.lineWidth = small ? 18 : 11;
  pen.stroke(circle(RING_RADIUS));
  pen.fill(NORTH_MARK);

  const stepDeg = small ? 90 : 15;
  pen.save();
  for (let deg = stepDeg; deg < 360; deg += stepDeg) {
    pen.rotate(stepDeg * RADIANS_PER_DEGREE);
    const cardinal = deg % 90 === 0;
    pen.lineWidth = small ? 14 : cardinal ? 6 : 3;
    pen.stroke(new Path2D(`M0 -78 v${cardinal ? 18 : 7}`));
  }
  pen.restore();
}

function drawArm(pen: SKRSContext2D, { inks, small }: Icon): void {
  pen.rotate(BEARING_DEG * RADIANS_PER_DEGREE);
  // A gap around the arm keeps it apart from the ring in one colour too.
  pen.globalCompositeOperation = 'destination-out';
  pen.lineWidth = small ? 18 : 9;
  pen.stroke(ARM);

  pen.globalCompositeOperation = 'source-over';
  pen.fillStyle = inks.arm;
  pen.fill(ARM);

  // The pivot and the two sighting slits.
  pen.globalCompositeOperation = 'destination-out';
  pen.fill(circle(9));
  pen.lineWidth = 5;
  if (!small) pen.stroke(new Path2D('M0 -90 V-46 M0 98 V70'));
}

function draw(icon: Icon): Buffer {
  const { sizePx, fill, corner } = icon;
  const canvas = createCanvas(sizePx, sizePx);
  const pen = canvas.getContext('2d');
  const scale = (sizePx * fill) / (2 * REACH);
  pen.setTransform(scale, 0, 0, scale, sizePx / 2, sizePx / 2);
  pen.lineCap = pen.lineJoin = 'round';
  drawRing(pen, icon);
  drawArm(pen, icon);

  if (corner !== undefined) {
    pen.resetTransform();
    pen.globalCompositeOperation = 'destination-over';
    pen.fillStyle = NAVY;
    pen.roundRect(0, 0, sizePx, sizePx, corner * sizePx);
    pen.fill();
  }
  return canvas.toBuffer('image/png');
}

for (const [name, icon] of Object.entries(ICONS)) writeFileSync(`${name}.png`, draw(icon));
