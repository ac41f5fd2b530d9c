/** The true direction is the one it blows from, and null in a calm. */
export type Wind = { speedKn: number; fromDeg: number | null };

/** The whole knots at which forces 1 to 12 begin. */
const FORCE_FROM_KN = [1, 4, 7, 11, 17, 22, 28, 34, 41, 48, 56, 64];

export function beaufort(speedKn: number): number {
  // Rounded from the tenths that are shown, so that one figure never has two forces.
  const wholeKn = Math.round(Math.round(speedKn * 10) / 10);
  return FORCE_FROM_KN.filter((fromKn) => wholeKn >= fromKn).length;
}
