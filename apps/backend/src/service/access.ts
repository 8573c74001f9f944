import type { Endpoint } from '@gym/core/contracts/endpoint';
import type { Feature } from '@gym/core/contracts/gym';

import type { GymRow } from '../db/schema/gyms';
import type { Tx } from '../db/transaction';
import { afterCommit } from '../db/transaction';
import { Refusal, unauthorized } from '../model/refusal';
import { findGymByFeedKey } from '../repository/gyms';
import type { Viewer } from '../repository/viewers';
import { findViewerBySession, findViewerByTokenHash } from '../repository/viewers';
import { hashSecret, sameSecret } from '../security/secrets';
import type { Context } from './context';

export type { GymRow, Viewer };

export const WATCH_TOKEN_PREFIX = 'watch';
/** Its signal is the id of a member whose open sockets must be checked again. */
export const ACCESS_TOPIC = 'access';

const FEATURE_NAMES: Record<Feature, string> = {
  reservations: 'reservations',
  rewards: 'rewards',
  compete: 'competition',
};

function wrongKey(): Refusal {
  return new Refusal(401, 'unauthorized', 'That key is missing or wrong.');
}

/** The session's member as they are now; undefined once it has ended. */
export function viewerOfSession(ctx: Context, sessionId: string): Promise<Viewer | undefined> {
  return findViewerBySession(ctx.db, sessionId, ctx.clock.now());
}

async function viewerOfToken(ctx: Context, token: string): Promise<Viewer | undefined> {
  if (token.startsWith(`${WATCH_TOKEN_PREFIX}_`)) {
    return findViewerByTokenHash(ctx.db, hashSecret(token), ctx.clock.now());
  }
  const sessionId = await ctx.accessTokens.sessionIdOf(token);
  return sessionId === null ? undefined : viewerOfSession(ctx, sessionId);
}

export type Requirement = Pick<Endpoint, 'access' | 'allowsWatch' | 'feature'>;

export function requireAccess({ member, gym, session }: Viewer, needs: Requirement): void {
  if (session.kind === 'watch' && !needs.allowsWatch) {
    throw new Refusal(403, 'watch_not_allowed', 'A watch cannot do this. Use the phone app.');
  }
  if (needs.feature && !gym.features[needs.feature]) {
    throw new Refusal(
      403,
      'feature_disabled',
      `Your gym has ${FEATURE_NAMES[needs.feature]} turned off.`,
    );
  }
  if (needs.access === 'staff' && member.role !== 'staff') {
    throw new Refusal(403, 'staff_only', 'This is for staff.');
  }
  if (needs.access !== 'member' && !member.active) {
    throw new Refusal(
      403,
      'membership_lapsed',
      'Your membership has lapsed. Ask your front desk to renew it.',
    );
  }
}

export async function admitMember(
  ctx: Context,
  token: string,
  needs: Requirement,
): Promise<Viewer> {
  const viewer = await viewerOfToken(ctx, token);
  if (!viewer) throw unauthorized();
  requireAccess(viewer, needs);
  return viewer;
}

export async function admitGym(ctx: Context, feedKey: string): Promise<GymRow> {
  const gym = await findGymByFeedKey(ctx.db, hashSecret(feedKey));
  if (!gym) throw wrongKey();
  return gym;
}

export function admitAdmin(ctx: Context, key: string): void {
  if (!sameSecret(key, ctx.settings.ADMIN_KEY)) throw wrongKey();
}

/** Call when a member's role, membership, sessions or account changed. */
export function accessChanged(ctx: Context, tx: Tx, memberIds: string[]): void {
  afterCommit(tx, () => memberIds.forEach((memberId) => ctx.bus.publish(ACCESS_TOPIC, memberId)));
}
