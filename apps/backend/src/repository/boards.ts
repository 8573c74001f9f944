import type { BoardMetric } from '@gym/core/contracts/compete';
import type { Period } from '@gym/core/rules/calendar';
import type { SQL } from 'drizzle-orm';
import { and, between, eq, lte, or, sql } from 'drizzle-orm';

import type { Db } from '../db/database';
import { members } from '../db/schema/members';
import { workouts } from '../db/schema/workouts';
import type { NamedMember } from './namedMembers';
import { NAME_COLUMNS, oldEnough } from './namedMembers';

export const POINTS: Record<BoardMetric, SQL<number>> = {
  total: sql`sum(${workouts.powerPts} + ${workouts.cardioPts})::int`,
  power: sql`sum(${workouts.powerPts})::int`,
  cardio: sql`sum(${workouts.cardioPts})::int`,
};

type Board = { gymId: string; period: Period; metric: BoardMetric; today: string };
export type Standing = NamedMember & { points: number; rank: number; line: number; size: number };

/** The first `limit` lines of the board, and this member's own wherever it is. */
export function findStandings(
  db: Db,
  { gymId, period, metric, today }: Board,
  memberId: string,
  limit: number,
): Promise<Standing[]> {
  const totals = db
    .select({ memberId: workouts.memberId, points: POINTS[metric].as('points') })
    .from(workouts)
    .where(and(eq(workouts.gymId, gymId), between(workouts.localDate, period.first, period.last)))
    .groupBy(workouts.memberId)
    .as('totals');
  const ranked = db
    .select({
      memberId: totals.memberId,
      points: totals.points,
      rank: sql<number>`(rank() over (order by points desc))::int`.as('rank'),
      line: sql<number>`(row_number() over (order by points desc, member_id))::int`.as('line'),
      size: sql<number>`(count(*) over ())::int`.as('size'),
    })
    .from(totals)
    .innerJoin(
      members,
      and(eq(members.id, totals.memberId), eq(members.gymId, gymId), oldEnough(today)),
    )
    .as('ranked');
  return db
    .select({
      ...NAME_COLUMNS,
      points: ranked.points,
      rank: ranked.rank,
      line: ranked.line,
      size: ranked.size,
    })
    .from(ranked)
    .innerJoin(members, eq(members.id, ranked.memberId))
    .where(or(lte(ranked.line, limit), eq(ranked.memberId, memberId)))
    .orderBy(ranked.line);
}
