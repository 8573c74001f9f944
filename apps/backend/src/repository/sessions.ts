import { toIso } from '@gym/core/rules/time';
import type { SQL } from 'drizzle-orm';
import { and, eq, gt, isNull, lte, or, sql } from 'drizzle-orm';

import type { Db } from '../db/database';
import { isAnyOf } from '../db/queries';
import { members } from '../db/schema/members';
import type { SessionRow } from '../db/schema/sessions';
import { sessions } from '../db/schema/sessions';
import { oncePer } from '../model/collections';

export async function insertSession(db: Db, session: typeof sessions.$inferInsert): Promise<void> {
  await db.insert(sessions).values(session);
}

const signInQuery = oncePer((db: Db) => {
  const admitted = db.$with('admitted').as(
    db
      .update(members)
      .set({ ageConfirmed: true })
      .where(
        and(
          eq(members.id, sql.placeholder('memberId')),
          eq(members.codeEpoch, sql`coalesce(${sql.placeholder('codeEpoch')}, code_epoch)`),
          isNull(members.deletedAt),
        ),
      )
      .returning({ id: members.id }),
  );
  const value = (name: string): SQL => sql`${sql.placeholder(name)}`;
  return db
    .with(admitted)
    .insert(sessions)
    .select(
      sql`select ${value('id')}::uuid, id, 'phone', ${value('tokenHash')}::text, null,
        ${value('createdAt')}::timestamptz, ${value('expiresAt')}::timestamptz from admitted`,
    )
    .returning({ id: sessions.id })
    .prepare('sign_in');
});

export type NewSession = Omit<SessionRow, 'kind' | 'previousHash'>;

/**
 * Adds the session and notes the confirmed age, unless the member's codes were voided since
 * `codeEpoch` was read. It takes the member's row, so it cannot slip past `voidCodesOf`.
 */
export async function insertSignIn(
  db: Db,
  session: NewSession,
  codeEpoch: number | null,
): Promise<boolean> {
  const times = { createdAt: toIso(session.createdAt), expiresAt: toIso(session.expiresAt) };
  return (await signInQuery(db).execute({ ...session, ...times, codeEpoch })).length > 0;
}

function hasRefreshToken(hash: string): SQL | undefined {
  return and(
    eq(sessions.kind, 'phone'),
    or(eq(sessions.tokenHash, hash), eq(sessions.previousHash, hash)),
  );
}

type Rotation = { usedHash: string; nextHash: string; now: number; expiresAt: number };

/** Gives the session's id. A repeat of the same rotation does not lengthen the session. */
export async function rotateRefreshToken(db: Db, rotation: Rotation): Promise<string | undefined> {
  const { usedHash, nextHash, now, expiresAt } = rotation;
  const [session] = await db
    .update(sessions)
    .set({
      previousHash: usedHash,
      tokenHash: nextHash,
      expiresAt: sql`case when ${sessions.tokenHash} = ${usedHash} then ${toIso(expiresAt)}::timestamptz else ${sessions.expiresAt} end`,
    })
    .where(and(hasRefreshToken(usedHash), gt(sessions.expiresAt, now)))
    .returning({ id: sessions.id });
  return session?.id;
}

/** Gives the ids of the members whose session ended: one or none. */
export async function deleteSessionByRefreshToken(db: Db, hash: string): Promise<string[]> {
  const rows = await db
    .delete(sessions)
    .where(hasRefreshToken(hash))
    .returning({ memberId: sessions.memberId });
  return rows.map((row) => row.memberId);
}

export async function voidCodesOf(db: Db, memberIds: string[]): Promise<void> {
  await db
    .update(members)
    .set({ codeEpoch: sql`${members.codeEpoch} + 1` })
    .where(isAnyOf(members.id, memberIds));
}

export async function deleteSessionsOf(db: Db, memberIds: string[]): Promise<void> {
  await db.delete(sessions).where(isAnyOf(sessions.memberId, memberIds));
}

export async function deleteExpiredSessions(db: Db, now: number): Promise<void> {
  await db.delete(sessions).where(lte(sessions.expiresAt, now));
}

/** Those of the members who are signed in somewhere. */
export async function keepSignedIn(db: Db, memberIds: string[]): Promise<Set<string>> {
  const rows = await db
    .selectDistinct({ id: sessions.memberId })
    .from(sessions)
    .where(isAnyOf(sessions.memberId, memberIds));
  return new Set(rows.map((row) => row.id));
}
