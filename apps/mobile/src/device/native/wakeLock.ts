import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { ScreenLock } from '../screenLock';

let holds = 0;

/** Serves browsers too, through their Wake Lock API. A refused lock only lets the screen dim. */
export const wakeLock: ScreenLock = {
  keepAwake() {
    const tag = `screen-${++holds}`;
    const held = activateKeepAwakeAsync(tag);
    held.catch(() => undefined);
    return () => {
      held.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
    };
  },
};
