import type { LedgerEntry, LedgerPage, Receipt, Rewards } from '@gym/core/contracts/rewards';
import { gymTime } from '@gym/core/rules/gymTime';
import { earningsOf } from '@gym/core/rules/rewardPoints';
import { toIso } from '@gym/core/rules/time';

import type { Db } from '../../db/database';
import type { MemberRow } from '../../db/schema/members';
import type { RedemptionRow } from '../../db/schema/rewards';
import { findCareer } from '../../repository/history';
import { findRedemptionsOf, findRewardItems, findRewardRules } from '../../repository/rewards';
import type { GymRow, Viewer } from '../access';
import type { Context } from '../context';
import { todayAt } from '../gyms';

export function describeReceipt({ id, code, itemName, cost, at }: RedemptionRow): Receipt {
  return { id, code, itemName, cost, at: toIso(at) };
}

/** Every point earned and spent, in no order. */
export async function readLedger(
  db: Db,
  member: Pick<MemberRow, 'id' | 'goalChanges'>,
  gym: Pick<GymRow, 'id' | 'timezone'>,
): Promise<LedgerEntry[]> {
  const userId = member.id;
  const earnings = earningsOf(
    await findRewardRules(db, gym.id),
    await findCareer(db, userId),
    member.goalChanges,
  );
  const earned = earnings.map(({ id, cause, points, workout }): LedgerEntry => ({
    id,
    userId,
    delta: points,
    reason: cause,
    at: toIso(workout.startsAt),
    localDate: workout.localDate,
    classType: workout.type,
    receipt: null,
  }));
  const spent = (await findRedemptionsOf(db, userId)).map((row): LedgerEntry => ({
    id: row.id,
    userId,
    delta: -row.cost,
    reason: 'redemption',
    at: toIso(row.at),
    localDate: gymTime(row.at, gym.timezone).localDate,
    classType: null,
    receipt: describeReceipt(row),
  }));
  return [...earned, ...spent];
}

export function balanceOf(ledger: LedgerEntry[]): number {
  return ledger.reduce((sum, entry) => sum + entry.delta, 0);
}

export async function describeRewards(ctx: Context, { member, gym }: Viewer): Promise<Rewards> {
  const today = todayAt(ctx, gym);
  const rules = (await findRewardRules(ctx.db, gym.id)).flatMap(({ id, versions }) =>
    versions.slice(-1).map((terms) => ({ ...terms, id })),
  );
  return {
    balance: balanceOf(await readLedger(ctx.db, member, gym)),
    rules: rules
      .filter(({ endsOn }) => endsOn === null || endsOn >= today)
      .sort((a, b) => a.points - b.points),
    items: (await findRewardItems(ctx.db, gym.id)).filter((item) => item.available),
  };
}

export async function describeLedger(
  ctx: Context,
  { member, gym }: Viewer,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<LedgerPage> {
  const older = (await readLedger(ctx.db, member, gym))
    .map((entry) => ({ entry, place: `${entry.at}_${entry.id}` }))
    .filter(({ place }) => cursor === undefined || place < cursor)
    .sort((a, b) => (a.place < b.place ? 1 : -1));
  const page = older.slice(0, limit);
  return {
    items: page.map(({ entry }) => entry),
    nextCursor: older.length > limit ? (page.at(-1)?.place ?? null) : null,
  };
}
