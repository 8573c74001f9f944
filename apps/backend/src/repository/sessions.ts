import type { Db } from '../db/database';
import { isAnyOf } from '../db/queries';
import { sessions } from '../db/schema/sessions';

export async function insertSession(db: Db, session: typeof sessions.$inferInsert): Promise<void> {
  await db.insert(sessions).values(session);
}

export async function deleteSessionsOf(db: Db, memberIds: string[]): Promise<void> {
  await db.delete(sessions).where(isAnyOf(sessions.memberId, memberIds));
}

/** Those of the members who are signed in somewhere. */
export async function keepSignedIn(db: Db, memberIds: string[]): Promise<Set<string>> {
  const rows = await db
    .selectDistinct({ id: sessions.memberId })
    .from(sessions)
    .where(isAnyOf(sessions.memberId, memberIds));
  return new Set(rows.map((row) => row.id));
}
