const FIRST_MS = 500;

/** Doubles up to a limit, with jitter so that a room of phones does not retry in step. */
export function backoffMs(failures: number, longestMs: number): number {
  return Math.min(longestMs, FIRST_MS * 2 ** failures) * (0.5 + Math.random() / 2);
}
