import type { CrashReporter } from '../crashes';
import type { Haptics } from '../haptics';

const nothing = (): void => undefined;

export const noCrashReporter: CrashReporter = {
  start: nothing,
  setUserId: nothing,
  report: nothing,
};

export const noHaptics: Haptics = { play: nothing };
