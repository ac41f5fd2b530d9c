import { RADIANS_PER_DEGREE } from '../measures';
import type { Wind } from './wind';

const HALF_FEATHER_KN = 5;
const HALVES_PER_PENNANT = 10;
/** Three pennants fill the shaft. */
const MAX_KN = 150;
// As shares of the shaft's length.
const FEATHER_REACH = 0.38;
const FEATHER_RAKE = 0.14;
const FEATHER_PITCH = 0.15;
const PENNANT_BASE = 0.2;
const CALM_RADIUS = 0.15;
const CALM_CORNERS = 16;

/** Rightwards and downwards from the middle of the shaft, with north up. */
export type BarbPath = { x: number; y: number }[];

/** Every path is stroked, and the pennants are filled too. */
export type Barb = { strokes: BarbPath[]; pennants: BarbPath[] };

function calmRing(radiusPx: number): BarbPath {
  return Array.from({ length: CALM_CORNERS + 1 }, (_, corner) => {
    const angle = (2 * Math.PI * corner) / CALM_CORNERS;
    return { x: radiusPx * Math.cos(angle), y: radiusPx * Math.sin(angle) };
  });
}

/** The feathers are at the windward end, on the side of low pressure, which the equator changes. */
export function barbOf({ speedKn, fromDeg }: Wind, lat: number, lengthPx: number): Barb {
  let halves = Math.round(Math.min(speedKn, MAX_KN) / HALF_FEATHER_KN);
  if (halves === 0) return { strokes: [calmRing(CALM_RADIUS * lengthPx)], pennants: [] };
  if (fromDeg === null) return { strokes: [], pennants: [] };

  const sin = Math.sin(fromDeg * RADIANS_PER_DEGREE) * lengthPx;
  const cos = Math.cos(fromDeg * RADIANS_PER_DEGREE) * lengthPx;
  const reach = lat < 0 ? -FEATHER_REACH : FEATHER_REACH;
  const point = (upwind: number, out = 0): BarbPath[number] => ({
    x: upwind * sin + out * reach * cos,
    y: out * reach * sin - upwind * cos,
  });

  const strokes = [[point(-0.5), point(0.5)]];
  const pennants: BarbPath[] = [];
  // A lone half feather stands in from the end, so that it is not taken for a whole one.
  let upwind = halves === 1 ? 0.5 - FEATHER_PITCH : 0.5;
  for (; halves >= HALVES_PER_PENNANT; halves -= HALVES_PER_PENNANT) {
    pennants.push([point(upwind), point(upwind, 1), point(upwind - PENNANT_BASE), point(upwind)]);
    upwind -= PENNANT_BASE;
  }
  if (pennants.length > 0) upwind -= FEATHER_PITCH;
  for (; halves > 0; halves -= 2) {
    const size = halves > 1 ? 1 : 0.5;
    strokes.push([point(upwind), point(upwind + FEATHER_RAKE * size, size)]);
    upwind -= FEATHER_PITCH;
  }
  return { strokes: [...strokes, ...pennants], pennants };
}
