import { signInState, type SignInState } from '../auth/signIn';

/** One instance for each sign-in, so that nothing held in memory reaches the next member. */
export function perSignIn<T>(create: (isCurrent: () => boolean) => T): () => T {
  const instances = new WeakMap<SignInState, T>();
  return () => {
    const owner = signInState.get();
    const isCurrent = (): boolean => owner.status === 'signedIn' && signInState.get() === owner;
    const instance = instances.get(owner) ?? create(isCurrent);
    instances.set(owner, instance);
    return instance;
  };
}
