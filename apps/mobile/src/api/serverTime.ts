import AsyncStorage from '@react-native-async-storage/async-storage';

import { isInBackground } from '../utils/foreground';

const OFFSET_KEY = 'app.clockOffsetMs';
const JUMP_MS = 1000;

// The phone has two clocks. The wall clock can be set by hand; the steady one cannot, but it stops
// while the phone sleeps. Server time is the wall clock plus an offset, checked against the other.
let offsetMs = 0;
let last = { wallMs: Date.now(), steadyMs: performance.now(), couldSleep: false };

/** The server's time in ms, whatever the phone's clock says. */
export function serverNow(): number {
  const now = { wallMs: Date.now(), steadyMs: performance.now(), couldSleep: isInBackground() };
  const jumpMs = now.wallMs - last.wallMs - (now.steadyMs - last.steadyMs);
  const wasSet = jumpMs < -JUMP_MS || (jumpMs > JUMP_MS && !last.couldSleep && !now.couldSleep);
  last = now;
  if (wasSet) setOffset(offsetMs - jumpMs);
  return now.wallMs + offsetMs;
}

/** Takes a time that the server wrote at some point during a round trip which has just ended. */
export function noteServerTime(serverTime: string, roundTripMs: number): void {
  const aheadMs = serverNow() - Date.parse(serverTime);
  if (Number.isNaN(aheadMs) || (aheadMs >= 0 && aheadMs <= roundTripMs)) return;
  setOffset(offsetMs - aheadMs + roundTripMs / 2);
}

function setOffset(value: number): void {
  offsetMs = Math.round(value);
  // Losing this costs only accuracy after an offline restart.
  AsyncStorage.setItem(OFFSET_KEY, String(offsetMs)).catch(() => undefined);
}

export async function restoreServerTime(): Promise<void> {
  serverNow();
  offsetMs = Number(await AsyncStorage.getItem(OFFSET_KEY)) || 0;
}
