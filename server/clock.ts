export type Clock = {
  /** UTC milliseconds. */
  now(): number;
};
