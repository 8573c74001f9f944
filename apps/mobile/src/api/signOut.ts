import { signOut } from '@gym/core/contracts/auth';

import { currentTokens, endSignIn } from '../auth/signIn';
import { call } from './call';

/** Signs out here at once, and on the server if it can be reached. */
export function signOutNow(): void {
  const tokens = currentTokens();
  if (!tokens) return;
  endSignIn('signedOut');
  call(signOut, { body: { refreshToken: tokens.refreshToken } }).catch(() => undefined);
}
