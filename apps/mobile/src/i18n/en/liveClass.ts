export const liveClass = {} as const;
