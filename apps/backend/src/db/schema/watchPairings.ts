import { pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../columns';

/** A code that a watch is showing. Approving it turns this row into a session. */
export const watchPairings = pgTable('watch_pairings', {
  codeHash: text('code_hash').primaryKey(),
  tokenHash: text('token_hash').notNull(),
  expiresAt: instant('expires_at').notNull(),
});
export type WatchPairingRow = typeof watchPairings.$inferSelect;
