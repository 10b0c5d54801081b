export const echo = {} as const;
