export const workouts = {} as const;
