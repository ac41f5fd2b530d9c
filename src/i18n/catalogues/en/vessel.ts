export const vessel = {} as const;
