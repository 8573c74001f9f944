import type { ClassType } from '@gym/core/contracts/common';
import type { Sex } from '@gym/core/contracts/me';
import type { Breakdown } from '@gym/core/rules/breakdown';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '../columns';
import { classes } from './classes';
import { members } from './members';

/** Written by the scoring service alone. Bests, achievements, totals and boards are read from it. */
export const workouts = pgTable(
  'workouts',
  {
    /** The attendance's id. */
    id: uuid('id').primaryKey(),
    gymId: uuid('gym_id').notNull(),
    classId: uuid('class_id')
      .notNull()
      .references(() => classes.id),
    memberId: uuid('member_id')
      .notNull()
      .references(() => members.id),
    type: text('type').$type<ClassType>().notNull(),
    startsAt: instant('starts_at').notNull(),
    localDate: date('local_date').notNull(),
    localTime: text('local_time').notNull(),

    durationSec: integer('duration_sec').notNull(),
    powerPts: integer('power_pts').notNull(),
    cardioPts: integer('cardio_pts').notNull(),
    activeMin: integer('active_min').notNull(),
    estimatedMin: integer('estimated_min').notNull(),
    calories: integer('calories'),
    avgHr: integer('avg_hr'),
    maxHr: integer('max_hr'),
    impacts: integer('impacts'),
    avgForce: doublePrecision('avg_force'),
    placement: integer('placement'),
    roomSize: integer('room_size').notNull(),
    /** Nothing but a manual tap says that the member was there. */
    tapOnly: boolean('tap_only').notNull(),

    /** Null where the age was assumed. */
    age: integer('age'),
    // These three stay as they were when the workout was first scored.
    restingHr: integer('resting_hr'),
    weightKg: doublePrecision('weight_kg'),
    sex: text('sex').$type<Sex>(),
    /** Null once the member's data is erased. */
    breakdown: json('breakdown').$type<Breakdown>(),

    revision: integer('revision').notNull(),
    healthRevision: integer('health_revision'),
  },
  (table) => [
    index('workouts_by_class').on(table.classId),
    index('workouts_by_member').on(table.memberId, table.startsAt, table.id),
    // The trailing columns let totals and boards read the index alone.
    index('workouts_by_member_day').on(
      table.memberId,
      table.localDate,
      table.type,
      table.durationSec,
      table.powerPts,
      table.cardioPts,
      table.activeMin,
      table.estimatedMin,
      table.calories,
      table.avgHr,
    ),
    index('workouts_by_gym_day').on(
      table.gymId,
      table.localDate,
      table.memberId,
      table.powerPts,
      table.cardioPts,
    ),
  ],
);
export type WorkoutRow = typeof workouts.$inferSelect;
