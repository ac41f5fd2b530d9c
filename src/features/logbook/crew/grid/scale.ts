import { DAY_MIN, HOUR_MIN } from '../../../../lib/timeOfDay';

const TICK_STEPS_MIN = [1, 2, 4, 6, 12].map((hours) => hours * HOUR_MIN);
const MIN_TICK_SPACING = 44;
/** Holds "20:00–24:00". */
const MIN_LABELLED_WIDTH = 88;

export type DayScale = {
  width: number;
  /** Also the width of a length in minutes. */
  x(minute: number): number;
  ticksMin: number[];
  holdsLabel(lengthMin: number): boolean;
};

export function dayScale(width: number, fontScale: number): DayScale {
  const x = (minute: number): number => (minute / DAY_MIN) * width;
  const stepMin = TICK_STEPS_MIN.find((step) => x(step) >= MIN_TICK_SPACING * fontScale) ?? DAY_MIN;
  return {
    width,
    x,
    ticksMin: Array.from({ length: DAY_MIN / stepMin + 1 }, (_, index) => index * stepMin),
    holdsLabel: (lengthMin) => x(lengthMin) >= MIN_LABELLED_WIDTH * fontScale,
  };
}
