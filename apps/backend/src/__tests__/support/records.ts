import type { FeedClass, FeedMember } from '@gym/core/contracts/feed';

/** Aged 30 all through 2027's first months, as in the product rules' examples. */
export function aMember(id: string, extra: Partial<FeedMember> = {}): FeedMember {
  return {
    id,
    email: `${id}@example.com`,
    name: `Person ${id}`,
    birthDate: '1996-05-01',
    ...extra,
  };
}

/** A 45-minute circuit class unless `extra` says otherwise. */
export function aClass(
  id: string,
  startsAt: string | number,
  extra: Partial<FeedClass> = {},
): FeedClass {
  const start = typeof startsAt === 'string' ? startsAt : new Date(startsAt).toISOString();
  return { id, type: 'circuit', startsAt: start, rounds: 9, roundSec: 300, capacity: 20, ...extra };
}

/** `[second, bpm]` samples at one rate, from one second up to another. */
export function steady(
  bpm: number,
  fromSec: number,
  toSec: number,
  everySec = 1,
): [number, number][] {
  return Array.from({ length: Math.ceil((toSec - fromSec) / everySec) }, (_, index) => [
    fromSec + index * everySec,
    bpm,
  ]);
}
