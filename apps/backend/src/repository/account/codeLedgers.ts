import { MOST_ACCOUNTS_PER_EMAIL } from '@gym/core/contracts/auth';
import { and, eq, isNull, lte, sql } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { codeLedgers } from '../../db/schema/codeLedgers';
import { gyms } from '../../db/schema/gyms';
import { members } from '../../db/schema/members';
import type { CodeLedger } from '../../model/codeLedger';
import { oncePer } from '../../model/collections';
import type { Account } from './profiles';

export type Mailbox = { accounts: Account[]; ledger: CodeLedger | null };

const mailboxQuery = oncePer((db: Db) =>
  db
    .select({ member: members, gym: gyms, ledger: codeLedgers.ledger })
    .from(members)
    .innerJoin(gyms, eq(gyms.id, members.gymId))
    .leftJoin(codeLedgers, eq(codeLedgers.emailKey, sql.placeholder('emailKey')))
    .where(and(eq(members.email, sql.placeholder('email')), isNull(members.deletedAt)))
    .limit(MOST_ACCOUNTS_PER_EMAIL + 1)
    .prepare('mailbox'),
);

/** Null when the email is on no record, or on so many that it is a placeholder. */
export async function findMailbox(
  db: Db,
  email: string,
  emailKey: string,
): Promise<Mailbox | null> {
  const accounts = await mailboxQuery(db).execute({ email, emailKey });
  const [first] = accounts;
  if (!first || accounts.length > MOST_ACCOUNTS_PER_EMAIL) return null;
  return { accounts, ledger: first.ledger };
}

const swapQuery = oncePer((db: Db) =>
  db
    .insert(codeLedgers)
    .values({
      emailKey: sql.placeholder('emailKey'),
      ledger: sql.placeholder('next'),
      expiresAt: sql.placeholder('expiresAt'),
    })
    .onConflictDoUpdate({
      target: codeLedgers.emailKey,
      set: { ledger: sql`excluded.ledger`, expiresAt: sql`excluded.expires_at` },
      setWhere: sql`${codeLedgers.ledger} = ${sql.placeholder('seen')}::text::jsonb`,
    })
    .returning({ emailKey: codeLedgers.emailKey })
    .prepare('swap_code_ledger'),
);

type Swap = { emailKey: string; seen: CodeLedger | null; next: CodeLedger; expiresAt: number };

/** Writes only if the ledger is still as it was seen. False means that another request came first. */
export async function swapLedger(db: Db, swap: Swap): Promise<boolean> {
  const written = await swapQuery(db).execute({ ...swap, seen: JSON.stringify(swap.seen) });
  return written.length > 0;
}

export async function deleteLapsedLedgers(db: Db, now: number): Promise<void> {
  await db.delete(codeLedgers).where(lte(codeLedgers.expiresAt, now));
}
