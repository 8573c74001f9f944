import { bigint, index, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../columns';

/** A counter row, unlike a sequence, makes events commit in the order of their numbers. */
export const streamCounters = pgTable('stream_counters', {
  gymId: uuid('gym_id').primaryKey(),
  seq: bigint('seq', { mode: 'number' }).notNull(),
});

/** The log behind every member's own stream. It holds ids, never names, text or health data. */
export const streamEvents = pgTable(
  'stream_events',
  {
    gymId: uuid('gym_id').notNull(),
    seq: bigint('seq', { mode: 'number' }).notNull(),
    /** Null for the whole gym. */
    memberId: uuid('member_id'),
    type: text('type').notNull(),
    data: json('data').notNull(),
    at: instant('at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.gymId, table.seq] }),
    index('stream_events_by_age').on(table.at),
  ],
);
export type StreamEventRow = typeof streamEvents.$inferSelect;
