import type { Attendance } from '@gym/core/rules/credit';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant, primaryId } from '../columns';
import { classes } from './classes';
import { members } from './members';

/**
 * What the member, the gym and staff each say about one member in one class. Each source writes only
 * its own columns, so their order of arrival cannot matter. Rows are never deleted: the id is also
 * the workout's.
 */
export const attendances = pgTable(
  'attendances',
  {
    id: primaryId(),
    classId: uuid('class_id')
      .notNull()
      .references(() => classes.id),
    memberId: uuid('member_id')
      .notNull()
      .references(() => members.id),

    checkedInAt: instant('checked_in_at'),
    checkInMethod: text('check_in_method').$type<'manual' | 'tag'>(),
    leftAt: instant('left_at'),
    /** The bags that the member took in the app, in order. */
    bagMoves: jsonb('bag_moves').$type<Attendance['bagMoves']>().notNull().default([]),

    gymListed: boolean('gym_listed').notNull().default(false),
    gymBag: integer('gym_bag'),
    gymArrivedAt: instant('gym_arrived_at'),
    gymLeftAt: instant('gym_left_at'),
    gymRemovedAt: instant('gym_removed_at'),

    staffRuling: text('staff_ruling').$type<'added' | 'removed'>(),
    staffRuledAt: instant('staff_ruled_at'),
    staffRuledBy: uuid('staff_ruled_by').references(() => members.id),

    /** Staff outrank the gym, whose removal outranks any check-in made before it. */
    attended: boolean('attended')
      .notNull()
      .generatedAlwaysAs(
        sql`case when staff_ruling is not null then staff_ruling = 'added' when gym_removed_at is not null then coalesce(checked_in_at > gym_removed_at, false) else gym_listed or checked_in_at is not null end`,
      ),
  },
  (table) => [
    uniqueIndex('attendances_one_each').on(table.classId, table.memberId),
    index('attendances_by_member').on(table.memberId),
  ],
);
export type AttendanceRow = typeof attendances.$inferSelect;
