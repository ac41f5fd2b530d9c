export const ais = {} as const;
