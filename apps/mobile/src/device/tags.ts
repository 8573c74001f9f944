export type NfcState = 'ready' | 'off' | 'unsupported';

export type TagRead =
  /** What the gym may have registered the tag as, most specific first: NDEF content, then chip id. */
  | { outcome: 'read'; tagIds: string[] }
  | { outcome: 'cancelled' | 'off' | 'unsupported' | 'failed' };

export type TagReader = {
  /** True where a read shows nothing, so it may start unasked. iOS covers the screen with a sheet. */
  readsSilently: boolean;
  state(): Promise<NfcState>;
  /** Waits for one tag, and never rejects. A new read cancels the one before. */
  read(prompt: string): Promise<TagRead>;
  cancel(): void;
  openSettings(): void;
};
