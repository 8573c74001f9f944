import { browserDownloads } from './browser/browserDownloads';
import { browserSecrets } from './browser/browserSecrets';
import { demoDevices } from './browser/demoDevices';
import {
  noBluetooth,
  noCrashReporter,
  noHaptics,
  noHealthStore,
  noTags,
} from './browser/unsupported';
import type { Devices } from './devices';
import { wakeLock } from './native/wakeLock';
import { InAppPush } from './push';

export function platformDevices(): Devices {
  return {
    secrets: browserSecrets,
    crashes: noCrashReporter,
    haptics: noHaptics,
    sharing: browserDownloads,
    screenLock: wakeLock,
    bluetooth: noBluetooth,
    tags: noTags,
    health: noHealthStore,
    push: new InAppPush(),
  };
}

export function withDemoDevices(base: Devices): Devices {
  return { ...base, ...demoDevices() };
}
