import { retypesNickname } from '@gym/core/rules/retypedNickname';
import { DAY_MS } from '@gym/core/rules/time';

import type { MemberRow } from '../../db/schema/members';
import { transact } from '../../db/transaction';
import { inSlices } from '../../model/collections';
import { Refusal, unauthorized } from '../../model/refusal';
import { eraseFigures, findMembersToErase } from '../../repository/account/erasure';
import { deleteExportsOf } from '../../repository/account/exports';
import { deleteHoldings, findClassIdsOf } from '../../repository/account/holdings';
import { lockProfile, updateProfile } from '../../repository/account/profiles';
import { lockClasses } from '../../repository/classes';
import { tombstoneId } from '../../repository/roster';
import { memberFingerprints } from '../../security/fingerprints';
import type { Viewer } from '../access';
import { announceChange } from '../announcements';
import { releasePlacesOf } from '../booking/settling';
import { transactAndScore } from '../classChanges';
import type { Context } from '../context';
import { signOutEverywhere } from '../sessions';
import { dropStrikesOfDeleted } from './heldStrikes';

export const ERASE_MEMBERS_DUTY = 'erase-deleted-members';

const CLASSES_PER_TRANSACTION = 10;
/** Erasure runs once more, for what a request or a class under way at the deletion wrote later. */
const SECOND_PASS_AFTER_MS = 2 * DAY_MS;

type Kept = 'id' | 'gymId' | 'createdAt' | 'historyFrom' | 'codeEpoch';

/** Its type names every column, so a new one cannot be forgotten here. */
function tombstoneOf(ctx: Context, member: MemberRow): Omit<MemberRow, Kept> {
  const person = { ...member, name: member.realName };
  const prints = memberFingerprints(ctx.settings.TOKEN_SECRET, member.gymId, person);
  return {
    externalId: tombstoneId(member.gymId, member.externalId),
    email: null,
    realName: '',
    birthDate: null,
    role: 'member',
    active: false,
    nickname: '',
    nicknameKey: '',
    showRealName: false,
    ageConfirmed: false,
    welcomed: false,
    birthYear: null,
    weightKg: null,
    sex: null,
    restingHr: null,
    goalChanges: [],
    healthSave: false,
    healthReadHr: false,
    deletedAt: ctx.clock.now(),
    eraseAt: ctx.clock.now(),
    emailFingerprint: prints.byEmail,
    birthFingerprint: prints.byBirthDate,
  };
}

/** Does at once all that the member or others could notice, and leaves the bulk to erasure. */
export async function deleteAccount(ctx: Context, viewer: Viewer, typed: string): Promise<void> {
  await transactAndScore(ctx, async (tx) => {
    const member = await lockProfile(tx, viewer.member.id);
    if (!member) throw unauthorized();
    if (!retypesNickname(typed, member.nickname)) {
      throw new Refusal(
        400,
        'nickname_mismatch',
        'That is not your nickname. Nothing was deleted.',
      );
    }
    await updateProfile(tx, member.id, tombstoneOf(ctx, member));
    await signOutEverywhere(ctx, tx, [member.id]);
    await releasePlacesOf(ctx, tx, member.gymId, [member.id]);
    await deleteExportsOf(tx, member.id);
    announceChange(ctx, tx, member.gymId, ['classes', 'compete', 'chat']);
  });
  ctx.jobs.wake(ERASE_MEMBERS_DUTY);
}

/** Every step can be repeated, and `eraseAt` moves only after the last. */
async function erase(ctx: Context, member: MemberRow): Promise<void> {
  const startedAt = ctx.clock.now();
  const classIds = await findClassIdsOf(ctx.db, member.id);
  await inSlices(classIds, CLASSES_PER_TRANSACTION, (slice) =>
    transact(ctx.db, async (tx) => {
      await lockClasses(tx, slice);
      await eraseFigures(tx, member.id, slice);
      await dropStrikesOfDeleted(tx, slice);
    }),
  );
  await transactAndScore(ctx, async (tx) => {
    await releasePlacesOf(ctx, tx, member.gymId, [member.id]);
    await deleteHoldings(tx, member.id);
    const secondPassAt = (member.deletedAt ?? 0) + SECOND_PASS_AFTER_MS;
    await updateProfile(tx, member.id, { eraseAt: startedAt < secondPassAt ? secondPassAt : null });
    announceChange(ctx, tx, member.gymId, ['me', 'chat']);
  });
}

export async function eraseDeletedMembers(ctx: Context): Promise<void> {
  for (const member of await findMembersToErase(ctx.db, ctx.clock.now())) {
    // One that fails stays due, and holds up no other.
    await erase(ctx, member).catch((err: unknown) => ctx.log.error({ err }, 'erasure failed'));
  }
}
