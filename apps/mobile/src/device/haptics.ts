export type HapticKind = 'tap' | 'success' | 'warning' | 'error';

/** Never throws: a phone that cannot vibrate stays still. */
export type Haptics = { play(kind: HapticKind): void };
