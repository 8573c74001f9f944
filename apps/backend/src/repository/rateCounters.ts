import { toIso } from '@gym/core/rules/time';
import { lte, sql } from 'drizzle-orm';

import type { Db } from '../db/database';
import { rateCounters } from '../db/schema/rateCounters';

export type RateCount = { used: number; resetsAt: number };

/** Adds one use, opening a new window if the last has passed. */
export async function countUse(
  db: Db,
  key: string,
  now: number,
  windowMs: number,
): Promise<RateCount | undefined> {
  const lapsed = sql`${rateCounters.resetsAt} <= ${toIso(now)}`;
  const [counter] = await db
    .insert(rateCounters)
    .values({ key, used: 1, resetsAt: now + windowMs })
    .onConflictDoUpdate({
      target: rateCounters.key,
      set: {
        used: sql`case when ${lapsed} then 1 else ${rateCounters.used} + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${rateCounters.resetsAt} end`,
      },
    })
    .returning();
  return counter;
}

export async function deleteLapsedCounters(db: Db, now: number): Promise<void> {
  await db.delete(rateCounters).where(lte(rateCounters.resetsAt, now));
}
