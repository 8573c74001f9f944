import { browserDownloads } from './browser/browserDownloads';
import { browserSecrets } from './browser/browserSecrets';
import { noCrashReporter, noHaptics } from './browser/unsupported';
import type { Devices } from './devices';
import { wakeLock } from './native/wakeLock';

export function platformDevices(): Devices {
  return {
    secrets: browserSecrets,
    crashes: noCrashReporter,
    haptics: noHaptics,
    sharing: browserDownloads,
    screenLock: wakeLock,
  };
}

export function withDemoDevices(base: Devices): Devices {
  return base;
}
