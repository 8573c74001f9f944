import type { Context } from '../service/context';
import { sideThreadWhileLive } from '../service/live/ticks';

/**
 * Timed work. A duty does whatever its tables say is due by the clock, so it is safe to run at any
 * time, twice, or on two instances, and a missed run loses nothing.
 */
export type Duty = { name: string; run: (ctx: Context) => Promise<void> } & (
  | { /** Runs on pg-boss, on this schedule and when woken. */ cron: string }
  | {
      /** Runs on a timer in every instance, for work that cannot wait for a queue's poll. */ everyMs: number;
    }
);

export const EVERY_MINUTE = '* * * * *';
export const EVERY_HOUR = '17 * * * *';

/** For a duty that can keep a thread busy for seconds. A run with no work starts no side thread. */
export function awayFromLiveClasses(duty: Duty, hasWork: (ctx: Context) => Promise<boolean>): Duty {
  const run: Duty['run'] = async (ctx) => {
    const side = sideThreadWhileLive(ctx);
    if (!side || !(await hasWork(ctx))) return duty.run(ctx);
    const { statusCode } = await side.run({ duty: duty.name });
    if (statusCode >= 500) throw new Error('It failed on the side thread.');
  };
  return { ...duty, run };
}
