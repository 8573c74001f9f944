export const attendees = {} as const;
