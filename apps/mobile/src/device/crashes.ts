/** Reports name the member by id and by nothing else. */
export type CrashReporter = {
  /** Call once, after NetInfo is configured. Without an API key, nothing is ever sent. */
  start(): void;
  setUserId(userId: string | null): void;
  report(error: unknown): void;
};
