import { SECOND_MS } from '@gym/core/rules/time';

import { Refusal } from '../model/refusal';
import type { RateCount } from '../repository/rateCounters';
import { countUse, findUses } from '../repository/rateCounters';
import { keyedHash } from '../security/secrets';
import type { Context } from './context';

export type RateLimit = {
  name: string;
  uses: number;
  windowMs: number;
  message: string;
  code?: string;
};

function keyOf(ctx: Context, limit: RateLimit, subject: string): string {
  return keyedHash(ctx.settings.TOKEN_SECRET, 'rate', limit.name, subject);
}

export function mustWait(waitMs: number, message: string, code = 'rate_limited'): Refusal {
  const retryAfterSec = Math.max(1, Math.ceil(waitMs / SECOND_MS));
  return new Refusal(429, code, message, { retryAfterSec });
}

function tooMany(ctx: Context, limit: RateLimit, { resetsAt }: RateCount): Refusal {
  return mustWait(resetsAt - ctx.clock.now(), limit.message, limit.code);
}

/** Counts one use and refuses it if it is over the limit. Call outside any transaction. */
export async function spendAllowance(
  ctx: Context,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const count = await countUse(ctx.db, keyOf(ctx, limit, subject), ctx.clock.now(), limit.windowMs);
  if (count && count.used > limit.uses) throw tooMany(ctx, limit, count);
}

/** Refuses if the limit is used up, without counting a use. */
export async function requireAllowance(
  ctx: Context,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const count = await findUses(ctx.db, keyOf(ctx, limit, subject), ctx.clock.now());
  if (count && count.used >= limit.uses) throw tooMany(ctx, limit, count);
}
