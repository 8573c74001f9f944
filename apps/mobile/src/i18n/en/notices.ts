export const notices = { toast: '{{title}}. {{body}}' } as const;
