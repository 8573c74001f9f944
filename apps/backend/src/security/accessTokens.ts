import { webcrypto } from 'node:crypto';

import { MINUTE_MS, wholeSecond } from '@gym/core/rules/time';
import { errors, jwtVerify, SignJWT } from 'jose';

import type { Clock } from '../model/clock';

const LIFETIME_MS = 15 * MINUTE_MS;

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
  return {
    issue: (sessionId) =>
      new SignJWT({ sub: sessionId })
        .setProtectedHeader({ alg: 'HS256' })
        .setExpirationTime(wholeSecond(clock.now() + LIFETIME_MS))
        .sign(key),
    sessionIdOf: async (token) => {
      try {
        const { payload } = await jwtVerify(token, key, {
          algorithms: ['HS256'],
          currentDate: new Date(clock.now()),
        });
        return payload.sub ?? null;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}
