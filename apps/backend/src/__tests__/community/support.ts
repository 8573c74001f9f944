import type { CommunityFeed } from '@gym/core/contracts/communityFeed';
import type { Feed, FeedMember } from '@gym/core/contracts/feed';

import { aClass, aMember, steady } from '../support/records';
import type { TestBackend } from '../support/testBackend';
import type { TestMember } from '../support/testGym';

/** A gym with every feature on, three members and a coach. */
export async function openGym(backend: TestBackend, records: Feed & CommunityFeed = {}) {
  const gym = await backend.addGym();
  const roster: FeedMember[] = [
    aMember('ann'),
    aMember('bob'),
    aMember('cat'),
    aMember('coach', { role: 'staff' }),
  ];
  await gym.feed({
    settings: { features: { compete: true, rewards: true } },
    ...records,
    members: [...roster, ...(records.members ?? [])],
  });
  return {
    gym,
    ann: await gym.member('ann'),
    bob: await gym.member('bob'),
    cat: await gym.member('cat'),
    coach: await gym.member('coach'),
  };
}

type Points = { power?: number; cardio?: number };

/** The records of a 45-minute bag class in which these members scored these points. */
export function scoredClass(classId: string, from: string, scores: Record<string, Points>): Feed {
  const room = Object.entries(scores).map(([memberId, points], index) => ({
    memberId,
    bag: index + 1,
    ...points,
  }));
  return {
    bags: room.map(({ bag }) => ({ number: bag })),
    classes: [aClass(classId, from, { type: 'bag' })],
    attendance: room.map(({ memberId, bag }) => ({ classId, memberId, bag })),
    // A minute at 155 bpm is zone 3, and one cardio point.
    heartRate: room.flatMap(({ memberId, cardio }) =>
      cardio ? [{ classId, memberId, from, samples: steady(155, 0, cardio * 60) }] : [],
    ),
    strikes: room.flatMap(({ bag, power }) => {
      const hits = Array.from({ length: power ?? 0 }, (_, n): [number, number, number] => [
        n * 1000,
        400,
        100,
      ]);
      return power ? [{ classId, bag, from, hits }] : [];
    }),
  };
}

export async function teamId(member: TestMember, name: string): Promise<string> {
  return (await member.read('/teams')).items.find((team: any) => team.name === name).id;
}

export async function deleteAccount(member: TestMember): Promise<void> {
  const { status } = await member.delete('/me', { nickname: (await member.read('/me')).nickname });
  if (status !== 204) throw new Error(`Deleting the account gave ${status}`);
}

export const TWO_TEAMS = [
  { id: 'red', name: 'Red' },
  { id: 'blue', name: 'Blue' },
];
