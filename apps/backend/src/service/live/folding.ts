import { DAY_MS } from '@gym/core/rules/time';

import type { ClassRow } from '../../db/schema/classes';
import type { Tx } from '../../db/transaction';
import { transact } from '../../db/transaction';
import { lockClasses, updateClasses } from '../../repository/classes';
import {
  deleteLiveEvents,
  findClassIdsToFold,
  findIntakesAfter,
  findLoggedClassIds,
} from '../../repository/liveEvents';
import { findDeletedMemberIds } from '../../repository/liveMembers';
import type { Context } from '../context';
import { storeIntakes } from '../recording/recordings';

/** Keeps the fold at a class's end short. */
export const FOLD_EVERY_EVENTS = 256;
const FOLDS_PER_RUN = 3;
const LOG_KEPT_MS = DAY_MS;

/** Moves the log's readings and strikes into the stored recordings. The caller holds the class's lock. */
export async function foldLog(tx: Tx, row: ClassRow): Promise<void> {
  if (row.foldedSeq >= row.liveSeq) return;
  const intakes = await findIntakesAfter(tx, row.id, row.foldedSeq);
  const memberIds = new Set<string>();
  for (const { readings } of intakes) for (const [memberId] of readings) memberIds.add(memberId);
  const deleted = memberIds.size > 0 ? await findDeletedMemberIds(tx, [...memberIds]) : memberIds;
  for (const intake of deleted.size > 0 ? intakes : []) {
    intake.readings = intake.readings.filter(([memberId]) => !deleted.has(memberId));
  }
  await storeIntakes(tx, new Map([[row.id, intakes]]));
  await updateClasses(tx, [row.id], { foldedSeq: row.liveSeq });
}

export async function foldLongLogs(ctx: Context): Promise<void> {
  for (const classId of await findClassIdsToFold(ctx.db, FOLD_EVERY_EVENTS, FOLDS_PER_RUN)) {
    await transact(ctx.db, async (tx) => {
      for (const row of await lockClasses(tx, [classId])) await foldLog(tx, row);
    });
  }
}

export async function dropOldLogs(ctx: Context): Promise<void> {
  for (const classId of await findLoggedClassIds(ctx.db, ctx.clock.now() - LOG_KEPT_MS)) {
    await transact(ctx.db, async (tx) => {
      for (const row of await lockClasses(tx, [classId])) await foldLog(tx, row);
      await deleteLiveEvents(tx, classId);
    });
  }
}
