const MOST_STEPS = 5;

/** Round figures from zero up to the first one that reaches `most`. */
export function axisTicks(most: number): number[] {
  const magnitude = 10 ** Math.floor(Math.log10(most / MOST_STEPS));
  const step = magnitude * ([1, 2, 5].find((each) => each * magnitude * MOST_STEPS >= most) ?? 10);
  return Array.from({ length: Math.ceil(most / step) + 1 }, (_, index) => index * step);
}
