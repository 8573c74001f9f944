import { randomUUID } from 'node:crypto';

import type { TokenPair } from '@gym/core/contracts/auth';
import { DAY_MS } from '@gym/core/rules/time';

import type { Db } from '../db/database';
import type { Tx } from '../db/transaction';
import { deleteSessionsOf, insertSession } from '../repository/sessions';
import { drawSecret, hashSecret } from '../security/secrets';
import { accessChanged } from './access';
import type { Context } from './context';

const REFRESH_LIFETIME_MS = 90 * DAY_MS;

export async function openSession(ctx: Context, db: Db, memberId: string): Promise<TokenPair> {
  const id = randomUUID();
  const refreshToken = drawSecret('refresh');
  const now = ctx.clock.now();
  await insertSession(db, {
    id,
    memberId,
    kind: 'phone',
    tokenHash: hashSecret(refreshToken),
    createdAt: now,
    expiresAt: now + REFRESH_LIFETIME_MS,
  });
  return { accessToken: await ctx.accessTokens.issue(id), refreshToken };
}

/** Ends every code and token of these members, as after a changed email or a deletion. */
export async function signOutEverywhere(ctx: Context, tx: Tx, memberIds: string[]): Promise<void> {
  if (memberIds.length === 0) return;
  await deleteSessionsOf(tx, memberIds);
  accessChanged(ctx, tx, memberIds);
}
