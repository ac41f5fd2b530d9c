export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 12, md: 16, lg: 20, round: 999 } as const;

/** `hurried` is for what is pressed in a hurry or on a moving deck. */
export const touch = { normal: 48, hurried: 56 } as const;

export const iconSize = { sm: 18, md: 24, lg: 32 } as const;

export const widths = {
  /** Longer lines are hard to read. */
  readable: 720,
  columns: 1080,
  dialog: 480,
  /** A list beside its detail or beside the chart. */
  sidePane: 400,
} as const;
