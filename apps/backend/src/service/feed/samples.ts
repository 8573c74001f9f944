import type { FeedHeartRate, FeedStrikes } from '@gym/core/contracts/feed';
import { feedHeartRate, feedStrikes } from '@gym/core/contracts/feed';
import { DAY_MS } from '@gym/core/rules/time';

import type { ClassRow } from '../../db/schema/classes';
import type { Tx } from '../../db/transaction';
import { inSlices } from '../../model/collections';
import { markForScoring } from '../classChanges';
import type { Readings, Strikes } from '../recording/recordings';
import { storeReadings, storeStrikes } from '../recording/recordings';
import { byClass, loadRoster, lockNamedClasses, namedClass, namedMemberId } from './references';
import type { Numbered, SectionRun } from './section';
import { listSection } from './section';

const RECORDS_PER_TRANSACTION = 100;
/** Wide enough that samples survive a correction of the class's times, and a bound on what is stored. */
const FURTHEST_FROM_CLASS_MS = 2 * DAY_MS;

function startNear(
  run: SectionRun,
  row: ClassRow,
  { index, record }: Numbered<{ from: string }>,
): number | undefined {
  const from = Date.parse(record.from);
  if (Math.abs(from - row.startsAt) <= FURTHEST_FROM_CLASS_MS) return from;
  run.reject(index, 'outside_class', 'from is more than two days from the start of this class.');
  return undefined;
}

async function applyHeartRate(
  run: SectionRun,
  tx: Tx,
  records: Numbered<FeedHeartRate>[],
): Promise<void> {
  const classes = await lockNamedClasses(
    tx,
    run.gym.id,
    records.map(({ record }) => record.classId),
  );
  const roster = await loadRoster(
    tx,
    run.gym.id,
    records.map(({ record }) => record.memberId),
  );
  const batches = records.flatMap((numbered): Readings[] => {
    const row = namedClass(run, classes, numbered);
    const memberId = row && namedMemberId(run, roster, numbered, row);
    const from = row && memberId ? startNear(run, row, numbered) : undefined;
    if (!row || !memberId || from === undefined) return [];
    return [{ classId: row.id, memberId, source: 'gym', from, samples: numbered.record.samples }];
  });
  await markForScoring(run.ctx, tx, await storeReadings(tx, batches));
}

async function applyStrikes(
  run: SectionRun,
  tx: Tx,
  records: Numbered<FeedStrikes>[],
): Promise<void> {
  const classes = await lockNamedClasses(
    tx,
    run.gym.id,
    records.map(({ record }) => record.classId),
  );
  const batches = records.flatMap((numbered): Strikes[] => {
    const row = namedClass(run, classes, numbered);
    const from = row && startNear(run, row, numbered);
    if (!row || from === undefined) return [];
    return [{ classId: row.id, bag: numbered.record.bag, from, hits: numbered.record.hits }];
  });
  await markForScoring(run.ctx, tx, await storeStrikes(tx, batches));
}

export const heartRateSection = listSection('heartRate', feedHeartRate, (run, records) =>
  inSlices(byClass(records), RECORDS_PER_TRANSACTION, (slice) =>
    run.transact((tx) => applyHeartRate(run, tx, slice)),
  ),
);

export const strikesSection = listSection('strikes', feedStrikes, (run, records) =>
  inSlices(byClass(records), RECORDS_PER_TRANSACTION, (slice) =>
    run.transact((tx) => applyStrikes(run, tx, slice)),
  ),
);
