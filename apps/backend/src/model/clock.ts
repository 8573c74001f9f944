/** Epoch milliseconds. Nothing else in the backend reads the machine's time. */
export type Clock = { now: () => number };

export const systemClock: Clock = { now: () => Date.now() };
