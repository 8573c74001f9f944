import { integer, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../columns';

/** In the database, so that a limit holds across instances and restarts. */
export const rateCounters = pgTable('rate_counters', {
  /** A keyed hash, since limits are kept by email and address. */
  key: text('key').primaryKey(),
  used: integer('used').notNull(),
  resetsAt: instant('resets_at').notNull(),
});
