import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import type { CodeLedger } from '../../model/codeLedger';
import { instant } from '../columns';

/** One row for each email that is signing in. It is dropped a day after its last change. */
export const codeLedgers = pgTable('code_ledgers', {
  /** A keyed hash. */
  emailKey: text('email_key').primaryKey(),
  ledger: jsonb('ledger').$type<CodeLedger>().notNull(),
  expiresAt: instant('expires_at').notNull(),
});
