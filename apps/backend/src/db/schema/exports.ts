import type { ExportJob } from '@gym/core/contracts/exports';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { bytes, instant, primaryId } from '../columns';
import { members } from './members';

export const exportJobs = pgTable(
  'export_jobs',
  {
    id: primaryId(),
    /** Orders requests made in the same instant. */
    position: integer('position').generatedAlwaysAsIdentity(),
    memberId: uuid('member_id')
      .notNull()
      .references(() => members.id),
    status: text('status').$type<ExportJob['status']>().notNull(),
    /** Counts the claims. Only the latest may finish the job. */
    attempt: integer('attempt').notNull(),
    /** When a queued job may next be claimed. Its worker keeps pushing this on. */
    claimableAt: instant('claimable_at').notNull(),
    requestedAt: instant('requested_at').notNull(),
    expiresAt: instant('expires_at').notNull(),
  },
  (table) => [
    index('export_jobs_by_member').on(table.memberId),
    uniqueIndex('export_jobs_one_queued')
      .on(table.memberId)
      .where(sql`status = 'queued'`),
  ],
);
export type ExportJobRow = typeof exportJobs.$inferSelect;

/** One attempt's parts, joined in order, are a gzip file. Here, any instance can serve it. */
export const exportParts = pgTable(
  'export_parts',
  {
    jobId: uuid('job_id')
      .notNull()
      .references(() => exportJobs.id, { onDelete: 'cascade' }),
    attempt: integer('attempt').notNull(),
    part: integer('part').notNull(),
    content: bytes('content').notNull(),
  },
  (table) => [primaryKey({ columns: [table.jobId, table.attempt, table.part] })],
);
