import {
  boolean,
  date,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant, primaryId } from '../columns';
import { gyms } from './gyms';
import { members } from './members';

export const teams = pgTable(
  'teams',
  {
    id: primaryId(),
    gymId: uuid('gym_id')
      .notNull()
      .references(() => gyms.id),
    externalId: text('external_id').notNull(),
    name: text('name').notNull(),
    retired: boolean('retired').notNull(),
  },
  (table) => [uniqueIndex('teams_by_external_id').on(table.gymId, table.externalId)],
);
export type TeamRow = typeof teams.$inferSelect;

/** A member's team at any instant is that of their last move before it, so there is never a second. */
export const teamMoves = pgTable(
  'team_moves',
  {
    memberId: uuid('member_id')
      .notNull()
      .references(() => members.id),
    at: instant('at').notNull(),
    /** Null for leaving. */
    teamId: uuid('team_id').references(() => teams.id),
  },
  (table) => [
    primaryKey({ columns: [table.memberId, table.at] }),
    index('team_moves_by_team').on(table.teamId),
  ],
);
export type TeamMoveRow = typeof teamMoves.$inferSelect;

export const fightNights = pgTable(
  'fight_nights',
  {
    id: primaryId(),
    gymId: uuid('gym_id')
      .notNull()
      .references(() => gyms.id),
    externalId: text('external_id').notNull(),
    title: text('title'),
    date: date('date').notNull(),
    teamIds: jsonb('team_ids').$type<string[]>().notNull(),
    cancelled: boolean('cancelled').notNull(),
  },
  (table) => [uniqueIndex('fight_nights_by_external_id').on(table.gymId, table.externalId)],
);
export type FightNightRow = typeof fightNights.$inferSelect;
