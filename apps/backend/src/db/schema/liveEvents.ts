import { boolean, integer, json, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import type { LiveIntake, LiveShown } from '../../model/liveEvent';

/** Each class's live log, numbered by `classes.liveSeq`. It holds ids and numbers, never names. */
export const liveEvents = pgTable(
  'live_events',
  {
    classId: uuid('class_id').notNull(),
    seq: integer('seq').notNull(),
    /** Whether the class can be shown from this event on, without the ones before it. */
    checkpoint: boolean('checkpoint').notNull(),
    shown: json('shown').$type<LiveShown>().notNull(),
    /** Readings and strikes, which wait here until they are folded into the stored recordings. */
    intake: json('intake').$type<LiveIntake>(),
  },
  (table) => [primaryKey({ columns: [table.classId, table.seq] })],
);
export type LiveEventRow = typeof liveEvents.$inferSelect;
