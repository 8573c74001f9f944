export const compete = {} as const;
