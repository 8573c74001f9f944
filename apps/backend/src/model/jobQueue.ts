/** Asks for a duty to run soon, or at an instant. Each duty also runs on its own schedule. */
export type JobQueue = { wake: (dutyName: string, at?: number) => void };
