import type { TokenPair } from '@gym/core/contracts/auth';

import { createStore, useStore } from '../utils/store';
import { readCredentials, writeCredentials, type Credentials } from './credentials';

/** `refused` is the server ending the sign-in; the others are the member's own doing. */
export type EndReason = 'signedOut' | 'deleted' | 'refused';

/** A new object for each sign-in, so work started under one can tell that it is over. */
export type SignInState =
  { status: 'signedIn'; userId: string } | { status: 'signedOut'; reason: EndReason | null };

export const signInState = createStore<SignInState>({ status: 'signedOut', reason: null });

let tokens: TokenPair | null = null;
let deleting: SignInState | null = null;

export function currentTokens(): TokenPair | null {
  return tokens;
}

export function currentUserId(): string | null {
  const state = signInState.get();
  return state.status === 'signedIn' ? state.userId : null;
}

export function useSignInState(): SignInState {
  return useStore(signInState);
}

export function resumeSignIn(stored: Credentials | null): void {
  tokens = stored;
  signInState.set(
    stored ? { status: 'signedIn', userId: stored.userId } : { status: 'signedOut', reason: null },
  );
}

export async function beginSignIn(issued: Credentials): Promise<void> {
  await writeCredentials(issued);
  resumeSignIn(issued);
}

/** While a deletion may have gone through, the server ending the sign-in is that deletion. */
export function expectDeletion(expected: boolean): void {
  deleting = expected ? signInState.get() : null;
}

/** Start-up follows this state and runs the wipe. */
export function endSignIn(reason: EndReason): void {
  if (!tokens) return;
  tokens = null;
  const deleted = reason === 'refused' && deleting === signInState.get();
  signInState.set({ status: 'signedOut', reason: deleted ? 'deleted' : reason });
}

/** The stored one comes first: another browser tab may have rotated it. */
export async function newestRefreshToken(): Promise<string | null> {
  const stored = await readCredentials().catch(() => null);
  if (stored && stored.userId === currentUserId()) return stored.refreshToken;
  return tokens?.refreshToken ?? null;
}

export async function replaceTokens(rotated: TokenPair): Promise<void> {
  const owner = signInState.get();
  if (owner.status !== 'signedIn') return;
  const saved = await writeCredentials({ ...rotated, userId: owner.userId }).then(
    () => true,
    () => false,
  );
  if (!tokens || signInState.get() !== owner) return;
  // Using a refresh token ends the one before it, so one that could not be saved is never used.
  tokens = saved ? rotated : { ...tokens, accessToken: rotated.accessToken };
}
