import { comparableName } from '@gym/core/rules/comparableName';

import { keyedHash } from './secrets';

type Person = { name: string; email?: string | null; birthDate?: string | null };

/** Recognises a deleted member in a later import without keeping who they were. */
export function memberFingerprints(
  secret: string,
  gymId: string,
  { name, email, birthDate }: Person,
): { byEmail: string | null; byBirthDate: string | null } {
  const withName = (detail?: string | null): string | null =>
    detail ? keyedHash(secret, 'fingerprint', gymId, comparableName(name), detail) : null;
  return { byEmail: withName(email), byBirthDate: withName(birthDate) };
}
