export const runClass = {} as const;
