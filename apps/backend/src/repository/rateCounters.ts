import { toIso } from '@gym/core/rules/time';
import { and, eq, gt, lte, sql } from 'drizzle-orm';

import type { Db } from '../db/database';
import { rateCounters } from '../db/schema/rateCounters';
import { oncePer } from '../model/collections';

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

const usesQuery = oncePer((db: Db) =>
  db
    .select()
    .from(rateCounters)
    .where(
      and(
        eq(rateCounters.key, sql.placeholder('key')),
        gt(rateCounters.resetsAt, sql.placeholder('now')),
      ),
    )
    .prepare('rate_uses'),
);

export async function findUses(db: Db, key: string, now: number): Promise<RateCount | undefined> {
  return (await usesQuery(db).execute({ key, now: toIso(now) }))[0];
}

export async function deleteLapsedCounters(db: Db, now: number): Promise<void> {
  await db.delete(rateCounters).where(lte(rateCounters.resetsAt, now));
}
