import { sendHeartRate } from '@gym/core/contracts/readings';

import { call } from '../api/call';
import { ClientError } from '../api/errors';
import { online } from '../api/online';
import { serverNow } from '../api/serverTime';
import { currentUserId } from '../auth/signIn';
import { backoffMs } from '../utils/backoff';
import { onForeground } from '../utils/foreground';
import { perSignIn } from './perSignIn';
import { ReadingLog, type Reading } from './ReadingLog';

const SEND_EVERY_MS = 5000;
const LONGEST_BACKOFF_MS = 60_000;
const LARGEST_BATCH = 3600;

/** Not attending, no such class, or a batch that can never be valid. Sending again cannot help. */
const FINAL_STATUSES = [400, 403, 404];

function upload(classId: string, readings: Reading[]): Promise<void> {
  const [first] = readings[0] ?? [0];
  const samples = readings.map(([second, bpm]): Reading => [second - first, bpm]);
  const body = { from: new Date(first * 1000).toISOString(), samples };
  return call(sendHeartRate, { params: { id: classId }, body }).catch((error: unknown) => {
    if (!(error instanceof ClientError && FINAL_STATUSES.includes(error.status ?? 0))) throw error;
  });
}

/** A reading leaves the log only once the server has answered for it. Sending it twice is harmless. */
class ReadingSender {
  readonly log: ReadingLog;
  private sending: Promise<void> | null = null;
  private failures = 0;
  private lastTryMs = 0;
  private pauseMs = 0;

  constructor(private readonly isCurrent: () => boolean) {
    this.log = new ReadingLog(currentUserId() ?? '', isCurrent);
  }

  sendIfDue(): void {
    // The server's time can be corrected backwards, which must not hold up sending.
    if (!this.sending && Math.abs(serverNow() - this.lastTryMs) >= this.pauseMs) void this.send();
  }

  /** A round that is under way may have missed the latest readings, so another follows it. */
  async sendNow(): Promise<void> {
    await this.sending;
    await (this.sending ?? this.send());
  }

  private send(): Promise<void> {
    this.lastTryMs = serverNow();
    this.sending = this.sendAll().then((delivered) => {
      this.failures = delivered ? 0 : this.failures + 1;
      this.pauseMs = SEND_EVERY_MS + (delivered ? 0 : backoffMs(this.failures, LONGEST_BACKOFF_MS));
      this.sending = null;
    });
    return this.sending;
  }

  private async sendAll(): Promise<boolean> {
    const classes = [...(await this.log.byClass())];
    const results = await Promise.allSettled(
      classes.map(async ([classId, readings]) => {
        while (readings.length > 0 && this.isCurrent()) {
          const batch = readings.splice(0, LARGEST_BATCH);
          await upload(classId, batch);
          await this.log.remove(classId, batch);
        }
      }),
    );
    return results.every(({ status }) => status === 'fulfilled');
  }
}

const sender = perSignIn((isCurrent) => new ReadingSender(isCurrent));

/** Stores a reading, then sends if it is time: with the screen locked, no timer may do so. */
export async function recordReading(classId: string, reading: Reading): Promise<void> {
  const own = sender();
  await own.log.add(classId, reading);
  own.sendIfDue();
}

export async function countUnsentReadings(): Promise<number> {
  const classes = await sender().log.byClass();
  return [...classes.values()].reduce((count, readings) => count + readings.length, 0);
}

/** Tries at once, and resolves with how many readings are still unsent. It never rejects. */
export async function sendUnsentReadings(): Promise<number> {
  await sender().sendNow();
  return countUnsentReadings();
}

/** Sends what an earlier run left, and whatever a strap that fell silent leaves. Returns how to stop. */
export function keepSendingReadings(): () => void {
  const own = sender();
  const sendNow = (): void => void own.sendNow();
  const timer = setInterval(() => own.sendIfDue(), SEND_EVERY_MS);
  const stops = [onForeground(sendNow), online.subscribe(() => online.get() && sendNow())];
  sendNow();
  return () => {
    clearInterval(timer);
    for (const stop of stops) stop();
  };
}
