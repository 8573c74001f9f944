import { toIso } from '@gym/core/rules/time';
import type { SQL } from 'drizzle-orm';
import { and, asc, eq, isNull, sql } from 'drizzle-orm';

import type { Db } from '../../db/database';
import type { AttendanceRow } from '../../db/schema/attendances';
import { attendances } from '../../db/schema/attendances';
import type { ClassRow } from '../../db/schema/classes';
import { classes } from '../../db/schema/classes';
import { bags } from '../../db/schema/gyms';
import { members } from '../../db/schema/members';
import type { ReservationRow } from '../../db/schema/reservations';
import { reservations } from '../../db/schema/reservations';
import { workouts } from '../../db/schema/workouts';
import { oncePer } from '../../model/collections';

export const MOST_CLASSES_LISTED = 10_000;

/** A class as one member sees it. */
export type SessionRow = {
  row: ClassRow;
  instructorNickname: string | null;
  reservation: ReservationRow | null;
  bagId: string | null;
  attendance: AttendanceRow | null;
  workoutId: string | null;
  counts: [held: number, waiting: number, position: number];
};

type Asker = { gymId: string; memberId: string };
type SessionQuery = (db: Db, values: Asker & Record<string, string>) => Promise<SessionRow[]>;

const memberId = sql.placeholder('memberId');
const gymId = sql.placeholder('gymId');
const startsInRange = sql`${classes.startsAt} between ${sql.placeholder('from')} and ${sql.placeholder('to')}`;

const COUNTS = sql<SessionRow['counts']>`(
  select json_build_array(
    count(*) filter (where status in ('reserved', 'checkedIn')),
    count(*) filter (where status = 'waitlisted'),
    count(*) filter (where status = 'waitlisted' and ticket <= ${reservations.ticket})
  ) from reservations everyone where everyone.class_id = ${classes.id}
)`;

function sessionsWhere(name: string, condition: SQL): SessionQuery {
  const query = oncePer((db: Db) =>
    db
      .select({
        row: classes,
        instructorNickname: members.nickname,
        reservation: reservations,
        bagId: bags.id,
        attendance: attendances,
        workoutId: workouts.id,
        counts: COUNTS,
      })
      .from(classes)
      .leftJoin(members, and(eq(members.id, classes.instructorId), isNull(members.deletedAt)))
      .leftJoin(
        reservations,
        and(eq(reservations.classId, classes.id), eq(reservations.memberId, memberId)),
      )
      .leftJoin(bags, and(eq(bags.gymId, gymId), eq(bags.number, reservations.bag)))
      .leftJoin(
        attendances,
        and(eq(attendances.classId, classes.id), eq(attendances.memberId, memberId)),
      )
      .leftJoin(workouts, eq(workouts.id, attendances.id))
      .where(and(eq(classes.gymId, gymId), condition))
      .orderBy(asc(classes.startsAt), asc(classes.externalId))
      .limit(MOST_CLASSES_LISTED + 1)
      .prepare(name),
  );
  return (db, values) => query(db).execute(values);
}

const byId = sessionsWhere('session_by_id', eq(classes.id, sql.placeholder('id')));
const byStart = sessionsWhere('sessions_by_start', startsInRange);
const byStartOrClaim = sessionsWhere(
  'sessions_by_start_or_claim',
  sql`${classes.id} = any(array(
    select id from ${classes} where gym_id = ${gymId} and ${startsInRange}
    union all
    select class_id from ${reservations} where member_id = ${memberId} and due_at is not null
  ))`,
);

export async function findSession(
  db: Db,
  asker: Asker,
  id: string,
): Promise<SessionRow | undefined> {
  return (await byId(db, { ...asker, id }))[0];
}

export function findSessions(
  db: Db,
  asker: Asker,
  from: number,
  to: number,
): Promise<SessionRow[]> {
  return byStart(db, { ...asker, from: toIso(from), to: toIso(to) });
}

/** Adds the classes outside the range in which the member holds or waits for a place. */
export function findSessionsAndOwn(
  db: Db,
  asker: Asker,
  from: number,
  to: number,
): Promise<SessionRow[]> {
  return byStartOrClaim(db, { ...asker, from: toIso(from), to: toIso(to) });
}

export function findBagsInClass(
  db: Db,
  { id, gymId }: ClassRow,
): Promise<{ id: string; number: number; taken: boolean }[]> {
  const isHeld = sql`${reservations.status} in ('reserved', 'checkedIn')`;
  return db
    .select({
      id: bags.id,
      number: bags.number,
      taken: sql<boolean>`${reservations.id} is not null`,
    })
    .from(bags)
    .leftJoin(
      reservations,
      and(eq(reservations.classId, id), eq(reservations.bag, bags.number), isHeld),
    )
    .where(eq(bags.gymId, gymId))
    .orderBy(asc(bags.number));
}
