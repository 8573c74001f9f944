import { lt, sql } from 'drizzle-orm';

import type { Db } from '../db/database';
import { writeRows } from '../db/queries';
import type { StreamEventRow } from '../db/schema/stream';
import { streamCounters, streamEvents } from '../db/schema/stream';
import type { Tx } from '../db/transaction';

export type StreamEvent = Pick<StreamEventRow, 'memberId' | 'type' | 'data'>;

/** Gives the number of the last event. */
export async function appendStreamEvents(
  tx: Tx,
  gymId: string,
  events: StreamEvent[],
  at: number,
): Promise<number> {
  const [counter] = await tx
    .insert(streamCounters)
    .values({ gymId, seq: events.length })
    .onConflictDoUpdate({
      target: streamCounters.gymId,
      set: { seq: sql`${streamCounters.seq} + excluded.seq` },
    })
    .returning();
  const last = counter?.seq ?? 0;
  const first = last - events.length + 1;
  await writeRows(
    tx,
    streamEvents,
    events.map((event, index) => ({ ...event, gymId, at, seq: first + index })),
  );
  return last;
}

export async function deleteStreamEventsBefore(db: Db, cutoff: number): Promise<void> {
  await db.delete(streamEvents).where(lt(streamEvents.at, cutoff));
}
