import { and, eq, isNotNull, lte, or, sql } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { isAnyOf } from '../../db/queries';
import { attendances } from '../../db/schema/attendances';
import type { MemberRow } from '../../db/schema/members';
import { members } from '../../db/schema/members';
import { heartTraces, strikeLogs } from '../../db/schema/recordings';
import { workouts } from '../../db/schema/workouts';
import type { Tx } from '../../db/transaction';

export function findMembersToErase(db: Db, now: number): Promise<MemberRow[]> {
  return db.select().from(members).where(lte(members.eraseAt, now)).orderBy(members.eraseAt);
}

/** Leaves each workout its date, type, length, points and place. The caller holds the classes. */
export async function eraseFigures(tx: Tx, memberId: string, classIds: string[]): Promise<void> {
  await tx
    .delete(heartTraces)
    .where(and(eq(heartTraces.memberId, memberId), isAnyOf(heartTraces.classId, classIds)));
  await tx
    .update(workouts)
    .set({
      activeMin: 0,
      estimatedMin: 0,
      calories: null,
      avgHr: null,
      maxHr: null,
      impacts: null,
      avgForce: null,
      age: null,
      restingHr: null,
      weightKg: null,
      sex: null,
      breakdown: null,
      healthRevision: null,
    })
    .where(and(eq(workouts.memberId, memberId), isAnyOf(workouts.classId, classIds)));
}

/** Those of the classes in which a member who is now deleted took a bag. */
export async function findClassesWithDeletedHolders(db: Db, classIds: string[]): Promise<string[]> {
  const rows = await db
    .selectDistinct({ id: attendances.classId })
    .from(attendances)
    .innerJoin(members, and(eq(members.id, attendances.memberId), isNotNull(members.deletedAt)))
    .where(
      and(
        isAnyOf(attendances.classId, classIds),
        or(isNotNull(attendances.gymBag), sql`${attendances.bagMoves} <> '[]'`),
      ),
    );
  return rows.map((row) => row.id);
}

export async function deleteEmptyStrikeLogs(tx: Tx, classIds: string[]): Promise<void> {
  await tx
    .delete(strikeLogs)
    .where(and(isAnyOf(strikeLogs.classId, classIds), sql`length(${strikeLogs.packed}) = 0`));
}
