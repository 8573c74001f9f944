import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant, primaryId } from '../columns';
import { members } from './members';

/** One signed-in phone or paired watch. Deleting the row ends its tokens on the next request. */
export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    memberId: uuid('member_id')
      .notNull()
      .references(() => members.id),
    kind: text('kind').$type<'phone' | 'watch'>().notNull(),
    /** Of a phone's refresh token, or of a watch's one token. */
    tokenHash: text('token_hash').notNull().unique(),
    /** The refresh token before that one, which works until its successor is used. */
    previousHash: text('previous_hash').unique(),
    createdAt: instant('created_at').notNull(),
    expiresAt: instant('expires_at').notNull(),
  },
  (table) => [index('sessions_by_member').on(table.memberId)],
);
export type SessionRow = typeof sessions.$inferSelect;
