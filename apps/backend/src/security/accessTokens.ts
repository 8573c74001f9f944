import { webcrypto } from 'node:crypto';

import { MINUTE_MS, SECOND_MS, wholeSecond } from '@gym/core/rules/time';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';

import type { Clock } from '../model/clock';

const LIFETIME_MS = 15 * MINUTE_MS;
const REMEMBERED_TOKENS = 4000;

/** A token names only its session. The member's role and state are read afresh on each request. */
export type AccessTokens = {
  issue: (sessionId: string) => Promise<string>;
  /** Null for a forged or expired token. */
  sessionIdOf: (token: string) => Promise<string | null>;
};

export async function createAccessTokens(secret: string, clock: Clock): Promise<AccessTokens> {
  const key = await webcrypto.subtle.importKey(
    'raw',
    Buffer.from(secret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  // A phone in class sends the same token every few seconds, and checking it takes a thread's turn.
  const verified = new LRUCache<string, { sessionId: string; expiresAt: number }>({
    max: REMEMBERED_TOKENS,
  });
  return {
    issue: (sessionId) =>
      new SignJWT({ sub: sessionId })
        .setProtectedHeader({ alg: 'HS256' })
        .setExpirationTime(wholeSecond(clock.now() + LIFETIME_MS))
        .sign(key),
    sessionIdOf: async (token) => {
      const known = verified.get(token);
      if (known) return clock.now() < known.expiresAt ? known.sessionId : null;
      try {
        const { payload } = await jwtVerify(token, key, {
          algorithms: ['HS256'],
          currentDate: new Date(clock.now()),
        });
        if (!payload.sub || !payload.exp) return null;
        verified.set(token, { sessionId: payload.sub, expiresAt: payload.exp * SECOND_MS });
        return payload.sub;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}
