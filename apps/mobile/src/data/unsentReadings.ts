import { workoutFrameData } from '@gym/core/contracts/stream';

import { online } from '../api/online';
import { currentUserId } from '../auth/signIn';
import { onMemberFrame } from '../live/memberStream';
import { onForeground } from '../utils/foreground';
import { perSignIn } from './perSignIn';
import { ReadingLog, type Reading } from './ReadingLog';
import { ReadingSender, SEND_EVERY_MS } from './ReadingSender';

const sender = perSignIn(
  (isCurrent) => new ReadingSender(new ReadingLog(currentUserId() ?? '', isCurrent)),
);

/** Stores a reading, then sends if it is time: with the screen locked, no timer may do so. */
export async function recordReading(classId: string, reading: Reading): Promise<void> {
  const own = sender();
  await own.log.add(classId, reading);
  own.sendIfDue();
}

export function countUnsentReadings(): Promise<number> {
  return sender().countUnsent();
}

/** Tries at once, and resolves with how many readings are still unsent. It never rejects. */
export async function sendUnsentReadings(): Promise<number> {
  await sender().sendRefusedToo();
  return countUnsentReadings();
}

/** Sends what an earlier run left, and whatever a strap that fell silent leaves. Returns how to stop. */
export function keepSendingReadings(): () => void {
  const own = sender();
  const timer = setInterval(() => own.sendIfDue(), SEND_EVERY_MS);
  const stops = [
    online.subscribe(() => online.get() && void own.sendNow()),
    onForeground(() => void own.sendRefusedToo()),
    onMemberFrame('workout', workoutFrameData, ({ change }) => {
      if (change === 'added') void own.sendRefusedToo();
    }),
  ];
  void own.sendNow();
  return () => {
    clearInterval(timer);
    for (const stop of stops) stop();
  };
}
