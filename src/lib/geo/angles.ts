/** Into 0 ≤ angle < 360. */
export function wrap360(deg: number): number {
  return ((deg % 360) + 360) % 360;
}

/** Into −180 ≤ angle < 180. */
export function wrap180(deg: number): number {
  return wrap360(deg + 180) - 180;
}

/** The smaller angle between two directions. */
export function angleBetweenDeg(aDeg: number, bDeg: number): number {
  return Math.abs(wrap180(aDeg - bDeg));
}
