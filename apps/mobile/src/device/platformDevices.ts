import type { Devices } from './devices';
import { bugsnagReporter } from './native/bugsnagReporter';
import { keychainSecrets } from './native/keychainSecrets';
import { phoneHaptics } from './native/phoneHaptics';
import { shareSheet } from './native/shareSheet';
import { wakeLock } from './native/wakeLock';

export function platformDevices(): Devices {
  return {
    secrets: keychainSecrets,
    crashes: bugsnagReporter(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY),
    haptics: phoneHaptics,
    sharing: shareSheet,
    screenLock: wakeLock,
  };
}

/** What replaces the installed devices when the server is a demo. A phone keeps its real ones. */
export function withDemoDevices(base: Devices): Devices {
  return base;
}
